import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage/KeyValueStorage';

/** AsyncStorage binds each key as an SQL variable, and the SQLite of Android 11 and earlier allows 999. */
const MAX_KEYS_PER_CALL = 999;

function splitIntoBatches(keys: string[]): string[][] {
  const batches = [];
  for (let startIndex = 0; startIndex < keys.length; startIndex += MAX_KEYS_PER_CALL) {
    batches.push(keys.slice(startIndex, startIndex + MAX_KEYS_PER_CALL));
  }
  return batches;
}

export function createDeviceStorage(): KeyValueStorage {
  const database = createAsyncStorage('peekmark');
  return {
    getAllKeys: () => database.getAllKeys(),
    async getMany(keys) {
      const batchValues = await Promise.all(splitIntoBatches(keys).map(batch => database.getMany(batch)));
      return Object.assign({}, ...batchValues);
    },
    // One call is one transaction, so `entries` must not be split.
    setMany: entries => database.setMany(entries),
    async removeMany(keys) {
      await Promise.all(splitIntoBatches(keys).map(batch => database.removeMany(batch)));
    },
  };
}
