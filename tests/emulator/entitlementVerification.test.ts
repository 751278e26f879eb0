import { APIError } from '@apple/app-store-server-library';
import { getFirestore } from 'firebase-admin/firestore';
import { createTestReceipt } from '../../dev/standIns/testReceipt';
import { listReceipts, saveReceipts } from '../../functions/src/billing/receiptRecords';
import { createAccount, FREE, PRO, setUpMockStores } from '../support/stores/verificationFixtures';

const RENEWED_EXPIRES_AT = Date.UTC(2099, 0, 1);

const stores = setUpMockStores();
let account;

beforeEach(() => {
  delete process.env.TEST_PURCHASE_UIDS;
  account = createAccount(stores);
});

describe.each(['appStore', 'googlePlay'])('%s', store => {
  test('a valid receipt grants Pro until the subscription expires', async () => {
    await account.buyPro(store);

    expect(await account.readEntitlement()).toEqual(PRO);
  });

  test.each([
    ['a forged receipt', () => stores[store].createForgedToken()],
    ['a receipt of another app', () => stores[store].createPurchase({ appId: 'com.example.other' })],
    ['a receipt of another product', () => stores[store].createPurchase({ productId: 'other_product' })],
    ['a sandbox or test purchase', () => stores[store].createPurchase({ isTest: true })],
    ['a receipt of the fake store', () => createTestReceipt().token],
  ])('%s grants nothing', async (_description, createToken) => {
    expect(await account.redeemToken(store, createToken())).toBe('invalidReceipt');
    expect(await account.readEntitlement()).toBeUndefined();
  });

  test.each(['expirePurchase', 'refundPurchase'])('a receipt grants nothing after %s', async methodName => {
    const token = stores[store].createPurchase();
    stores[store][methodName](token);

    expect(await account.redeemToken(store, token)).toBe('subscriptionEnded');
    expect(await account.readEntitlement()).toBeUndefined();
  });

  test.each(['expirePurchase', 'refundPurchase'])('the account returns to free after %s', async methodName => {
    stores[store][methodName](await account.buyPro(store));

    expect(await account.refreshEntitlement()).toBe('free');
    expect(await account.readEntitlement()).toEqual(FREE);
  });

  test('a renewal extends the entitlement without a new receipt', async () => {
    stores[store].renewPurchase(await account.buyPro(store), RENEWED_EXPIRES_AT);

    expect(await account.refreshEntitlement()).toBe('pro');
    expect(await account.readEntitlement()).toEqual({ tier: 'pro', expiresAt: RENEWED_EXPIRES_AT });
  });

  test('a test purchase grants Pro to an account in TEST_PURCHASE_UIDS', async () => {
    process.env.TEST_PURCHASE_UIDS = `other-tester, ${account.uid}`;

    await account.buyPro(store, { isTest: true });

    expect(await account.refreshEntitlement()).toBe('pro');
  });

  test('a test purchase ends when its account is removed from TEST_PURCHASE_UIDS', async () => {
    process.env.TEST_PURCHASE_UIDS = account.uid;
    await account.buyPro(store, { isTest: true });

    process.env.TEST_PURCHASE_UIDS = 'other-tester';

    expect(await account.refreshEntitlement()).toBe('free');
  });

  test('an outage leaves a new receipt unbound', async () => {
    const token = stores[store].createPurchase();
    stores[store].failRequests(503);

    await expect(account.redeemToken(store, token)).rejects.toMatchObject({ code: 'unavailable' });
    expect(await listReceipts(account.uid)).toEqual([]);
    expect(await account.readEntitlement()).toBeUndefined();
  });

  test('an outage keeps the entitlement', async () => {
    await account.buyPro(store);
    stores[store].failRequests(503);

    await expect(account.refreshEntitlement()).rejects.toMatchObject({ code: 'unavailable' });
    expect(await account.readEntitlement()).toEqual(PRO);
  });
});

test('a refund in one store keeps the subscription in the other', async () => {
  await account.buyPro('googlePlay');
  stores.appStore.refundPurchase(await account.buyPro('appStore', { expiresAt: RENEWED_EXPIRES_AT }));

  await account.refreshEntitlement();

  expect(await account.readEntitlement()).toEqual(PRO);
});

test('a transaction that the App Store no longer finds grants nothing', async () => {
  await account.buyPro('appStore');
  stores.appStore.failRequests(404, APIError.TRANSACTION_ID_NOT_FOUND);

  await account.refreshEntitlement();

  expect(await account.readEntitlement()).toEqual(FREE);
});

test('a late answer from before a refund does not undo it', async () => {
  const token = await account.buyPro('googlePlay');
  const earlierReceipts = await listReceipts(account.uid);
  stores.googlePlay.refundPurchase(token);
  await account.refreshEntitlement();

  await saveReceipts(account.uid, earlierReceipts);

  expect(await account.readEntitlement()).toEqual(FREE);
});

test('the time of a restore survives a later verification', async () => {
  await account.redeemToken('googlePlay', await account.buyPro('googlePlay'), { isRestore: true });

  await account.refreshEntitlement();

  expect(await account.readEntitlement()).toEqual({ ...PRO, restoredAt: expect.any(Number) });
});

test('an account without receipts gets no document', async () => {
  expect(await account.refreshEntitlement()).toBe('free');
  expect(await account.readEntitlement()).toBeUndefined();
});

test('an account that is deleted during the request gets no receipt', async () => {
  await getFirestore().doc(`deletedAccounts/${account.uid}`).set({});

  const verdict = account.redeemToken('googlePlay', stores.googlePlay.createPurchase());

  await expect(verdict).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await listReceipts(account.uid)).toEqual([]);
});
