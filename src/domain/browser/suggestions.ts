import { decodeUrl } from '../library/addressExcerpt';
import type { Library } from '../library/library';
import type { Bookmark } from '../library/records';
import { getSearchEntries, prepareSearch } from '../library/search';
import { containsAllWords, normalizeSearchText, splitQuery } from '../library/searchText';
import { memoizeByIdentity } from '../memoizeByIdentity';
import type { Task } from '../task';
import { listTopBookmarks } from './bookmarkRanking';
import type { Tab } from './tab';

const MAX_TAB_SUGGESTION_COUNT = 3;
export const MAX_BOOKMARK_SUGGESTION_COUNT = 6;
/** Leaves room for title matches when one site has many bookmarks. */
const MAX_HOST_MATCH_COUNT = 3;
/** Bounds the work for a query that matches much of the library. */
const MAX_RANKED_MATCH_COUNT = 200;
/** Small enough that a block rarely has all the words of a query unless one of its bookmarks does. */
const BLOCK_SIZE = 8;

const HOST_PREFIXES = ['://', '://www.'];

interface Match {
  readonly bookmark: Bookmark;
  readonly normalizedTitle: string;
}

/** Without a JIT, one `includes` over the text of a block is faster than one for each of its bookmarks. */
const getGroupText = memoizeByIdentity((group: readonly Bookmark[]) => {
  const entries = getSearchEntries(group);
  const texts = entries.map(entry => entry.titleAndUrl);
  const blockTexts = Array.from({ length: Math.ceil(texts.length / BLOCK_SIZE) }, (_, blockIndex) =>
    texts.slice(blockIndex * BLOCK_SIZE, (blockIndex + 1) * BLOCK_SIZE).join(' '),
  );
  return { entries, blockTexts };
});

/** Fills the caches of `suggestBookmarks` ahead of the first keystroke. */
export function* prepareSuggestions(library: Library, profileIds: readonly string[]): Task<void> {
  yield* prepareSearch(library, profileIds);
  for (const group of library.bookmarkGroups.values()) {
    yield 1;
    getGroupText(group);
  }
}

function collectMatches(group: readonly Bookmark[], words: readonly string[], matches: Match[]): void {
  const { entries, blockTexts } = getGroupText(group);
  for (let start = 0; start < group.length && matches.length < MAX_RANKED_MATCH_COUNT; start += BLOCK_SIZE) {
    if (!containsAllWords(blockTexts[start / BLOCK_SIZE], words)) {
      continue;
    }
    for (let index = start; index < start + BLOCK_SIZE && index < group.length; index++) {
      const { titleAndUrl, titleLength } = entries[index];
      if (containsAllWords(titleAndUrl, words)) {
        matches.push({ bookmark: group[index], normalizedTitle: titleAndUrl.slice(0, titleLength) });
      }
    }
  }
}

/** Returns bookmarks that have all `words` in their title or URL, and stops once it has `MAX_RANKED_MATCH_COUNT`. */
function listMatches(library: Library, words: readonly string[]): Match[] {
  // A longer word is usually rarer, so it rules a text out sooner.
  const longestWordsFirst = [...words].sort((first, second) => second.length - first.length);
  const matches: Match[] = [];
  library.bookmarkGroups.forEach(group => collectMatches(group, longestWordsFirst, matches));
  return matches;
}

/** Returns bookmarks whose host starts with `word`. The shortest URL, usually a home page, comes first. */
function listHostMatches(library: Library, word: string, wordMatches: readonly Match[]): Bookmark[] {
  const hasAllMatches = wordMatches.length < MAX_RANKED_MATCH_COUNT;
  const bookmarks = HOST_PREFIXES.flatMap(prefix =>
    (hasAllMatches ? wordMatches : listMatches(library, [prefix + word]))
      .map(match => match.bookmark)
      .filter(({ url }) => url.toLowerCase().startsWith(prefix + word, url.indexOf(':'))),
  );
  return listTopBookmarks(bookmarks, bookmark => bookmark.url.length, MAX_HOST_MATCH_COUNT);
}

/** Returns bookmarks of all profiles, one for each URL: host matches, then title matches, then other URL matches. */
export function suggestBookmarks(library: Library, query: string): Bookmark[] {
  const words = splitQuery(query);
  const matches = words.length > 0 ? listMatches(library, words) : [];
  const hostMatches = words.length === 1 ? listHostMatches(library, words[0], matches) : [];
  const titleMatches = matches.filter(match => containsAllWords(match.normalizedTitle, words));
  const bookmarks = hostMatches.concat([...titleMatches, ...matches].map(match => match.bookmark));
  return listTopBookmarks(bookmarks, (_bookmark, index) => index, MAX_BOOKMARK_SUGGESTION_COUNT);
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
