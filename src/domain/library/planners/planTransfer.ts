import { createFailure, createSuccess } from '../../result';
import { createChange, type PlanContext } from '../change';
import { getContentLocation, getFolderHeight, getFolderPath, listCyclicFolders } from '../folderTree';
import type { Library } from '../library';
import { MAX_FOLDER_DEPTH } from '../limits';
import { getNextOrder, ORDER_GAP } from '../ordering';
import type { LibraryFailure, PlanResult } from '../planResult';
import { hasLocation } from '../profiles';
import { isFolder, partitionItems, setStoredLocation, type FolderLocation, type Item } from '../records';
import { adjustRecord, updateRecord } from '../recordVersions';
import { listNestedItems, resolveSelection, summarizeItems } from '../selection';
import { listChildren } from '../tree';

export interface Transfer {
  readonly itemIds: readonly string[];
  readonly destination: FolderLocation;
}

function findTransferFailure(
  library: Library,
  items: readonly Item[],
  destination: FolderLocation,
): LibraryFailure | undefined {
  if (items.length === 0 || !hasLocation(library, destination)) {
    return 'notFound';
  }
  const availableDepth = MAX_FOLDER_DEPTH - getFolderPath(library, destination.folderId).length;
  return items.some(item => isFolder(item) && getFolderHeight(library, item) > availableDepth) ? 'tooDeep' : undefined;
}

/**
 * The folders of a cycle are shown at the root. Moving one of them would pull the others back inside it, or keep the
 * cycle, so this returns versions of the others that store the root as their parent.
 */
function detachCyclicFolders(library: Library, movedItems: readonly Item[]): Item[] {
  const cyclicFolders = listCyclicFolders(library);
  const otherFolders = cyclicFolders.filter(folder => !movedItems.includes(folder));
  return otherFolders.length === cyclicFolders.length
    ? []
    : otherFolders.map(folder => adjustRecord(folder, { parentId: null }));
}

/** Appends the items to `destination`. Items that are already there keep their position. */
export function planMove(library: Library, { itemIds, destination }: Transfer, context: PlanContext): PlanResult {
  const selectedItems = resolveSelection(library, itemIds);
  if (getFolderPath(library, destination.folderId).some(folder => selectedItems.includes(folder))) {
    return createFailure('folderIntoItself');
  }
  const failure = findTransferFailure(library, selectedItems, destination);
  if (failure) {
    return createFailure(failure);
  }
  const siblings = listChildren(library, destination);
  const siblingSet = new Set(siblings);
  const items = selectedItems.filter(item => !siblingSet.has(item));
  if (items.length === 0) {
    return createFailure('unchanged');
  }

  const { profileId } = destination;
  const firstOrder = getNextOrder(siblings);
  const itemsFromOtherProfiles = items.filter(item => item.profileId !== profileId);
  const records = partitionItems([
    ...items.map((item, index) =>
      updateRecord(setStoredLocation(item, destination), { order: firstOrder + index * ORDER_GAP }, context.now),
    ),
    ...listNestedItems(library, itemsFromOtherProfiles).map(item => adjustRecord(item, { profileId })),
    ...detachCyclicFolders(library, items),
  ]);
  return createSuccess(createChange(context, summarizeItems('move', items), records));
}

/** Appends copies of the items, with everything inside them, to `destination`. */
export function planCopy(library: Library, { itemIds, destination }: Transfer, context: PlanContext): PlanResult {
  const items = resolveSelection(library, itemIds);
  const failure = findTransferFailure(library, items, destination);
  if (failure) {
    return createFailure(failure);
  }

  const copies: Item[] = [];
  function copyItem(item: Item, location: FolderLocation, order: number): void {
    const id = context.createRecordId();
    copies.push({ ...setStoredLocation(item, location), id, order, updatedAt: context.now });
    if (isFolder(item)) {
      listChildren(library, getContentLocation(item)).forEach((child, index) =>
        copyItem(child, { profileId: location.profileId, folderId: id }, (index + 1) * ORDER_GAP),
      );
    }
  }
  const firstOrder = getNextOrder(listChildren(library, destination));
  items.forEach((item, index) => copyItem(item, destination, firstOrder + index * ORDER_GAP));
  return createSuccess(createChange(context, summarizeItems('copy', items), partitionItems(copies)));
}
