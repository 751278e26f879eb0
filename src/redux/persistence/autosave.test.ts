import { createTestServices } from '../../../tests/support/createTestServices';
import { launchTestStore, waitUntilSaved } from '../../../tests/support/createTestStore';
import { findItemByTitle, getLibraryTree } from '../../../tests/support/libraryFixtures';
import { addBookmark, editBookmark } from '../library/itemThunks';
import { selectLastUndoEntry } from '../library/librarySelectors';
import { selectCurrentLocation } from '../libraryLocation/libraryLocationSelectors';
import { changeSettings, selectSettings } from '../settings/settingsSlice';
import { saveRequested } from './persistenceSlice';

async function addAndSave(store, titles) {
  for (const title of titles) {
    const destination = selectCurrentLocation(store.getState()) ?? { newProfileName: 'Work' };
    store.dispatch(addBookmark({ destination, title, url: 'example.com' }));
  }
  await waitUntilSaved(store);
}

let services;
let store;

beforeEach(async () => {
  services = createTestServices();
  store = await launchTestStore(services);
});

test('changes made in quick succession all survive a restart', async () => {
  await addAndSave(store, ['Alpha', 'Beta', 'Gamma']);

  expect(getLibraryTree(await launchTestStore(services))).toEqual(['Alpha', 'Beta', 'Gamma']);
});

test('the undo stack does not survive a restart', async () => {
  await addAndSave(store, ['Alpha']);

  const restartedStore = await launchTestStore(services);

  expect(selectLastUndoEntry(restartedStore.getState())).toBeUndefined();
});

test('a setting survives a restart', async () => {
  store.dispatch(changeSettings({ language: 'ar' }));
  await waitUntilSaved(store);

  const restartedStore = await launchTestStore(services);

  expect(selectSettings(restartedStore.getState()).language).toBe('ar');
});

test('an edit writes one bucket, in one batch', async () => {
  await addAndSave(
    store,
    Array.from({ length: 50 }, (_, index) => `Title ${index}`),
  );
  const setMany = jest.spyOn(services.storage, 'setMany');

  store.dispatch(editBookmark({ bookmarkId: findItemByTitle(store, 'Title 7').id, title: 'Edited' }));
  await waitUntilSaved(store);

  expect(setMany).toHaveBeenCalledTimes(1);
  expect(Object.keys(setMany.mock.calls[0][0]).filter(key => key.includes('/buckets/'))).toHaveLength(1);
});

describe('after a failed write', () => {
  beforeEach(async () => {
    jest.spyOn(services.storage, 'setMany').mockRejectedValueOnce(new Error('The disk is full'));
    await addAndSave(store, ['Alpha']);
  });

  test('the state reports the failure', () => {
    expect(store.getState().persistence.hasSaveFailed).toBe(true);
  });

  test('a retry stores the change and clears the failure', async () => {
    store.dispatch(saveRequested());
    await waitUntilSaved(store);

    expect(store.getState().persistence.hasSaveFailed).toBe(false);
    expect(getLibraryTree(await launchTestStore(services))).toEqual(['Alpha']);
  });

  test('the next change stores the earlier one too', async () => {
    await addAndSave(store, ['Beta']);

    expect(getLibraryTree(await launchTestStore(services))).toEqual(['Alpha', 'Beta']);
  });
});
