import { createRun, type Run, type StopReason } from '../../domain/workflows/run';
import { needsApproval, type Workflow } from '../../domain/workflows/workflow';
import { createId } from '../../services/createId';
import { selectPage } from '../pages/pageSelectors';
import { requestPermission } from '../prompts/requestPermission';
import { selectActiveTab } from '../tabs/tabsSlice';
import type { AppThunk } from '../types';
import { watchState } from '../watchState';
import { workflowApproved } from '../workflows/workflowsSlice';
import { endRun } from './endRun';
import { executeStep } from './steps/executeStep';
import type { RunVariables } from './steps/stepContext';
import { runCreated, selectActiveRun, selectActiveRuns, stepSucceeded } from './workflowRunsSlice';

/** Starts a run of `workflow` unless one is active, and returns the id of the active run. */
export function startRun(workflow: Workflow): AppThunk<string> {
  return (dispatch, getState) => {
    const activeRun = selectActiveRuns(getState()).find(({ workflowId }) => workflowId === workflow.id);
    if (activeRun) {
      return activeRun.id;
    }
    const run = createRun(createId(), workflow, Date.now());
    dispatch(runCreated(run));
    dispatch(executeRun(run, needsApproval(workflow)));
    return run.id;
  };
}

function executeRun(run: Run, isApprovalNeeded: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { crashReporter }) => {
    const controller = new AbortController();
    const unsubscribe = dispatch(
      watchState(
        state => selectActiveRun(state, run.id) === undefined,
        () => controller.abort(),
      ),
    );
    const tabId = selectActiveTab(getState()).id;
    const page = { tabId, url: selectPage(getState(), tabId).url };
    try {
      const isApproved = !isApprovalNeeded || (await dispatch(requestApproval(run, controller.signal)));
      const stopReason = isApproved ? await dispatch(executeSteps(run, page, controller.signal)) : 'approvalDenied';
      dispatch(endRun(run.id, stopReason));
    } catch (error) {
      crashReporter.reportError(error);
      dispatch(endRun(run.id, 'unexpectedError'));
    } finally {
      unsubscribe();
    }
  };
}

function requestApproval(run: Run, signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async dispatch => {
    const isAllowed = await dispatch(requestPermission({ kind: 'workflowApproval', run }, signal));
    if (isAllowed) {
      dispatch(workflowApproved({ id: run.workflowId, version: run.workflowVersion }));
    }
    return isAllowed;
  };
}

/** Resolves to `null` if every step succeeds. */
function executeSteps(run: Run, page: RunVariables['page'], signal: AbortSignal): AppThunk<Promise<StopReason | null>> {
  return async dispatch => {
    let variables: RunVariables = { page, extraction: { text: '', isTruncated: false } };
    for (const index of run.steps.keys()) {
      const result = await dispatch(executeStep({ run, index, signal, ...variables }));
      if (!result.ok) {
        return result.error;
      }
      const { outcome, ...changedVariables } = result.value;
      variables = { ...variables, ...changedVariables };
      dispatch(stepSucceeded({ runId: run.id, outcome }));
    }
    return null;
  };
}
