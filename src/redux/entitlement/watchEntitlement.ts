import { shallowEqual } from 'react-redux';
import { selectAccount } from '../account/accountSlice';
import { selectIsInBackground } from '../appState/appStateSlice';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';
import { watchStateImmediately } from '../watchState';
import { entitlementChanged, entitlementExpired, selectEntitlement } from './entitlementSlice';

export const RESUBSCRIBE_DELAY_MS = 60_000;
/** One long timer would overflow after 25 days, and would miss the time that the phone sleeps. */
const MAX_EXPIRY_TIMER_MS = 60_000;

/** Returns the signed-in account's uid, or `undefined` while the phone is signed out or offline. */
export function selectOnlineUid(state: RootState): string | undefined {
  return state.sync.isOnline ? selectAccount(state)?.uid : undefined;
}

/** Copies the signed-in account's entitlement document into the store. Returns the function that stops it. */
export function watchEntitlementDocument(): AppThunk<() => void> {
  return (dispatch, getState, { cloud, crashReporter }) => {
    let stopListening: (() => void) | undefined;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function unsubscribe(): void {
      clearTimeout(retryTimer);
      stopListening?.();
      stopListening = undefined;
    }

    function handleError(error: unknown): void {
      crashReporter.reportError(error);
      unsubscribe();
      retryTimer = setTimeout(subscribe, RESUBSCRIBE_DELAY_MS);
    }

    function subscribe(): void {
      unsubscribe();
      const uid = selectOnlineUid(getState());
      if (uid !== undefined) {
        stopListening = cloud?.entitlements.watchEntitlement(
          uid,
          entitlement => dispatch(entitlementChanged(entitlement && { ...entitlement, uid })),
          handleError,
        );
      }
    }

    const stopWatchingUid = dispatch(watchStateImmediately(selectOnlineUid, subscribe));
    return () => {
      stopWatchingUid();
      unsubscribe();
    };
  };
}

/** Returns the tier to free at the entitlement's expiry, with or without a network. Returns the function that stops it. */
export function watchEntitlementExpiry(): AppThunk<() => void> {
  return (dispatch, getState) => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function checkExpiry(): void {
      clearTimeout(timer);
      const entitlement = selectEntitlement(getState());
      if (entitlement?.tier !== 'pro') {
        return;
      }
      const remainingMs = (entitlement.expiresAt ?? 0) - Date.now();
      if (remainingMs > 0) {
        timer = setTimeout(checkExpiry, Math.min(remainingMs, MAX_EXPIRY_TIMER_MS));
      } else {
        dispatch(entitlementExpired());
      }
    }

    // Timers stop in the background, so a return from there checks too.
    const selectInputs = (state: RootState) => [selectEntitlement(state), selectIsInBackground(state)];
    const stopWatchingInputs = dispatch(watchStateImmediately(selectInputs, checkExpiry, shallowEqual));
    return () => {
      stopWatchingInputs();
      clearTimeout(timer);
    };
  };
}
