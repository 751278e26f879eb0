import type { Task } from '../task';
import { getContentLocation, listChildFolders, listDescendantFolders } from './folderTree';
import { listGroupTexts, prepareGroupTexts, type SiblingGroups } from './groupText';
import type { Library } from './library';
import { memoizeByLocation } from './memoizeByLocation';
import { getRootLocation } from './profiles';
import type { Item } from './records';
import { splitQuery } from './searchText';
import { listChildBookmarks } from './tree';

/** Each list is in the order of the searched profiles, and within a profile in the order of its folder tree. */
export interface SearchResults<Value = Item> {
  /** Bookmarks and folders whose title has every word. */
  readonly titleMatches: Value[];
  /** Bookmarks that have at least one of the words only in their URL. */
  readonly urlMatches: Value[];
}

const listSiblingGroups = memoizeByLocation((library, root): SiblingGroups => {
  const locations = [root].concat(listDescendantFolders(library, root).map(getContentLocation));
  const groups: (readonly Item[])[] = [];
  locations.forEach(location =>
    groups.push(listChildFolders(library, location), listChildBookmarks(library, location)),
  );
  return groups.filter(group => group.length > 0);
});

/** Normalizes the text of the profiles ahead of the first keystroke. */
export function prepareSearch(library: Library, profileIds: readonly string[]): Task<void> {
  return prepareGroupTexts(profileIds.map(id => listSiblingGroups(library, getRootLocation(id))));
}

/**
 * Searches `text` for each of `words` from `startOffset`, and returns the highest offset. If a word does not occur
 * before `endOffset`, it returns the offset of that word, which is -1 if the rest of `text` lacks it too.
 */
function findMaxWordOffset(text: string, words: readonly string[], startOffset: number, endOffset: number): number {
  let maxOffset = startOffset;
  for (let index = 0; index < words.length; index++) {
    const offset = text.indexOf(words[index], startOffset);
    if (offset < 0 || offset >= endOffset) {
      return offset;
    }
    if (offset > maxOffset) {
      maxOffset = offset;
    }
  }
  return maxOffset;
}

/**
 * Returns the items of `groups` that have all of the normalized `words`, or the first `maxCount` of them. Without a
 * JIT, indexed loops are much faster than callbacks.
 */
export function searchGroups<Value extends Item>(
  groups: SiblingGroups<Value>,
  words: readonly string[],
  maxCount?: number,
): SearchResults<Value> {
  const groupTexts = listGroupTexts(groups);
  // A longer word is usually rarer, so the search for it skips more entries.
  const longestWordsFirst = [...words].sort((first, second) => second.length - first.length);
  const [longestWord] = longestWordsFirst;
  const hasSeveralWords = words.length > 1;
  const titleMatches: Value[] = [];
  const urlMatches: Value[] = [];
  for (let groupIndex = 0; groupIndex < groups.length; groupIndex++) {
    const siblings = groups[groupIndex];
    const { text, endOffsets, titleEndOffsets } = groupTexts[groupIndex];
    let index = -1;
    let offset = text.indexOf(longestWord);
    while (offset >= 0) {
      let endOffset: number;
      do {
        endOffset = endOffsets[++index];
      } while (endOffset <= offset);
      if (hasSeveralWords) {
        offset = findMaxWordOffset(text, longestWordsFirst, index > 0 ? endOffsets[index - 1] : 0, endOffset);
        if (offset < 0 || offset >= endOffset) {
          // This entry lacks a word, so the search skips to the next one that has it.
          continue;
        }
      }
      if (offset < titleEndOffsets[index]) {
        titleMatches.push(siblings[index]);
      } else {
        urlMatches.push(siblings[index]);
      }
      if (maxCount !== undefined && titleMatches.length + urlMatches.length === maxCount) {
        return { titleMatches, urlMatches };
      }
      offset = text.indexOf(longestWord, endOffset);
    }
  }
  return { titleMatches, urlMatches };
}

/** Returns all items of the profiles that have every word of `query` somewhere in their title or URL. */
export function searchLibrary(library: Library, query: string, profileIds: readonly string[]): SearchResults {
  const words = splitQuery(query);
  const resultsByProfile =
    words.length > 0 ? profileIds.map(id => searchGroups(listSiblingGroups(library, getRootLocation(id)), words)) : [];
  const noItems: Item[] = [];
  // `concat` copies long arrays much faster than `flatMap`.
  return {
    titleMatches: noItems.concat(...resultsByProfile.map(results => results.titleMatches)),
    urlMatches: noItems.concat(...resultsByProfile.map(results => results.urlMatches)),
  };
}
