import type { ChangeSummary } from './change';
import { getContentLocation, getFolderPath, getItemLocation } from './folderTree';
import { groupBy } from '../groupBy';
import { findItem, type Library } from './library';
import { sortItems } from './ordering';
import { getLocationId, isBookmark, isFolder, type Item } from './records';
import { listDescendants } from './tree';

/**
 * Returns the live items among `itemIds`, siblings in display order. An item inside a selected folder is omitted,
 * because an operation on the folder already covers it.
 */
export function resolveSelection(library: Library, itemIds: readonly string[]): Item[] {
  const selectedIds = new Set(itemIds);
  const items = Array.from(selectedIds, id => findItem(library, id)).filter(item => item !== undefined);
  const siblingGroups = groupBy(items, item => getLocationId(getItemLocation(library, item)));
  return Array.from(siblingGroups.values())
    .filter(siblings => {
      const ancestors = getFolderPath(library, getItemLocation(library, siblings[0]).folderId);
      return !ancestors.some(folder => selectedIds.has(folder.id));
    })
    .flatMap(sortItems);
}

/** Returns everything inside the folders among `items`, each folder before its content. */
export function listNestedItems(library: Library, items: readonly Item[]): Item[] {
  return items.filter(isFolder).flatMap(folder => listDescendants(library, getContentLocation(folder)));
}

export function summarizeItems(operation: ChangeSummary['operation'], items: readonly Item[]): ChangeSummary {
  if (items.every(isBookmark)) {
    return { operation, subject: 'bookmark', count: items.length };
  }
  return { operation, subject: items.every(isFolder) ? 'folder' : 'item', count: items.length };
}
