import {
  createBookmarkRecord,
  createFolderChain,
  createFolderRecord,
  createStoreWithLibrary,
  createStoreWithRecords,
  findFolderLocation,
  findItemIds,
  getLibraryTree,
  seedProfile,
} from '../../../tests/support/libraryFixtures';
import { listDeletions } from '../../domain/library/deletions';
import { getRootLocation } from '../../domain/library/profiles';
import { addFolder, deleteItems, moveItems, restoreRecords } from './itemThunks';
import { selectLibrary, selectProfiles, selectSources } from './librarySelectors';
import { addProfile, addSource, deleteProfile, deleteSource } from './profileThunks';

jest.useFakeTimers();

/** Deletes the items, advances the clock and returns their ids. */
function deleteByTitle(store, titles) {
  const itemIds = findItemIds(store, titles);
  store.dispatch(deleteItems(itemIds));
  jest.advanceTimersByTime(1000);
  return itemIds;
}

function getDeletions(store) {
  return listDeletions(selectLibrary(store.getState()));
}

test('deleting a folder deletes everything under it', () => {
  const store = createStoreWithLibrary([{ News: [{ Local: ['Alpha'] }] }, 'Beta']);

  deleteByTitle(store, ['News']);

  expect(getLibraryTree(store)).toEqual(['Beta']);
});

test('deletions are listed newest first, each as a tree', () => {
  const store = createStoreWithLibrary([{ News: ['Alpha', 'Beta'] }, 'Gamma']);

  deleteByTitle(store, ['Gamma']);
  deleteByTitle(store, ['News']);

  const children = [{ record: { title: 'Alpha' } }, { record: { title: 'Beta' } }];
  expect(getDeletions(store)).toMatchObject([
    { bookmarkCount: 2, entries: [{ record: { title: 'News' }, children }] },
    { bookmarkCount: 1, entries: [{ record: { title: 'Gamma' } }] },
  ]);
});

test('a restored bookmark returns to its position', () => {
  const store = createStoreWithLibrary(['Alpha', 'Beta', 'Gamma']);
  const itemIds = deleteByTitle(store, ['Beta']);

  store.dispatch(restoreRecords(itemIds));

  expect(getLibraryTree(store)).toEqual(['Alpha', 'Beta', 'Gamma']);
});

test('a restored folder does not bring back a bookmark that was deleted earlier', () => {
  const store = createStoreWithLibrary([{ News: ['Alpha', 'Beta'] }]);
  deleteByTitle(store, ['Alpha']);
  const folderIds = deleteByTitle(store, ['News']);

  store.dispatch(restoreRecords(folderIds));

  expect(getLibraryTree(store)).toEqual([{ News: ['Beta'] }]);
});

test('restoring a nested bookmark restores its folders but not its siblings', () => {
  const store = createStoreWithLibrary([{ News: [{ Local: ['Alpha', 'Beta'] }] }]);
  const bookmarkIds = findItemIds(store, ['Beta']);
  deleteByTitle(store, ['News']);

  store.dispatch(restoreRecords(bookmarkIds));

  expect(getLibraryTree(store)).toEqual([{ News: [{ Local: ['Beta'] }] }]);
});

test('a restored bookmark goes into a live folder that has the path of its deleted one', () => {
  const store = createStoreWithLibrary([{ News: ['Alpha'] }]);
  const bookmarkIds = findItemIds(store, ['Alpha']);
  deleteByTitle(store, ['News']);
  store.dispatch(addFolder({ destination: getRootLocation('Work'), title: 'News' }));

  store.dispatch(restoreRecords(bookmarkIds));

  expect(getLibraryTree(store)).toEqual([{ News: ['Alpha'] }]);
});

test('a restored bookmark follows its folder to another profile', () => {
  const store = createStoreWithLibrary([{ News: ['Alpha'] }]);
  seedProfile(store, [], 'Home');
  const bookmarkIds = deleteByTitle(store, ['Alpha']);
  store.dispatch(moveItems({ itemIds: findItemIds(store, ['News']), destination: getRootLocation('Home') }));

  store.dispatch(restoreRecords(bookmarkIds));

  expect(getLibraryTree(store, 'Home')).toEqual([{ News: ['Alpha'] }]);
});

test('a restored profile has its whole tree', () => {
  const store = createStoreWithLibrary([{ News: ['Alpha'] }, 'Beta']);
  store.dispatch(deleteProfile('Work'));

  store.dispatch(restoreRecords(['Work']));

  expect(getLibraryTree(store)).toEqual([{ News: ['Alpha'] }, 'Beta']);
  expect(getDeletions(store)).toEqual([]);
});

test('restoring a bookmark restores its deleted profile', () => {
  const store = createStoreWithLibrary(['Alpha']);
  const bookmarkIds = findItemIds(store, ['Alpha']);
  store.dispatch(deleteProfile('Work'));

  store.dispatch(restoreRecords(bookmarkIds));

  expect(selectProfiles(store.getState())).toMatchObject([{ name: 'Work', deleted: false }]);
});

test('a bookmark inside a cycle of deleted folders can be restored', () => {
  const deletion = { deleted: true, deletedAt: 1 };
  const store = createStoreWithRecords({
    folders: [
      createFolderRecord('A', { parentId: 'B', ...deletion }),
      createFolderRecord('B', { parentId: 'A', ...deletion }),
    ],
    bookmarks: [createBookmarkRecord('Alpha', { folderId: 'A', ...deletion })],
  });

  store.dispatch(restoreRecords(['Alpha']));

  expect(getLibraryTree(store)).toEqual([{ B: [{ A: ['Alpha'] }] }]);
});

test('a restored profile is numbered if its name has been taken', () => {
  const store = createStoreWithLibrary(['Alpha']);
  store.dispatch(deleteProfile('Work'));
  store.dispatch(addProfile({ sourceId: 'chrome', name: 'work' }));

  store.dispatch(restoreRecords(['Work']));

  expect(getLibraryTree(store, 'Work (2)')).toEqual(['Alpha']);
});

test('a restored source is numbered if its name has been taken', () => {
  const store = createStoreWithLibrary([]);
  const [source] = store.dispatch(addSource({ name: 'Arc' })).value.records.sources;
  store.dispatch(deleteSource(source.id));
  store.dispatch(addSource({ name: 'Arc' }));

  store.dispatch(restoreRecords([source.id]));

  expect(selectSources(store.getState()).slice(-2)).toMatchObject([{ name: 'Arc' }, { name: 'Arc (2)' }]);
});

test('a folder is not restored below the deepest supported level', () => {
  const store = createStoreWithLibrary([{ News: [{ Local: [] }] }, ...createFolderChain(63)]);
  const folderIds = deleteByTitle(store, ['Local']);
  store.dispatch(
    moveItems({ itemIds: findItemIds(store, ['News']), destination: findFolderLocation(store, 'Level 63') }),
  );

  expect(store.dispatch(restoreRecords(folderIds)).error).toBe('tooDeep');
});
