import { memoizeByIdentity } from '../memoizeByIdentity';
import { visitInBatches, type Task } from '../task';
import { decodeUrl } from './addressExcerpt';
import { isBookmark, type Item } from './records';
import { normalizeSearchText } from './searchText';

/** Each group is the folders or the bookmarks of one parent. */
export type SiblingGroups<Value = Item> = readonly (readonly Value[])[];

interface SearchEntry {
  readonly titleAndUrl: string;
  readonly titleLength: number;
}

/** The entries of a group of siblings, joined. Without a JIT, one search of that is faster than one for each entry. */
interface GroupText {
  readonly text: string;
  /** Where each entry ends in `text`, its separator included. The next entry starts there. */
  readonly endOffsets: readonly number[];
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

function createGroupText(siblings: readonly Item[]): GroupText {
  const entries = siblings.map(isLargeGroup(siblings) ? getCachedSearchEntry : createSearchEntry);
  const endOffsets: number[] = [];
  const titleEndOffsets: number[] = [];
  let offset = 0;
  entries.forEach(({ titleAndUrl, titleLength }) => {
    titleEndOffsets.push(offset + titleLength);
    offset += titleAndUrl.length + 1;
    endOffsets.push(offset);
  });
  // No word has a space, so none can match across two entries.
  return { text: entries.map(entry => entry.titleAndUrl).join(' '), endOffsets, titleEndOffsets };
}

/** An edit replaces only its own group of siblings, so all other normalized text stays cached. */
const textsByGroup = new WeakMap<readonly Item[], GroupText>();
const getGroupText = memoizeByIdentity(createGroupText, textsByGroup);

const textsByGroupList = new WeakMap<SiblingGroups, GroupText[]>();
export const listGroupTexts = memoizeByIdentity(groups => groups.map(getGroupText), textsByGroupList);

/** Computes and caches the text of each group in `groupLists` that lacks it. */
export function* prepareGroupTexts(groupLists: readonly SiblingGroups[]): Task<void> {
  const uncachedGroups = groupLists
    .filter(groups => !textsByGroupList.has(groups))
    .flatMap(groups => groups.filter(siblings => !textsByGroup.has(siblings)));
  for (const [index, siblings] of uncachedGroups.entries()) {
    const progress = index / uncachedGroups.length;
    yield progress;
    if (isLargeGroup(siblings)) {
      yield* visitInBatches(siblings, getCachedSearchEntry, progress, progress + 1 / uncachedGroups.length);
    }
    getGroupText(siblings);
  }
}
