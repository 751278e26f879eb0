import { memoizeByIdentity } from '../memoizeByIdentity';
import { getContentLocation, getItemLocation, listChildFolders } from './folderTree';
import type { Library } from './library';
import { compareItems } from './ordering';
import { getLocationId, isFolder, type Bookmark, type FolderLocation, type Item } from './records';

const getBookmarksByLocationId = memoizeByIdentity((library: Library) => {
  const bookmarksByLocationId = new Map<string, readonly Bookmark[]>();
  library.bookmarkGroups.forEach(group => {
    const locationId = getLocationId(getItemLocation(library, group[0]));
    // A root receives several groups when bookmarks have lost their folder.
    const otherBookmarks = bookmarksByLocationId.get(locationId);
    bookmarksByLocationId.set(locationId, otherBookmarks ? otherBookmarks.concat(group).sort(compareItems) : group);
  });
  return bookmarksByLocationId;
});

export function listChildBookmarks(library: Library, location: FolderLocation): readonly Bookmark[] {
  return getBookmarksByLocationId(library).get(getLocationId(location)) ?? [];
}

/** Returns the folders and bookmarks directly in `location`, in display order. */
export function listChildren(library: Library, location: FolderLocation): readonly Item[] {
  const folders: readonly Item[] = listChildFolders(library, location);
  const bookmarks = listChildBookmarks(library, location);
  return folders.length === 0 ? bookmarks : folders.concat(bookmarks).sort(compareItems);
}

/** Returns the items under `location` at any depth, in display order, each folder before its content. */
export function listDescendants(library: Library, location: FolderLocation): Item[] {
  const descendants: Item[] = [];
  function visitItem(item: Item): void {
    descendants.push(item);
    if (isFolder(item)) {
      listChildren(library, getContentLocation(item)).forEach(visitItem);
    }
  }
  listChildren(library, location).forEach(visitItem);
  return descendants;
}

const getBookmarkCountCache = memoizeByIdentity((_library: Library) => new Map<string, number>());

/** Returns the number of bookmarks under `location` at any depth. */
export function countBookmarks(library: Library, location: FolderLocation): number {
  const cache = getBookmarkCountCache(library);
  const count =
    cache.get(getLocationId(location)) ??
    listChildFolders(library, location).reduce(
      (sum, folder) => sum + countBookmarks(library, getContentLocation(folder)),
      listChildBookmarks(library, location).length,
    );
  cache.set(getLocationId(location), count);
  return count;
}
