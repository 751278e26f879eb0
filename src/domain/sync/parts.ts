import { RECORD_KINDS, type LibraryRecord, type RecordSet } from '../library/records';
import { visitInBatches, type Task } from '../task';
import { estimateByteCount } from './byteCount';

export const MAX_PART_BYTES = 256 * 1024;

/** Slices `records` as if its four arrays were one. */
export function sliceRecordSet(records: RecordSet, startIndex: number, endIndex: number): RecordSet {
  function sliceFrom<Value>(values: readonly Value[], offset: number): Value[] {
    return values.slice(Math.max(0, startIndex - offset), Math.max(0, endIndex - offset));
  }
  const { sources, profiles, folders, bookmarks } = records;
  return {
    sources: sliceFrom(sources, 0),
    profiles: sliceFrom(profiles, sources.length),
    folders: sliceFrom(folders, sources.length + profiles.length),
    bookmarks: sliceFrom(bookmarks, sources.length + profiles.length + folders.length),
  };
}

/**
 * Splits `records` into parts of at most `MAX_PART_BYTES`, or of one record if that is larger.
 * Part of the storage format: a stored change resumes its upload, so it must always split at the same indexes.
 */
export function* splitIntoParts(records: RecordSet): Task<RecordSet[]> {
  const parts: RecordSet[] = [];
  let startIndex = 0;
  let endIndex = 0;
  let partByteCount = 0;

  function addRecord(record: LibraryRecord): void {
    const byteCount = estimateByteCount(`${JSON.stringify(record)},`);
    if (partByteCount > 0 && partByteCount + byteCount > MAX_PART_BYTES) {
      parts.push(sliceRecordSet(records, startIndex, endIndex));
      startIndex = endIndex;
      partByteCount = 0;
    }
    partByteCount += byteCount;
    endIndex += 1;
  }

  for (const kind of RECORD_KINDS) {
    yield* visitInBatches<LibraryRecord>(records[kind], addRecord);
  }
  return [...parts, sliceRecordSet(records, startIndex, endIndex)];
}
