import { groupBy } from '../../domain/groupBy';
import { truncateText } from '../../domain/unicode';
import type { CrashReporter } from '../Services';
import { MAX_KEY_COUNT_PER_CALL, type KeyValueStorage } from './KeyValueStorage';

/** In UTF-16 code units. A part is at most 1.2 MB of UTF-8; Android cannot read an entry of 2 MB. */
export const MAX_PART_LENGTH = 400_000;

const DOCUMENT_KEY_PREFIX = 'document/';
const BACKUP_KEY_PREFIX = 'unreadable/';

/** JSON values by name. `undefined` marks a document that is unreadable when read, and is removed when written. */
export type Documents = Map<string, unknown>;

/**
 * Stores JSON documents of any size. Part `n` of a document has the key `document/<name>#<n>`, and part 0 starts
 * with `<partCount>:`.
 */
export interface DocumentStore {
  readDocuments(): Promise<Documents>;
  /** Writes in one atomic batch. Removals follow it, so a removed document can outlive a crash. */
  writeDocuments(documents: Documents): Promise<void>;
  /** Copies the stored text of the documents to keys that are never written again. */
  backUpDocuments(names: readonly string[], backupId: string): Promise<void>;
}

function getPartKey(name: string, partIndex: number): string {
  return `${DOCUMENT_KEY_PREFIX}${name}#${partIndex}`;
}

function getDocumentName(partKey: string): string {
  return partKey.slice(DOCUMENT_KEY_PREFIX.length, partKey.lastIndexOf('#'));
}

function serializeDocument(value: unknown): string[] {
  const parts: string[] = [];
  let remainingText = JSON.stringify(value);
  while (remainingText !== '') {
    const part = truncateText(remainingText, MAX_PART_LENGTH);
    parts.push(part);
    remainingText = remainingText.slice(part.length);
  }
  parts[0] = `${parts.length}:${parts[0]}`;
  return parts;
}

function parseDocument(parts: readonly (string | null)[]): unknown {
  const text = parts.slice(0, parseInt(parts[0] ?? '', 10)).join('');
  try {
    return JSON.parse(text.slice(text.indexOf(':') + 1));
  } catch {
    return undefined;
  }
}

/** Each queued change has its own key, so the number of keys has no bound. */
function splitIntoChunks(keys: readonly string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEY_COUNT_PER_CALL) }, (_, index) =>
    keys.slice(index * MAX_KEY_COUNT_PER_CALL, (index + 1) * MAX_KEY_COUNT_PER_CALL),
  );
}

async function readEntries(storage: KeyValueStorage, keys: readonly string[]): Promise<Record<string, string | null>> {
  const entryChunks = await Promise.all(splitIntoChunks(keys).map(chunk => storage.getMany(chunk)));
  return Object.fromEntries(entryChunks.flatMap(entries => Object.entries(entries)));
}

export function createDocumentStore(storage: KeyValueStorage, crashReporter: CrashReporter): DocumentStore {
  let storedKeysByName = new Map<string, string[]>();

  return {
    async readDocuments() {
      const keys = (await storage.getAllKeys()).filter(key => key.startsWith(DOCUMENT_KEY_PREFIX));
      const entries = await readEntries(storage, keys);
      storedKeysByName = groupBy(keys, getDocumentName);
      const documents: Documents = new Map();
      storedKeysByName.forEach(({ length }, name) => {
        documents.set(name, parseDocument(Array.from({ length }, (_, index) => entries[getPartKey(name, index)])));
      });
      return documents;
    },

    async writeDocuments(documents) {
      const entries: Record<string, string> = {};
      const newKeysByName = new Map<string, string[]>();
      documents.forEach((value, name) => {
        const parts = value === undefined ? [] : serializeDocument(value);
        const keys = parts.map((_, index) => getPartKey(name, index));
        keys.forEach((key, index) => (entries[key] = parts[index]));
        newKeysByName.set(name, keys);
      });
      const obsoleteKeys = Array.from(documents.keys())
        .flatMap(name => storedKeysByName.get(name) ?? [])
        .filter(key => !(key in entries));

      if (Object.keys(entries).length > 0) {
        await storage.setMany(entries);
      }
      newKeysByName.forEach((keys, name) => storedKeysByName.set(name, keys));
      for (const chunk of splitIntoChunks(obsoleteKeys)) {
        // The batch is stored, and reading ignores obsolete keys, so a failure here is not a failed write.
        await storage.removeMany(chunk).catch(error => crashReporter.reportError(error));
      }
    },

    async backUpDocuments(names, backupId) {
      const keys = names.flatMap(name => storedKeysByName.get(name) ?? []);
      const entries = await readEntries(storage, keys);
      const backups = Object.entries(entries).map(([key, text]) => [
        `${BACKUP_KEY_PREFIX}${backupId}/${key}`,
        text ?? '',
      ]);
      await storage.setMany(Object.fromEntries(backups));
    },
  };
}
