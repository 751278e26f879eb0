import { updateBookmarkGroups, type BookmarkGroups } from './bookmarkGroups';
import {
  countRecords,
  type Bookmark,
  type Folder,
  type Item,
  type LibraryRecord,
  type Profile,
  type RecordSet,
  type Source,
} from './records';
import { createRecordTable, findRecord, listRecords, putRecords, type RecordTable } from './recordTable';
import { isNewerVersion } from './recordVersions';

/** The latest known version of every record, soft-deleted ones included. Immutable. */
export interface Library {
  readonly sources: RecordTable<Source>;
  readonly profiles: RecordTable<Profile>;
  readonly folders: RecordTable<Folder>;
  readonly bookmarks: RecordTable<Bookmark>;
  readonly bookmarkGroups: BookmarkGroups;
}

/** The bucket counts are part of the storage format. */
export const EMPTY_LIBRARY: Library = {
  sources: createRecordTable(1),
  profiles: createRecordTable(1),
  folders: createRecordTable(32),
  bookmarks: createRecordTable(256),
  bookmarkGroups: new Map(),
};

function filterNewerVersions<Value extends LibraryRecord>(
  table: RecordTable<Value>,
  records: readonly Value[],
): Value[] {
  const newestById = new Map<string, Value>();
  records.forEach(record => {
    if (isNewerVersion(record, newestById.get(record.id) ?? findRecord(table, record.id))) {
      newestById.set(record.id, record);
    }
  });
  return Array.from(newestById.values());
}

/** Returns those of `records` that `library` lacks or holds an older version of, one version for each id. */
export function filterNewerRecords(library: Library, records: RecordSet): RecordSet {
  return {
    sources: filterNewerVersions(library.sources, records.sources),
    profiles: filterNewerVersions(library.profiles, records.profiles),
    folders: filterNewerVersions(library.folders, records.folders),
    bookmarks: filterNewerVersions(library.bookmarks, records.bookmarks),
  };
}

function findVersions<Value extends LibraryRecord>(table: RecordTable<Value>, records: readonly Value[]): Value[] {
  return records.map(record => findRecord(table, record.id)).filter(record => record !== undefined);
}

/** Returns the version that `library` holds of each of `records`, omitting the ones it lacks. */
export function findCurrentRecords(library: Library, records: RecordSet): RecordSet {
  return {
    sources: findVersions(library.sources, records.sources),
    profiles: findVersions(library.profiles, records.profiles),
    folders: findVersions(library.folders, records.folders),
    bookmarks: findVersions(library.bookmarks, records.bookmarks),
  };
}

/**
 * Returns `library` with the newer version of each of `records`. Merging is idempotent and commutative, so local edits,
 * retries and changes from other phones all use it, in any order.
 */
export function mergeRecords(library: Library, records: RecordSet): Library {
  const newer = filterNewerRecords(library, records);
  if (countRecords(newer) === 0) {
    return library;
  }
  const replacedBookmarks = findVersions(library.bookmarks, newer.bookmarks);
  return {
    sources: putRecords(library.sources, newer.sources),
    profiles: putRecords(library.profiles, newer.profiles),
    folders: putRecords(library.folders, newer.folders),
    bookmarks: putRecords(library.bookmarks, newer.bookmarks),
    bookmarkGroups: updateBookmarkGroups(library.bookmarkGroups, replacedBookmarks, newer.bookmarks),
  };
}

export function listAllRecords(library: Library): RecordSet {
  return {
    sources: listRecords(library.sources),
    profiles: listRecords(library.profiles),
    folders: listRecords(library.folders),
    bookmarks: listRecords(library.bookmarks),
  };
}

function findLiveRecord<Value extends LibraryRecord>(table: RecordTable<Value>, id: string): Value | undefined {
  const record = findRecord(table, id);
  return record?.deleted ? undefined : record;
}

/** Returns `undefined` if the folder is missing or deleted. */
export function findFolder(library: Library, id: string): Folder | undefined {
  return findLiveRecord(library.folders, id);
}

/** Returns `undefined` if the bookmark is missing or deleted. */
export function findBookmark(library: Library, id: string): Bookmark | undefined {
  return findLiveRecord(library.bookmarks, id);
}

export function findItem(library: Library, id: string): Item | undefined {
  return findBookmark(library, id) ?? findFolder(library, id);
}
