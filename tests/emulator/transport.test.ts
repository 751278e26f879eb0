import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { MAX_TIMESTAMP_MS, MAX_URL_LENGTH } from '../../src/domain/library/limits';
import { EMPTY_RECORD_SET } from '../../src/domain/library/records';
import { createSuccess } from '../../src/domain/result';
import { LOG_SCHEMA_VERSION } from '../../src/services/sync/LibraryTransport';
import { waitUntil } from '../support/waitUntil';
import { deleteLogEntry } from './emulatorAdmin';
import { createRecordSet } from './recordFixtures';
import { createClientWithAccount, createSignedInClient } from './testClients';

const SUCCESS = createSuccess(undefined);
const RECORDS = createRecordSet();

let client;
let uid;
let transport;

beforeEach(async () => {
  client = await createClientWithAccount();
  ({ uid, libraryTransport: transport } = client);
});

/** Resolves to the first batch of entries above `cursor`. */
function readLog(cursor = 0) {
  let unsubscribe;
  return new Promise((resolve, reject) => {
    unsubscribe = transport.watchLog(uid, cursor, resolve, reject);
  }).finally(() => unsubscribe());
}

function getChangeIds(entries) {
  return entries.map(entry => entry.changeId);
}

describe('publishChange', () => {
  test('stores the change under its id with the next sequence', async () => {
    await transport.publishChange(uid, 'first', 0, EMPTY_RECORD_SET);

    await transport.publishChange(uid, 'second', 3, RECORDS);

    const data = { ...RECORDS, sequence: 2, schemaVersion: LOG_SCHEMA_VERSION, partCount: 3 };
    expect(await readLog(1)).toEqual([{ changeId: 'second', sequence: 2, data }]);
  });

  test('writes nothing when it is repeated', async () => {
    await transport.publishChange(uid, 'change', 0, RECORDS);

    expect(await transport.publishChange(uid, 'change', 0, RECORDS)).toEqual(SUCCESS);
    expect(await transport.readHeadSequence(uid)).toBe(1);
  });

  test('publishes once when a retry overlaps the first attempt', async () => {
    const results = await Promise.all([
      transport.publishChange(uid, 'change', 0, RECORDS),
      transport.publishChange(uid, 'change', 0, RECORDS),
    ]);

    expect(results).toEqual([SUCCESS, SUCCESS]);
    expect(await transport.readHeadSequence(uid)).toBe(1);
  });

  test('gives contending clients consecutive sequences and no rejection', async () => {
    const clients = await Promise.all([0, 1, 2].map(() => createSignedInClient(client.email)));
    const results = [];

    await Promise.all(
      clients.map(async ({ libraryTransport }, clientIndex) => {
        for (let changeIndex = 0; changeIndex < 5; changeIndex++) {
          results.push(await libraryTransport.publishChange(uid, `${clientIndex}-${changeIndex}`, 0, RECORDS));
        }
      }),
    );

    expect(results).toEqual(Array(15).fill(SUCCESS));
    expect((await readLog()).map(entry => entry.sequence)).toEqual(results.map((_result, index) => index + 1));
  });
});

describe('parts', () => {
  test('a second client reads each part by its index', async () => {
    const secondPart = createRecordSet({ id: 'bookmark-2' });
    await transport.uploadPart(uid, 'change', 0, RECORDS);
    await transport.uploadPart(uid, 'change', 1, secondPart);
    const { libraryTransport } = await createSignedInClient(client.email);

    expect(await libraryTransport.readPart(uid, 'change', 0)).toEqual(RECORDS);
    expect(await libraryTransport.readPart(uid, 'change', 1)).toEqual(secondPart);
  });

  test('a part that already exists counts as sent', async () => {
    await transport.uploadPart(uid, 'change', 0, RECORDS);

    expect(await transport.uploadPart(uid, 'change', 0, RECORDS)).toEqual(SUCCESS);
  });

  test('an uploaded part leaves the log empty', async () => {
    await transport.uploadPart(uid, 'change', 0, RECORDS);

    expect(await transport.readHeadSequence(uid)).toBe(0);
  });

  test('a missing part reads as undefined', async () => {
    expect(await transport.readPart(uid, 'change', 0)).toBeUndefined();
  });
});

describe('watchLog', () => {
  test('delivers the entries above the cursor in sequence order', async () => {
    for (const changeId of ['c', 'b', 'a']) {
      await transport.publishChange(uid, changeId, 0, RECORDS);
    }

    expect(getChangeIds(await readLog(1))).toEqual(['b', 'a']);
  });

  test('delivers each entry once across a disconnection', async () => {
    const { libraryTransport: otherTransport } = await createSignedInClient(client.email);
    const batches = [];
    transport.watchLog(uid, 0, entries => batches.push(getChangeIds(entries)), jest.fn());
    await otherTransport.publishChange(uid, 'first', 0, RECORDS);
    await waitUntil(() => batches.length >= 1);

    await disableNetwork(client.firebase.firestore);
    await otherTransport.publishChange(uid, 'second', 0, RECORDS);
    await enableNetwork(client.firebase.firestore);

    await waitUntil(() => batches.length >= 2);
    expect(batches).toEqual([['first'], ['second']]);
  });

  test('reports an error when the log loses a delivered entry', async () => {
    const [onEntries, onError] = [jest.fn(), jest.fn()];
    await transport.publishChange(uid, 'change', 0, RECORDS);
    transport.watchLog(uid, 0, onEntries, onError);
    await waitUntil(() => onEntries.mock.calls.length > 0);

    await deleteLogEntry(uid, 'change');

    await waitUntil(() => onError.mock.calls.length > 0);
    expect(onError).toHaveBeenCalledWith(new Error('The log has lost the entry with sequence 1'));
  });

  test('reports an error after sign-out', async () => {
    await client.auth.signOut();

    await expect(readLog()).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('a stored record', () => {
  test.each([
    ['null, false and an empty string', { folderId: null, deleted: false, title: '' }],
    ['an optional key', { deleted: true, deletedAt: 0 }],
    [
      'non-ASCII text',
      { title: 'أخبار 日本語 👩‍👩‍👧 e\u0301 \u00e9 \u200f\ufeff', url: 'https://example.com/مقال?q=%20é' },
    ],
    ['control characters', { title: 'a\u0000b\n\t"\\\u2028' }],
    ['the longest URL', { url: 'https://example.com/'.padEnd(MAX_URL_LENGTH, 'x') }],
    ['large integers', { updatedAt: MAX_TIMESTAMP_MS, order: Number.MIN_SAFE_INTEGER }],
    ['a fraction', { order: 0.1 + 0.2 }],
  ])('keeps %s', async (_description, fields) => {
    const records = createRecordSet(fields);

    await transport.uploadPart(uid, 'change', 0, records);
    await transport.publishChange(uid, 'change', 1, records);

    const [entry] = await readLog();
    expect(entry.data.bookmarks).toStrictEqual(records.bookmarks);
    expect(await transport.readPart(uid, 'change', 0)).toStrictEqual(records);
  });

  test('omits a key whose value is undefined', async () => {
    await transport.uploadPart(uid, 'change', 0, createRecordSet({ deletedAt: undefined }));

    expect(await transport.readPart(uid, 'change', 0)).toStrictEqual(RECORDS);
  });
});
