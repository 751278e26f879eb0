import { getAddressExcerpt } from '../../domain/library/addressExcerpt';
import { getContentLocation, getFolderPath, getItemLocation } from '../../domain/library/folderTree';
import type { Library } from '../../domain/library/library';
import { isBookmark, type Item } from '../../domain/library/records';
import { countBookmarks } from '../../domain/library/tree';
import { truncateText } from '../../domain/unicode';
import { getDisplayHost } from '../../domain/url';
import { isolateLeftToRight, joinDetails, joinPath } from '../../i18n/bidi';
import { i18n } from '../../i18n/i18n';
import { createLibraryNames, getItemTitle } from '../../i18n/libraryNames';

/** A longer address would push the folder out of a search result's row. */
const MAX_EXCERPT_LENGTH = 24;
const MAX_PATH_FOLDER_COUNT = 2;

/** Returns the host of a bookmark, or "42 bookmarks" for a folder. */
export function describeItem(library: Library, item: Item): string {
  return isBookmark(item)
    ? isolateLeftToRight(getDisplayHost(item.url))
    : i18n.t('general.bookmarkCount', { count: countBookmarks(library, getContentLocation(item)) });
}

/** Returns "example.com · Health › Running" for a bookmark, or "Travel · 9 bookmarks" for a folder. */
export function describeSearchResult(library: Library, item: Item, words: readonly string[]): string {
  const folders = getFolderPath(library, getItemLocation(library, item).folderId).slice(-MAX_PATH_FOLDER_COUNT);
  const path = joinPath(folders.map(getItemTitle)) || createLibraryNames(library).getProfileName(item.profileId);
  if (!isBookmark(item)) {
    return joinDetails([path, describeItem(library, item)]);
  }
  const excerpt = getAddressExcerpt(item, words);
  const address = excerpt.length > MAX_EXCERPT_LENGTH ? `${truncateText(excerpt, MAX_EXCERPT_LENGTH)}…` : excerpt;
  return joinDetails([isolateLeftToRight(address), path]);
}
