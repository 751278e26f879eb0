import type { Change } from '../library/change';
import { countRecords } from '../library/records';
import { getUndoChangeId, pushUndoEntry, type UndoEntry } from '../library/undo';
import { createChangeRebaser } from './changeRebase';
import { applyLocalChange, isUpload, type Replica } from './replica';

export interface UndoableReplica {
  readonly replica: Replica;
  /** Oldest first. It is never stored, so it ends when the app closes. */
  readonly undoStack: readonly UndoEntry[];
}

/**
 * Rolls back the first queued change and those behind it, which may build on it, and removes their undo entries.
 * An upload is held alone: its records stay in the library, so the changes behind it remain valid.
 */
export function holdRejectedChange({ replica, undoStack }: UndoableReplica): UndoableReplica {
  const { queue, heldChanges, syncedLibrary } = replica;
  if (isUpload(queue[0])) {
    return { replica: { ...replica, queue: queue.slice(1), heldChanges: [...heldChanges, queue[0]] }, undoStack };
  }
  const queuedIds = new Set(queue.map(change => change.id));
  return {
    replica: { ...replica, library: syncedLibrary, queue: [], heldChanges: [...heldChanges, ...queue] },
    undoStack: undoStack.filter(entry => !queuedIds.has(entry.id)),
  };
}

/** The undo entry is built anew from the current library, so that undoing it cannot restore a discarded change. */
function reapplyChange(state: UndoableReplica, change: Change): UndoableReplica {
  const { library } = state.replica;
  const replica = applyLocalChange(state.replica, change);
  if (change.summary.operation === 'undo') {
    return { replica, undoStack: state.undoStack.filter(entry => getUndoChangeId(entry.id) !== change.id) };
  }
  const hasEffect = replica.library !== library;
  return { replica, undoStack: hasEffect ? pushUndoEntry(state.undoStack, library, change) : state.undoStack };
}

function clearHeldChanges({ replica, undoStack }: UndoableReplica): UndoableReplica {
  return { replica: { ...replica, heldChanges: [] }, undoStack };
}

/** Applies the held changes again under their own ids. */
export function releaseAllHeldChanges(state: UndoableReplica): UndoableReplica {
  return state.replica.heldChanges.reduce(reapplyChange, clearHeldChanges(state));
}

/** Returns `changes` without each pair of a change and its undo. */
function omitUndonePairs(changes: readonly Change[]): Change[] {
  const ids = new Set(changes.map(change => change.id));
  const undoIds = new Set(changes.map(change => getUndoChangeId(change.id)));
  return changes.filter(change => !ids.has(getUndoChangeId(change.id)) && !undoIds.has(change.id));
}

/**
 * Drops the rejected change, unless it is an upload, and releases the rest without its content. A held change and its
 * undo cancel out, and both are dropped.
 */
export function dropRejectedChange(state: UndoableReplica): UndoableReplica {
  const { heldChanges } = state.replica;
  const rejectedChange = heldChanges.at(0);
  if (!rejectedChange || isUpload(rejectedChange)) {
    return state;
  }
  const rebaseChange = createChangeRebaser(rejectedChange);
  let releasedState = clearHeldChanges(state);
  for (const heldChange of omitUndonePairs(heldChanges).filter(change => change !== rejectedChange)) {
    // An upload has only records of the synced library, which never held the rejected content.
    const change = isUpload(heldChange) ? heldChange : rebaseChange(heldChange, releasedState.replica.library);
    if (countRecords(change.records) > 0) {
      releasedState = reapplyChange(releasedState, change);
    }
  }
  return releasedState;
}
