import { FirebaseError } from 'firebase/app';
import { signInAnonymously } from 'firebase/auth';
import { doc, runTransaction } from 'firebase/firestore';
import { createRejectingTransport } from '../../dev/firebase/rejectingTransport';
import { createFailure, createSuccess } from '../../src/domain/result';
import { runAccountWrite } from '../../src/services/firebase/accountWrite';
import { createRecordSet } from './recordFixtures';
import { createClientWithAccount, createUniqueEmail, PASSWORD } from './testClients';

const SUCCESS = createSuccess(undefined);
const REJECTION = createFailure('rejected');
const RECORDS = createRecordSet();
const PERMISSION_DENIED = new FirebaseError('permission-denied', 'Missing or insufficient permissions.');

let client;
let uid;
let transport;

beforeEach(async () => {
  client = await createClientWithAccount();
  uid = client.uid;
  transport = createRejectingTransport(client.libraryTransport);
});

/** Commits a write that the rules allow the owner, after `beforeCommit` has run. */
function writeHead(beforeCommit) {
  const { firestore } = client.firebase;
  return runTransaction(firestore, async transaction => {
    transaction.set(doc(firestore, `users/${uid}/heads/library`), { sequence: 1 });
    await beforeCommit();
  });
}

function runWrite(write) {
  return runAccountWrite(client.firebase.auth, uid, write);
}

test('a change that the rules refuse is rejected and leaves the log empty', async () => {
  transport.rejectNextWrite();

  expect(await transport.publishChange(uid, 'change', 0, RECORDS)).toEqual(REJECTION);
  expect(await transport.readHeadSequence(uid)).toBe(0);
});

test('a part that the rules refuse is rejected', async () => {
  transport.rejectNextWrite();

  expect(await transport.uploadPart(uid, 'change', 0, RECORDS)).toEqual(REJECTION);
});

test('a document above the size limit is rejected', async () => {
  const records = createRecordSet({ title: 'x'.repeat(1024 * 1024) });

  expect(await transport.publishChange(uid, 'change', 0, records)).toEqual(REJECTION);
});

test('a rejected change can be published again under its own id', async () => {
  transport.rejectNextWrite();
  await transport.publishChange(uid, 'change', 0, RECORDS);

  expect(await transport.publishChange(uid, 'change', 0, RECORDS)).toEqual(SUCCESS);
  expect(await transport.readHeadSequence(uid)).toBe(1);
});

describe.each([
  ['a sign-out', () => client.auth.signOut()],
  ['an account switch', () => client.auth.createAccount(createUniqueEmail(), PASSWORD)],
  ['an anonymous sign-in', () => signInAnonymously(client.firebase.auth)],
])('%s', (_description, endSession) => {
  test('before a write is not a rejection', async () => {
    await endSession();

    await expect(transport.publishChange(uid, 'change', 0, RECORDS)).rejects.toThrow('has ended');
  });

  test('during a write is not a rejection', async () => {
    await expect(runWrite(() => writeHead(endSession))).rejects.toThrow('has ended');
  });
});

test('a denial between a sign-out and a sign-in to the same account is not a rejection', async () => {
  const result = runWrite(() =>
    writeHead(client.auth.signOut).finally(() => client.auth.signIn(client.email, PASSWORD)),
  );

  await expect(result).rejects.toThrow('has ended');
});

// The emulator accepts an expired ID token, so these two tests supply the denial themselves.
test('a denial that a new ID token resolves is not a rejection', async () => {
  const getIdToken = jest.spyOn(client.firebase.auth.currentUser, 'getIdToken');

  const result = await runWrite(async () => {
    const hasNewToken = getIdToken.mock.calls.some(([forceRefresh]) => forceRefresh);
    if (!hasNewToken) {
      throw PERMISSION_DENIED;
    }
  });

  expect(result).toEqual(SUCCESS);
});

test('a denial is not a rejection while the ID token cannot be refreshed', async () => {
  const networkError = new FirebaseError('auth/network-request-failed', 'Network request failed');
  jest.spyOn(client.firebase.auth.currentUser, 'getIdToken').mockRejectedValue(networkError);

  await expect(runWrite(() => Promise.reject(PERMISSION_DENIED))).rejects.toBe(networkError);
});
