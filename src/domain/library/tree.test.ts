import {
  createBookmarkRecord,
  createFolderRecord,
  createLibrary,
  createProfileRecord,
  getTreeLiteral,
} from '../../../tests/support/libraryFixtures';
import { getRootLocation } from './profiles';
import { countBookmarks } from './tree';

test('folders and bookmarks share one order', () => {
  const library = createLibrary({
    folders: [createFolderRecord('News', { order: 2 })],
    bookmarks: [createBookmarkRecord('Last', { order: 3 }), createBookmarkRecord('First', { order: 1 })],
  });

  expect(getTreeLiteral(library)).toEqual(['First', { News: [] }, 'Last']);
});

test('siblings with equal order sort by id', () => {
  const library = createLibrary({ bookmarks: [createBookmarkRecord('b'), createBookmarkRecord('a')] });

  expect(getTreeLiteral(library)).toEqual(['a', 'b']);
});

test('the count of a folder includes its subfolders and excludes deleted bookmarks', () => {
  const library = createLibrary({
    folders: [createFolderRecord('News'), createFolderRecord('Local', { parentId: 'News' })],
    bookmarks: [
      createBookmarkRecord('Alpha', { folderId: 'News' }),
      createBookmarkRecord('Beta', { folderId: 'Local' }),
      createBookmarkRecord('Gamma', { folderId: 'Local', deleted: true }),
    ],
  });

  expect(countBookmarks(library, { profileId: 'Work', folderId: 'News' })).toBe(2);
});

describe.each([
  ['missing', []],
  ['deleted', [createFolderRecord('Parent', { deleted: true })]],
  ['in another profile', [createFolderRecord('Parent', { profileId: 'Home' })]],
])('if the parent folder is %s', (_condition, folders) => {
  test('a bookmark appears at the root of its profile', () => {
    const bookmarks = [createBookmarkRecord('Orphan', { folderId: 'Parent' }), createBookmarkRecord('Alpha')];

    expect(getTreeLiteral(createLibrary({ folders, bookmarks }))).toEqual(['Alpha', 'Orphan']);
  });

  test('a folder appears at the root of its profile with its content', () => {
    const library = createLibrary({
      folders: [...folders, createFolderRecord('Orphan', { parentId: 'Parent' })],
      bookmarks: [createBookmarkRecord('Alpha', { folderId: 'Orphan' })],
    });

    expect(getTreeLiteral(library)).toEqual([{ Orphan: ['Alpha'] }]);
  });
});

test('a folder does not show a bookmark of another profile', () => {
  const library = createLibrary({
    profiles: [createProfileRecord('Work'), createProfileRecord('Home')],
    folders: [createFolderRecord('Parent', { profileId: 'Home' })],
    bookmarks: [createBookmarkRecord('Orphan', { folderId: 'Parent' })],
  });

  expect(getTreeLiteral(library, getRootLocation('Home'))).toEqual([{ Parent: [] }]);
});

test('counting a folder under its former profile does not change its cached count', () => {
  const library = createLibrary({
    folders: [createFolderRecord('Moved')],
    bookmarks: [createBookmarkRecord('Alpha', { folderId: 'Moved' })],
  });

  countBookmarks(library, { profileId: 'Home', folderId: 'Moved' });

  expect(countBookmarks(library, { profileId: 'Work', folderId: 'Moved' })).toBe(1);
});

test('the folders of a cycle appear at the root and keep their other content', () => {
  const library = createLibrary({
    folders: [
      createFolderRecord('Child', { parentId: 'A' }),
      createFolderRecord('A', { parentId: 'B' }),
      createFolderRecord('B', { parentId: 'A' }),
    ],
    bookmarks: [createBookmarkRecord('Alpha', { folderId: 'B' })],
  });

  expect(getTreeLiteral(library)).toEqual([{ A: [{ Child: [] }] }, { B: ['Alpha'] }]);
});

test('a folder that is its own parent appears at the root', () => {
  const library = createLibrary({ folders: [createFolderRecord('A', { parentId: 'A' })] });

  expect(getTreeLiteral(library)).toEqual([{ A: [] }]);
});
