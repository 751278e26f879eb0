import { entitlementChanged } from '../../src/redux/entitlement/entitlementSlice';

/** Gives `store` the `tier`, as if the server had written it. */
export function setTier(store, tier) {
  store.dispatch(entitlementChanged({ tier }));
}
