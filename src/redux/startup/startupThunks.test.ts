import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createTestServices } from '../../../tests/support/createTestServices';
import { launchTestStore, waitUntilSaved } from '../../../tests/support/createTestStore';
import { getLibraryTree } from '../../../tests/support/libraryFixtures';
import { editBookmark } from '../library/itemThunks';
import { changeSettings, selectSettings } from '../settings/settingsSlice';
import { loadStoredState } from './startupThunks';

const ALPHA_BUCKET_KEY = 'document/library/buckets/bookmarks/97#0';

/** What format version 1 stores. Every later release must open it, so do not update it. */
const FORMAT_1_ENTRIES = {
  'document/formatVersion#0': '1:1',
  'document/state/settings#0': '1:{"values":{"language":"ar"},"updatedAt":{"language":1}}',
  'document/library/manifest#0':
    '1:{"sync":{"phase":"active","accountId":"u","cursor":3,"unsentChangeCount":0},"queuedChangeIds":["c"],"heldChangeIds":[]}',
  'document/library/buckets/profiles/0#0':
    '1:{"sources":[],"profiles":[{"id":"p","sourceId":"chrome","name":"Work","createdAt":1,"updatedAt":1,"deleted":false}],"folders":[],"bookmarks":[]}',
  [ALPHA_BUCKET_KEY]:
    '1:{"sources":[],"profiles":[],"folders":[],"bookmarks":[{"id":"a","profileId":"p","folderId":null,"title":"Alpha","url":"https://a.example","order":1,"addedAt":1,"updatedAt":1,"deleted":false}]}',
  'document/library/changes/c#0':
    '2:{"id":"c","summary":{"operation":"add","subject":"folder","count":1},"records":{"sources":[],"profiles":[],',
  'document/library/changes/c#1':
    '"folders":[{"id":"f","profileId":"p","parentId":null,"title":"News","order":2,"addedAt":2,"updatedAt":2,"deleted":false}],"bookmarks":[]}}',
};

function createServicesWithEntries(overrides = {}) {
  return createTestServices({ storage: createMemoryStorage(Object.entries({ ...FORMAT_1_ENTRIES, ...overrides })) });
}

test('format version 1 opens whole', async () => {
  const store = await launchTestStore(createServicesWithEntries());

  expect(getLibraryTree(store)).toEqual(['Alpha', { News: [] }]);
  expect(selectSettings(store.getState()).language).toBe('ar');
  expect(store.getState().library.replica).toMatchObject({ queue: [{ id: 'c' }], sync: { cursor: 3 } });
});

test('a record of format version 1 is written back to the bucket that it came from', async () => {
  const services = createServicesWithEntries();
  services.storage.entries.delete('document/library/manifest#0');
  const store = await launchTestStore(services);

  store.dispatch(editBookmark({ bookmarkId: 'a', title: 'Edited' }));
  await waitUntilSaved(store);

  expect(services.storage.entries.get(ALPHA_BUCKET_KEY)).toContain('Edited');
});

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

    expect(getLibraryTree(store)).toEqual(['Alpha', { News: [] }]);
  });
});

describe('if one bucket is corrupt', () => {
  const corruptText = '1:{"sources":[],"prof';
  let services;
  let store;

  beforeEach(async () => {
    services = createServicesWithEntries({ [ALPHA_BUCKET_KEY]: corruptText });
    store = await launchTestStore(services);
  });

  test('the rest of the library opens, with a notice', () => {
    expect(getLibraryTree(store)).toEqual([{ News: [] }]);
    expect(store.getState().persistence.hasUnreadableData).toBe(true);
  });

  test('its text is kept under a backup key', () => {
    const backups = [...services.storage.entries].filter(([key]) => key.startsWith('unreadable/'));

    expect(backups).toEqual([[expect.stringContaining(ALPHA_BUCKET_KEY), corruptText]]);
  });

  test('sync reads the log from its start again', () => {
    expect(store.getState().library.replica.sync).toMatchObject({ phase: 'stopped', cursor: 0, accountId: 'u' });
  });

  test('the next launch opens the same library without a notice', async () => {
    const restartedStore = await launchTestStore(services);

    expect(getLibraryTree(restartedStore)).toEqual([{ News: [] }]);
    expect(restartedStore.getState().persistence.hasUnreadableData).toBe(false);
  });
});

test('queued changes are kept if the manifest is corrupt', async () => {
  const store = await launchTestStore(createServicesWithEntries({ 'document/library/manifest#0': '1:{' }));

  expect(getLibraryTree(store)).toEqual(['Alpha', { News: [] }]);
});
