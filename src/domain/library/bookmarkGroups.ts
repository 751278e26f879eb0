import { groupBy } from '../groupBy';
import { memoizeByIdentity } from '../memoizeByIdentity';
import { compareItems, sortItems } from './ordering';
import type { Bookmark } from './records';

type GroupsByFolderId = ReadonlyMap<string | null, readonly Bookmark[]>;

/**
 * The live bookmarks by their stored `profileId`, and then by their stored `folderId`. Each group is sorted, and no
 * group or inner map is empty. It is updated with each write, so that showing a folder never scans the whole library.
 */
export type BookmarkGroups = ReadonlyMap<string, GroupsByFolderId>;

/** Up to this many changed versions, splicing each one is faster than sorting the group again. */
const MAX_SPLICE_COUNT = 4;

export const listBookmarkGroups = memoizeByIdentity((groups: BookmarkGroups) =>
  Array.from(groups.values()).flatMap(groupsByFolderId => Array.from(groupsByFolderId.values())),
);

function findInsertionIndex(group: readonly Bookmark[], bookmark: Bookmark): number {
  let startIndex = 0;
  let endIndex = group.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (compareItems(group[middleIndex], bookmark) < 0) {
      startIndex = middleIndex + 1;
    } else {
      endIndex = middleIndex;
    }
  }
  return startIndex;
}

/** Returns `undefined` if no bookmark is left. */
function updateGroup(
  previousGroup: readonly Bookmark[] = [],
  added: readonly Bookmark[],
  replaced: readonly Bookmark[],
): Bookmark[] | undefined {
  if (previousGroup.length + added.length === replaced.length) {
    return undefined;
  }
  if (added.length + replaced.length <= MAX_SPLICE_COUNT) {
    const group = previousGroup.slice();
    added.forEach(bookmark => group.splice(findInsertionIndex(group, bookmark), 0, bookmark));
    replaced.forEach(bookmark => group.splice(group.indexOf(bookmark), 1));
    return group;
  }
  const replacedSet = new Set(replaced);
  const versions = previousGroup.concat(added);
  return sortItems(replaced.length === 0 ? versions : versions.filter(bookmark => !replacedSet.has(bookmark)));
}

/** Returns a copy of `previousMap` in which `updateValue` has replaced or removed the value of each affected key. */
function updateByKey<Key, Value>(
  previousMap: ReadonlyMap<Key, Value> | undefined,
  added: readonly Bookmark[],
  replaced: readonly Bookmark[],
  getKey: (bookmark: Bookmark) => Key,
  updateValue: (previous: Value | undefined, added: Bookmark[], replaced: Bookmark[]) => Value | undefined,
): Map<Key, Value> {
  const addedByKey = groupBy(added, getKey);
  const replacedByKey = groupBy(replaced, getKey);
  const map = new Map(previousMap);
  new Set([...addedByKey.keys(), ...replacedByKey.keys()]).forEach(key => {
    const value = updateValue(map.get(key), addedByKey.get(key) ?? [], replacedByKey.get(key) ?? []);
    if (value) {
      map.set(key, value);
    } else {
      map.delete(key);
    }
  });
  return map;
}

function updateProfileGroups(
  previousGroups: GroupsByFolderId | undefined,
  added: readonly Bookmark[],
  replaced: readonly Bookmark[],
): GroupsByFolderId | undefined {
  const groups = updateByKey(previousGroups, added, replaced, bookmark => bookmark.folderId, updateGroup);
  return groups.size > 0 ? groups : undefined;
}

/** Each of `replacedVersions` is in `previousGroups` or in `addedVersions`, and is left out of the result. */
export function updateBookmarkGroups(
  previousGroups: BookmarkGroups,
  addedVersions: readonly Bookmark[],
  replacedVersions: readonly Bookmark[],
): BookmarkGroups {
  const added = addedVersions.filter(bookmark => !bookmark.deleted);
  const replaced = replacedVersions.filter(bookmark => !bookmark.deleted);
  return updateByKey(previousGroups, added, replaced, bookmark => bookmark.profileId, updateProfileGroups);
}
