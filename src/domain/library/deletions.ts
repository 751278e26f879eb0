import { groupBy } from '../groupBy';
import { memoizeByIdentity } from '../memoizeByIdentity';
import { findCyclicFolderIds } from './folderCycles';
import { listAllRecords, type Library } from './library';
import { compareItems } from './ordering';
import { getLocationId, getStoredLocation, type Item, type Profile, type Source } from './records';

export type DeletedRecord = Source | Profile | Item;

/** A soft-deleted record, with the records under it that the same change deleted. */
export interface DeletedEntry {
  readonly record: DeletedRecord;
  readonly children: readonly DeletedEntry[];
  readonly bookmarkCount: number;
}

/** What remains deleted of one change. */
export interface Deletion {
  readonly deletedAt: number;
  readonly entries: readonly DeletedEntry[];
  readonly bookmarkCount: number;
}

export function getOwnerId(record: DeletedRecord): string | undefined {
  if ('profileId' in record) {
    return getLocationId(getStoredLocation(record));
  }
  return 'sourceId' in record ? record.sourceId : undefined;
}

export function sumBookmarkCounts(entries: readonly DeletedEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.bookmarkCount, 0);
}

function buildDeletion(deletedAt: number, records: readonly DeletedRecord[]): Deletion {
  const ids = new Set<string | undefined>(records.map(record => record.id));
  const cyclicIds = findCyclicFolderIds(records.filter(record => 'parentId' in record));
  const recordsByOwnerId = groupBy(records, record => {
    const ownerId = getOwnerId(record);
    return ids.has(ownerId) && !cyclicIds.has(record.id) ? ownerId : undefined;
  });
  function buildEntries(ownerId: string | undefined): DeletedEntry[] {
    return (recordsByOwnerId.get(ownerId) ?? []).map(record => {
      const children = 'url' in record ? [] : buildEntries(record.id);
      return { record, children, bookmarkCount: 'url' in record ? 1 : sumBookmarkCounts(children) };
    });
  }
  const entries = buildEntries(undefined);
  return { deletedAt, entries, bookmarkCount: sumBookmarkCounts(entries) };
}

/** Returns every soft-deleted record exactly once, grouped by the change that deleted it, newest first. */
export const listDeletions = memoizeByIdentity((library: Library): readonly Deletion[] => {
  const { sources, profiles, folders, bookmarks } = listAllRecords(library);
  const deletedOwners = [...sources, ...profiles].filter(record => record.deleted);
  const deletedItems = [...folders, ...bookmarks].filter(item => item.deleted).sort(compareItems);
  const groups = groupBy([...deletedOwners, ...deletedItems], record => record.deletedAt ?? record.updatedAt);
  return Array.from(groups, ([deletedAt, records]) => buildDeletion(deletedAt, records)).sort(
    (first, second) => second.deletedAt - first.deletedAt,
  );
});
