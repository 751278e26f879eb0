import { z } from 'zod';
import type { Tombstone } from '../versionedList';

const versionSchema = z.object({ id: z.string(), updatedAt: z.number() });

/**
 * One tab, rule, emulation, extension or setting as the server stores it. `content` is JSON text, so a phone can merge
 * and pass on an entry that only a newer app understands.
 */
export const configEntrySchema = z.discriminatedUnion('deleted', [
  versionSchema.extend({ deleted: z.literal(false), content: z.string() }),
  versionSchema.extend({ deleted: z.literal(true) }),
]);

export type ConfigEntry = z.infer<typeof configEntrySchema>;

export function createEntry({ id, updatedAt }: Tombstone, content: unknown): ConfigEntry {
  return { id, updatedAt, deleted: false, content: JSON.stringify(content) };
}

export function createDeletion({ id, updatedAt }: Tombstone): ConfigEntry {
  return { id, updatedAt, deleted: true };
}

export function getContentText(entry: ConfigEntry): string {
  return entry.deleted ? '' : entry.content;
}

/** Returns the content, not validated, or `undefined` if `entry` is a deletion or is not JSON. */
export function parseContent(entry: ConfigEntry): unknown {
  try {
    return JSON.parse(getContentText(entry));
  } catch {
    return undefined;
  }
}

/**
 * The latest `updatedAt` wins. A tie goes to the deletion, then to the longer content, which keeps the fields that an
 * older app drops, and then to the greater content. Every phone therefore picks the same version.
 */
function isNewerEntry(candidate: ConfigEntry, current: ConfigEntry): boolean {
  if (candidate.updatedAt !== current.updatedAt) {
    return candidate.updatedAt > current.updatedAt;
  }
  if (candidate.deleted || current.deleted) {
    return !current.deleted;
  }
  const lengthDifference = candidate.content.length - current.content.length;
  return lengthDifference === 0 ? candidate.content > current.content : lengthDifference > 0;
}

/**
 * Returns the entries of `source` that `target` must take. It decides both what a phone sends and what it applies.
 * The deletion of an item that `target` lacks is omitted.
 */
export function listNewerEntries(source: readonly ConfigEntry[], target: readonly ConfigEntry[]): ConfigEntry[] {
  const targetEntriesById = new Map(target.map(entry => [entry.id, entry]));
  return source.filter(entry => {
    const current = targetEntriesById.get(entry.id);
    return current ? isNewerEntry(entry, current) : !entry.deleted;
  });
}
