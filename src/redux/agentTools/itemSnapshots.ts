import type { ItemSnapshot } from '../../domain/agent/agentAction';
import { getContentLocation, getItemLocation } from '../../domain/library/folderTree';
import type { Library } from '../../domain/library/library';
import { isBookmark, partitionItems, type Item } from '../../domain/library/records';
import { listDescendants } from '../../domain/library/tree';
import { createLibraryNames, getItemTitle } from '../../i18n/libraryNames';

const NAMED_CONTENT_COUNT = 5;

export function createItemSnapshot(library: Library, item: Item): ItemSnapshot {
  const path = createLibraryNames(library).getLocationPath(getItemLocation(library, item));
  const fields = { title: getItemTitle(item), path };
  if (isBookmark(item)) {
    return { ...fields, url: item.url };
  }
  const content = listDescendants(library, getContentLocation(item));
  const { bookmarks, folders } = partitionItems(content);
  return {
    ...fields,
    bookmarkCount: bookmarks.length,
    folderCount: folders.length,
    firstTitles: content.slice(0, NAMED_CONTENT_COUNT).map(getItemTitle),
    contentVersion: content.map(({ id, updatedAt }) => `${id}@${updatedAt}`).join(),
  };
}
