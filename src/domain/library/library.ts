import { updateBookmarkGroups, type BookmarkGroups } from './bookmarkGroups';
import type { Bookmark, Folder, Item, LibraryRecord, Profile, RecordSet, Source } from './records';
import { createRecordTable, findRecord, listRecords, mergeIntoTable, type RecordTable } from './recordTable';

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

/**
 * Returns `library` with the newer version of each of `records`. Merging is idempotent and commutative, so local edits,
 * retries and changes from other phones all use it, in any order.
 */
export function mergeRecords(library: Library, records: RecordSet): Library {
  const sources = mergeIntoTable(library.sources, records.sources);
  const profiles = mergeIntoTable(library.profiles, records.profiles);
  const folders = mergeIntoTable(library.folders, records.folders);
  const bookmarks = mergeIntoTable(library.bookmarks, records.bookmarks);
  if ([sources, profiles, folders, bookmarks].every(merge => merge.addedVersions.length === 0)) {
    return library;
  }
  return {
    sources: sources.table,
    profiles: profiles.table,
    folders: folders.table,
    bookmarks: bookmarks.table,
    bookmarkGroups: updateBookmarkGroups(library.bookmarkGroups, bookmarks.addedVersions, bookmarks.replacedVersions),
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
