import { createBookmarkRecord, createLibrary } from '../../../tests/support/libraryFixtures';
import { findDuplicateBookmark } from './duplicateBookmark';

const library = createLibrary({ bookmarks: [createBookmarkRecord('saved', { url: 'https://Example.com:443/docs/' })] });

test.each([
  ['example.com/docs', 'Work', 'saved'],
  ['example.com/Docs', 'Work', undefined],
  ['example.com/docs', 'Home', undefined],
  ['example.com/docs', undefined, 'saved'],
  ['docs', 'Work', undefined],
])('the duplicate of %s in %s is %s', (address, profileId, expectedId) => {
  expect(findDuplicateBookmark(library, address, profileId)?.id).toBe(expectedId);
});

test.each([
  ['https://example.com', 'https://example.com/'],
  ['https://example.com/wiki/مصر', 'https://example.com/wiki/%D9%85%D8%B5%D8%B1'],
  ['https://example.com/50%-off café', 'https://example.com/50%-off%20caf%C3%A9'],
  ['https://example.com/docs/../guide', 'https://example.com/guide'],
  ['https://example.com/docs\\guide', 'https://example.com/docs/guide'],
  ['https://bücher.example/', 'https://xn--bcher-kva.example/'],
])('a bookmark of %s is found for the page at %s', (url, pageUrl) => {
  const libraryWithUrl = createLibrary({ bookmarks: [createBookmarkRecord('saved', { url })] });

  expect(findDuplicateBookmark(libraryWithUrl, pageUrl)?.id).toBe('saved');
});
