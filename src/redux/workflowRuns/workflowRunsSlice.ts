import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  getEndState,
  MAX_RUN_COUNT,
  runSchema,
  type Run,
  type StepOutcome,
  type StopReason,
} from '../../domain/workflows/run';
import { addTimestamp } from '../addTimestamp';

export const runListSchema = z.array(runSchema);

/** The two lists are stored separately, so that a step rewrites only the active runs. */
interface WorkflowRunsState {
  activeRuns: Run[];
  /** Newest first. */
  endedRuns: Run[];
}

const initialState: WorkflowRunsState = { activeRuns: [], endedRuns: [] };

function findActiveRun(state: WorkflowRunsState, runId: string): Run | undefined {
  return state.activeRuns.find(({ id }) => id === runId);
}

export const workflowRunsSlice = createSlice({
  name: 'workflowRuns',
  initialState,
  reducers: create => {
    /** Returns a reducer for an active run. A late action of a run that has ended is ignored. */
    function createRunReducer<Payload extends { runId: string }>(
      updateRun: (run: Run, payload: Payload & { now: number }, state: WorkflowRunsState) => void,
    ) {
      return create.preparedReducer(addTimestamp<Payload>, (state, { payload, meta }) => {
        const run = findActiveRun(state, payload.runId);
        if (run) {
          updateRun(run, { ...payload, ...meta }, state);
        }
      });
    }

    return {
      activeRunsLoaded: create.reducer((state, action: PayloadAction<Run[]>) => {
        state.activeRuns = action.payload;
      }),
      endedRunsLoaded: create.reducer((state, action: PayloadAction<Run[]>) => {
        state.endedRuns = action.payload;
      }),
      endedRunsRemoved: create.reducer((state, { payload: runIds }: PayloadAction<string[]>) => {
        state.endedRuns = state.endedRuns.filter(({ id }) => !runIds.includes(id));
      }),
      runCreated: create.reducer((state, action: PayloadAction<Run>) => {
        state.activeRuns.push(action.payload);
      }),
      stepStarted: createRunReducer<{ runId: string }>((run, { now }) => {
        run.state = 'running';
        run.stepStartedAt = now;
      }),
      stepSucceeded: createRunReducer<{ runId: string; outcome: StepOutcome }>((run, { outcome, now }) => {
        run.log.push({ outcome, durationMs: now - (run.stepStartedAt ?? now) });
      }),
      temporaryTabChanged: createRunReducer<{ runId: string; tabId: string | null }>((run, { tabId }) => {
        run.temporaryTabId = tabId;
      }),
      runEnded: createRunReducer<{ runId: string; stopReason: StopReason | null }>(
        (run, { stopReason, now }, state) => {
          const expiredRuns = state.endedRuns
            .filter(({ workflowId }) => workflowId === run.workflowId)
            .slice(MAX_RUN_COUNT - 1);
          state.activeRuns = state.activeRuns.filter(({ id }) => id !== run.id);
          state.endedRuns = [
            { ...run, state: getEndState(stopReason), stopReason, endedAt: now },
            ...state.endedRuns.filter(endedRun => !expiredRuns.includes(endedRun)),
          ];
        },
      ),
    };
  },
  selectors: {
    selectActiveRuns: state => state.activeRuns,
    selectEndedRuns: state => state.endedRuns,
    selectActiveRun: findActiveRun,
    selectRun: (state, runId: string) => findActiveRun(state, runId) ?? state.endedRuns.find(({ id }) => id === runId),
    /** Newest first, so an active run is the first. */
    selectWorkflowRuns: createSelector(
      [(state: WorkflowRunsState) => state, (_state: WorkflowRunsState, workflowId: string) => workflowId],
      ({ activeRuns, endedRuns }, workflowId) =>
        [...activeRuns, ...endedRuns].filter(run => run.workflowId === workflowId),
    ),
  },
});

export const {
  activeRunsLoaded,
  endedRunsLoaded,
  endedRunsRemoved,
  runCreated,
  stepStarted,
  stepSucceeded,
  temporaryTabChanged,
  runEnded,
} = workflowRunsSlice.actions;
export const { selectActiveRuns, selectEndedRuns, selectActiveRun, selectRun, selectWorkflowRuns } =
  workflowRunsSlice.selectors;
