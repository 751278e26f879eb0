import { memoizeByIdentity } from '../memoizeByIdentity';
import { visitInBatches, type Task } from '../task';
import { getDuplicateKey } from '../url';
import { createPlanContext } from './change';
import type { Library } from './library';
import { planRestore } from './planners/planRestore';
import { getRootLocation } from './profiles';
import { isBookmark, type Bookmark } from './records';
import { listDescendants } from './tree';

/** Splits the bookmarks of a restore by whether their profile already has their normalized URL. */
export interface RestorePreview {
  readonly duplicateCount: number;
  readonly missingBookmarkIds: readonly string[];
}

/** Parsing URLs is most of the cost, so only the first preview for a profile parses its bookmarks. */
const getCachedDuplicateKey = memoizeByIdentity((bookmark: Bookmark) => getDuplicateKey(bookmark.url));

function getExactKey({ profileId, url }: Bookmark): string {
  return `${profileId} ${url}`;
}

function getNormalizedKey(bookmark: Bookmark): string {
  const key = getCachedDuplicateKey(bookmark);
  return key.ok ? `${bookmark.profileId} ${key.value}` : getExactKey(bookmark);
}

export function* previewRestore(library: Library, recordIds: readonly string[]): Task<RestorePreview> {
  // The plan names the profile that each bookmark returns to, which changes if its folder has moved.
  const plan = planRestore(library, recordIds, createPlanContext('dry-run', 0));
  const bookmarks = plan.ok ? plan.value.records.bookmarks : [];
  const profileIds = Array.from(new Set(bookmarks.map(bookmark => bookmark.profileId)));
  const liveBookmarks = profileIds.flatMap(id => listDescendants(library, getRootLocation(id)).filter(isBookmark));
  if (liveBookmarks.length === 0) {
    return { duplicateCount: 0, missingBookmarkIds: bookmarks.map(bookmark => bookmark.id) };
  }

  const exactKeys = new Set<string>();
  const normalizedKeys = new Set<string>();
  const missingBookmarkIds: string[] = [];
  function indexLiveBookmark(bookmark: Bookmark): void {
    exactKeys.add(getExactKey(bookmark));
    normalizedKeys.add(getNormalizedKey(bookmark));
  }
  function checkBookmark(bookmark: Bookmark): void {
    // After a Replace most URLs match exactly, and those need no parsing.
    if (!exactKeys.has(getExactKey(bookmark)) && !normalizedKeys.has(getNormalizedKey(bookmark))) {
      missingBookmarkIds.push(bookmark.id);
    }
  }
  const indexedProgress = liveBookmarks.length / (liveBookmarks.length + bookmarks.length);
  yield* visitInBatches(liveBookmarks, indexLiveBookmark, 0, indexedProgress);
  yield* visitInBatches(bookmarks, checkBookmark, indexedProgress);
  return { duplicateCount: bookmarks.length - missingBookmarkIds.length, missingBookmarkIds };
}
