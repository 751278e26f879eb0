import { SUBSCRIPTION_PERIOD_MS } from '../../dev/standIns/testReceipt';
import { selectAccount } from '../../src/redux/account/accountSlice';
import { entitlementChanged } from '../../src/redux/entitlement/entitlementSlice';

/** Gives `store` the `tier`, as if the server had written it. A later change of account clears it. */
export function setTier(store, tier) {
  const uid = selectAccount(store.getState())?.uid ?? 'test-uid';
  const expiresAt = tier === 'pro' ? Date.now() + SUBSCRIPTION_PERIOD_MS : null;
  store.dispatch(entitlementChanged({ uid, tier, expiresAt, restoredAt: null }));
}
