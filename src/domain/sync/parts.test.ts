import { createBookmarkRecord, createFolderRecord, createProfileRecord } from '../../../tests/support/libraryFixtures';
import { concatRecordSets } from '../library/records';
import { runTask } from '../task';
import { MAX_PART_BYTES, splitIntoParts } from './parts';

function createRecords(count, title) {
  return {
    sources: [],
    profiles: [createProfileRecord('Work')],
    folders: Array.from({ length: count }, (_, index) => createFolderRecord(`folder${index}`, { title })),
    bookmarks: Array.from({ length: count }, (_, index) => ({ ...createBookmarkRecord(`bookmark${index}`), title })),
  };
}

test('a small change is one part', () => {
  const records = createRecords(3, 'Alpha');

  expect(runTask(splitIntoParts(records))).toEqual([records]);
});

test('the parts of a large change hold each record once, in order', () => {
  const records = createRecords(300, 'a'.repeat(1_000));

  const parts = runTask(splitIntoParts(records));

  expect(parts).toHaveLength(3);
  expect(concatRecordSets(parts)).toEqual(records);
});

test.each(['a', '"', 'ع', '語', '😀'])('the records of a part fit MAX_PART_BYTES with titles made of %s', character => {
  const parts = runTask(splitIntoParts(createRecords(300, character.repeat(1_000))));

  const byteCounts = parts.map(part => Buffer.byteLength(JSON.stringify(Object.values(part).flat())));
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_PART_BYTES);
});
