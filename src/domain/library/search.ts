import { memoizeByIdentity } from '../memoizeByIdentity';
import { visitInBatches, type Task } from '../task';
import { decodeUrl } from './addressExcerpt';
import { getContentLocation, listChildFolders } from './folderTree';
import type { Library } from './library';
import { getRootLocation } from './profiles';
import { isBookmark, type FolderLocation, type Item } from './records';
import { normalizeSearchText, splitQuery } from './searchText';
import { listChildBookmarks } from './tree';

interface SearchEntry {
  readonly titleAndUrl: string;
  readonly titleLength: number;
}

/** The entries of a group of siblings, joined. Without a JIT, one search of that is faster than one for each entry. */
interface GroupText {
  readonly text: string;
  /** Where each entry starts in `text`, and then where another one would. */
  readonly startOffsets: readonly number[];
  readonly titleEndOffsets: readonly number[];
}

const MAX_SMALL_GROUP_SIZE = 200;

/** Returns `url` followed by its decoded form, so that a word in a percent-encoded path is found too. */
function appendDecodedUrl(url: string): string {
  return url.includes('%') ? `${url} ${decodeUrl(url)}` : url;
}

function createSearchEntry(item: Item): SearchEntry {
  const title = normalizeSearchText(item.title);
  const titleAndUrl = isBookmark(item) ? `${title} ${normalizeSearchText(appendDecodedUrl(item.url))}` : title;
  return { titleAndUrl, titleLength: title.length };
}

/** The entries of a large group are also cached singly, so that they can be prepared in batches and outlast an edit. */
export const getCachedSearchEntry = memoizeByIdentity(createSearchEntry);

function isLargeGroup(siblings: readonly Item[]): boolean {
  return siblings.length > MAX_SMALL_GROUP_SIZE;
}

/** An edit replaces only its own group of siblings, so all other normalized text stays cached. */
const textsByGroup = new WeakMap<readonly Item[], GroupText>();

function createGroupText(siblings: readonly Item[]): GroupText {
  const entries = siblings.map(isLargeGroup(siblings) ? getCachedSearchEntry : createSearchEntry);
  const startOffsets = [0];
  entries.forEach((entry, index) => startOffsets.push(startOffsets[index] + entry.titleAndUrl.length + 1));
  return {
    // No word has a space, so none can match across two entries.
    text: entries.map(entry => entry.titleAndUrl).join(' '),
    startOffsets,
    titleEndOffsets: entries.map((entry, index) => startOffsets[index] + entry.titleLength),
  };
}

function getGroupText(siblings: readonly Item[]): GroupText {
  let groupText = textsByGroup.get(siblings);
  if (!groupText) {
    groupText = createGroupText(siblings);
    textsByGroup.set(siblings, groupText);
  }
  return groupText;
}

function listSiblingGroups(library: Library, root: FolderLocation): (readonly Item[])[] {
  const groups: (readonly Item[])[] = [];
  function visitLocation(location: FolderLocation): void {
    const folders = listChildFolders(library, location);
    groups.push(folders, listChildBookmarks(library, location));
    folders.forEach(folder => visitLocation(getContentLocation(folder)));
  }
  visitLocation(root);
  return groups.filter(group => group.length > 0);
}

const getSiblingGroupCache = memoizeByIdentity((_library: Library) => new Map<string, (readonly Item[])[]>());

function listProfileSiblingGroups(library: Library, profileIds: readonly string[]): (readonly Item[])[] {
  const cache = getSiblingGroupCache(library);
  const groupsByProfile = profileIds.map(profileId => {
    const groups = cache.get(profileId) ?? listSiblingGroups(library, getRootLocation(profileId));
    cache.set(profileId, groups);
    return groups;
  });
  // `concat` copies thousands of groups much faster than `flat`.
  return groupsByProfile.reduce((allGroups, groups) => allGroups.concat(groups), []);
}

/** Normalizes the text of the profiles ahead of the first keystroke. */
export function* prepareSearch(library: Library, profileIds: readonly string[]): Task<void> {
  const groups = listProfileSiblingGroups(library, profileIds).filter(siblings => !textsByGroup.has(siblings));
  for (const [index, siblings] of groups.entries()) {
    const progress = index / groups.length;
    yield progress;
    if (isLargeGroup(siblings)) {
      yield* visitInBatches(siblings, getCachedSearchEntry, progress, progress + 1 / groups.length);
    }
    getGroupText(siblings);
  }
}

/** Each list is in the order of the searched profiles, and within a profile in the order of its folder tree. */
export interface SearchResults<Value = Item> {
  /** Bookmarks and folders whose title has every word. */
  readonly titleMatches: Value[];
  /** Bookmarks that have at least one of the words only in their URL. */
  readonly urlMatches: Value[];
}

/**
 * Adds the `siblings` that have all `words` to the results, until those hold `maxCount` items. Without a JIT, indexed
 * loops are much faster than callbacks.
 */
export function collectMatches<Value extends Item>(
  siblings: readonly Value[],
  words: readonly string[],
  { titleMatches, urlMatches }: SearchResults<Value>,
  maxCount = Infinity,
): void {
  const { text, startOffsets, titleEndOffsets } = getGroupText(siblings);
  const [firstWord] = words;
  const wordCount = words.length;
  let remainingCount = maxCount - titleMatches.length - urlMatches.length;
  let index = 0;
  while (remainingCount > 0) {
    let maxOffset = text.indexOf(firstWord, startOffsets[index]);
    const endOffset = startOffsets[index + 1];
    for (let wordIndex = 1; wordIndex < wordCount && maxOffset >= 0 && maxOffset < endOffset; wordIndex++) {
      const offset = text.indexOf(words[wordIndex], startOffsets[index]);
      if (offset < 0 || offset > maxOffset) {
        maxOffset = offset;
      }
    }
    if (maxOffset < 0) {
      return;
    }
    if (maxOffset < endOffset) {
      const matches = maxOffset < titleEndOffsets[index] ? titleMatches : urlMatches;
      matches.push(siblings[index]);
      remainingCount--;
      index++;
    } else {
      // This sibling lacks a word, so the search skips to the next one that has it.
      while (maxOffset >= startOffsets[index + 1]) {
        index++;
      }
    }
  }
}

/** Returns all items of the profiles that have every word of `query` somewhere in their title or URL. */
export function searchLibrary(library: Library, query: string, profileIds: readonly string[]): SearchResults {
  const words = splitQuery(query);
  const results: SearchResults = { titleMatches: [], urlMatches: [] };
  if (words.length > 0) {
    for (const siblings of listProfileSiblingGroups(library, profileIds)) {
      collectMatches(siblings, words, results);
    }
  }
  return results;
}
