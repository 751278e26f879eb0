import { groupBy } from '../groupBy';
import { memoizeByIdentity } from '../memoizeByIdentity';
import { findCyclicFolderIds } from './folderCycles';
import type { Library } from './library';
import { memoizeByLocation } from './memoizeByLocation';
import { sortItems } from './ordering';
import { getLocationId, getStoredLocation, type Folder, type FolderLocation, type Item } from './records';
import { listRecords, type RecordTable } from './recordTable';

interface LiveFolders {
  readonly foldersById: ReadonlyMap<string, Folder>;
  readonly cyclicIds: ReadonlySet<string>;
}

const getLiveFolders = memoizeByIdentity((table: RecordTable<Folder>): LiveFolders => {
  const folders = listRecords(table).filter(folder => !folder.deleted);
  return { foldersById: new Map(folders.map(folder => [folder.id, folder])), cyclicIds: findCyclicFolderIds(folders) };
});

/** An item whose parent is missing, deleted, in another profile or also its descendant has no parent folder. */
function findParentFolder({ foldersById, cyclicIds }: LiveFolders, item: Item): Folder | undefined {
  const { folderId } = getStoredLocation(item);
  const parent = folderId === null || cyclicIds.has(item.id) ? undefined : foldersById.get(folderId);
  return parent?.profileId === item.profileId ? parent : undefined;
}

const getChildFoldersByLocationId = memoizeByIdentity((liveFolders: LiveFolders) => {
  const children = groupBy(
    Array.from(liveFolders.foldersById.values()),
    folder => findParentFolder(liveFolders, folder)?.id ?? folder.profileId,
  );
  children.forEach(sortItems);
  return children;
});

const groupFolderIdsByProfileId = memoizeByIdentity((table: RecordTable<Folder>) => {
  const idsByProfileId = new Map<string, Set<string>>();
  getLiveFolders(table).foldersById.forEach(({ id, profileId }) =>
    idsByProfileId.set(profileId, (idsByProfileId.get(profileId) ?? new Set<string>()).add(id)),
  );
  return idsByProfileId;
});

/** Has an entry only for a profile with a live folder. */
export function getLiveFolderIdsByProfileId(library: Library): ReadonlyMap<string, ReadonlySet<string>> {
  return groupFolderIdsByProfileId(library.folders);
}

/** Returns where `item` is shown: in its parent folder, or else at the root of its profile. */
export function getItemLocation(library: Library, item: Item): FolderLocation {
  return { profileId: item.profileId, folderId: findParentFolder(getLiveFolders(library.folders), item)?.id ?? null };
}

/** Returns the live folders of all profiles, in no defined order. */
export function listLiveFolders(library: Library): Folder[] {
  return Array.from(getLiveFolders(library.folders).foldersById.values());
}

/** Returns the folders that are shown at a root because their stored parents form a cycle. */
export function listCyclicFolders(library: Library): Folder[] {
  const { cyclicIds } = getLiveFolders(library.folders);
  return listLiveFolders(library).filter(folder => cyclicIds.has(folder.id));
}

export function listChildFolders(library: Library, location: FolderLocation): readonly Folder[] {
  return getChildFoldersByLocationId(getLiveFolders(library.folders)).get(getLocationId(location)) ?? [];
}

function collectDescendantFolders(library: Library, location: FolderLocation): readonly Folder[] {
  const folders: Folder[] = [];
  function visitFolder(folder: Folder): void {
    folders.push(folder);
    listChildFolders(library, getContentLocation(folder)).forEach(visitFolder);
  }
  listChildFolders(library, location).forEach(visitFolder);
  return folders;
}

/** Returns the folders under `location` at any depth, in display order, each folder before its subfolders. */
export const listDescendantFolders = memoizeByLocation(collectDescendantFolders, library => library.folders);

/** Returns the folders from the root down to `folderId`, inclusive. It is empty for `null` or a deleted folder. */
export function getFolderPath(library: Library, folderId: string | null): Folder[] {
  const liveFolders = getLiveFolders(library.folders);
  const path: Folder[] = [];
  let folder = folderId === null ? undefined : liveFolders.foldersById.get(folderId);
  while (folder) {
    path.push(folder);
    folder = findParentFolder(liveFolders, folder);
  }
  return path.reverse();
}

/** Returns the location of the items inside `folder`. */
export function getContentLocation(folder: Folder): FolderLocation {
  return { profileId: folder.profileId, folderId: folder.id };
}

/** Returns the number of folder levels that `folder` spans, itself included. */
export function getFolderHeight(library: Library, folder: Folder): number {
  const children = listChildFolders(library, getContentLocation(folder));
  return 1 + children.reduce((height, child) => Math.max(height, getFolderHeight(library, child)), 0);
}
