import { SUBSCRIPTION_PERIOD_MS } from '../../../dev/standIns/testReceipt';
import { createProPhone, createSignedInPhone } from '../../../tests/support/createSignedInPhone';
import { launchTestStore } from '../../../tests/support/createTestStore';
import { launchWithEntitlement } from '../../../tests/support/launchWithEntitlement';
import { FREE_TAB_LIMIT } from '../../domain/tier';
import { appStatusChanged } from '../appState/appStateSlice';
import { selectTabs } from '../tabs/tabsSlice';
import { addTab } from '../tabs/tabThunks';
import { selectTier } from './entitlementSlice';
import { RESUBSCRIBE_DELAY_MS } from './watchEntitlement';

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

/** Returns a phone that has stored a paid entitlement and was then closed. */
async function createPhoneWithCache() {
  const phone = await createProPhone();
  const { quitApp } = await launchWithEntitlement(phone.services);
  await quitApp();
  return phone;
}

test('a purchase on another phone arrives with the document', async () => {
  const { services, server, uid } = await createSignedInPhone();
  const { store } = await launchWithEntitlement(services);

  server.entitlements.grantPro(uid);

  expect(selectTier(store.getState())).toBe('pro');
});

test('the cached tier applies at an offline launch', async () => {
  const { services } = await createPhoneWithCache();
  services.network.setOnline(false);

  const { store } = await launchWithEntitlement(services);

  expect(selectTier(store.getState())).toBe('pro');
});

test('an expired cache is free as soon as it is loaded', async () => {
  const { services } = await createPhoneWithCache();
  jest.setSystemTime(Date.now() + SUBSCRIPTION_PERIOD_MS);

  const store = await launchTestStore(services);

  expect(selectTier(store.getState())).toBe('free');
});

test('the document overrides the cache', async () => {
  const { services, server, uid } = await createPhoneWithCache();
  server.entitlements.revokePro(uid);

  const { store } = await launchWithEntitlement(services);

  expect(selectTier(store.getState())).toBe('free');
});

test.each([
  [299_999, 'pro'],
  [300_000, 'free'],
])('after %d ms offline, a tier that had 300000 ms left is %s', async (elapsedMs, expectedTier) => {
  const { services, server, uid } = await createSignedInPhone();
  server.entitlements.grantPro(uid, Date.now() + 300_000);
  const { store } = await launchWithEntitlement(services);
  services.network.setOnline(false);

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(selectTier(store.getState())).toBe(expectedTier);
});

test('a tier that expired while timers were suspended ends when the app returns', async () => {
  const { services } = await createProPhone();
  const { store } = await launchWithEntitlement(services);
  store.dispatch(appStatusChanged('background'));
  jest.setSystemTime(Date.now() + SUBSCRIPTION_PERIOD_MS);

  store.dispatch(appStatusChanged('active'));

  expect(selectTier(store.getState())).toBe('free');
});

test('signing out clears the tier and its cache', async () => {
  const { services } = await createProPhone();
  const { store, quitApp } = await launchWithEntitlement(services);

  await services.cloud.auth.signOut();
  await quitApp();

  expect(selectTier(store.getState())).toBe('free');
  expect(selectTier((await launchTestStore(services)).getState())).toBe('free');
});

test('another account does not inherit the cached tier, even offline', async () => {
  const { services } = await createPhoneWithCache();
  await services.cloud.auth.createAccount('other@example.com', 'other-password');
  services.network.setOnline(false);

  const { store } = await launchWithEntitlement(services);

  expect(selectTier(store.getState())).toBe('free');
});

test('a failed listener is reported and opened again', async () => {
  const { services } = await createProPhone();
  const watchEntitlement = jest.spyOn(services.cloud.entitlements, 'watchEntitlement').mockReturnValueOnce(jest.fn());
  const { store } = await launchWithEntitlement(services);
  const [, , onError] = watchEntitlement.mock.lastCall;

  onError(new Error('resource-exhausted'));
  await jest.advanceTimersByTimeAsync(RESUBSCRIBE_DELAY_MS);

  expect(services.crashReporter.reportError).toHaveBeenCalledTimes(1);
  expect(selectTier(store.getState())).toBe('pro');
});

test('losing the tier keeps the tabs over the limit and blocks new ones', async () => {
  const { services, server, uid } = await createProPhone();
  const { store } = await launchWithEntitlement(services);
  for (let index = 0; index < FREE_TAB_LIMIT; index++) {
    store.dispatch(addTab({ url: `https://example.com/${index}` }));
  }

  server.entitlements.revokePro(uid);

  expect(store.dispatch(addTab())).toEqual({ ok: false, error: 'tabLimit' });
  expect(selectTabs(store.getState())).toHaveLength(FREE_TAB_LIMIT + 1);
});
