import { getAddressExcerpt } from '../../domain/library/addressExcerpt';
import { getContentLocation, getItemLocation } from '../../domain/library/folderTree';
import type { Library } from '../../domain/library/library';
import { isBookmark, type Item } from '../../domain/library/records';
import { countBookmarks } from '../../domain/library/tree';
import { getDisplayHost } from '../../domain/url';
import { isolateLeftToRight, joinDetails } from '../../i18n/bidi';
import { i18n } from '../../i18n/i18n';
import { createLibraryNames } from '../../i18n/libraryNames';

/** Returns the host of a bookmark, the URL of one whose title shows as its host, or "42 bookmarks" for a folder. */
export function describeItem(library: Library, item: Item): string {
  return isBookmark(item)
    ? isolateLeftToRight(item.title ? getDisplayHost(item.url) : item.url)
    : i18n.t('general.bookmarkCount', { count: countBookmarks(library, getContentLocation(item)) });
}

/** Returns "Travel · example.com" for a bookmark, or "Travel · 9 bookmarks" for a folder. */
export function describeSearchResult(library: Library, item: Item, words: readonly string[]): string {
  return joinDetails([
    createLibraryNames(library).getLocationName(getItemLocation(library, item)),
    isBookmark(item) ? isolateLeftToRight(getAddressExcerpt(item, words)) : describeItem(library, item),
  ]);
}
