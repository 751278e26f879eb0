import { SUBSCRIPTION_PERIOD_MS } from '../../../dev/standIns/testReceipt';
import { createProPhone, createSignedInPhone } from '../../../tests/support/createSignedInPhone';
import { flushRequests, launchWithEntitlement } from '../../../tests/support/launchWithEntitlement';
import { showUpgrade } from '../upgrade/upgradeSlice';
import { runBillingOperation } from '../upgrade/upgradeThunks';
import { selectTier } from './entitlementSlice';
import { VERIFICATION_INTERVAL_MS, VERIFICATION_RETRY_DELAY_MS } from './scheduleVerification';

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

/** Returns a phone on which the app was closed between the payment and its verification. */
async function createPhoneWithInterruptedPurchase() {
  const phone = await createSignedInPhone();
  phone.services.billing.setOutcome('interrupted');
  const { store, quitApp } = await launchWithEntitlement(phone.services);
  store.dispatch(showUpgrade({ reason: 'none' }));
  store.dispatch(runBillingOperation('purchase'));
  await flushRequests();
  await quitApp();
  expect(selectTier(store.getState())).toBe('free');
  return phone;
}

test('an interrupted purchase is verified at the next launch', async () => {
  const { services } = await createPhoneWithInterruptedPurchase();

  const { store } = await launchWithEntitlement(services);

  expect(selectTier(store.getState())).toBe('pro');
});

test('an interrupted purchase is not given to another account', async () => {
  const { services } = await createPhoneWithInterruptedPurchase();
  await services.cloud.auth.createAccount('other@example.com', 'other-password');

  const { store } = await launchWithEntitlement(services);

  expect(selectTier(store.getState())).toBe('free');
});

test('a verification is retried after a store outage', async () => {
  const { services, server } = await createPhoneWithInterruptedPurchase();
  const { token } = await services.billing.current();
  server.entitlements.setPurchaseState(token, 'outage');
  const { store } = await launchWithEntitlement(services);
  expect(selectTier(store.getState())).toBe('free');

  server.entitlements.setPurchaseState(token, 'paid');
  await jest.advanceTimersByTimeAsync(VERIFICATION_RETRY_DELAY_MS);

  expect(selectTier(store.getState())).toBe('pro');
});

test('a subscription that renewed while the app was closed is Pro after the launch', async () => {
  const { services, server, receipt } = await createProPhone();
  server.entitlements.setPurchaseState(receipt.token, 'renewed');
  jest.setSystemTime(Date.now() + SUBSCRIPTION_PERIOD_MS);

  const { store } = await launchWithEntitlement(services);

  expect(selectTier(store.getState())).toBe('pro');
});

test('a subscription that renews while the app is open is verified at its expiry', async () => {
  const { services, server, uid } = await createSignedInPhone();
  const receipt = server.entitlements.grantPro(uid, Date.now() + 1_000);
  const { store } = await launchWithEntitlement(services);
  server.entitlements.setPurchaseState(receipt.token, 'renewed');

  await jest.advanceTimersByTimeAsync(1_000);

  expect(selectTier(store.getState())).toBe('pro');
});

test('a refund of the receipt on this phone is found within the interval', async () => {
  const { services, server } = await createSignedInPhone();
  const { store } = await launchWithEntitlement(services);
  store.dispatch(showUpgrade({ reason: 'none' }));
  await store.dispatch(runBillingOperation('purchase'));
  await flushRequests();
  server.entitlements.setPurchaseState((await services.billing.current()).token, 'refunded');

  await jest.advanceTimersByTimeAsync(VERIFICATION_INTERVAL_MS);

  expect(selectTier(store.getState())).toBe('free');
});

test.each([
  ['a subscriber', 1, createProPhone],
  ['an account that never bought', 0, createSignedInPhone],
])('%s makes %d calls within an interval', async (_description, expectedCount, createPhone) => {
  const { services } = await createPhone();
  const verifyEntitlement = jest.spyOn(services.cloud.entitlements, 'verifyEntitlement');

  await launchWithEntitlement(services);
  await jest.advanceTimersByTimeAsync(VERIFICATION_INTERVAL_MS - 1);

  expect(verifyEntitlement).toHaveBeenCalledTimes(expectedCount);
});
