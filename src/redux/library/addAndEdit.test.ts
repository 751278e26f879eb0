import { createTestStore } from '../../../tests/support/createTestStore';
import {
  createBookmarkRecord,
  createFolderChain,
  createStoreWithLibrary,
  createStoreWithRecords,
  findFolderLocation,
  findItemByTitle,
  findItemIds,
  getLibraryTree,
} from '../../../tests/support/libraryFixtures';
import { getRootLocation } from '../../domain/library/profiles';
import { addBookmark, addFolder, deleteItems, editBookmark, renameFolder } from './itemThunks';
import { selectLastUndoEntry } from './librarySelectors';

const root = getRootLocation('Work');

test('a new bookmark is appended to its folder', () => {
  const store = createStoreWithLibrary([{ News: ['Alpha'] }]);

  store.dispatch(
    addBookmark({ destination: findFolderLocation(store, 'News'), title: 'Beta', url: 'https://example.com' }),
  );

  expect(getLibraryTree(store)).toEqual([{ News: ['Alpha', 'Beta'] }]);
});

test('the first bookmark creates a profile', () => {
  const store = createTestStore();

  store.dispatch(addBookmark({ destination: { newProfileName: 'Mine' }, title: 'Alpha', url: 'example.com' }));

  expect(getLibraryTree(store, 'Mine')).toEqual(['Alpha']);
});

test('a bare host is stored with the https scheme', () => {
  const store = createStoreWithLibrary([]);

  store.dispatch(addBookmark({ destination: root, title: 'Alpha', url: ' example.com ' }));

  expect(findItemByTitle(store, 'Alpha').url).toBe('https://example.com');
});

test('a URL that is not http or https is refused', () => {
  const store = createStoreWithLibrary([]);

  const result = store.dispatch(addBookmark({ destination: root, title: 'Alpha', url: 'ftp://example.com' }));

  expect(result.error).toBe('unsupportedScheme');
});

test('adding to a deleted folder is refused', () => {
  const store = createStoreWithLibrary([{ News: [] }]);
  const destination = findFolderLocation(store, 'News');
  store.dispatch(deleteItems([destination.folderId]));

  const result = store.dispatch(addBookmark({ destination, title: 'Alpha', url: 'example.com' }));

  expect(result.error).toBe('notFound');
});

test('a folder without a title is refused', () => {
  const store = createStoreWithLibrary([]);

  expect(store.dispatch(addFolder({ destination: root, title: ' ' })).error).toBe('emptyName');
});

test.each([
  [63, undefined],
  [64, 'tooDeep'],
])('adding a folder inside level %i has the error %p', (level, expectedError) => {
  const store = createStoreWithLibrary(createFolderChain(64));

  const result = store.dispatch(addFolder({ destination: findFolderLocation(store, `Level ${level}`), title: 'New' }));

  expect(result.error).toBe(expectedError);
});

test('an edit changes the title, the URL and the folder together', () => {
  const store = createStoreWithLibrary(['Alpha', { News: ['Beta'] }]);
  const [bookmarkId] = findItemIds(store, ['Alpha']);

  store.dispatch(
    editBookmark({ bookmarkId, title: 'Gamma', url: 'example.org', location: findFolderLocation(store, 'News') }),
  );

  expect(getLibraryTree(store)).toEqual([{ News: ['Beta', 'Gamma'] }]);
  expect(findItemByTitle(store, 'Gamma').url).toBe('https://example.org');
});

test('an edit within the same folder keeps the position', () => {
  const store = createStoreWithLibrary(['Alpha', 'Beta']);

  store.dispatch(editBookmark({ bookmarkId: findItemByTitle(store, 'Alpha').id, title: 'Gamma', location: root }));

  expect(getLibraryTree(store)).toEqual(['Gamma', 'Beta']);
});

test('an edit that changes nothing adds no undo entry', () => {
  const store = createStoreWithLibrary(['Alpha']);
  const { id, title, url } = findItemByTitle(store, 'Alpha');

  store.dispatch(editBookmark({ bookmarkId: id, title, url, location: root }));

  expect(selectLastUndoEntry(store.getState())).toBeUndefined();
});

test('an edit outranks a version whose updatedAt is in the future', () => {
  const updatedAt = Date.now() + 1e10;
  const store = createStoreWithRecords({ bookmarks: [createBookmarkRecord('Alpha', { updatedAt })] });

  store.dispatch(editBookmark({ bookmarkId: 'Alpha', title: 'Beta' }));

  expect(findItemByTitle(store, 'Beta').updatedAt).toBe(updatedAt + 1);
});

test('renaming a folder keeps its content', () => {
  const store = createStoreWithLibrary([{ News: ['Alpha'] }]);

  store.dispatch(renameFolder({ folderId: findItemByTitle(store, 'News').id, title: 'Press' }));

  expect(getLibraryTree(store)).toEqual([{ Press: ['Alpha'] }]);
});
