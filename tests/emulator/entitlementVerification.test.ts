import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_HOST, EMULATOR_PROJECT_ID, FIRESTORE_PORT } from '../../dev/firebase/emulatorSettings';
import { createTestReceipt } from '../../dev/standIns/testReceipt';
import { listReceipts, saveReceipts } from '../../functions/src/billing/receiptRecords';
import { redeemReceipt, refreshEntitlement } from '../../functions/src/billing/verification';
import { createMockAppStore } from '../support/stores/mockAppStore';
import { createMockGooglePlay } from '../support/stores/mockGooglePlay';

const EXPIRES_AT = Date.UTC(2098, 0, 1);
const RENEWED_EXPIRES_AT = Date.UTC(2099, 0, 1);
const PRO = { tier: 'pro', expiresAt: EXPIRES_AT };
const FREE = { tier: 'free' };

let app;
let stores;
let uid;

beforeAll(() => {
  process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${FIRESTORE_PORT}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  // Each outage is logged.
  jest.spyOn(console, 'error').mockImplementation();
  app = initializeApp({ projectId: EMULATOR_PROJECT_ID });
});

beforeEach(() => {
  stores = { appStore: createMockAppStore(), googlePlay: createMockGooglePlay() };
  uid = randomUUID();
});

afterAll(() => deleteApp(app));

function getVerifier(store) {
  return stores[store].verifier;
}

function redeemToken(store, token, { accountId = uid, isRestore = false } = {}) {
  return redeemReceipt(getVerifier, accountId, { store, token, isRestore });
}

async function buyPro(store, expiresAt = EXPIRES_AT) {
  const token = stores[store].createPurchase({ expiresAt });
  expect(await redeemToken(store, token)).toBe('accepted');
  return token;
}

async function readEntitlement(accountId = uid) {
  const data = (await getFirestore().doc(`users/${accountId}/entitlement/current`).get()).data();
  return data && { tier: data.tier, expiresAt: data.expiresAt?.toMillis(), restoredAt: data.restoredAt?.toMillis() };
}

describe.each(['appStore', 'googlePlay'])('%s', store => {
  test('a valid receipt grants Pro until the subscription expires', async () => {
    await buyPro(store);

    expect(await readEntitlement()).toEqual(PRO);
  });

  test.each([
    ['a forged receipt', () => stores[store].createForgedToken()],
    ['a receipt of another app', () => stores[store].createPurchase({ appId: 'com.example.other' })],
    ['a receipt of another product', () => stores[store].createPurchase({ productId: 'other_product' })],
    ['a sandbox or test purchase', () => stores[store].createPurchase({ isTest: true })],
    ['a receipt of the fake store', () => createTestReceipt().token],
  ])('%s grants nothing', async (_description, createToken) => {
    expect(await redeemToken(store, createToken())).toBe('invalidReceipt');
    expect(await readEntitlement()).toBeUndefined();
  });

  test.each(['expirePurchase', 'refundPurchase'])('a receipt grants nothing after %s', async methodName => {
    const token = stores[store].createPurchase();
    stores[store][methodName](token);

    expect(await redeemToken(store, token)).toBe('subscriptionEnded');
    expect(await readEntitlement()).toBeUndefined();
  });

  test.each(['expirePurchase', 'refundPurchase'])('the account returns to free after %s', async methodName => {
    stores[store][methodName](await buyPro(store));

    expect(await refreshEntitlement(getVerifier, uid)).toBe('free');
    expect(await readEntitlement()).toEqual(FREE);
  });

  test('a renewal extends the entitlement without a new receipt', async () => {
    stores[store].renewPurchase(await buyPro(store), RENEWED_EXPIRES_AT);

    expect(await refreshEntitlement(getVerifier, uid)).toBe('pro');
    expect(await readEntitlement()).toEqual({ tier: 'pro', expiresAt: RENEWED_EXPIRES_AT });
  });

  test('another account cannot reuse a receipt', async () => {
    const token = await buyPro(store);
    const accountId = randomUUID();

    expect(await redeemToken(store, token, { accountId })).toBe('otherAccount');
    expect(await readEntitlement(accountId)).toBeUndefined();
    expect(await readEntitlement()).toEqual(PRO);
  });

  test('an outage leaves a new receipt unbound', async () => {
    const token = stores[store].createPurchase();
    stores[store].failRequests(503);

    await expect(redeemToken(store, token)).rejects.toMatchObject({ code: 'unavailable' });
    expect(await listReceipts(uid)).toEqual([]);
    expect(await readEntitlement()).toBeUndefined();
  });

  test('an outage keeps the entitlement', async () => {
    await buyPro(store);
    stores[store].failRequests(503);

    await expect(refreshEntitlement(getVerifier, uid)).rejects.toMatchObject({ code: 'unavailable' });
    expect(await readEntitlement()).toEqual(PRO);
  });
});

test('only one of two accounts that send a receipt at the same time gets it', async () => {
  const token = stores.googlePlay.createPurchase();

  const verdicts = await Promise.all(
    [uid, randomUUID()].map(accountId => redeemToken('googlePlay', token, { accountId })),
  );

  expect(verdicts.sort()).toEqual(['accepted', 'otherAccount']);
});

test('a Google Play token that continues the subscription of another account grants nothing', async () => {
  const linkedPurchaseToken = await buyPro('googlePlay');
  const token = stores.googlePlay.createPurchase();
  stores.googlePlay.updateSubscription(token, { linkedPurchaseToken });

  expect(await redeemToken('googlePlay', token, { accountId: randomUUID() })).toBe('otherAccount');
});

test('a refund in one store keeps the subscription in the other', async () => {
  await buyPro('googlePlay');
  stores.appStore.refundPurchase(await buyPro('appStore', RENEWED_EXPIRES_AT));

  await refreshEntitlement(getVerifier, uid);

  expect(await readEntitlement()).toEqual(PRO);
});

test('a subscription that the store no longer finds runs to its expiry', async () => {
  await buyPro('googlePlay');
  stores.googlePlay.failRequests(404);

  await refreshEntitlement(getVerifier, uid);

  expect(await readEntitlement()).toEqual(PRO);
});

test('a late answer from before a refund does not undo it', async () => {
  const token = await buyPro('googlePlay');
  const earlierReceipts = await listReceipts(uid);
  stores.googlePlay.refundPurchase(token);
  await refreshEntitlement(getVerifier, uid);

  await saveReceipts(uid, earlierReceipts, { isRestore: false });

  expect(await readEntitlement()).toEqual(FREE);
});

test('the time of a restore survives a later verification', async () => {
  await redeemToken('googlePlay', await buyPro('googlePlay'), { isRestore: true });

  await refreshEntitlement(getVerifier, uid);

  expect(await readEntitlement()).toEqual({ ...PRO, restoredAt: expect.any(Number) });
});

test('an account without receipts gets no document', async () => {
  expect(await refreshEntitlement(getVerifier, uid)).toBe('free');
  expect(await readEntitlement()).toBeUndefined();
});

test('an account that is deleted during the request gets no receipt', async () => {
  await getFirestore().doc(`deletedAccounts/${uid}`).set({});

  const verdict = redeemToken('googlePlay', stores.googlePlay.createPurchase());

  await expect(verdict).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await listReceipts(uid)).toEqual([]);
});
