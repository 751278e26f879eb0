import { decodeUrl } from '../library/addressExcerpt';
import { listBookmarkGroups } from '../library/bookmarkGroups';
import type { Library } from '../library/library';
import type { Bookmark } from '../library/records';
import { searchGroups } from '../library/search';
import { containsAllWords, normalizeSearchText, splitQuery } from '../library/searchText';
import { listTopBookmarks } from './bookmarkRanking';
import type { Tab } from './tab';

const MAX_TAB_SUGGESTION_COUNT = 3;
export const MAX_BOOKMARK_SUGGESTION_COUNT = 6;
/** Leaves room for title matches when one site has many bookmarks. */
const MAX_HOST_MATCH_COUNT = 3;
/** Bounds the work for a query that matches much of the library. */
export const MAX_RANKED_MATCH_COUNT = 200;

const HOST_PREFIXES = ['://', '://www.'];
const ASCII_WORD_PATTERN = /^[ -~]+$/;

/** Returns bookmarks that have all `words`, title matches first, and stops once it has `MAX_RANKED_MATCH_COUNT`. */
function listMatches(library: Library, words: readonly string[]): Bookmark[] {
  const { titleMatches, urlMatches } = searchGroups(
    listBookmarkGroups(library.bookmarkGroups),
    words,
    MAX_RANKED_MATCH_COUNT,
  );
  return titleMatches.concat(urlMatches);
}

/** Returns bookmarks whose host starts with `word`. The shortest URL, usually a home page, comes first. */
function listHostMatches(library: Library, word: string, wordMatches: readonly Bookmark[]): Bookmark[] {
  // Browsers store an international host as Punycode, so only an ASCII word justifies another scan.
  const needsScan = wordMatches.length >= MAX_RANKED_MATCH_COUNT && ASCII_WORD_PATTERN.test(word);
  const bookmarks = HOST_PREFIXES.flatMap(prefix =>
    (needsScan ? listMatches(library, [prefix + word]) : wordMatches).filter(({ url }) =>
      url.toLowerCase().startsWith(prefix + word, url.indexOf(':')),
    ),
  );
  return listTopBookmarks(bookmarks, bookmark => bookmark.url.length, MAX_HOST_MATCH_COUNT);
}

/** Returns bookmarks of all profiles, one for each URL: host matches, then title matches, then other URL matches. */
export function suggestBookmarks(library: Library, query: string): Bookmark[] {
  const words = splitQuery(query);
  const matches = words.length > 0 ? listMatches(library, words) : [];
  const hostMatches = words.length === 1 ? listHostMatches(library, words[0], matches) : [];
  return listTopBookmarks(hostMatches.concat(matches), (_bookmark, index) => index, MAX_BOOKMARK_SUGGESTION_COUNT);
}

/** Returns the first `tabs` that have every word of `query` in their title or URL. */
export function suggestTabs(tabs: readonly Tab[], query: string): Tab[] {
  const words = splitQuery(query);
  return tabs
    .filter(
      tab => words.length > 0 && containsAllWords(normalizeSearchText(`${tab.title} ${decodeUrl(tab.url)}`), words),
    )
    .slice(0, MAX_TAB_SUGGESTION_COUNT);
}
