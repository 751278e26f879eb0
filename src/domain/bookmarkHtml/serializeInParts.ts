import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { Task } from '../task';
import { MAX_FILE_BYTE_COUNT, MAX_FOLDER_COUNT, MAX_LINK_COUNT } from './bookmarkFile';
import { serializeBookmarkFile, type OutlineEntry } from './serializeBookmarkFile';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function isWithinEntryLimits(outline: readonly OutlineEntry[]): boolean {
  const folderCount = outline.filter(entry => entry.url === undefined).length;
  return folderCount <= MAX_FOLDER_COUNT && outline.length - folderCount <= MAX_LINK_COUNT;
}

function isWithinSizeLimit(text: string): boolean {
  return (
    text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_FILE_BYTE_COUNT ||
    utf8fromStringLoose(text).length <= MAX_FILE_BYTE_COUNT
  );
}

/** Halves `outline`. The second half repeats the folders that contain its first entry. */
function splitOutline(outline: readonly OutlineEntry[]): [OutlineEntry[], OutlineEntry[]] {
  const firstHalf = outline.slice(0, Math.floor(outline.length / 2));
  const secondHalf = outline.slice(firstHalf.length);
  const lastEntryByLevel: OutlineEntry[] = [];
  for (const entry of firstHalf) {
    lastEntryByLevel[entry.depth - 1] = entry;
  }
  return [firstHalf, lastEntryByLevel.slice(0, secondHalf[0].depth - 1).concat(secondHalf)];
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
