import type { ItemSnapshot } from '../../domain/agent/agentAction';
import { getContentLocation, getItemLocation } from '../../domain/library/folderTree';
import type { Library } from '../../domain/library/library';
import { isBookmark, partitionItems, type FolderLocation, type Item } from '../../domain/library/records';
import { listDescendants } from '../../domain/library/tree';
import { joinDetails } from '../../i18n/bidi';
import { createLibraryNames, getItemTitle } from '../../i18n/libraryNames';

const NAMED_CONTENT_COUNT = 5;

/** Returns "Chrome · Work › Health". The browser is named because profiles of different browsers can share a name. */
export function describeLocation(library: Library, location: FolderLocation): string {
  const names = createLibraryNames(library);
  return joinDetails([names.getProfileSourceName(location.profileId), names.getLocationPath(location)]);
}

export function createItemSnapshot(library: Library, item: Item): ItemSnapshot {
  const fields = { title: getItemTitle(item), path: describeLocation(library, getItemLocation(library, item)) };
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
