import { listBookmarkGroups } from '../library/bookmarkGroups';
import type { Library } from '../library/library';
import type { Bookmark } from '../library/records';
import { memoizeByIdentity } from '../memoizeByIdentity';

const RECENT_BOOKMARK_COUNT = 4;

/**
 * Returns the `maxCount` bookmarks of lowest rank, one for each URL. A pass for each is much faster than a sort, and
 * without a JIT an indexed loop is much faster than a callback.
 */
export function listTopBookmarks(
  bookmarks: readonly Bookmark[],
  getRank: (bookmark: Bookmark, index: number) => number,
  maxCount: number,
): Bookmark[] {
  const ranks = bookmarks.map(getRank);
  const topBookmarksByUrl = new Map<string, Bookmark>();
  while (topBookmarksByUrl.size < maxCount) {
    let next: Bookmark | undefined;
    let lowestRank = Infinity;
    for (let index = 0; index < ranks.length; index++) {
      if (ranks[index] < lowestRank && !topBookmarksByUrl.has(bookmarks[index].url)) {
        next = bookmarks[index];
        lowestRank = ranks[index];
      }
    }
    if (!next) {
      break;
    }
    topBookmarksByUrl.set(next.url, next);
  }
  return Array.from(topBookmarksByUrl.values());
}

function listNewest(bookmarks: readonly Bookmark[]): Bookmark[] {
  return listTopBookmarks(bookmarks, bookmark => -bookmark.addedAt, RECENT_BOOKMARK_COUNT);
}

const listNewestOfGroup = memoizeByIdentity(listNewest);

/** Returns the most recently added bookmarks of all profiles, newest first. */
export const listRecentBookmarks = memoizeByIdentity((library: Library) =>
  listNewest(listBookmarkGroups(library.bookmarkGroups).flatMap(listNewestOfGroup)),
);
