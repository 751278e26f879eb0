import { memoizeByIdentity } from '../memoizeByIdentity';
import { getContentLocation, getFolderPath, listChildFolders } from './folderTree';
import type { Library } from './library';
import { getRootLocation, listProfiles } from './profiles';
import { getLocationId, type FolderLocation } from './records';
import { containsAllWords, normalizeSearchText } from './searchText';

/** One line of the folder tree: a profile at depth 0, or a folder. */
export interface FolderRow {
  readonly id: string;
  readonly location: FolderLocation;
  /** `undefined` for a profile. */
  readonly parent?: FolderLocation;
  readonly storedName: string;
  readonly depth: number;
  readonly hasSubfolders: boolean;
}

/** Returns the profiles and the folders whose ancestors are all expanded, in display order. */
export function listFolderRows(library: Library, isExpanded: (rowId: string) => boolean): FolderRow[] {
  const rows: FolderRow[] = [];
  function appendRows(location: FolderLocation, storedName: string, depth: number, parent?: FolderLocation): void {
    const id = getLocationId(location);
    const subfolders = listChildFolders(library, location);
    rows.push({ id, location, parent, storedName, depth, hasSubfolders: subfolders.length > 0 });
    if (isExpanded(id)) {
      subfolders.forEach(folder => appendRows(getContentLocation(folder), folder.title, depth + 1, location));
    }
  }
  listProfiles(library).forEach(profile => appendRows(getRootLocation(profile.id), profile.name, 0));
  return rows;
}

const listSearchableRows = memoizeByIdentity((library: Library) =>
  listFolderRows(library, () => true).map(row => ({ row, searchText: normalizeSearchText(row.storedName) })),
);

/** Returns the profiles and folders, at any depth, whose name has all of the normalized `words`. */
export function searchFolderRows(library: Library, words: readonly string[]): FolderRow[] {
  return listSearchableRows(library)
    .filter(({ searchText }) => containsAllWords(searchText, words))
    .map(({ row }) => row);
}

/** Returns the row ids from the profile down to `location`, inclusive. */
export function listPathRowIds(library: Library, location: FolderLocation): string[] {
  return [location.profileId, ...getFolderPath(library, location.folderId).map(folder => folder.id)];
}
