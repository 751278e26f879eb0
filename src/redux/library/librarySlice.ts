import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Change } from '../../domain/library/change';
import { pushUndoEntry, type UndoEntry } from '../../domain/library/undo';
import { applyLocalChange, EMPTY_REPLICA, type Replica } from '../../domain/sync/replica';

export interface LibraryState {
  readonly replica: Replica;
  /** Oldest first. It is never stored, so it ends when the app closes. */
  readonly undoStack: readonly UndoEntry[];
}

const initialState: LibraryState = { replica: EMPTY_REPLICA, undoStack: [] };

export const replicaLoaded = createAction<Replica>('library/replicaLoaded');
export const changeCommitted = createAction<Change>('library/changeCommitted');
/** The payload is the inverse of the last undo entry, if any of its records can still be reverted. */
export const changeUndone = createAction<Change | undefined>('library/changeUndone');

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
  return state;
}
