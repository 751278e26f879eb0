import {
  createBookmarkRecord,
  createFolderRecord,
  createProfileRecord,
  createStoreWithLibrary,
  createStoreWithRecords,
  findItemIds,
  getLibraryTree,
} from '../../../tests/support/libraryFixtures';
import { importLinks } from '../../../tests/support/randomOperations';
import { PEEKMARK_SOURCE_ID } from '../../domain/library/builtInSources';
import { listDeletions } from '../../domain/library/deletions';
import { eraseRecord } from '../../domain/library/erasure';
import { eraseRecords, restoreRecords, revertReplace } from './itemThunks';
import { selectLibrary, selectProfiles } from './librarySelectors';

const EARLIER_DELETION = { deleted: true, deletedAt: 1_000 };
const LATER_DELETION = { deleted: true, deletedAt: 2_000 };

function getDeletions(store) {
  return listDeletions(selectLibrary(store.getState()));
}

/** `Alpha` was deleted first, and then the profile `Work` with `News` and `Beta`. */
function createStoreWithDeletedProfile() {
  return createStoreWithRecords({
    profiles: [createProfileRecord('Work', LATER_DELETION)],
    folders: [createFolderRecord('News', LATER_DELETION)],
    bookmarks: [
      createBookmarkRecord('Alpha', { folderId: 'News', ...EARLIER_DELETION }),
      createBookmarkRecord('Beta', { folderId: 'News', ...LATER_DELETION }),
    ],
  });
}

test('erasing an entry leaves what was deleted from it earlier', () => {
  const store = createStoreWithDeletedProfile();

  store.dispatch(eraseRecords(['Work']));

  expect(getDeletions(store)).toMatchObject([{ entries: [{ record: { title: 'Alpha' } }] }]);
});

test('a restored bookmark does not bring back its erased folder', () => {
  const store = createStoreWithDeletedProfile();
  store.dispatch(eraseRecords(['Work']));

  store.dispatch(restoreRecords(['Alpha']));

  expect(getLibraryTree(store)).toEqual(['Alpha']);
});

test('an erased bookmark cannot be restored', () => {
  const store = createStoreWithDeletedProfile();
  store.dispatch(eraseRecords(['Beta']));

  expect(store.dispatch(restoreRecords(['Beta'])).error).toBe('notFound');
});

test('a bookmark that has been restored is not erased', () => {
  const store = createStoreWithDeletedProfile();
  store.dispatch(restoreRecords(['Beta']));

  store.dispatch(eraseRecords(['Work', 'Beta']));

  expect(getLibraryTree(store, 'Work')).toEqual([{ News: ['Beta'] }]);
});

test('a deleted profile that still has a live bookmark keeps its name and leaves the list', () => {
  const store = createStoreWithRecords({
    profiles: [createProfileRecord('Work', LATER_DELETION)],
    bookmarks: [createBookmarkRecord('Alpha'), createBookmarkRecord('Beta', LATER_DELETION)],
  });

  store.dispatch(eraseRecords(['Work']));

  expect(getLibraryTree(store, 'Work')).toEqual(['Alpha']);
  expect(getDeletions(store)).toEqual([]);
});

test('a profile whose source is erased is listed under Peekmark', () => {
  const store = createStoreWithRecords({
    sources: [eraseRecord({ id: 'Arc', name: 'Arc', isCustom: true, updatedAt: 1, ...LATER_DELETION })],
    profiles: [createProfileRecord('Work', { sourceId: 'Arc' })],
  });

  expect(selectProfiles(store.getState())).toMatchObject([{ name: 'Work', sourceId: PEEKMARK_SOURCE_ID }]);
});

test('Revert brings back a replaced version without its erased bookmarks', () => {
  const store = createStoreWithLibrary([{ News: ['Alpha', 'Beta'] }]);
  const bookmarkIds = findItemIds(store, ['Beta']);
  store.dispatch(importLinks({ profile: createProfileRecord('Work'), mode: 'replace', title: 'New', linkCount: 1 }));
  store.dispatch(eraseRecords(bookmarkIds));

  store.dispatch(revertReplace(getDeletions(store)[0].deletedAt));

  expect(getLibraryTree(store)).toEqual([{ News: ['Alpha'] }]);
});
