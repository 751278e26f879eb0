import { findMatchRanges, splitQuery } from './searchText';

test.each([
  ['Night trains and training', 'train', ['train', 'train']],
  ['🚀 Café Straße', 'strasse cafe', ['Café', 'Straße']],
  ['Cafe\u0301 menu', 'cafe', ['Cafe\u0301']],
  ['في مَكْتَبَةٍ', 'مكتبة', ['مَكْتَبَةٍ']],
  ['Bookmarks', 'book kmark', ['Bookmark']],
  ['Bookmarks', 'rail', []],
])('the ranges in %p for the query %p cover %p', (text, query, expectedMatches) => {
  const ranges = findMatchRanges(text, splitQuery(query));

  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expectedMatches);
});
