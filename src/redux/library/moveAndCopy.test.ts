import {
  createFolderChain,
  createFolderRecord,
  createStoreWithLibrary,
  createStoreWithRecords,
  findFolderLocation,
  findItemIds,
  getLibraryTree,
  seedProfile,
} from '../../../tests/support/libraryFixtures';
import { getRootLocation } from '../../domain/library/profiles';
import { copyItems, moveItems } from './itemThunks';

function createTransfer(store, titles, folderTitle) {
  return { itemIds: findItemIds(store, titles), destination: findFolderLocation(store, folderTitle) };
}

test('moved items are appended in display order, not selection order', () => {
  const store = createStoreWithLibrary(['Alpha', 'Beta', { News: ['Gamma'] }]);

  store.dispatch(moveItems(createTransfer(store, ['Beta', 'Alpha'], 'News')));

  expect(getLibraryTree(store)).toEqual([{ News: ['Gamma', 'Alpha', 'Beta'] }]);
});

test('an item that is selected along with its folder stays inside that folder', () => {
  const store = createStoreWithLibrary([{ News: ['Alpha'] }, { Archive: [] }]);

  store.dispatch(moveItems(createTransfer(store, ['Alpha', 'News'], 'Archive')));

  expect(getLibraryTree(store)).toEqual([{ Archive: [{ News: ['Alpha'] }] }]);
});

test('a folder moves to another profile with all of its content', () => {
  const store = createStoreWithLibrary([{ News: [{ Local: ['Alpha'] }] }]);
  seedProfile(store, [], 'Home');

  store.dispatch(moveItems({ itemIds: findItemIds(store, ['News']), destination: getRootLocation('Home') }));

  expect(getLibraryTree(store, 'Work')).toEqual([]);
  expect(getLibraryTree(store, 'Home')).toEqual([{ News: [{ Local: ['Alpha'] }] }]);
});

test.each(['News', 'Local'])('the folder News cannot move into %s', destinationTitle => {
  const store = createStoreWithLibrary([{ News: [{ Local: [] }] }]);

  const result = store.dispatch(moveItems(createTransfer(store, ['News'], destinationTitle)));

  expect(result.error).toBe('folderIntoItself');
});

test('moving items to the folder that they are in changes nothing', () => {
  const store = createStoreWithLibrary([{ News: ['Alpha', 'Beta'] }]);

  expect(store.dispatch(moveItems(createTransfer(store, ['Alpha'], 'News'))).error).toBe('unchanged');
});

test.each([
  ['move', moveItems],
  ['copy', copyItems],
])('a %s that would exceed 64 folder levels is refused', (_operation, transferItems) => {
  const store = createStoreWithLibrary([...createFolderChain(63), { News: [{ Local: [] }] }]);

  expect(store.dispatch(transferItems(createTransfer(store, ['News'], 'Level 63'))).error).toBe('tooDeep');
});

test('a folder of a cycle can move into the other folder of that cycle', () => {
  const store = createStoreWithRecords({
    folders: [createFolderRecord('A', { parentId: 'B' }), createFolderRecord('B', { parentId: 'A' })],
  });

  store.dispatch(moveItems(createTransfer(store, ['A'], 'B')));

  expect(getLibraryTree(store)).toEqual([{ B: [{ A: [] }] }]);
});

test('a copy in another profile has the same tree and leaves the original', () => {
  const tree = [{ News: ['Alpha', { Local: ['Beta'] }, 'Gamma'] }];
  const store = createStoreWithLibrary(tree);
  seedProfile(store, [], 'Home');

  store.dispatch(copyItems({ itemIds: findItemIds(store, ['News']), destination: getRootLocation('Home') }));

  expect(getLibraryTree(store, 'Work')).toEqual(tree);
  expect(getLibraryTree(store, 'Home')).toEqual(tree);
});

test('a folder can be copied into itself', () => {
  const store = createStoreWithLibrary([{ News: ['Alpha'] }]);

  store.dispatch(copyItems(createTransfer(store, ['News'], 'News')));

  expect(getLibraryTree(store)).toEqual([{ News: ['Alpha', { News: ['Alpha'] }] }]);
});
