import { createAccount, setUpMockStores } from '../support/stores/verificationFixtures';

const stores = setUpMockStores();
let account;

beforeEach(() => {
  account = createAccount(stores);
});

function isAcknowledged(token) {
  return stores.googlePlay.getSubscription(token).acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
}

test('a purchase that grants Pro is acknowledged', async () => {
  expect(isAcknowledged(await account.buyPro('googlePlay'))).toBe(true);
});

test('a purchase is not acknowledged twice', async () => {
  const token = await account.buyPro('googlePlay');
  stores.googlePlay.failRequests(400, ['POST']);

  expect(await account.redeemToken('googlePlay', token)).toBe('accepted');
});

test.each([
  ['another product', async () => ({ productId: 'other_product' })],
  ['another account', async () => ({ linkedPurchaseToken: await createAccount(stores).buyPro('googlePlay') })],
])('a purchase of %s stays unacknowledged, so that Google refunds it', async (_description, createFields) => {
  const token = stores.googlePlay.createPurchase(await createFields());

  await account.redeemToken('googlePlay', token);

  expect(isAcknowledged(token)).toBe(false);
});

test('a failed acknowledgement is repeated at the next verification', async () => {
  const token = stores.googlePlay.createPurchase();
  stores.googlePlay.failRequests(503, ['POST']);
  await expect(account.redeemToken('googlePlay', token)).rejects.toMatchObject({ code: 'unavailable' });
  stores.googlePlay.failRequests(503, []);

  await account.refreshEntitlement();

  expect(isAcknowledged(token)).toBe(true);
});
