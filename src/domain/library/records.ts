/** Fields that every record has. All timestamps are epoch milliseconds. */
export interface LibraryRecord {
  readonly id: string;
  /** Orders the versions of a record: the highest value wins a conflict. */
  readonly updatedAt: number;
  readonly deleted: boolean;
  /** Present only when `deleted` is true. Records that one change deleted share the value. */
  readonly deletedAt?: number;
}

export interface Source extends LibraryRecord {
  readonly name: string;
  readonly isCustom: boolean;
}

export interface Profile extends LibraryRecord {
  readonly sourceId: string;
  readonly name: string;
  readonly createdAt: number;
}

export interface Folder extends LibraryRecord {
  readonly profileId: string;
  /** `null` at the root of the profile. */
  readonly parentId: string | null;
  readonly title: string;
  readonly order: number;
  readonly addedAt: number;
}

export interface Bookmark extends LibraryRecord {
  readonly profileId: string;
  /** `null` at the root of the profile. */
  readonly folderId: string | null;
  readonly title: string;
  readonly url: string;
  readonly order: number;
  readonly addedAt: number;
}

/** Anything that a folder can contain. */
export type Item = Folder | Bookmark;

export type AnyRecord = Source | Profile | Item;

/** A folder, or the root of the profile when `folderId` is `null`. */
export interface FolderLocation {
  readonly profileId: string;
  readonly folderId: string | null;
}

export interface RecordSet {
  readonly sources: readonly Source[];
  readonly profiles: readonly Profile[];
  readonly folders: readonly Folder[];
  readonly bookmarks: readonly Bookmark[];
}

export const RECORD_KINDS = ['sources', 'profiles', 'folders', 'bookmarks'] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];

export const EMPTY_RECORD_SET: RecordSet = { sources: [], profiles: [], folders: [], bookmarks: [] };

export function isBookmark(item: Item): item is Bookmark {
  return 'url' in item;
}

export function isFolder(item: Item): item is Folder {
  return !('url' in item);
}

export function countRecords(records: Readonly<Record<RecordKind, readonly unknown[]>>): number {
  return RECORD_KINDS.reduce((count, kind) => count + records[kind].length, 0);
}

export function concatRecordSets(recordSets: readonly Partial<RecordSet>[]): RecordSet {
  return {
    sources: recordSets.flatMap(records => records.sources ?? []),
    profiles: recordSets.flatMap(records => records.profiles ?? []),
    folders: recordSets.flatMap(records => records.folders ?? []),
    bookmarks: recordSets.flatMap(records => records.bookmarks ?? []),
  };
}

export function partitionItems(items: readonly Item[]): Pick<RecordSet, 'folders' | 'bookmarks'> {
  return { folders: items.filter(isFolder), bookmarks: items.filter(isBookmark) };
}

/** Returns the location that `item` refers to. `getItemLocation` returns the one where it is shown. */
export function getStoredLocation(item: Item): FolderLocation {
  return { profileId: item.profileId, folderId: isBookmark(item) ? item.folderId : item.parentId };
}

/** Returns a copy of `item` that refers to `location`, with the same `updatedAt`. */
export function setStoredLocation<Value extends Item>(item: Value, { profileId, folderId }: FolderLocation): Value {
  return isBookmark(item) ? { ...item, profileId, folderId } : { ...item, profileId, parentId: folderId };
}

/** Returns the id of the folder, or of the profile for its root. */
export function getLocationId(location: FolderLocation): string {
  return location.folderId ?? location.profileId;
}

/** Returns the id of the folder, profile or source that directly contains `record`. */
export function getOwnerId(record: AnyRecord): string | undefined {
  if ('profileId' in record) {
    return getLocationId(getStoredLocation(record));
  }
  return 'sourceId' in record ? record.sourceId : undefined;
}
