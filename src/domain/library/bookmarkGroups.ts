import { groupBy } from '../groupBy';
import { compareItems } from './ordering';
import type { Bookmark } from './records';

/**
 * The live bookmarks, grouped by their stored profile and folder. Each group is sorted and not empty.
 * It is updated with each write, so that showing a folder never scans the whole library.
 */
export type BookmarkGroups = ReadonlyMap<string, readonly Bookmark[]>;

function groupLiveBookmarks(bookmarks: readonly Bookmark[]): Map<string, Bookmark[]> {
  return groupBy(
    bookmarks.filter(bookmark => !bookmark.deleted),
    bookmark => `${bookmark.profileId}/${bookmark.folderId ?? ''}`,
  );
}

/** A version that is in both `addedVersions` and `replacedVersions` is left out. */
export function updateBookmarkGroups(
  previousGroups: BookmarkGroups,
  addedVersions: readonly Bookmark[],
  replacedVersions: readonly Bookmark[],
): BookmarkGroups {
  const addedByKey = groupLiveBookmarks(addedVersions);
  const replacedByKey = groupLiveBookmarks(replacedVersions);
  const groups = new Map(previousGroups);
  new Set([...addedByKey.keys(), ...replacedByKey.keys()]).forEach(key => {
    const replaced = new Set(replacedByKey.get(key));
    const versions = (groups.get(key) ?? []).concat(addedByKey.get(key) ?? []);
    const group = replaced.size === 0 ? versions : versions.filter(bookmark => !replaced.has(bookmark));
    if (group.length > 0) {
      groups.set(key, group.sort(compareItems));
    } else {
      groups.delete(key);
    }
  });
  return groups;
}
