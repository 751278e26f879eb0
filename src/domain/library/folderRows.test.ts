import { createFolderChain, createStoreWithLibrary, seedProfile } from '../../../tests/support/libraryFixtures';
import { listFolderRows, searchFolderRows } from './folderRows';
import { splitQuery } from './searchText';

function createLibraryWithProfiles(workTree, homeTree = []) {
  const store = createStoreWithLibrary(workTree);
  seedProfile(store, homeTree, 'Home');
  return store.getState().library.replica.library;
}

function getIndentedNames(rows) {
  return rows.map(row => '-'.repeat(row.depth) + row.storedName);
}

test('each folder follows its parent, and bookmarks have no row', () => {
  const library = createLibraryWithProfiles([{ News: [{ Local: [] }, 'Alpha'] }, { Art: [] }], [{ Recipes: [] }]);

  const rows = listFolderRows(library, () => true);

  expect(getIndentedNames(rows)).toEqual(['Work', '-News', '--Local', '-Art', 'Home', '-Recipes']);
});

test('a collapsed row hides its expanded descendants', () => {
  const library = createLibraryWithProfiles([{ News: [{ Local: [] }] }]);

  const rows = listFolderRows(library, rowId => rowId !== 'Work');

  expect(getIndentedNames(rows)).toEqual(['Work', 'Home']);
});

test('search covers every profile and ignores case and accents', () => {
  const library = createLibraryWithProfiles([{ Cafés: [] }, { News: [] }], [{ 'Best CAFES': [] }]);

  expect(getIndentedNames(searchFolderRows(library, splitQuery('cafe')))).toEqual(['-Cafés', '-Best CAFES']);
});

test('search reaches the deepest level', () => {
  const library = createLibraryWithProfiles(createFolderChain(64));

  expect(searchFolderRows(library, splitQuery('64 level'))).toMatchObject([{ storedName: 'Level 64', depth: 64 }]);
});
