import type { Folder } from './records';

/** Returns the ids of the `folders` that are their own ancestor. Two phones' concurrent moves can cause that. */
export function findCyclicFolderIds(folders: readonly Folder[]): Set<string> {
  const parentIds = new Map(folders.map(folder => [folder.id, folder.parentId]));
  const visitedIds = new Set<string>();
  const cyclicIds = new Set<string>();
  for (const folder of folders) {
    const path: string[] = [];
    let id: string | null | undefined = folder.id;
    while (id && !visitedIds.has(id)) {
      visitedIds.add(id);
      path.push(id);
      id = parentIds.get(id);
    }
    if (id && path.includes(id)) {
      path.slice(path.indexOf(id)).forEach(cyclicId => cyclicIds.add(cyclicId));
    }
  }
  return cyclicIds;
}
