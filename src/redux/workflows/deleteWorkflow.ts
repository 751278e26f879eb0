import type { AppThunk } from '../types';
import { pruneHistory } from '../workflowRuns/historyThunks';
import { workflowRemoved } from './workflowsSlice';

/** Deletes the workflow with its approval and its history. An active run continues with its own copy of the steps. */
export function deleteWorkflow(workflowId: string): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(workflowRemoved(workflowId));
    return dispatch(pruneHistory());
  };
}
