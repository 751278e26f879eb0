import { createProPhone, createSignedInPhone } from '../../../tests/support/createSignedInPhone';
import { flushRequests, launchWithEntitlement } from '../../../tests/support/launchWithEntitlement';
import { selectEntitlement, selectTier } from '../entitlement/entitlementSlice';
import { selectActiveToast } from '../toast/toastSlice';
import { hideUpgrade, selectBillingOperation, selectUpgradeFailure, showUpgrade } from './upgradeSlice';
import { runBillingOperation } from './upgradeThunks';

const UNREACHABLE = { ok: false, error: 'unreachable' };

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

/** Launches a phone whose Upgrade sheet is open. */
async function launchPhone(createPhone = createSignedInPhone) {
  const phone = await createPhone();
  const { store } = await launchWithEntitlement(phone.services);
  store.dispatch(showUpgrade({ reason: 'none' }));
  return { ...phone, store };
}

function getOutcome(store) {
  return { tier: selectTier(store.getState()), failure: selectUpgradeFailure(store.getState()) };
}

test('a purchase makes the account Pro', async () => {
  const { store } = await launchPhone();

  await store.dispatch(runBillingOperation('purchase'));

  expect(getOutcome(store)).toEqual({ tier: 'pro', failure: null });
});

test('a purchase carries the account token from the server', async () => {
  const { store, services } = await launchPhone();
  const { value: check } = await services.cloud.entitlements.verifyEntitlement();
  const purchase = jest.spyOn(services.billing, 'purchase');

  await store.dispatch(runBillingOperation('purchase'));

  expect(purchase).toHaveBeenCalledWith(check.accountToken);
});

test.each(['cancelled', 'pending', 'storeFailed'])('the store outcome %s grants nothing', async failure => {
  const { store, services } = await launchPhone();
  services.billing.setOutcome(failure);

  await store.dispatch(runBillingOperation('purchase'));

  expect(getOutcome(store)).toEqual({ tier: 'free', failure });
});

test('a second press during a purchase does not ask the store again', async () => {
  const { store, services } = await launchPhone();
  const purchase = jest.spyOn(services.billing, 'purchase');

  await Promise.all([store.dispatch(runBillingOperation('purchase')), store.dispatch(runBillingOperation('purchase'))]);

  expect(purchase).toHaveBeenCalledTimes(1);
});

test('nothing is bought while the server is unreachable', async () => {
  const { store, services } = await launchPhone();
  jest.spyOn(services.cloud.entitlements, 'verifyEntitlement').mockResolvedValue(UNREACHABLE);

  await store.dispatch(runBillingOperation('purchase'));

  expect(getOutcome(store)).toEqual({ tier: 'free', failure: 'unreachable' });
  expect(await services.billing.current()).toBeNull();
});

test('the payment sheet does not open after the Upgrade sheet was closed', async () => {
  const { store, services } = await launchPhone();
  const operation = store.dispatch(runBillingOperation('purchase'));

  store.dispatch(hideUpgrade());
  await operation;

  expect(await services.billing.current()).toBeNull();
});

test('nothing is bought for an account that subscribes on another phone', async () => {
  const { store, services } = await launchPhone(createProPhone);

  await store.dispatch(runBillingOperation('purchase'));

  expect(await services.billing.current()).toBeNull();
});

test('a paid purchase grants nothing while its verification fails', async () => {
  const { store, services } = await launchPhone();
  jest.spyOn(services.cloud.entitlements, 'verifyReceipt').mockResolvedValue(UNREACHABLE);

  await store.dispatch(runBillingOperation('purchase'));

  expect(getOutcome(store)).toEqual({ tier: 'free', failure: 'unverified' });
});

test('a paid purchase whose verification failed is verified again without a relaunch', async () => {
  const { store, services } = await launchPhone();
  jest.spyOn(services.cloud.entitlements, 'verifyReceipt').mockResolvedValueOnce(UNREACHABLE);

  await store.dispatch(runBillingOperation('purchase'));
  await flushRequests();

  expect(selectTier(store.getState())).toBe('pro');
});

test('an accepted receipt grants nothing without the entitlement document', async () => {
  const { store, services } = await launchPhone();
  jest.spyOn(services.cloud.entitlements, 'verifyReceipt').mockResolvedValue({ ok: true });

  await store.dispatch(runBillingOperation('purchase'));

  expect(getOutcome(store)).toEqual({ tier: 'free', failure: 'unverified' });
});

test('a purchase grants Pro even if the listener misses it', async () => {
  const phone = await createSignedInPhone();
  jest.spyOn(phone.services.cloud.entitlements, 'watchEntitlement').mockReturnValueOnce(() => {});
  const { store } = await launchPhone(() => phone);

  await store.dispatch(runBillingOperation('purchase'));

  expect(selectTier(store.getState())).toBe('pro');
});

test('an error in the store adapter is reported and ends the operation', async () => {
  const { store, services } = await launchPhone();
  const error = new Error('The billing client is disconnected');
  jest.spyOn(services.billing, 'purchase').mockRejectedValue(error);

  await store.dispatch(runBillingOperation('purchase'));

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
  expect(selectUpgradeFailure(store.getState())).toBe('unexpected');
  expect(selectBillingOperation(store.getState())).toBeNull();
});

test('a restore grants Pro and records its time', async () => {
  const { store, services } = await launchPhone();
  await services.billing.purchase();

  await store.dispatch(runBillingOperation('restore'));

  expect(selectEntitlement(store.getState())).toMatchObject({ tier: 'pro', restoredAt: Date.now() });
});

test('a refunded purchase cannot be restored', async () => {
  const { store, services, server } = await launchPhone();
  const { value: receipt } = await services.billing.purchase();
  server.entitlements.setPurchaseState(receipt.token, 'refunded');

  await store.dispatch(runBillingOperation('restore'));

  expect(getOutcome(store)).toEqual({ tier: 'free', failure: 'subscriptionEnded' });
});

test('the purchase of another account cannot be restored', async () => {
  const { store, services } = await launchPhone();
  await store.dispatch(runBillingOperation('purchase'));
  await services.cloud.auth.createAccount('other@example.com', 'other-password');

  await store.dispatch(runBillingOperation('restore'));

  expect(getOutcome(store)).toEqual({ tier: 'free', failure: 'otherAccount' });
});

test('a failure appears in a toast while the sheet is closed', async () => {
  const { store } = await launchPhone();
  store.dispatch(hideUpgrade());

  await store.dispatch(runBillingOperation('restore'));

  expect(selectActiveToast(store.getState()).message).toMatch(/^No Pro subscription was found/);
});
