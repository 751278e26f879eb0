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

export function updateBookmarkGroups(
  previousGroups: BookmarkGroups,
  replacedVersions: readonly Bookmark[],
  newVersions: readonly Bookmark[],
): BookmarkGroups {
  const groups = new Map(previousGroups);
  groupLiveBookmarks(replacedVersions).forEach((bookmarks, key) => {
    const replaced = new Set(bookmarks);
    const remaining = (groups.get(key) ?? []).filter(bookmark => !replaced.has(bookmark));
    if (remaining.length > 0) {
      groups.set(key, remaining);
    } else {
      groups.delete(key);
    }
  });
  groupLiveBookmarks(newVersions).forEach((bookmarks, key) => {
    groups.set(key, (groups.get(key) ?? []).concat(bookmarks).sort(compareItems));
  });
  return groups;
}
