import type { UnknownAction } from '@reduxjs/toolkit';
import { countRecords } from '../../domain/library/records';
import type { AccountChoice } from '../../domain/sync/replica';
import { selectAccount } from '../account/accountSlice';
import { runWithBusyDialog } from '../busy/busyThunks';
import { resetConfiguration } from '../configSync/configSyncThunks';
import { accountSwitched, rejectedChangeDiscarded, rejectedChangeRetried } from '../library/librarySlice';
import { saveRequested } from '../persistence/persistenceSlice';
import type { AppThunk } from '../types';
import { selectIsAccountChoicePending, selectReplica } from './syncSelectors';
import { reconnectRequested } from './syncSlice';

/** Dispatches `action`, which applies the held changes again, behind the busy dialog if they are large. */
function releaseHeldChanges(action: UnknownAction): AppThunk {
  return (dispatch, getState) => {
    const { heldChanges } = selectReplica(getState());
    const recordCount = heldChanges.reduce((count, change) => count + countRecords(change.records), 0);
    dispatch(runWithBusyDialog(recordCount, () => dispatch(action)));
  };
}

/** Applies and sends the rejected change again, with the changes that were held behind it. */
export function retryRejectedChange(): AppThunk {
  return releaseHeldChanges(rejectedChangeRetried());
}

/** Drops the rejected change, then applies and sends the changes that were held behind it. */
export function discardRejectedChange(): AppThunk {
  return releaseHeldChanges(rejectedChangeDiscarded());
}

/** Ends a pause for `serverUnreachable` or `saveFailed` if its cause has gone, without waiting for the backoff. */
export function retrySyncNow(): AppThunk {
  return dispatch => {
    dispatch(saveRequested());
    dispatch(reconnectRequested());
  };
}

/** Does nothing unless the choice is pending, so a repeated `replace` cannot erase a library that already syncs. */
export function resolveAccountChoice(choice: AccountChoice): AppThunk {
  return (dispatch, getState) => {
    const account = selectAccount(getState());
    if (account && selectIsAccountChoicePending(getState())) {
      // The reset comes first, because the switch lets uploads start.
      if (choice === 'replace') {
        dispatch(resetConfiguration());
      }
      dispatch(accountSwitched({ accountId: account.uid, choice }));
    }
  };
}
