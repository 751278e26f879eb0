import { Status } from '@apple/app-store-server-library';
import { createAccount, EXPIRES_AT, FREE, PRO, setUpMockStores } from '../support/stores/verificationFixtures';

const stores = setUpMockStores();
let firstAccount;
let secondAccount;

beforeEach(() => {
  firstAccount = createAccount(stores);
  secondAccount = createAccount(stores);
});

function readEntitlements() {
  return Promise.all([firstAccount.readEntitlement(), secondAccount.readEntitlement()]);
}

test.each(['appStore', 'googlePlay'])('another account cannot reuse a receipt of %s', async store => {
  const token = await firstAccount.buyPro(store);

  expect(await secondAccount.redeemToken(store, token)).toBe('otherAccount');
  expect(await readEntitlements()).toEqual([PRO, undefined]);
});

test('only one of two accounts that send a receipt at the same time gets it', async () => {
  const token = stores.googlePlay.createPurchase();

  const verdicts = await Promise.all(
    [firstAccount, secondAccount].map(account => account.redeemToken('googlePlay', token)),
  );

  expect(verdicts.sort()).toEqual(['accepted', 'otherAccount']);
});

test('a lapsed App Store subscription moves to the account that buys it again', async () => {
  const token = await firstAccount.buyPro('appStore');
  stores.appStore.expirePurchase(token);
  stores.appStore.updateSubscription(token, {
    status: Status.ACTIVE,
    transaction: { expiresDate: EXPIRES_AT, appAccountToken: secondAccount.accountToken },
  });

  await secondAccount.redeemToken('appStore', stores.appStore.createRenewalToken(token));

  expect(await firstAccount.redeemToken('appStore', token)).toBe('otherAccount');
  expect(await readEntitlements()).toEqual([FREE, PRO]);
});

describe('a Google Play purchase that continues a subscription', () => {
  let linkedPurchaseToken;

  beforeEach(async () => {
    linkedPurchaseToken = await firstAccount.buyPro('googlePlay');
  });

  test('moves Pro to the account that bought it', async () => {
    await secondAccount.buyPro('googlePlay', { linkedPurchaseToken });

    expect(await readEntitlements()).toEqual([FREE, PRO]);
  });

  test('grants nothing to another account that did not buy it', async () => {
    const token = stores.googlePlay.createPurchase({ linkedPurchaseToken });

    expect(await secondAccount.redeemToken('googlePlay', token)).toBe('otherAccount');
  });

  test('ends the earlier token, even while the store reports it as active', async () => {
    await secondAccount.buyPro('googlePlay', { linkedPurchaseToken });

    expect(await firstAccount.redeemToken('googlePlay', linkedPurchaseToken)).toBe('subscriptionEnded');
  });

  test('does not fall back to the earlier token after a refund', async () => {
    stores.googlePlay.refundPurchase(await firstAccount.buyPro('googlePlay', { linkedPurchaseToken }));

    expect(await firstAccount.refreshEntitlement()).toBe('free');
  });
});
