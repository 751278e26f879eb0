import fc from 'fast-check';
import { createStoreWithLibrary, findItemIds, seedProfile } from '../../../tests/support/libraryFixtures';
import { deleteItems, editBookmark } from '../../redux/library/itemThunks';
import { selectLibrary } from '../../redux/library/librarySelectors';
import { searchGroups, searchLibrary } from './search';
import { containsAllWords } from './searchText';

function searchTitles(store, query, profileIds = ['Work']) {
  const { titleMatches, urlMatches } = searchLibrary(selectLibrary(store.getState()), query, profileIds);
  return [...titleMatches, ...urlMatches].map(item => item.title);
}

test.each([
  ['TRAIN', 'Night trains'],
  ['cafe', 'Café'],
  ['café', 'Cafe'],
  ['strasse', 'Straße'],
  ['istanbul', 'İstanbul'],
  ["what's", 'What’s new'],
  ['مكتبة', 'مَكْتَبَة'],
  ['اخبار', 'أخبار'],
  ['c++', 'C++ reference'],
  ['旅行', '東京旅行ガイド'],
  ['ｶﾞｲﾄﾞ', '東京旅行ガイド'],
  ['여행', '한국어 여행'],
])('the query %s finds the title %s', (query, title) => {
  const store = createStoreWithLibrary([
    [title, 'https://example.org'],
    ['C reference', 'https://example.org'],
  ]);

  expect(searchTitles(store, query)).toEqual([title]);
});

test('every word must occur, in the title or the URL, in any order', () => {
  const store = createStoreWithLibrary([
    ['Night trains', 'https://rail.example.net'],
    ['Night buses', 'https://road.example.net'],
  ]);

  expect(searchTitles(store, 'rail night')).toEqual(['Night trains']);
});

test('title matches come before URL matches', () => {
  const store = createStoreWithLibrary([
    ['Timetable', 'https://rail.example.net'],
    ['Rail passes', 'https://shop.example.net'],
  ]);

  expect(searchTitles(store, 'rail')).toEqual(['Rail passes', 'Timetable']);
});

test('a word in a percent-encoded path is found', () => {
  const store = createStoreWithLibrary([['Article', 'https://example.org/%E6%9D%B1%E4%BA%AC']]);

  expect(searchTitles(store, '東京')).toEqual(['Article']);
});

test('a URL whose escapes are not UTF-8 is searched as written', () => {
  const store = createStoreWithLibrary([['Article', 'https://example.org/caf%E9']]);

  expect(searchTitles(store, 'caf%e9')).toEqual(['Article']);
});

test('folders and nested bookmarks are found', () => {
  const store = createStoreWithLibrary([{ Travel: [{ 'Train trips': ['Night trains'] }] }]);

  expect(searchTitles(store, 'train')).toEqual(['Train trips', 'Night trains']);
});

test('only the given profiles are searched', () => {
  const store = createStoreWithLibrary(['Night trains']);
  seedProfile(store, ['Model trains'], 'Home');

  expect(searchTitles(store, 'train', ['Home'])).toEqual(['Model trains']);
});

test('a blank query finds nothing', () => {
  expect(searchTitles(createStoreWithLibrary(['Alpha']), '  ')).toEqual([]);
});

test('results follow edits and deletions made after an earlier search', () => {
  const store = createStoreWithLibrary(['Night trains', 'Buses']);
  const [trainsId, busesId] = findItemIds(store, ['Night trains', 'Buses']);
  searchTitles(store, 'night');

  store.dispatch(deleteItems([trainsId]));
  store.dispatch(editBookmark({ bookmarkId: busesId, title: 'Night buses' }));

  expect(searchTitles(store, 'night')).toEqual(['Night buses']);
});

test('searching the joined text of each group finds the same bookmarks as checking each one', () => {
  const word = fc.stringMatching(/^[ab東]{1,3}$/);
  const bookmark = fc.record({
    title: fc.stringMatching(/^[ab東 ]{0,6}$/),
    url: word.map(path => `https://x.org/${path}`),
  });
  const groupList = fc.array(fc.array(bookmark));
  const wordList = fc.array(word, { minLength: 1, maxLength: 3 });
  const optionalCount = fc.option(fc.integer({ min: 1, max: 10 }), { nil: undefined, freq: 2 });

  fc.assert(
    fc.property(groupList, wordList, optionalCount, (groups, words, maxCount) => {
      const matches = groups
        .flat()
        .filter(({ title, url }) => containsAllWords(`${title} ${url}`, words))
        .slice(0, maxCount);

      expect(searchGroups(groups, words, maxCount)).toEqual({
        titleMatches: matches.filter(({ title }) => containsAllWords(title, words)),
        urlMatches: matches.filter(({ title }) => !containsAllWords(title, words)),
      });
    }),
    { seed: 1, numRuns: 200 },
  );
});
