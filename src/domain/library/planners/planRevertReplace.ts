import { groupBy } from '../../groupBy';
import { memoizeByIdentity } from '../../memoizeByIdentity';
import { createFailure, createSuccess } from '../../result';
import { createChange, type PlanContext } from '../change';
import { listDeletions } from '../deletions';
import { getFolderPath } from '../folderTree';
import type { Library } from '../library';
import type { PlanResult } from '../planResult';
import { concatRecordSets, getStoredLocation, partitionItems, type Item } from '../records';
import { listRecords } from '../recordTable';
import { deleteRecord } from '../recordVersions';
import { planRestore } from './planRestore';

// A Replace deletes a profile's items and writes the new ones with one timestamp. An imported item that has not changed
// since therefore has the `deletedAt` of the replaced items as its `updatedAt`, also after a relaunch or on another phone.

function listLiveItems({ folders, bookmarks }: Library): Item[] {
  return [...listRecords(folders), ...listRecords(bookmarks)].filter(item => !item.deleted);
}

const getLiveItemsByUpdatedAt = memoizeByIdentity((library: Library) =>
  groupBy(listLiveItems(library), item => item.updatedAt),
);

/** Returns whether the change that deleted items at `deletedAt` also wrote items that are still unchanged. */
export function canRevertReplace(library: Library, deletedAt: number): boolean {
  return getLiveItemsByUpdatedAt(library).has(deletedAt);
}

/** Returns the live items last written at `timestamp`, except the folders that contain any other item. */
function listRemovableItems(library: Library, timestamp: number): Item[] {
  const items = listLiveItems(library);
  const keptItems = items.filter(item => item.updatedAt !== timestamp);
  const parentIds = Array.from(new Set(keptItems.map(item => getStoredLocation(item).folderId)));
  const keptFolderIds = new Set(parentIds.flatMap(id => getFolderPath(library, id)).map(folder => folder.id));
  return items.filter(item => item.updatedAt === timestamp && !keptFolderIds.has(item.id));
}

/** Restores the items deleted at `deletedAt`, and deletes those that replaced them unless they have changed since. */
export function planRevertReplace(library: Library, deletedAt: number, context: PlanContext): PlanResult {
  const deletion = listDeletions(library).find(candidate => candidate.deletedAt === deletedAt);
  if (!deletion) {
    return createFailure('notFound');
  }
  const recordIds = deletion.entries.map(entry => entry.record.id);
  const restoration = planRestore(library, recordIds, context);
  if (!restoration.ok) {
    return restoration;
  }
  const deletedItems = listRemovableItems(library, deletedAt).map(item => deleteRecord(item, context.now));
  const records = concatRecordSets([restoration.value.records, partitionItems(deletedItems)]);
  return createSuccess(createChange(context, { operation: 'restore', subject: 'profile', count: 1 }, records));
}
