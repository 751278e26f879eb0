import { createFailure, createSuccess, type Result } from '../../domain/result';
import { i18n } from '../../i18n/i18n';
import type { Billing } from '../../services/billing/Billing';
import type { EntitlementService } from '../../services/billing/EntitlementService';
import { entitlementChanged, purchaserChanged, selectIsPro } from '../entitlement/entitlementSlice';
import { selectOnlineUid } from '../entitlement/watchEntitlement';
import { showToast } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import {
  operationFinished,
  operationStarted,
  selectBillingOperation,
  selectUpgradeRequest,
  type BillingOperation,
  type UpgradeFailure,
} from './upgradeSlice';

type UpgradeResult = Result<void, UpgradeFailure>;

/**
 * Buys or restores Pro for the signed-in account, one operation at a time. A failure appears in the Upgrade sheet, or
 * in a toast if that is closed.
 */
export function runBillingOperation(operation: BillingOperation): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing, cloud, crashReporter }) => {
    if (billing === null || cloud === null) {
      throw new Error(`The operation ${operation} requires services.billing and services.cloud`);
    }
    if (selectBillingOperation(getState()) !== null) {
      return;
    }
    dispatch(operationStarted(operation));
    let result: UpgradeResult;
    try {
      result = await dispatch(acquireEntitlement(operation, billing, cloud.entitlements));
    } catch (error) {
      crashReporter.reportError(error);
      result = createFailure('unexpected');
    }
    dispatch(operationFinished(result.ok ? null : result.error));
    if (result.ok) {
      dispatch(showToast({ message: i18n.t(`pro.done.${operation}`) }));
    } else if (selectUpgradeRequest(getState()) === null) {
      dispatch(showToast({ message: i18n.t(`pro.failures.${result.error}`) }));
    }
  };
}

/** Gets a receipt from the store and has the server verify it. */
function acquireEntitlement(
  operation: BillingOperation,
  billing: Billing,
  entitlements: EntitlementService,
): AppThunk<Promise<UpgradeResult>> {
  return async (dispatch, getState) => {
    const uid = selectOnlineUid(getState());
    if (uid === undefined) {
      return createFailure('unreachable');
    }
    let requestReceipt = () => billing.restore();
    if (operation === 'purchase') {
      // Nobody should pay while the server is down, or for an account that already subscribes in the other store.
      const check = await entitlements.verifyEntitlement();
      if (!check.ok) {
        return check;
      }
      if (check.value.tier === 'pro') {
        return dispatch(loadEntitlement(uid, entitlements));
      }
      // The user has closed the sheet during the check.
      if (selectUpgradeRequest(getState()) === null) {
        return createFailure('cancelled');
      }
      requestReceipt = () => billing.purchase(check.value.accountToken);
    }
    // Recorded before the store is asked, since the app can be closed while the payment sheet is open.
    dispatch(purchaserChanged(uid));
    const receipt = await requestReceipt();
    if (!receipt.ok) {
      return receipt;
    }
    if (receipt.value === null) {
      return createFailure('nothingToRestore');
    }
    if (selectOnlineUid(getState()) !== uid) {
      return createFailure('unverified');
    }
    const result = await entitlements.verifyReceipt(receipt.value, { isRestore: operation === 'restore' });
    if (!result.ok) {
      return createFailure(result.error === 'unreachable' ? 'unverified' : result.error);
    }
    return dispatch(loadEntitlement(uid, entitlements));
  };
}

/** Reads the document that a verification has written, without waiting for the listener. Fails unless it grants Pro. */
function loadEntitlement(uid: string, entitlements: EntitlementService): AppThunk<Promise<UpgradeResult>> {
  return async (dispatch, getState) => {
    const result = await entitlements.fetchEntitlement(uid);
    if (result.ok && result.value && selectOnlineUid(getState()) === uid) {
      dispatch(entitlementChanged({ ...result.value, uid }));
    }
    return selectIsPro(getState()) ? createSuccess(undefined) : createFailure('unverified');
  };
}
