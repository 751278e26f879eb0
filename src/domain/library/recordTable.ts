import type { LibraryRecord } from './records';
import { isNewerVersion } from './recordVersions';

/** An immutable map from id to record, split into buckets so that a write copies and stores only one of them. */
export type RecordTable<Value> = readonly ReadonlyMap<string, Value>[];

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

interface TableMerge<Value> {
  /** It keeps its identity if nothing changed, and so does each unchanged bucket. */
  readonly table: RecordTable<Value>;
  readonly addedVersions: readonly Value[];
  /** Includes each of `addedVersions` that a later one replaced. */
  readonly replacedVersions: readonly Value[];
}

/** Stores those of `records` that `table` lacks or holds an older version of. */
export function mergeIntoTable<Value extends LibraryRecord>(
  table: RecordTable<Value>,
  records: readonly Value[],
): TableMerge<Value> {
  const bucketCopies = new Array<Map<string, Value> | undefined>(table.length);
  const addedVersions: Value[] = [];
  const replacedVersions: Value[] = [];
  records.forEach(record => {
    const index = getBucketIndex(record.id, table.length);
    const current = (bucketCopies[index] ?? table[index]).get(record.id);
    if (!isNewerVersion(record, current)) {
      return;
    }
    bucketCopies[index] ??= new Map(table[index]);
    bucketCopies[index].set(record.id, record);
    addedVersions.push(record);
    if (current) {
      replacedVersions.push(current);
    }
  });
  const mergedTable = addedVersions.length === 0 ? table : table.map((bucket, index) => bucketCopies[index] ?? bucket);
  return { table: mergedTable, addedVersions, replacedVersions };
}
