import { signInAnonymously } from 'firebase/auth';
import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';
import { z } from 'zod';
import { countAccountDocuments } from '../../dev/firebase/accountDocuments';
import { setTestPurchaseState } from '../../dev/firebase/testPurchases';
import { createTestReceipt } from '../../dev/standIns/testReceipt';
import { callFunction } from '../../src/services/firebase/callFunction';
import { waitUntil } from '../support/waitUntil';
import { disableAccount } from './emulatorAdmin';
import { createClient, createClientWithAccount, createSignedInClient, PASSWORD, readAccount } from './testClients';

const EXPIRES_AT = Date.UTC(2099, 0, 1);
const PRO = { tier: 'pro', expiresAt: EXPIRES_AT, restoredAt: null };
const PURCHASE = { isRestore: false };

async function createProClient() {
  const client = await createClientWithAccount();
  const receipt = createTestReceipt(EXPIRES_AT);
  expect(await client.entitlements.verifyReceipt(receipt, PURCHASE)).toEqual({ ok: true });
  return { ...client, receipt };
}

/** Returns a list that grows with each version of the entitlement that `client` receives. */
function recordEntitlements(client) {
  const entitlements = [];
  client.entitlements.watchEntitlement(client.uid, entitlement => entitlements.push(entitlement), jest.fn());
  return entitlements;
}

function sendCall(client, name, data) {
  return callFunction(client.firebase, { name, data, resultSchema: z.unknown() });
}

test('the listener receives the entitlement that a verified receipt grants', async () => {
  const client = await createClientWithAccount();
  const entitlements = recordEntitlements(client);
  await waitUntil(() => entitlements.length === 1);

  await client.entitlements.verifyReceipt(createTestReceipt(EXPIRES_AT), PURCHASE);

  await waitUntil(() => entitlements.length === 2);
  expect(entitlements).toEqual([null, PRO]);
});

test('an offline listener does not report the entitlement as missing', async () => {
  const client = await createProClient();
  const { firestore } = client.firebase;
  await disableNetwork(firestore);

  const entitlements = recordEntitlements(client);
  await new Promise(resolve =>
    onSnapshot(doc(firestore, `users/${client.uid}/entitlement/current`), resolve, jest.fn()),
  );
  await enableNetwork(firestore);

  await waitUntil(() => entitlements.length > 0);
  expect(entitlements).toEqual([PRO]);
});

test('fetchEntitlement reads the document while listeners are disconnected', async () => {
  const client = await createProClient();
  await disableNetwork(client.firebase.firestore);

  expect(await client.entitlements.fetchEntitlement(client.uid)).toEqual({ ok: true, value: PRO });
});

test('verifyEntitlement returns a refunded purchase to free', async () => {
  const client = await createProClient();
  await setTestPurchaseState(client.receipt.token, 'refunded');

  expect(await client.entitlements.verifyEntitlement()).toEqual({
    ok: true,
    value: { tier: 'free', accountToken: expect.stringMatching(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/) },
  });
});

test('a store outage reaches the app as unreachable', async () => {
  const client = await createProClient();
  await setTestPurchaseState(client.receipt.token, 'outage');

  expect(await client.entitlements.verifyEntitlement()).toEqual({ ok: false, error: 'unreachable' });
});

test('a refusal reaches the app with its reason', async () => {
  const { receipt } = await createProClient();
  const otherClient = await createClientWithAccount();

  expect(await otherClient.entitlements.verifyReceipt(receipt, PURCHASE)).toEqual({ ok: false, error: 'otherAccount' });
});

test('deleting an account frees its receipt for another account', async () => {
  const client = await createProClient();
  const otherClient = await createClientWithAccount();

  await client.auth.deleteAccount(PASSWORD);
  await waitUntil(async () => (await countAccountDocuments(client.uid)) === 0);

  expect(await otherClient.entitlements.verifyReceipt(client.receipt, { isRestore: true })).toEqual({ ok: true });
});

describe.each([
  ['verifyReceipt', { ...createTestReceipt(), ...PURCHASE }],
  ['verifyEntitlement', {}],
])('%s', (name, data) => {
  test('refuses a request without an ID token', async () => {
    const response = await fetch(`${createClient().firebase.functionsUrl}/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data }),
    });

    expect(response.status).toBe(401);
  });

  test('refuses an anonymous user', async () => {
    const client = createClient();
    await signInAnonymously(client.firebase.auth);

    expect(await sendCall(client, name, data)).toEqual({ ok: false, error: 'unauthenticated' });
  });

  test('refuses a disabled account', async () => {
    const client = await createClientWithAccount();
    await disableAccount(client.uid);

    expect(await sendCall(client, name, data)).toEqual({ ok: false, error: 'unauthenticated' });
  });

  test('refuses the unexpired ID token of a deleted account, and signs that phone out', async () => {
    const client = await createClientWithAccount();
    const secondClient = await createSignedInClient(client.email);
    await client.auth.deleteAccount(PASSWORD);

    expect(await sendCall(secondClient, name, data)).toEqual({ ok: false, error: 'unauthenticated' });
    expect(await readAccount(secondClient)).toBeNull();
  });

  test('refuses an unknown field', async () => {
    const client = await createClientWithAccount();

    await expect(sendCall(client, name, { ...data, uid: 'other' })).rejects.toThrow('INVALID_ARGUMENT');
  });
});

test.each([
  ['an unknown store', { store: 'test' }],
  ['an empty token', { token: '' }],
  ['an oversized token', { token: 'a'.repeat(20_001) }],
  ['a token that is no string', { token: { path: 'a' } }],
])('verifyReceipt refuses %s', async (_description, fields) => {
  const client = await createClientWithAccount();

  const call = sendCall(client, 'verifyReceipt', { ...createTestReceipt(), ...PURCHASE, ...fields });

  await expect(call).rejects.toThrow('INVALID_ARGUMENT');
});
