import { i18n } from '../../i18n/i18n';
import { selectActiveToast, showToast } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import { waitForState } from '../waitForAction';
import { pruneHistory } from '../workflowRuns/historyThunks';
import { selectWorkflow, selectWorkflows, workflowRemoved, workflowRestored } from './workflowsSlice';

/** After this, the history is pruned at the next launch instead. */
const TOAST_WAIT_TIMEOUT_MS = 60_000;

/** Deletes the workflow and offers Undo. An active run continues with its own copy of the steps. */
export function deleteWorkflow(workflowId: string): AppThunk {
  return (dispatch, getState) => {
    const workflow = selectWorkflow(getState(), workflowId);
    if (!workflow) {
      return;
    }
    const index = selectWorkflows(getState()).indexOf(workflow);
    const action = { label: i18n.t('general.undo'), onPress: () => dispatch(workflowRestored({ workflow, index })) };
    dispatch(workflowRemoved(workflowId));
    dispatch(showToast({ message: i18n.t('workflows.deletion.done', { name: workflow.name }), action }));
    dispatch(pruneHistoryAfterToast());
  };
}

/** The history stays while a toast can restore its workflow. */
function pruneHistoryAfterToast(): AppThunk<Promise<void>> {
  return async dispatch => {
    if (await dispatch(waitForState(state => selectActiveToast(state) === null, TOAST_WAIT_TIMEOUT_MS))) {
      await dispatch(pruneHistory());
    }
  };
}
