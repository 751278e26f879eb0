import fc from 'fast-check';
import { createBookmarkRecord, createLibrary, getTreeLiteral } from '../../../tests/support/libraryFixtures';
import { mergeRecords } from './library';
import { EMPTY_RECORD_SET } from './records';

function mergeBookmark(library, bookmark) {
  return mergeRecords(library, { ...EMPTY_RECORD_SET, bookmarks: [bookmark] });
}

const library = createLibrary({ bookmarks: [createBookmarkRecord('a', { title: 'Current', updatedAt: 5 })] });

test('a version with a later updatedAt replaces the current one', () => {
  const merged = mergeBookmark(library, createBookmarkRecord('a', { title: 'Later', updatedAt: 6 }));

  expect(getTreeLiteral(merged)).toEqual(['Later']);
});

test('a version with an earlier updatedAt is ignored', () => {
  expect(mergeBookmark(library, createBookmarkRecord('a', { title: 'Earlier', updatedAt: 4 }))).toBe(library);
});

test('a deletion wins a tie', () => {
  const merged = mergeBookmark(library, createBookmarkRecord('a', { updatedAt: 5, deleted: true }));

  expect(getTreeLiteral(merged)).toEqual([]);
});

test('the same version with another key order changes nothing', () => {
  const entries = Object.entries(createBookmarkRecord('a', { title: 'Current', updatedAt: 5 }));

  expect(mergeBookmark(library, Object.fromEntries(entries.reverse()))).toBe(library);
});

test('the result of merging does not depend on order or batching', () => {
  const version = fc
    .record({
      id: fc.constantFrom(...'abcde'),
      title: fc.constantFrom('Alpha', 'Beta'),
      order: fc.nat(3),
      profileId: fc.constantFrom('Work', 'Home'),
      folderId: fc.constantFrom(null, 'News'),
      updatedAt: fc.nat(2),
      deleted: fc.boolean(),
    })
    .map(fields => createBookmarkRecord(fields.id, fields));

  fc.assert(
    fc.property(fc.array(version, { size: 'medium' }), bookmarks => {
      const mergedAtOnce = createLibrary({ bookmarks });
      const mergedInReverse = bookmarks.reduceRight(mergeBookmark, createLibrary({}));

      expect(mergedInReverse).toEqual(mergedAtOnce);
    }),
    { seed: 1, numRuns: 100 },
  );
});
