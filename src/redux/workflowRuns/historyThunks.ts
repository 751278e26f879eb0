import type { AppThunk } from '../types';
import { selectWorkflow } from '../workflows/workflowsSlice';
import { endRun } from './endRun';
import { removeOrphanedOutputs } from './outputStorage';
import { endedRunsRemoved, selectActiveRuns, selectEndedRuns } from './workflowRunsSlice';

/** Removes the ended runs of deleted workflows, and their outputs. */
export function pruneHistory(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const orphanedRuns = selectEndedRuns(getState()).filter(run => !selectWorkflow(getState(), run.workflowId));
    if (orphanedRuns.length > 0) {
      dispatch(endedRunsRemoved(orphanedRuns.map(run => run.id)));
      await dispatch(removeOrphanedOutputs());
    }
  };
}

/** Marks the runs that were active when the app last closed as failed. Call it once, after the state has loaded. */
export function endInterruptedRuns(): AppThunk {
  return (dispatch, getState) => {
    selectActiveRuns(getState()).forEach(run => dispatch(endRun(run.id, 'interrupted')));
    // A run whose workflow was deleted under it stayed for the Run screen.
    dispatch(pruneHistory());
  };
}
