import type { Change } from '../library/change';
import { getUndoChangeId, pushUndoEntry, type UndoEntry } from '../library/undo';
import { applyLocalChange, isInitialUpload, type Replica } from './replica';

export interface UndoableReplica {
  readonly replica: Replica;
  /** Oldest first. It is never stored, so it ends when the app closes. */
  readonly undoStack: readonly UndoEntry[];
}

/**
 * Rolls back the first queued change and those behind it, which may build on it, and removes their undo entries.
 * An initial upload is held alone: its records stay in the library, so the changes behind it remain valid.
 */
export function holdRejectedChange({ replica, undoStack }: UndoableReplica): UndoableReplica {
  const { queue, heldChanges, syncedLibrary } = replica;
  if (isInitialUpload(queue[0])) {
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

/** Clears the held changes, and applies `changes` again under their own ids. */
function releaseChanges({ replica, undoStack }: UndoableReplica, changes: readonly Change[]): UndoableReplica {
  return changes.reduce(reapplyChange, { replica: { ...replica, heldChanges: [] }, undoStack });
}

export function releaseAllHeldChanges(state: UndoableReplica): UndoableReplica {
  return releaseChanges(state, state.replica.heldChanges);
}

/** Returns `changes` without each pair of a change and its undo. */
function omitUndonePairs(changes: readonly Change[]): Change[] {
  const ids = new Set(changes.map(change => change.id));
  const undoIds = new Set(changes.map(change => getUndoChangeId(change.id)));
  return changes.filter(change => !ids.has(getUndoChangeId(change.id)) && !undoIds.has(change.id));
}

/**
 * Drops the rejected change, unless it is an initial upload, and releases the rest. A held change and its undo cancel
 * out, and both are dropped: the undo writes whole records, which could restore the rejected content.
 */
export function dropRejectedChange(state: UndoableReplica): UndoableReplica {
  const { heldChanges } = state.replica;
  const rejectedChange = heldChanges.at(0);
  if (!rejectedChange || isInitialUpload(rejectedChange)) {
    return state;
  }
  const remainingChanges = omitUndonePairs(heldChanges).filter(change => change !== rejectedChange);
  return releaseChanges(state, remainingChanges);
}
