import { groupBy } from '../groupBy';
import { memoizeByIdentity } from '../memoizeByIdentity';
import { isErased, isRestorable } from './erasure';
import { findCyclicFolderIds } from './folderCycles';
import { listAllRecords, type Library } from './library';
import { sortItems } from './ordering';
import { listProfiles } from './profiles';
import { getOwnerId, getStoredLocation, type AnyRecord, type Folder, type Item } from './records';
import { findRecord } from './recordTable';
import { listSources } from './sources';

/** A soft-deleted record, with the records under it that the same change deleted. */
export interface DeletedEntry {
  readonly record: AnyRecord;
  readonly children: readonly DeletedEntry[];
  readonly bookmarkCount: number;
}

/** What remains deleted of one change. */
export interface Deletion {
  readonly deletedAt: number;
  readonly entries: readonly DeletedEntry[];
  readonly bookmarkCount: number;
}

export function sumBookmarkCounts(entries: readonly DeletedEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.bookmarkCount, 0);
}

function getDeletedAt(record: AnyRecord): number {
  return record.deletedAt ?? record.updatedAt;
}

/**
 * Returns the live or deleted folder that the deleted `item` is restored into, or `undefined` for the root. An item that
 * was deleted after its folder was last shown at the root.
 */
export function findRestoreParent(library: Library, item: Item): Folder | undefined {
  const { folderId } = getStoredLocation(item);
  const parent = folderId === null ? undefined : findRecord(library.folders, folderId);
  if (parent?.deleted && (isErased(parent) || getDeletedAt(parent) < getDeletedAt(item))) {
    return undefined;
  }
  return parent;
}

function buildDeletion(deletedAt: number, records: readonly AnyRecord[], shownIds: ReadonlySet<string>): Deletion {
  const ids = new Set<string | undefined>(records.map(record => record.id));
  const cyclicIds = findCyclicFolderIds(records.filter(record => 'parentId' in record));
  const recordsByOwnerId = groupBy(records, record => {
    const ownerId = getOwnerId(record);
    return ids.has(ownerId) && !cyclicIds.has(record.id) ? ownerId : undefined;
  });
  function buildEntries(ownerId: string | undefined): DeletedEntry[] {
    return (recordsByOwnerId.get(ownerId) ?? [])
      .map(record => {
        const children = 'url' in record ? [] : buildEntries(record.id);
        return { record, children, bookmarkCount: 'url' in record ? 1 : sumBookmarkCounts(children) };
      })
      .filter(entry => entry.children.length > 0 || !shownIds.has(entry.record.id));
  }
  const entries = buildEntries(undefined);
  return { deletedAt, entries, bookmarkCount: sumBookmarkCounts(entries) };
}

/** Returns the ids of the sources and profiles in the Library. A deleted one is among them while it has a live item. */
export function getShownOwnerIds(library: Library): Set<string> {
  return new Set([...listSources(library), ...listProfiles(library)].map(record => record.id));
}

/**
 * Returns each restorable record once, grouped by the change that deleted it, newest first. A profile or source that
 * the Library still shows is listed only as the parent of other entries.
 */
export const listDeletions = memoizeByIdentity((library: Library): readonly Deletion[] => {
  const { sources, profiles, folders, bookmarks } = listAllRecords(library);
  const deletedOwners = [...sources, ...profiles].filter(isRestorable);
  const deletedItems = sortItems([...folders, ...bookmarks].filter(isRestorable));
  const groups = groupBy([...deletedOwners, ...deletedItems], getDeletedAt);
  const shownIds = getShownOwnerIds(library);
  return Array.from(groups, ([deletedAt, records]) => buildDeletion(deletedAt, records, shownIds))
    .filter(deletion => deletion.entries.length > 0)
    .sort((first, second) => second.deletedAt - first.deletedAt);
});
