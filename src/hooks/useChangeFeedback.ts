import { useMemo } from 'react';
import type { Change } from '../domain/library/change';
import type { PlanResult } from '../domain/library/planResult';
import { describeChange, describeLibraryFailure, getChangeName } from '../i18n/describeChange';
import { i18n } from '../i18n/i18n';
import { undoLastChange, type UndoOutcome } from '../redux/library/changeThunks';
import { selectLastUndoEntry } from '../redux/library/librarySelectors';
import { showToast } from '../redux/toast/toastSlice';
import type { AppThunk } from '../redux/types';
import { useAppDispatch } from './useStore';

export interface ChangeFeedback {
  /** Shows a toast that names the committed `change` and offers to undo it. */
  showChange(change: Change): void;
  /** Shows the change or the failure of a library thunk. Returns `result.ok`. */
  showResult(result: PlanResult): boolean;
  /** Undoes the last change, and shows a toast that names it. */
  undoChange(): void;
}

function describeUndo({ summary, skippedCount, hasRevertedRecords }: UndoOutcome): string {
  const name = getChangeName(summary);
  if (skippedCount === 0) {
    return i18n.t('changes.undo.reverted', { name });
  }
  return i18n.t(hasRevertedRecords ? 'changes.undo.partlyReverted' : 'changes.undo.notReverted', { name });
}

function undoWithToast(): AppThunk {
  return dispatch => {
    const outcome = dispatch(undoLastChange());
    if (outcome) {
      dispatch(showToast({ message: describeUndo(outcome) }));
    }
  };
}

/** A toast can outlast its undo entry: another change may follow, or sync may drop the entry. */
function undoIfLatest(changeId: string, name: string): AppThunk {
  return (dispatch, getState) => {
    if (selectLastUndoEntry(getState())?.id === changeId) {
      dispatch(undoWithToast());
    } else {
      dispatch(showToast({ message: i18n.t('changes.undo.notLatest', { name }) }));
    }
  };
}

export function useChangeFeedback(): ChangeFeedback {
  const dispatch = useAppDispatch();
  return useMemo(() => {
    function showChange({ id, summary }: Change): void {
      const onPress = () => dispatch(undoIfLatest(id, getChangeName(summary)));
      dispatch(showToast({ message: describeChange(summary), action: { label: i18n.t('general.undo'), onPress } }));
    }

    function showResult(result: PlanResult): boolean {
      if (result.ok) {
        showChange(result.value);
      } else {
        dispatch(showToast({ message: describeLibraryFailure(result.error) }));
      }
      return result.ok;
    }

    return { showChange, showResult, undoChange: () => dispatch(undoWithToast()) };
  }, [dispatch]);
}
