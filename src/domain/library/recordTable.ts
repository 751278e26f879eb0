import { groupBy } from '../groupBy';
import type { LibraryRecord } from './records';

export type Bucket<Value> = ReadonlyMap<string, Value>;

/** An immutable map from id to record, split into buckets so that a write copies and stores only one of them. */
export type RecordTable<Value> = readonly Bucket<Value>[];

/** Ids differ in their last characters, so hashing the rest would only cost time. */
const HASHED_SUFFIX_LENGTH = 5;

export function createRecordTable<Value>(bucketCount: number): RecordTable<Value> {
  return Array.from({ length: bucketCount }, () => new Map());
}

/** Part of the storage format: changing the result for any `id` needs a migration. */
function getBucketIndex(id: string, bucketCount: number): number {
  let hash = 0;
  for (let index = Math.max(0, id.length - HASHED_SUFFIX_LENGTH); index < id.length; index++) {
    hash = hash * 37 + id.charCodeAt(index);
  }
  return hash % bucketCount;
}

export function findRecord<Value>(table: RecordTable<Value>, id: string): Value | undefined {
  return table[getBucketIndex(id, table.length)].get(id);
}

/** Returns all records, soft-deleted ones included, in no defined order. */
export function listRecords<Value>(table: RecordTable<Value>): Value[] {
  return table.flatMap(bucket => Array.from(bucket.values()));
}

/** Returns `table` with `records` inserted or replaced. Unchanged buckets keep their identity. */
export function putRecords<Value extends LibraryRecord>(
  table: RecordTable<Value>,
  records: readonly Value[],
): RecordTable<Value> {
  if (records.length === 0) {
    return table;
  }
  const buckets = [...table];
  groupBy(records, record => getBucketIndex(record.id, table.length)).forEach((group, bucketIndex) => {
    const bucket = new Map(table[bucketIndex]);
    group.forEach(record => bucket.set(record.id, record));
    buckets[bucketIndex] = bucket;
  });
  return buckets;
}
