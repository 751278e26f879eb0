import { createPlanContext, type Change, type ChangeSummary, type PlanContext } from '../../domain/library/change';
import type { Library } from '../../domain/library/library';
import type { PlanResult } from '../../domain/library/planResult';
import { planUndo } from '../../domain/library/undo';
import { createId } from '../../services/createId';
import type { AppThunk } from '../types';
import { selectLastUndoEntry, selectLibrary } from './librarySelectors';
import { changeCommitted, changeUndone } from './librarySlice';

export function createCurrentPlanContext(): PlanContext {
  return createPlanContext(createId(), Date.now());
}

/** Applies `change` to the library, the undo stack and the sync queue. Storage and sync follow the store. */
export function commitChange(change: Change): AppThunk {
  return dispatch => {
    dispatch(changeCommitted(change));
  };
}

/** Returns a thunk creator that runs `planChange` on the current library and commits the change if there is one. */
export function createLibraryThunk<Input>(
  planChange: (library: Library, input: Input, context: PlanContext) => PlanResult,
): (input: Input) => AppThunk<PlanResult> {
  return input => (dispatch, getState) => {
    const result = planChange(selectLibrary(getState()), input, createCurrentPlanContext());
    if (result.ok) {
      dispatch(commitChange(result.value));
    }
    return result;
  };
}

export interface UndoOutcome {
  /** Describes the change that was undone. */
  readonly summary: ChangeSummary;
  /** The number of records that stay as they are because another phone has changed them since. */
  readonly skippedCount: number;
  readonly hasRevertedRecords: boolean;
}

/** Returns `undefined` if the undo stack is empty. */
export function undoLastChange(): AppThunk<UndoOutcome | undefined> {
  return (dispatch, getState) => {
    const entry = selectLastUndoEntry(getState());
    if (!entry) {
      return undefined;
    }
    const { change, skippedCount } = planUndo(selectLibrary(getState()), entry, Date.now());
    dispatch(changeUndone(change));
    return { summary: entry.summary, skippedCount, hasRevertedRecords: change !== undefined };
  };
}
