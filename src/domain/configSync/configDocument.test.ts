import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import { MAX_TOMBSTONE_COUNT } from '../versionedList';
import { EMPTY_DOCUMENT, mergeIntoDocument } from './configDocument';
import { createDeletion, createEntry } from './configEntry';

const MEBIBYTE = 1024 ** 2;

/** Returns 40 entries of 60 KB, with `updatedAt` from 1 to 40. */
function createLargeEntries(idPrefix) {
  return Array.from({ length: 40 }, (_, index) =>
    createEntry({ id: `${idPrefix}-${index}`, updatedAt: index + 1 }, '語'.repeat(20_000)),
  );
}

test('two versions of an item merge to the same one in either order', () => {
  const stored = mergeIntoDocument(EMPTY_DOCUMENT, [createEntry({ id: 'item', updatedAt: 1 }, '')]);
  const version = fc
    .tuple(fc.integer({ min: 1, max: 2 }), fc.option(fc.string({ maxLength: 2 })))
    .map(([updatedAt, text]) => (text === null ? createDeletion : createEntry)({ id: 'item', updatedAt }, text));

  const property = fc.property(version, version, (first, second) => {
    expect([[first], [second]].reduce(mergeIntoDocument, stored)).toEqual(
      [[second], [first]].reduce(mergeIntoDocument, stored),
    );
  });

  fc.assert(property, { seed: 1 });
});

test('a document stays under 1 MiB by dropping its oldest entries', () => {
  const document = mergeIntoDocument(EMPTY_DOCUMENT, createLargeEntries('tab'));

  expect(Buffer.byteLength(JSON.stringify(document))).toBeLessThan(MEBIBYTE);
  expect(document.entries[0].id).toBe('tab-39');
});

test('two phones whose entries do not all fit stop writing', () => {
  const entriesByPhone = [createLargeEntries('first'), createLargeEntries('second')];
  const document = entriesByPhone.reduce(mergeIntoDocument, EMPTY_DOCUMENT);

  expect(entriesByPhone.reduce(mergeIntoDocument, document)).toBe(document);
});

test('excess deletions are dropped, and an older item is kept', () => {
  const deletions = Array.from({ length: MAX_TOMBSTONE_COUNT + 5 }, (_, index) =>
    createDeletion({ id: `closed-${index}`, updatedAt: 10 + index }),
  );
  const oldItem = createEntry({ id: 'pinned', updatedAt: 1 }, {});

  const document = mergeIntoDocument({ ...EMPTY_DOCUMENT, entries: deletions }, [oldItem]);

  expect(document.entries).toHaveLength(MAX_TOMBSTONE_COUNT + 1);
  expect(document.entries).toContain(oldItem);
});
