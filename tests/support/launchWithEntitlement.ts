/* eslint-env jest */
import { watchAccountSession } from '../../src/redux/account/sessionThunks';
import { scheduleVerification } from '../../src/redux/entitlement/scheduleVerification';
import { watchEntitlementDocument, watchEntitlementExpiry } from '../../src/redux/entitlement/watchEntitlement';
import { networkChanged } from '../../src/redux/sync/syncSlice';
import { launchTestStore, waitUntilSaved } from './createTestStore';

/** Lets the stand-ins answer. Requires fake timers. */
export function flushRequests() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Launches a store that follows the network, the session and the entitlement as the app does. Requires fake timers. */
export async function launchWithEntitlement(services) {
  const store = await launchTestStore(services);
  const stopFunctions = [
    services.network.watchConnection(isOnline => store.dispatch(networkChanged({ isOnline }))),
    store.dispatch(watchAccountSession()),
    store.dispatch(watchEntitlementDocument()),
    store.dispatch(watchEntitlementExpiry()),
    store.dispatch(scheduleVerification()),
  ];
  await flushRequests();
  return {
    store,
    async quitApp() {
      await waitUntilSaved(store);
      stopFunctions.forEach(stop => stop());
    },
  };
}
