import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Change } from '../../domain/library/change';
import { pushUndoEntry } from '../../domain/library/undo';
import {
  dropRejectedChange,
  holdRejectedChange,
  releaseAllHeldChanges,
  type UndoableReplica,
} from '../../domain/sync/heldChanges';
import { applyLogMerge, type LogMerge } from '../../domain/sync/logMerge';
import {
  applyLocalChange,
  applyRepair,
  EMPTY_REPLICA,
  setPartialUpload,
  startSync,
  stopSync,
  switchAccount,
  type AccountChoice,
  type PartialUpload,
  type Replica,
} from '../../domain/sync/replica';

export type LibraryState = UndoableReplica;

const initialState: LibraryState = { replica: EMPTY_REPLICA, undoStack: [] };

export const replicaLoaded = createAction<Replica>('library/replicaLoaded');
export const changeCommitted = createAction<Change>('library/changeCommitted');
/** The payload is the inverse of the last undo entry, if any of its records can still be reverted. */
export const changeUndone = createAction<Change | undefined>('library/changeUndone');

export const syncStarted = createAction<{ accountId: string; merge: LogMerge; upload: Change }>('library/syncStarted');
export const logMerged = createAction<LogMerge>('library/logMerged');
export const repairPlanned = createAction<Change>('library/repairPlanned');
export const partAcknowledged = createAction<PartialUpload>('library/partAcknowledged');
/** The server refused the first change in the queue. */
export const changeRejected = createAction('library/changeRejected');
export const rejectedChangeRetried = createAction('library/rejectedChangeRetried');
export const rejectedChangeDiscarded = createAction('library/rejectedChangeDiscarded');
export const syncStopped = createAction('library/syncStopped');
export const accountSwitched = createAction<{ accountId: string; choice: AccountChoice }>('library/accountSwitched');

function reduceSyncAction(state: LibraryState, action: UnknownAction): LibraryState {
  const { replica, undoStack } = state;
  if (syncStarted.match(action)) {
    const { accountId, merge, upload } = action.payload;
    return applyLogMerge({ replica: startSync(replica, accountId, upload), undoStack }, merge);
  }
  if (logMerged.match(action)) {
    return applyLogMerge(state, action.payload);
  }
  if (repairPlanned.match(action)) {
    return { replica: applyRepair(replica, action.payload), undoStack };
  }
  if (partAcknowledged.match(action)) {
    return { replica: setPartialUpload(replica, action.payload), undoStack };
  }
  if (changeRejected.match(action)) {
    return holdRejectedChange(state);
  }
  if (rejectedChangeRetried.match(action)) {
    return releaseAllHeldChanges(state);
  }
  if (rejectedChangeDiscarded.match(action)) {
    return dropRejectedChange(state);
  }
  if (syncStopped.match(action) && replica.sync.phase !== 'stopped') {
    return { replica: stopSync(replica), undoStack };
  }
  if (accountSwitched.match(action)) {
    const { accountId, choice } = action.payload;
    return { replica: switchAccount(replica, accountId, choice), undoStack: choice === 'add' ? undoStack : [] };
  }
  return state;
}

/** A plain reducer, because Immer would draft and freeze every record of a large library. */
export function libraryReducer(state = initialState, action: UnknownAction): LibraryState {
  const { replica, undoStack } = state;
  if (replicaLoaded.match(action)) {
    return { replica: action.payload, undoStack: [] };
  }
  if (changeCommitted.match(action)) {
    return {
      replica: applyLocalChange(replica, action.payload),
      undoStack: pushUndoEntry(undoStack, replica.library, action.payload),
    };
  }
  if (changeUndone.match(action)) {
    return {
      replica: action.payload ? applyLocalChange(replica, action.payload) : replica,
      undoStack: undoStack.slice(0, -1),
    };
  }
  return reduceSyncAction(state, action);
}
