import { getChangeName } from '../../i18n/describeChange';
import { i18n } from '../../i18n/i18n';
import { showToast } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import { undoLastChange, type UndoOutcome } from './changeThunks';
import { selectLastUndoEntry } from './librarySelectors';

function describeUndo({ summary, skippedCount, hasRevertedRecords }: UndoOutcome): string {
  const name = getChangeName(summary);
  if (skippedCount === 0) {
    return i18n.t('changes.undo.reverted', { name });
  }
  return i18n.t(hasRevertedRecords ? 'changes.undo.partlyReverted' : 'changes.undo.notReverted', { name });
}

export function undoWithToast(): AppThunk {
  return dispatch => {
    const outcome = dispatch(undoLastChange());
    if (outcome) {
      dispatch(showToast({ message: describeUndo(outcome) }));
    }
  };
}

/** A toast can outlast its undo entry: another change may follow, or sync may drop the entry. */
export function undoIfLatest(changeId: string, name: string): AppThunk {
  return (dispatch, getState) => {
    if (selectLastUndoEntry(getState())?.id === changeId) {
      dispatch(undoWithToast());
    } else {
      dispatch(showToast({ message: i18n.t('changes.undo.notLatest', { name }) }));
    }
  };
}
