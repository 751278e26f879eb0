import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createTestServices } from '../../../tests/support/createTestServices';
import { launchTestStore } from '../../../tests/support/createTestStore';
import { FORMAT_1_ENTRIES } from '../../../tests/support/format1Snapshot';
import { getLibraryTree } from '../../../tests/support/libraryFixtures';
import { changeSettings } from '../settings/settingsSlice';
import { loadStoredState } from './startupThunks';

const LIVE_BOOKMARK_BUCKET_KEY = 'document/library/buckets/bookmarks/230#0';
const STORED_TREE = [{ News: ['أخبار 📚'] }, 'Queued'];

function createServicesWithEntries(overrides = {}) {
  return createTestServices({ storage: createMemoryStorage(Object.entries({ ...FORMAT_1_ENTRIES, ...overrides })) });
}

test('data of a newer format is neither opened nor overwritten', async () => {
  const services = createServicesWithEntries({ 'document/formatVersion#0': '1:2' });
  const expectedEntries = new Map(services.storage.entries);
  const store = await launchTestStore(services);

  store.dispatch(changeSettings({ language: 'en' }));

  expect(store.getState().startup.status).toBe('newerFormat');
  expect(services.storage.entries).toEqual(expectedEntries);
});

describe('if reading fails', () => {
  let services;
  let store;

  beforeEach(async () => {
    services = createServicesWithEntries();
    jest.spyOn(services.storage, 'getMany').mockRejectedValueOnce(new Error('The database is locked'));
    store = await launchTestStore(services);
  });

  test('nothing is overwritten', () => {
    store.dispatch(changeSettings({ language: 'en' }));

    expect(store.getState().startup.status).toBe('readFailed');
    expect(Object.fromEntries(services.storage.entries)).toEqual(FORMAT_1_ENTRIES);
  });

  test('a retry opens the library', async () => {
    await store.dispatch(loadStoredState());

    expect(getLibraryTree(store)).toEqual(STORED_TREE);
  });
});

describe('if one bucket is corrupt', () => {
  const corruptText = '1:{"sources":[],"prof';
  let services;
  let store;

  beforeEach(async () => {
    services = createServicesWithEntries({ [LIVE_BOOKMARK_BUCKET_KEY]: corruptText });
    store = await launchTestStore(services);
  });

  test('the rest of the library opens, with a notice', () => {
    expect(getLibraryTree(store)).toEqual([{ News: [] }, 'Queued']);
    expect(store.getState().persistence.hasUnreadableData).toBe(true);
  });

  test('its text is kept under a backup key', () => {
    const backups = [...services.storage.entries].filter(([key]) => key.startsWith('unreadable/'));

    expect(backups).toEqual([[expect.stringContaining(LIVE_BOOKMARK_BUCKET_KEY), corruptText]]);
  });

  test('sync reads the log from its start again', () => {
    expect(store.getState().library.replica.sync).toMatchObject({ phase: 'stopped', cursor: 0, accountId: 'account' });
  });

  test('the next launch opens the same library without a notice', async () => {
    const restartedStore = await launchTestStore(services);

    expect(getLibraryTree(restartedStore)).toEqual([{ News: [] }, 'Queued']);
    expect(restartedStore.getState().persistence.hasUnreadableData).toBe(false);
  });
});

test('queued and held changes are kept if the manifest is corrupt', async () => {
  const store = await launchTestStore(createServicesWithEntries({ 'document/library/manifest#0': '1:{' }));

  expect(getLibraryTree(store)).toEqual([...STORED_TREE, 'Held']);
});
