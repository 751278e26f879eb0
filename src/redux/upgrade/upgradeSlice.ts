import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BillingFailure } from '../../services/billing/Billing';
import type { ReceiptRefusal } from '../../services/billing/EntitlementService';
import { accountChanged } from '../account/accountSlice';

export interface UpgradeRequest {
  /** The limit or paid feature that the user ran into. */
  readonly reason: 'tabLimit' | 'pinLimit' | 'tabReorder' | 'configSync' | 'agent' | 'none';
  /** The URL that the tab limit kept from opening. */
  readonly url?: string;
}

export type BillingOperation = 'purchase' | 'restore';

export type UpgradeFailure =
  | BillingFailure
  | ReceiptRefusal
  | 'nothingToRestore'
  /** The server did not answer, so the store was not asked. */
  | 'unreachable'
  /** The store has the purchase, but its verification did not finish. It is retried. */
  | 'unverified'
  | 'unexpected';

interface UpgradeState {
  request: UpgradeRequest | null;
  /** Outlives the sheet, which can be closed while the store or the server is at work. */
  operation: BillingOperation | null;
  /** Shown in the open sheet. */
  failure: UpgradeFailure | null;
}

const initialState: UpgradeState = { request: null, operation: null, failure: null };

export const upgradeSlice = createSlice({
  name: 'upgrade',
  initialState,
  reducers: {
    showUpgrade(state, { payload: request }: PayloadAction<UpgradeRequest>) {
      state.request = request;
      state.failure = null;
    },
    hideUpgrade(state) {
      state.request = null;
    },
    operationStarted(state, { payload: operation }: PayloadAction<BillingOperation>) {
      state.operation = operation;
      state.failure = null;
    },
    operationFinished(state, { payload: failure }: PayloadAction<UpgradeFailure | null>) {
      state.operation = null;
      state.failure = failure;
    },
  },
  extraReducers: builder =>
    builder.addCase(accountChanged, state => {
      state.failure = null;
    }),
  selectors: {
    selectUpgradeRequest: state => state.request,
    selectBillingOperation: state => state.operation,
    selectUpgradeFailure: state => state.failure,
  },
});

export const { showUpgrade, hideUpgrade, operationStarted, operationFinished } = upgradeSlice.actions;
export const { selectUpgradeRequest, selectBillingOperation, selectUpgradeFailure } = upgradeSlice.selectors;
