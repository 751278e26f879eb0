import { createBookmarkRecord, createLibrary } from '../../../tests/support/libraryFixtures';
import { findDuplicateBookmark } from './duplicateBookmark';

const library = createLibrary({ bookmarks: [createBookmarkRecord('saved', { url: 'https://Example.com:443/docs/' })] });

test.each([
  ['example.com/docs', 'Work', 'saved'],
  ['example.com/Docs', 'Work', undefined],
  ['example.com/docs', 'Home', undefined],
  ['docs', 'Work', undefined],
])('the duplicate of %s in %s is %s', (address, profileId, expectedId) => {
  expect(findDuplicateBookmark(library, profileId, address)?.id).toBe(expectedId);
});
