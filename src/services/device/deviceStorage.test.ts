import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createDeviceStorage } from './deviceStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

const KEYS = Array.from({ length: 2_000 }, (_, index) => `key${index}`);

function createEntries(keys) {
  return Object.fromEntries(keys.map(key => [key, `value of ${key}`]));
}

function createStorageWithDatabase() {
  const database = { getMany: jest.fn(async keys => createEntries(keys)), setMany: jest.fn(), removeMany: jest.fn() };
  createAsyncStorage.mockReturnValue(database);
  return { storage: createDeviceStorage(), database };
}

test.each(['getMany', 'removeMany'])('%s passes at most 999 keys to each native call', async methodName => {
  const { storage, database } = createStorageWithDatabase();

  await storage[methodName](KEYS);

  expect(database[methodName].mock.calls.map(([keys]) => keys.length)).toEqual([999, 999, 2]);
});

test('getMany returns the values of every batch', async () => {
  const { storage } = createStorageWithDatabase();

  expect(await storage.getMany(KEYS)).toEqual(createEntries(KEYS));
});

test('setMany writes all entries in one transaction', async () => {
  const { storage, database } = createStorageWithDatabase();

  await storage.setMany(createEntries(KEYS));

  expect(database.setMany.mock.calls).toEqual([[createEntries(KEYS)]]);
});
