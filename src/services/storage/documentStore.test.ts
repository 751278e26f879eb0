import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createDocumentStore, MAX_PART_LENGTH } from './documentStore';
import { MAX_KEY_COUNT_PER_CALL } from './KeyValueStorage';

function createStores() {
  const storage = createMemoryStorage();
  return { storage, documentStore: createDocumentStore(storage, { reportError: jest.fn() }) };
}

test('a document larger than the entry limit is read back whole', async () => {
  const { documentStore } = createStores();
  const documents = new Map([['large', '東'.repeat(MAX_PART_LENGTH * 3)]]);

  await documentStore.writeDocuments(documents);

  expect(await documentStore.readDocuments()).toEqual(documents);
});

test('no part ends inside a surrogate pair', async () => {
  const { storage, documentStore } = createStores();

  await documentStore.writeDocuments(new Map([['large', '🚀'.repeat(MAX_PART_LENGTH)]]));

  expect([...storage.entries.values()].map(part => part.isWellFormed())).toEqual([true, true, true]);
});

test('a document that shrinks leaves no obsolete part', async () => {
  const { storage, documentStore } = createStores();
  await documentStore.writeDocuments(new Map([['note', 'a'.repeat(MAX_PART_LENGTH * 2)]]));

  await documentStore.writeDocuments(new Map([['note', 'short']]));

  expect([...storage.entries.keys()]).toEqual(['document/note#0']);
});

test('an obsolete part that could not be removed is ignored', async () => {
  const { storage, documentStore } = createStores();
  await documentStore.writeDocuments(new Map([['note', 'a'.repeat(MAX_PART_LENGTH * 2)]]));
  jest.spyOn(storage, 'removeMany').mockRejectedValue(new Error('I/O error'));

  await documentStore.writeDocuments(new Map([['note', 'short']]));

  expect(await documentStore.readDocuments()).toEqual(new Map([['note', 'short']]));
});

test('a document that lacks a middle part is unreadable', async () => {
  const { storage, documentStore } = createStores();
  await documentStore.writeDocuments(new Map([['note', 'a'.repeat(MAX_PART_LENGTH * 2)]]));

  storage.entries.delete('document/note#1');

  expect(await documentStore.readDocuments()).toEqual(new Map([['note', undefined]]));
});

describe('with more keys than one storage call accepts', () => {
  const names = Array.from({ length: MAX_KEY_COUNT_PER_CALL + 1 }, (_, index) => `change-${index}`);
  let storage;
  let documentStore;

  beforeEach(async () => {
    ({ storage, documentStore } = createStores());
    for (const name of names) {
      await documentStore.writeDocuments(new Map([[name, 'text']]));
    }
  });

  test('every document is read', async () => {
    expect(await documentStore.readDocuments()).toEqual(new Map(names.map(name => [name, 'text'])));
  });

  test('one write can remove every document', async () => {
    await documentStore.writeDocuments(new Map(names.map(name => [name, undefined])));

    expect(storage.entries.size).toBe(0);
  });
});
