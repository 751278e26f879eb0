import { getContentLocation, getLiveFolderIdsByProfileId, listChildFolders, listDescendantFolders } from './folderTree';
import type { Library } from './library';
import { memoizeByLocation } from './memoizeByLocation';
import { mergeSortedItems, sortItems } from './ordering';
import { isFolder, type Bookmark, type FolderLocation, type Item } from './records';

/** A root also shows the bookmarks whose folder is missing, deleted or in another profile. */
const listRootBookmarks = memoizeByLocation((library, { profileId }) => {
  const liveFolderIds = getLiveFolderIdsByProfileId(library).get(profileId);
  const groups: (readonly Bookmark[])[] = [];
  library.bookmarkGroups.get(profileId)?.forEach((group, folderId) => {
    if (folderId === null || !liveFolderIds?.has(folderId)) {
      groups.push(group);
    }
  });
  return groups.length === 1 ? groups[0] : sortItems(groups.flat());
});

export function listChildBookmarks(library: Library, location: FolderLocation): readonly Bookmark[] {
  const { profileId, folderId } = location;
  if (folderId === null) {
    return listRootBookmarks(library, location);
  }
  const group = library.bookmarkGroups.get(profileId)?.get(folderId);
  return group && getLiveFolderIdsByProfileId(library).get(profileId)?.has(folderId) ? group : [];
}

/** Returns the folders and bookmarks directly in `location`, in display order. */
export function listChildren(library: Library, location: FolderLocation): readonly Item[] {
  const folders = listChildFolders(library, location);
  const bookmarks = listChildBookmarks(library, location);
  return folders.length === 0 ? bookmarks : mergeSortedItems(folders, bookmarks);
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

/** Returns the number of bookmarks under `location` at any depth. */
export const countBookmarks = memoizeByLocation((library, location) => {
  const groupsByFolderId = library.bookmarkGroups.get(location.profileId);
  return listDescendantFolders(library, location).reduce(
    (count, folder) => count + (groupsByFolderId?.get(folder.id)?.length ?? 0),
    listChildBookmarks(library, location).length,
  );
});
