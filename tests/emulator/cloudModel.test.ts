import { randomUUID } from 'node:crypto';
import { Firestore } from 'firebase-admin/firestore';
import { getApps } from 'firebase/app';
import { connectFirestoreEmulator, deleteDoc, doc, getDoc, getFirestore, setDoc } from 'firebase/firestore';
import { findModelRequests } from '../../dev/ai/modelEndpoint';
import { EMULATOR_HOST, EMULATOR_PROJECT_ID, FIRESTORE_PORT } from '../../dev/firebase/emulatorSettings';
import { consumeDailyQuota } from '../../functions/src/ai/dailyQuota';
import { buildMessages } from '../../functions/src/ai/prompts';
import { createFailure, createSuccess } from '../../src/domain/result';
import { createClient, createClientWithAccount, PASSWORD, readAccount } from './testClients';

const PERMISSION_DENIED = { code: 'permission-denied' };

let adminFirestore;
let text;

beforeAll(() => {
  process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${FIRESTORE_PORT}`;
  // Keeps Google's client library from probing for a cloud metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
  adminFirestore = new Firestore({ projectId: EMULATOR_PROJECT_ID });
});

afterAll(() => adminFirestore.terminate());

beforeEach(() => {
  text = `Train ${randomUUID()} runs at night.`;
});

function summarizeText(client, signal = new AbortController().signal) {
  return client.languageModel.generateText({ task: 'summarize', text, language: 'en' }, signal);
}

function getAnonymousUid(client) {
  return client.firebase.getAnonymousAuth().currentUser?.uid;
}

async function listCounters(uid) {
  return (await adminFirestore.collection(`users/${uid}/aiUsage`).get()).docs;
}

describe('the relay', () => {
  test('sends the endpoint the prompt and the text, and nothing else', async () => {
    const result = await summarizeText(await createClientWithAccount());

    expect(result).toEqual(createSuccess(`Stand-in model: ${text}`));
    expect((await findModelRequests(text)).map(request => request.body)).toEqual([
      { model: 'stand-in', messages: buildMessages('summarize', text, 'en'), max_completion_tokens: 2_000 },
    ]);
  });

  test('stores only a count for the account', async () => {
    const client = await createClientWithAccount();

    await summarizeText(client);

    const counters = await listCounters(client.uid);
    expect(counters.map(counter => counter.data())).toEqual([{ requestCount: 1, expiresAt: expect.anything() }]);
  });

  test('accepts 20,000 characters', async () => {
    text = text.padEnd(20_000, '夜');

    expect(await summarizeText(createClient())).toMatchObject({ ok: true });
    expect(await findModelRequests(text)).toHaveLength(1);
  });

  test('refuses 20,001 characters', async () => {
    text = text.padEnd(20_001, '夜');

    await expect(summarizeText(createClient())).rejects.toThrow('INVALID_ARGUMENT');
  });

  test('sends nothing once the user has made 30 requests in a day', async () => {
    const client = await createClientWithAccount();
    const [day] = new Date().toISOString().split('T');
    await adminFirestore.doc(`users/${client.uid}/aiUsage/${day}`).set({ requestCount: 30 });

    expect(await summarizeText(client)).toEqual(createFailure('quotaExceeded'));
    expect(await findModelRequests(text)).toEqual([]);
  });
});

describe('a signed-out phone', () => {
  test('has no anonymous session before its first request', async () => {
    const client = createClient();

    await readAccount(client);

    expect(getApps().filter(app => app.name.startsWith(client.firebase.app.name))).toHaveLength(1);
  });

  test('gets an answer and stays signed out', async () => {
    const client = createClient();

    expect(await summarizeText(client)).toMatchObject({ ok: true });
    expect(await readAccount(client)).toBeNull();
  });

  test('keeps its anonymous user, and so its quota, across a sign-in and a sign-out', async () => {
    const { email } = await createClientWithAccount();
    const client = createClient();
    await summarizeText(client);
    await client.auth.signIn(email, PASSWORD);
    await client.auth.signOut();

    await summarizeText(client);

    const [counter] = await listCounters(getAnonymousUid(client));
    expect(counter.get('requestCount')).toBe(2);
  });

  test('keeps an account that signs in during a request', async () => {
    const { uid, email } = await createClientWithAccount();
    const client = createClient();

    await Promise.all([client.auth.signIn(email, PASSWORD), summarizeText(client)]);

    expect(await readAccount(client)).toEqual({ uid, email });
  });
});

describe('the rules', () => {
  test.each(['users/{uid}/aiUsage/2030-01-01', 'aiUsage/2030-01-01'])('close %s to an account', async path => {
    const { firebase, uid } = await createClientWithAccount();
    const counter = doc(firebase.firestore, path.replace('{uid}', uid));

    await expect(getDoc(counter)).rejects.toMatchObject(PERMISSION_DENIED);
    await expect(setDoc(counter, { requestCount: 0 })).rejects.toMatchObject(PERMISSION_DENIED);
    await expect(deleteDoc(counter)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('give the anonymous user no access under its own uid', async () => {
    const client = createClient();
    await summarizeText(client);
    const firestore = getFirestore(client.firebase.getAnonymousAuth().app);
    connectFirestoreEmulator(firestore, EMULATOR_HOST, FIRESTORE_PORT);
    const head = doc(firestore, `users/${getAnonymousUid(client)}/heads/library`);

    await expect(getDoc(head)).rejects.toMatchObject(PERMISSION_DENIED);
    await expect(setDoc(head, { sequence: 1 })).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('the daily quota', () => {
  const LIMITS = { userLimit: 2, projectLimit: 3 };
  const END_OF_DAY = new Date('2030-01-01T23:59:59Z');
  let firestore;

  // A project of its own, so that no other test shares the project counter.
  beforeEach(() => {
    firestore = new Firestore({ projectId: `demo-${randomUUID()}` });
  });

  afterEach(() => firestore.terminate());

  async function consumeInOrder(uids, now = END_OF_DAY) {
    const outcomes = [];
    for (const uid of uids) {
      outcomes.push(await consumeDailyQuota(firestore, uid, LIMITS, now));
    }
    return outcomes;
  }

  test('refuses a user at the limit without using up the quota of others', async () => {
    expect(await consumeInOrder(['ada', 'ada', 'ada', 'ben'])).toEqual([true, true, false, true]);
  });

  test('refuses everyone at the project limit', async () => {
    expect(await consumeInOrder(['ada', 'ben', 'cy', 'dee'])).toEqual([true, true, true, false]);
  });

  test('starts again at midnight UTC', async () => {
    await consumeInOrder(['ada', 'ada', 'ben']);

    expect(await consumeInOrder(['ada'], new Date('2030-01-02T00:00:00Z'))).toEqual([true]);
  });

  test('grants the last request to only one of two concurrent callers', async () => {
    await consumeInOrder(['ada']);

    const outcomes = await Promise.all([consumeInOrder(['ada']), consumeInOrder(['ada'])]);

    expect(outcomes.flat().sort()).toEqual([false, true]);
  });
});
