import { createBookmarkRecord, createFolderRecord, createLibrary } from '../../../tests/support/libraryFixtures';
import { runTask } from '../task';
import { previewRestore } from './restorePreview';

const DELETED = { deleted: true, deletedAt: 1 };
const url = 'https://example.com/news';

test.each([
  ['the same URL', { url }, 1],
  ['the same normalized URL', { url: 'HTTPS://Example.com:443/news/' }, 1],
  ['a path in another case', { url: 'https://example.com/News' }, 0],
  ['the same URL in another profile', { url, profileId: 'Home' }, 0],
])('a live bookmark with %s (%j) gives a duplicateCount of %i', (_description, liveFields, expectedCount) => {
  const library = createLibrary({
    bookmarks: [createBookmarkRecord('Live', liveFields), createBookmarkRecord('Deleted', { url, ...DELETED })],
  });

  expect(runTask(previewRestore(library, ['Deleted'])).duplicateCount).toBe(expectedCount);
});

test('the bookmarks of a folder are split into duplicate and missing ones', () => {
  const library = createLibrary({
    folders: [createFolderRecord('News', DELETED)],
    bookmarks: [
      createBookmarkRecord('Live', { url }),
      createBookmarkRecord('Duplicate', { url, folderId: 'News', ...DELETED }),
      createBookmarkRecord('Missing', { folderId: 'News', ...DELETED }),
    ],
  });

  expect(runTask(previewRestore(library, ['News']))).toEqual({ duplicateCount: 1, missingBookmarkIds: ['Missing'] });
});

test('a bookmark is compared with the profile that its folder has moved to', () => {
  const library = createLibrary({
    folders: [createFolderRecord('News', { profileId: 'Home' })],
    bookmarks: [
      createBookmarkRecord('Live', { url, profileId: 'Home' }),
      createBookmarkRecord('Deleted', { url, folderId: 'News', ...DELETED }),
    ],
  });

  expect(runTask(previewRestore(library, ['Deleted'])).duplicateCount).toBe(1);
});
