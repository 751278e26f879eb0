import { countRecords } from '../../domain/library/records';
import { getChangeName } from '../../i18n/describeChange';
import { i18n } from '../../i18n/i18n';
import { runWithBusyDialog } from '../busy/busyThunks';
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

/**
 * Undoes the change `changeId`, and reports the outcome in a toast. A control can outlast its undo entry, because
 * another change may follow or sync may drop the entry. The toast then says that `name` was not undone.
 */
export function undoIfLatest(changeId: string, name: string): AppThunk {
  return (dispatch, getState) => {
    function findEntry() {
      const entry = selectLastUndoEntry(getState());
      return entry?.id === changeId ? entry : undefined;
    }

    function undoChange(): void {
      const outcome = findEntry() && dispatch(undoLastChange());
      dispatch(showToast({ message: outcome ? describeUndo(outcome) : i18n.t('changes.undo.notLatest', { name }) }));
    }

    const entry = findEntry();
    dispatch(runWithBusyDialog(entry ? countRecords(entry.writes) : 0, undoChange));
  };
}
