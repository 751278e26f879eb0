import type { StopReason } from '../../domain/workflows/run';
import { selectTab } from '../tabs/tabsSlice';
import { closeTab } from '../tabs/tabThunks';
import type { AppThunk } from '../types';
import { removeOrphanedOutputs } from './outputStorage';
import { runEnded, selectActiveRun, temporaryTabChanged } from './workflowRunsSlice';

/** A tab that the user has viewed or pinned is theirs, and stays open. */
export function closeTemporaryTab(runId: string): AppThunk {
  return (dispatch, getState) => {
    const tabId = selectActiveRun(getState(), runId)?.temporaryTabId;
    const tab = tabId ? selectTab(getState(), tabId) : undefined;
    if (tab?.background && !tab.pinned) {
      dispatch(closeTab(tab.id));
    }
    dispatch(temporaryTabChanged({ runId, tabId: null }));
  };
}

/** Moves an active run to the history, which aborts its prompt or step. A `stopReason` of `null` means success. */
export function endRun(runId: string, stopReason: StopReason | null): AppThunk {
  return dispatch => {
    dispatch(closeTemporaryTab(runId));
    dispatch(runEnded({ runId, stopReason }));
    dispatch(removeOrphanedOutputs());
  };
}

export function cancelRun(runId: string): AppThunk {
  return endRun(runId, 'cancelled');
}
