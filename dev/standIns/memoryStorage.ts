import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';

// The limits of AsyncStorage on Android.
const MAX_BATCH_KEY_COUNT = 999;
const MAX_ENTRY_BYTES = 2_000_000;

export interface MemoryStorage extends KeyValueStorage {
  readonly entries: Map<string, string>;
}

/** Pass the `entries` of another instance to get what a restarted app would read. */
export function createMemoryStorage(initialEntries: Iterable<[string, string]> = []): MemoryStorage {
  const entries = new Map(initialEntries);
  return {
    entries,
    getAllKeys: async () => Array.from(entries.keys()),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    async setMany(newEntries) {
      const batch = Object.entries(newEntries);
      if (batch.length > MAX_BATCH_KEY_COUNT) {
        throw new RangeError(`setMany received ${batch.length} keys; the limit is ${MAX_BATCH_KEY_COUNT}`);
      }
      const oversizedEntry = batch.find(([, value]) => Buffer.byteLength(value) > MAX_ENTRY_BYTES);
      if (oversizedEntry) {
        throw new RangeError(`The value of key ${oversizedEntry[0]} exceeds ${MAX_ENTRY_BYTES} bytes`);
      }
      batch.forEach(([key, value]) => entries.set(key, value));
    },
    async removeMany(keys) {
      keys.forEach(key => entries.delete(key));
    },
  };
}
