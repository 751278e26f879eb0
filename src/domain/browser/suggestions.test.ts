import { createBookmarkRecord, createLibrary } from '../../../tests/support/libraryFixtures';
import { MAX_BOOKMARK_SUGGESTION_COUNT, suggestBookmarks, suggestTabs } from './suggestions';

/** `bookmarkFields` are in library order. */
function suggestTitles(bookmarkFields, query) {
  const bookmarks = bookmarkFields.map((fields, order) => createBookmarkRecord(`id${order}`, { order, ...fields }));
  return suggestBookmarks(createLibrary({ bookmarks }), query).map(bookmark => bookmark.title);
}

function createPages(count, title) {
  return Array.from({ length: count }, (_, index) => ({ title: `${title} ${index}` }));
}

test('host matches come first, then title matches, then other URL matches', () => {
  const bookmarks = [
    { title: 'Path', url: 'https://example.com/rail' },
    { title: 'Rail passes', url: 'https://example.com/passes' },
    { title: 'Fares', url: 'https://rail.example/fares/2026' },
    { title: 'Home', url: 'https://www.rail.example/' },
  ];

  expect(suggestTitles(bookmarks, 'Rail')).toEqual(['Home', 'Fares', 'Rail passes', 'Path']);
});

test('a host match is found behind a thousand other matches', () => {
  const titles = suggestTitles(
    [...createPages(1_000, 'Trail'), { title: 'Home', url: 'https://rail.example/' }],
    'rail',
  );

  expect(titles[0]).toBe('Home');
  expect(titles).toHaveLength(MAX_BOOKMARK_SUGGESTION_COUNT);
});

test('every word must occur in the same bookmark', () => {
  const bookmarks = [{ title: 'Night' }, { title: 'Train' }, ...createPages(20, 'Page'), { title: 'Train by night' }];

  expect(suggestTitles(bookmarks, 'night train')).toEqual(['Train by night']);
});

test('a URL that two profiles have is suggested once', () => {
  expect(suggestTitles([{ title: 'Café' }, { title: 'Café', profileId: 'Home' }], 'cafe')).toEqual(['Café']);
});

test('a deleted bookmark is not suggested', () => {
  expect(suggestTitles([{ title: 'Alpha', deleted: true }], 'alpha')).toEqual([]);
});

test('a blank query suggests no bookmark', () => {
  expect(suggestTitles([{ title: 'Alpha' }], ' ')).toEqual([]);
});

test('a tab matches by its title and URL together', () => {
  const tabs = [
    { title: 'Fares', url: 'https://rail.example/' },
    { title: 'Fares', url: 'https://ferry.example/' },
  ];

  expect(suggestTabs(tabs, 'rail fares')).toEqual([tabs[0]]);
});
