import { completeWebAddress, getDuplicateKey } from '../url';
import type { Library } from './library';
import type { Bookmark } from './records';
import { containsAllWords } from './searchText';

const MAX_LENGTH_DIFFERENCE = ':443/'.length;

/**
 * Returns a bookmark of `profileId` with the same normalized URL as the typed `address`. It runs on each keystroke, so
 * it parses only URLs that are spelled alike, and misses one that differs in its percent-encoding.
 */
export function findDuplicateBookmark(library: Library, profileId: string, address: string): Bookmark | undefined {
  const completedUrl = completeWebAddress(address);
  if (!completedUrl.ok) {
    return undefined;
  }
  const url = completedUrl.value;
  const segments = url.toLowerCase().split(/:\d+|\//);
  return Array.from(library.bookmarkGroups.values())
    .filter(group => group[0].profileId === profileId)
    .flatMap(group => group.filter(bookmark => Math.abs(bookmark.url.length - url.length) <= MAX_LENGTH_DIFFERENCE))
    .find(bookmark => containsAllWords(bookmark.url.toLowerCase(), segments) && hasSameKey(bookmark.url, url));
}

function hasSameKey(firstUrl: string, secondUrl: string): boolean {
  const firstKey = getDuplicateKey(firstUrl);
  const secondKey = getDuplicateKey(secondUrl);
  return firstKey.ok && secondKey.ok && firstKey.value === secondKey.value;
}
