import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { ChangeSummary } from '../../domain/library/change';
import { countUnsentChanges, countWaitingChanges, isUpload, type Replica } from '../../domain/sync/replica';
import { selectAccount } from '../account/accountSlice';
import { selectIsPro } from '../entitlement/entitlementSlice';
import type { RootState } from '../rootReducer';
import { selectSettings } from '../settings/settingsSlice';

export type PauseReason =
  /** The user must choose what happens to the data of the account that this phone last synced with. */
  | 'otherAccount'
  /** The log has an entry from a newer version of the app. */
  | 'needsUpdate'
  /** The phone is online, but requests fail or time out. They are retried with backoff. */
  | 'serverUnreachable'
  /** A change is sent only after it is stored, and storing it failed. */
  | 'saveFailed';

export type SyncStatus =
  | { readonly kind: 'signedOut' | 'off' | 'rejected' }
  | { readonly kind: 'synced'; readonly syncedAt: number }
  /** `progress` runs from 0 to 1 during the transfer of a large change, and is otherwise `null`. */
  | { readonly kind: 'syncing'; readonly progress: number | null; readonly waitingCount: number }
  | { readonly kind: 'offline'; readonly waitingCount: number }
  | { readonly kind: 'paused'; readonly reason: PauseReason; readonly waitingCount: number };

export interface Rejection {
  readonly summary: ChangeSummary;
  /** False for an upload, whose records stay in the library. */
  readonly canDiscard: boolean;
  /** The number of other changes that are rolled back until the user retries or discards. */
  readonly otherHeldCount: number;
}

export function selectReplica(state: RootState): Replica {
  return state.library.replica;
}

export function selectIsConfigSyncOn(state: RootState): boolean {
  return selectIsPro(state) && selectSettings(state).syncConfig;
}

/** Stays true after a sign-out, because the account's log keeps what this phone has sent. */
export function selectHasEverSynced(state: RootState): boolean {
  return selectReplica(state).sync.accountId !== null;
}

/** While this is true, nothing may be uploaded to the signed-in account. */
export function selectIsAccountChoicePending(state: RootState): boolean {
  const uid = selectAccount(state)?.uid;
  const { accountId } = selectReplica(state).sync;
  return uid !== undefined && accountId !== null && accountId !== uid;
}

/** Counts the changes that never reached the account that this phone last synced with. */
export function selectUnsentChangeCount(state: RootState): number {
  return countUnsentChanges(selectReplica(state));
}

/** A rejection stays until the user retries or discards it, also after a sign-out. */
export const selectRejection = createSelector(
  (state: RootState) => selectReplica(state).heldChanges,
  ([change, ...otherChanges]): Rejection | undefined =>
    change && { summary: change.summary, canDiscard: !isUpload(change), otherHeldCount: otherChanges.length },
);

function getSyncStatus(state: RootState): SyncStatus {
  const account = selectAccount(state);
  const replica = selectReplica(state);
  const { isOnline, connection, progress, syncedAt } = state.sync;
  const waitingCount = countWaitingChanges(replica);
  // Until the stored session is known, a phone that was syncing is taken to be still signed in.
  if (account === null || (account === undefined && replica.sync.phase === 'stopped')) {
    return { kind: 'signedOut' };
  }
  if (!selectSettings(state).syncLibrary) {
    return { kind: 'off' };
  }
  if (selectIsAccountChoicePending(state)) {
    return { kind: 'paused', reason: 'otherAccount', waitingCount };
  }
  if (replica.heldChanges.length > 0) {
    return { kind: 'rejected' };
  }
  if (!isOnline) {
    return { kind: 'offline', waitingCount };
  }
  if (connection === 'needsUpdate' || connection === 'serverUnreachable') {
    return { kind: 'paused', reason: connection, waitingCount };
  }
  if (state.persistence.hasSaveFailed && replica.queue.length > 0) {
    return { kind: 'paused', reason: 'saveFailed', waitingCount };
  }
  if (connection === 'connecting' || replica.queue.length > 0 || progress !== null) {
    return { kind: 'syncing', progress, waitingCount };
  }
  return { kind: 'synced', syncedAt };
}

/** Returns the same object for as long as its fields are the same. */
export const selectSyncStatus = lruMemoize(getSyncStatus, { resultEqualityCheck: shallowEqual });

export function selectIsAccountPromptOpen(state: RootState): boolean {
  return selectIsAccountChoicePending(state) && (selectSettings(state).syncLibrary || selectIsConfigSyncOn(state));
}
