import { shallowEqual } from 'react-redux';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';
import { selectBillingOperation } from '../upgrade/upgradeSlice';
import { watchStateImmediately } from '../watchState';
import { selectEntitlement, selectIsRenewalPending, selectPurchaserUid } from './entitlementSlice';
import { selectOnlineUid } from './watchEntitlement';

export const VERIFICATION_INTERVAL_MS = 60 * 60 * 1000;
export const VERIFICATION_RETRY_DELAY_MS = 60_000;

/**
 * Has the server check the purchases of `uid` with the store, which finds a renewal, a refund, and a purchase whose
 * verification was interrupted. Resolves to `false` if there was no answer.
 */
function verifyPurchases(uid: string): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { billing, cloud }) => {
    const receipt = selectPurchaserUid(getState()) === uid ? await billing?.current() : null;
    if (cloud === null || selectOnlineUid(getState()) !== uid) {
      return false;
    }
    if (receipt) {
      const result = await cloud.entitlements.verifyReceipt(receipt, { isRestore: false });
      if (result.ok || result.error === 'unreachable') {
        return result.ok;
      }
    }
    // An account without an entitlement document has no receipts.
    return selectEntitlement(getState()) === null || (await cloud.entitlements.verifyEntitlement()).ok;
  };
}

/** A change in any of these values makes a verification due. */
function selectInputs(state: RootState) {
  return {
    uid: selectOnlineUid(state),
    isBillingBusy: selectBillingOperation(state) !== null,
    hasDocument: selectEntitlement(state) !== null,
    isRenewalPending: selectIsRenewalPending(state),
  };
}

/** Verifies the account's purchases at launch, at expiry and at an interval. Returns the function that stops it. */
export function scheduleVerification(): AppThunk<() => void> {
  return (dispatch, getState, { crashReporter }) => {
    let dueAt = 0;

    async function verifyIfDue(): Promise<void> {
      const { uid, isBillingBusy } = selectInputs(getState());
      if (uid === undefined || isBillingBusy || Date.now() < dueAt) {
        return;
      }
      dueAt = Date.now() + VERIFICATION_INTERVAL_MS;
      try {
        if (!(await dispatch(verifyPurchases(uid)))) {
          dueAt = 0;
        }
      } catch (error) {
        crashReporter.reportError(error);
      }
    }

    function verifyNow(): Promise<void> {
      dueAt = 0;
      return verifyIfDue();
    }

    const timer = setInterval(verifyIfDue, VERIFICATION_RETRY_DELAY_MS);
    const stopWatchingInputs = dispatch(watchStateImmediately(selectInputs, verifyNow, shallowEqual));
    return () => {
      stopWatchingInputs();
      clearInterval(timer);
    };
  };
}
