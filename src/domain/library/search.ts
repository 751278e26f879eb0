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
  readonly item: Item;
  readonly titleAndUrl: string;
  readonly titleLength: number;
}

const MAX_SMALL_GROUP_SIZE = 200;

/** Returns `url` followed by its decoded form, so that a word in a percent-encoded path is found too. */
function appendDecodedUrl(url: string): string {
  return url.includes('%') ? `${url} ${decodeUrl(url)}` : url;
}

function createSearchEntry(item: Item): SearchEntry {
  const title = normalizeSearchText(item.title);
  const titleAndUrl = isBookmark(item) ? `${title} ${normalizeSearchText(appendDecodedUrl(item.url))}` : title;
  return { item, titleAndUrl, titleLength: title.length };
}

/** The entries of a large group are also cached singly, so that they can be prepared in batches and outlast an edit. */
export const getCachedSearchEntry = memoizeByIdentity(createSearchEntry);

function isLargeGroup(siblings: readonly Item[]): boolean {
  return siblings.length > MAX_SMALL_GROUP_SIZE;
}

/** An edit replaces only its own group of siblings, so all other normalized text stays cached. */
const entriesByGroup = new WeakMap<readonly Item[], SearchEntry[]>();

export function getSearchEntries(siblings: readonly Item[]): SearchEntry[] {
  let entries = entriesByGroup.get(siblings);
  if (!entries) {
    entries = siblings.map(isLargeGroup(siblings) ? getCachedSearchEntry : createSearchEntry);
    entriesByGroup.set(siblings, entries);
  }
  return entries;
}

function listSiblingGroups(library: Library, location: FolderLocation): (readonly Item[])[] {
  const folders = listChildFolders(library, location);
  const groups: (readonly Item[])[] = [folders, listChildBookmarks(library, location)];
  return groups
    .filter(group => group.length > 0)
    .concat(folders.flatMap(folder => listSiblingGroups(library, getContentLocation(folder))));
}

const getSiblingGroupCache = memoizeByIdentity((_library: Library) => new Map<string, (readonly Item[])[]>());

function listProfileSiblingGroups(library: Library, profileIds: readonly string[]): (readonly Item[])[] {
  const cache = getSiblingGroupCache(library);
  return profileIds.flatMap(profileId => {
    const groups = cache.get(profileId) ?? listSiblingGroups(library, getRootLocation(profileId));
    cache.set(profileId, groups);
    return groups;
  });
}

/** Normalizes the text of the profiles ahead of the first keystroke. */
export function* prepareSearch(library: Library, profileIds: readonly string[]): Task<void> {
  const groups = listProfileSiblingGroups(library, profileIds).filter(siblings => !entriesByGroup.has(siblings));
  for (const [index, siblings] of groups.entries()) {
    const progress = index / groups.length;
    yield progress;
    if (isLargeGroup(siblings)) {
      yield* visitInBatches(siblings, getCachedSearchEntry, progress, progress + 1 / groups.length);
    }
    getSearchEntries(siblings);
  }
}

/** Each list is in the order of the searched profiles, and within a profile in the order of its folder tree. */
export interface SearchResults {
  /** Bookmarks and folders whose title has every word. */
  readonly titleMatches: Item[];
  /** Bookmarks that have at least one of the words only in their URL. */
  readonly urlMatches: Item[];
}

/** Adds the `entries` that have all `words` to `results`. Without a JIT, indexed loops are much faster than callbacks. */
function collectMatches(entries: readonly SearchEntry[], words: readonly string[], results: SearchResults): void {
  const { titleMatches, urlMatches } = results;
  for (let entryIndex = 0; entryIndex < entries.length; entryIndex++) {
    const entry = entries[entryIndex];
    let matches: Item[] | undefined = titleMatches;
    for (let wordIndex = 0; matches && wordIndex < words.length; wordIndex++) {
      const offset = entry.titleAndUrl.indexOf(words[wordIndex]);
      if (offset < 0) {
        matches = undefined;
      } else if (offset >= entry.titleLength) {
        matches = urlMatches;
      }
    }
    matches?.push(entry.item);
  }
}

/** Returns all items of the profiles that have every word of `query` somewhere in their title or URL. */
export function searchLibrary(library: Library, query: string, profileIds: readonly string[]): SearchResults {
  const words = splitQuery(query);
  const results: SearchResults = { titleMatches: [], urlMatches: [] };
  if (words.length > 0) {
    for (const siblings of listProfileSiblingGroups(library, profileIds)) {
      collectMatches(getSearchEntries(siblings), words, results);
    }
  }
  return results;
}
