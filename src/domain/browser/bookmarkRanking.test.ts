import { createBookmarkRecord, createLibrary } from '../../../tests/support/libraryFixtures';
import { listRecentBookmarks } from './bookmarkRanking';

function listRecentIds(bookmarks) {
  return listRecentBookmarks(createLibrary({ bookmarks })).map(bookmark => bookmark.id);
}

test('the recent bookmarks are the newest four of all profiles', () => {
  const bookmarks = [3, 6, 1, 5, 2, 4].map(addedAt =>
    createBookmarkRecord(`added${addedAt}`, { addedAt, profileId: addedAt % 2 ? 'Work' : 'Home' }),
  );

  expect(listRecentIds(bookmarks)).toEqual(['added6', 'added5', 'added4', 'added3']);
});

test('a URL that was added twice is listed once', () => {
  const bookmarks = [1, 2].map(addedAt =>
    createBookmarkRecord(`added${addedAt}`, { addedAt, url: 'https://a.example/' }),
  );

  expect(listRecentIds(bookmarks)).toEqual(['added2']);
});
