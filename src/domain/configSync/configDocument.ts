import { z } from 'zod';
import { estimateByteCount } from '../sync/byteCount';
import { MAX_TOMBSTONE_COUNT } from '../versionedList';
import { configEntrySchema, getContentText, listNewerEntries, type ConfigEntry } from './configEntry';

const CONFIG_SCHEMA_VERSION = 1;
/** Firestore refuses a document of 1 MiB. */
export const MAX_DOCUMENT_BYTE_COUNT = 900 * 1024;
/** For an entry's field names, `updatedAt` and `deleted`. */
const ENTRY_OVERHEAD_BYTE_COUNT = 80;

export interface ConfigDocument {
  schemaVersion: number;
  entries: ConfigEntry[];
  /** The latest `updatedAt` of the entries that were dropped to bound the document, or 0. */
  prunedAt: number;
}

export const EMPTY_DOCUMENT: ConfigDocument = { schemaVersion: CONFIG_SCHEMA_VERSION, entries: [], prunedAt: 0 };

const documentSchema = z.object({
  schemaVersion: z.number(),
  entries: z.array(z.unknown()).catch([]),
  prunedAt: z.number().catch(0),
});

export function hasNewerSchema(document: ConfigDocument): boolean {
  return document.schemaVersion > CONFIG_SCHEMA_VERSION;
}

/** Skips malformed entries. A missing document, and one with a newer schema, has no entries. */
export function parseConfigDocument(data: unknown): ConfigDocument {
  const { entries, ...fields } = documentSchema.safeParse(data).data ?? EMPTY_DOCUMENT;
  const document = { ...fields, entries: entries.flatMap(entry => configEntrySchema.safeParse(entry).data ?? []) };
  return hasNewerSchema(document) ? { ...fields, entries: [] } : document;
}

/**
 * Returns the `localEntries` that `document` must take. An item that it lacks and that is no newer than `prunedAt`
 * stays on the phone, because its deletion may be among the dropped entries.
 */
export function listUnsentEntries(document: ConfigDocument, localEntries: readonly ConfigEntry[]): ConfigEntry[] {
  const storedIds = new Set(document.entries.map(entry => entry.id));
  const entries = hasNewerSchema(document) ? [] : listNewerEntries(localEntries, document.entries);
  return entries.filter(entry => storedIds.has(entry.id) || entry.updatedAt > document.prunedAt);
}

/** Drops the oldest deletions over the count limit, and the oldest entries over the size limit. One entry always fits. */
function pruneDocument({ schemaVersion, entries, prunedAt }: ConfigDocument): ConfigDocument {
  const pruned: ConfigDocument = { schemaVersion, entries: [], prunedAt };
  let byteCount = 0;
  let deletionCount = 0;
  for (const entry of [...entries].sort((first, second) => second.updatedAt - first.updatedAt)) {
    deletionCount += entry.deleted ? 1 : 0;
    const isExcessDeletion = entry.deleted && deletionCount > MAX_TOMBSTONE_COUNT;
    if (!isExcessDeletion) {
      byteCount += ENTRY_OVERHEAD_BYTE_COUNT + estimateByteCount(entry.id + getContentText(entry));
    }
    if (isExcessDeletion || (byteCount > MAX_DOCUMENT_BYTE_COUNT && pruned.entries.length > 0)) {
      pruned.prunedAt = Math.max(pruned.prunedAt, entry.updatedAt);
    } else {
      pruned.entries.push(entry);
    }
  }
  return pruned;
}

/** Returns `document` itself if it needs none of `localEntries`. */
export function mergeIntoDocument(document: ConfigDocument, localEntries: readonly ConfigEntry[]): ConfigDocument {
  const unsentEntries = listUnsentEntries(document, localEntries);
  if (unsentEntries.length === 0) {
    return document;
  }
  const entriesById = new Map([...document.entries, ...unsentEntries].map(entry => [entry.id, entry]));
  return pruneDocument({ ...document, entries: Array.from(entriesById.values()) });
}
