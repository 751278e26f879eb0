import { createBookmarkRecord, createFolderRecord, createProfileRecord } from '../../../tests/support/libraryFixtures';
import { parseRecordSet } from './recordParsing';
import { EMPTY_RECORD_SET } from './records';

test('valid records of every kind are returned unchanged', () => {
  const records = {
    sources: [{ id: 'arc', name: 'Arc', isCustom: true, updatedAt: 1, deleted: false }],
    profiles: [createProfileRecord('Work')],
    folders: [createFolderRecord('News', { deleted: true, deletedAt: 2 })],
    bookmarks: [createBookmarkRecord('Alpha', { url: 'HTTPS://example.com/🚀' })],
  };

  expect(parseRecordSet(records)).toEqual({ records, invalidCount: 0 });
});

test.each([
  ['a URL that is not http or https', { url: 'file:///etc/hosts' }],
  ['a URL over the length limit', { url: `https://example.com/${'a'.repeat(65_536)}` }],
  ['a lone surrogate in the URL', { url: 'https://example.com/\ud83d' }],
  ['a title over the length limit', { title: 'a'.repeat(4_097), url: 'https://example.com' }],
  ['an empty id', { id: '' }],
  ['an updatedAt of NaN', { updatedAt: NaN }],
  ['an updatedAt outside the range of Date', { updatedAt: 1e300 }],
  ['an infinite order', { order: Infinity }],
  ['an unknown field', { parentId: 'News' }],
])('a bookmark with %s is counted and omitted', (_fault, fields) => {
  const validBookmark = createBookmarkRecord('Alpha');

  const parsed = parseRecordSet({
    ...EMPTY_RECORD_SET,
    bookmarks: [createBookmarkRecord('Beta', fields), validBookmark],
  });

  expect(parsed).toEqual({ records: { ...EMPTY_RECORD_SET, bookmarks: [validBookmark] }, invalidCount: 1 });
});

test.each([null, 'text', { bookmarks: [] }])('%p is not a record set', value => {
  expect(parseRecordSet(value)).toBeUndefined();
});
