import { listAllRecords, type Library } from '../library/library';
import { RECORD_KINDS, type LibraryRecord, type RecordSet } from '../library/records';
import { findRecord, type RecordTable } from '../library/recordTable';
import { isNewerVersion } from '../library/recordVersions';
import { visitInBatches, type Task } from '../task';

function listChangedVersions<Value extends LibraryRecord>(
  base: RecordTable<Value>,
  table: RecordTable<Value>,
): Value[] {
  return table.flatMap((bucket, index) =>
    bucket === base[index] ? [] : Array.from(bucket.values()).filter(record => record !== base[index].get(record.id)),
  );
}

/** Returns the records that were merged into `base` to make `library`. It reads only the buckets that differ. */
export function listChangedRecords(base: Library, library: Library): RecordSet {
  return {
    sources: listChangedVersions(base.sources, library.sources),
    profiles: listChangedVersions(base.profiles, library.profiles),
    folders: listChangedVersions(base.folders, library.folders),
    bookmarks: listChangedVersions(base.bookmarks, library.bookmarks),
  };
}

/** Returns the records of `library` that the whole log, `logRecords`, lacks or holds only older versions of. */
export function* listUnsentRecords(library: Library, logRecords: RecordSet): Task<RecordSet> {
  const sentRecords = new Set<LibraryRecord>();
  for (const kind of RECORD_KINDS) {
    yield* visitInBatches<LibraryRecord>(logRecords[kind], logRecord => {
      const record = findRecord<LibraryRecord>(library[kind], logRecord.id);
      if (record && !isNewerVersion(record, logRecord)) {
        sentRecords.add(record);
      }
    });
  }
  const isUnsent = (record: LibraryRecord) => !sentRecords.has(record);
  const { sources, profiles, folders, bookmarks } = listAllRecords(library);
  return {
    sources: sources.filter(isUnsent),
    profiles: profiles.filter(isUnsent),
    folders: folders.filter(isUnsent),
    bookmarks: bookmarks.filter(isUnsent),
  };
}
