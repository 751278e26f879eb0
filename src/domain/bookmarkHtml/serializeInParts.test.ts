import { createAppWithLibrary, importHtml } from '../../../tests/support/importSteps';
import { createStoreWithLibrary, getLibraryTree } from '../../../tests/support/libraryFixtures';
import { runTask } from '../task';
import { createProfileOutline } from './exportOutline';
import { serializeInParts } from './serializeInParts';

// The importer reads the same limits.
jest.mock('./bookmarkFile', () => ({
  ...jest.requireActual('./bookmarkFile'),
  MAX_LINK_COUNT: 3,
  MAX_FOLDER_COUNT: 3,
  MAX_FILE_BYTE_COUNT: 2_000,
}));

function serializeTree(tree) {
  const { library } = createStoreWithLibrary(tree).getState().library.replica;
  return runTask(serializeInParts(createProfileOutline(library, 'Work')));
}

async function importParts(parts) {
  const app = createAppWithLibrary([]);
  for (const html of parts) {
    await importHtml(app, html);
  }
  return getLibraryTree(app.store);
}

test('an outline at the limits stays one file', () => {
  expect(serializeTree([{ News: ['A'] }, { Travel: ['B'] }, { Food: ['C'] }])).toHaveLength(1);
});

test.each([
  ['link count', [{ News: ['A', { World: ['B', 'C', 'D'] }, 'E'] }, 'F']],
  ['folder count', [{ News: [] }, { Travel: [] }, { Food: [] }, { Music: ['A'] }]],
  ['size in UTF-8', ['東', '京'].map((letter, index) => [letter.repeat(400), `https://a.example/${index}`])],
])('the parts of an outline over the maximum %s import to the original tree', async (_limit, tree) => {
  expect(await importParts(serializeTree(tree))).toEqual(getLibraryTree(createStoreWithLibrary(tree)));
});

test.each([
  ['between them', [{ News: ['A', 'B'] }, { News: ['C', 'D'] }]],
  ['inside the second', [{ News: ['A'] }, { News: ['B', 'C', 'D'] }]],
])('two same-named folders stay apart when a part ends %s', async (_position, tree) => {
  expect(await importParts(serializeTree(tree))).toEqual(tree);
});
