import { MAX_KEY_COUNT_PER_CALL, type KeyValueStorage } from '../../src/services/storage/KeyValueStorage';

/** The limit of AsyncStorage on Android. */
const MAX_ENTRY_BYTES = 2_000_000;

export interface MemoryStorage extends KeyValueStorage {
  readonly entries: Map<string, string>;
}

function assertKeyCount(keys: readonly string[]): void {
  if (keys.length > MAX_KEY_COUNT_PER_CALL) {
    throw new RangeError(`The call has ${keys.length} keys; the limit is ${MAX_KEY_COUNT_PER_CALL}`);
  }
}

/** Pass the `entries` of another instance to get what a restarted app would read. */
export function createMemoryStorage(initialEntries: Iterable<[string, string]> = []): MemoryStorage {
  const entries = new Map(initialEntries);
  return {
    entries,
    getAllKeys: async () => Array.from(entries.keys()),
    async getMany(keys) {
      assertKeyCount(keys);
      return Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null]));
    },
    async setMany(newEntries) {
      assertKeyCount(Object.keys(newEntries));
      const batch = Object.entries(newEntries);
      const oversizedEntry = batch.find(([, value]) => Buffer.byteLength(value) > MAX_ENTRY_BYTES);
      if (oversizedEntry) {
        throw new RangeError(`The value of key ${oversizedEntry[0]} exceeds ${MAX_ENTRY_BYTES} bytes`);
      }
      batch.forEach(([key, value]) => entries.set(key, value));
    },
    async removeMany(keys) {
      assertKeyCount(keys);
      keys.forEach(key => entries.delete(key));
    },
  };
}
