import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { Task } from '../task';
import { MAX_FILE_BYTE_COUNT, MAX_FOLDER_COUNT, MAX_LINK_COUNT } from './bookmarkFile';
import { serializeBookmarkFile, type OutlineEntry } from './serializeBookmarkFile';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
/** Without this limit, half of an outline could grow back to the size of the whole. */
const MAX_REPEATED_SIBLING_COUNT = 50;

function listFolders(outline: readonly OutlineEntry[]): OutlineEntry[] {
  return outline.filter(entry => entry.url === undefined);
}

function isWithinEntryLimits(outline: readonly OutlineEntry[]): boolean {
  const folderCount = listFolders(outline).length;
  return folderCount <= MAX_FOLDER_COUNT && outline.length - folderCount <= MAX_LINK_COUNT;
}

function isWithinSizeLimit(text: string): boolean {
  return (
    text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_FILE_BYTE_COUNT ||
    utf8fromStringLoose(text).length <= MAX_FILE_BYTE_COUNT
  );
}

/**
 * Halves `outline`. The second half repeats the folders that contain its first entry. An import matches same-named
 * sibling folders by position, so it also repeats, empty, each earlier sibling whose title occurs again.
 */
function splitOutline(outline: readonly OutlineEntry[]): [OutlineEntry[], OutlineEntry[]] {
  const firstHalf = outline.slice(0, Math.floor(outline.length / 2));
  const secondHalf = outline.slice(firstHalf.length);
  const laterTitles = new Set(listFolders(secondHalf).map(folder => folder.title));
  const repeatedFolders: OutlineEntry[] = [];
  for (const folder of listFolders(firstHalf).reverse()) {
    const nextEntry = repeatedFolders.at(0) ?? secondHalf[0];
    const isParent = folder.depth < nextEntry.depth;
    const isSameNamedSibling = folder.depth === nextEntry.depth && laterTitles.has(folder.title);
    if (isParent || (isSameNamedSibling && repeatedFolders.length < MAX_REPEATED_SIBLING_COUNT)) {
      repeatedFolders.unshift(folder);
      laterTitles.add(folder.title);
    }
  }
  return [firstHalf, repeatedFolders.concat(secondHalf)];
}

/** Returns `outline` as one bookmark file, or as several if `parseBookmarkFile` would refuse that one. */
export function* serializeInParts(outline: readonly OutlineEntry[]): Task<string[]> {
  if (isWithinEntryLimits(outline)) {
    const text = yield* serializeBookmarkFile(outline);
    if (isWithinSizeLimit(text)) {
      return [text];
    }
  }
  const [firstHalf, secondHalf] = splitOutline(outline);
  return [...(yield* serializeInParts(firstHalf)), ...(yield* serializeInParts(secondHalf))];
}
