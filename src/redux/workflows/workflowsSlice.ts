import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { findItem } from '../../domain/versionedList';
import type { Run } from '../../domain/workflows/run';
import { hasSameContent, workflowSchema, type Workflow, type WorkflowContent } from '../../domain/workflows/workflow';
import { addTimestamp } from '../addTimestamp';

export const workflowsStateSchema = z.array(workflowSchema);

const initialState: Workflow[] = [];

function findApproval(workflows: Workflow[], run: Run): Workflow['approval'] {
  const approval = findItem(workflows, run.workflowId)?.approval;
  return approval?.workflowVersion === run.workflowVersion ? approval : null;
}

export const workflowsSlice = createSlice({
  name: 'workflows',
  initialState,
  reducers: create => ({
    workflowsLoaded: create.reducer((_state, action: PayloadAction<Workflow[]>) => action.payload),
    workflowCreated: create.preparedReducer(
      addTimestamp<WorkflowContent & Pick<Workflow, 'id' | 'origin'>>,
      (state, { payload, meta }) => {
        // A double tap on Save sends the same id twice.
        if (!findItem(state, payload.id)) {
          state.unshift({ ...payload, version: 1, updatedAt: meta.now, approval: null });
        }
      },
    ),
    /** Any change increments the version, which voids the approval. */
    workflowEdited: create.preparedReducer(
      addTimestamp<WorkflowContent & Pick<Workflow, 'id'>>,
      (state, { payload: { id, name, steps }, meta }) => {
        const workflow = findItem(state, id);
        if (workflow && !hasSameContent(workflow, { name, steps })) {
          Object.assign(workflow, { name, steps, version: workflow.version + 1, updatedAt: meta.now });
        }
      },
    ),
    workflowApproved: create.preparedReducer(
      addTimestamp<Pick<Workflow, 'id' | 'version'>>,
      (state, { payload, meta }) => {
        const workflow = findItem(state, payload.id);
        if (workflow) {
          workflow.approval = { workflowVersion: payload.version, grantedAt: meta.now };
        }
      },
    ),
    redirectApproved: create.reducer<{ run: Run; stepId: string; origin: string }>(
      (state, { payload: { run, ...redirect } }) => {
        const approval = findApproval(state, run);
        if (approval) {
          approval.redirects = [...(approval.redirects ?? []), redirect];
        }
      },
    ),
    workflowRemoved: create.reducer((state, { payload: workflowId }: PayloadAction<string>) =>
      state.filter(({ id }) => id !== workflowId),
    ),
    workflowRestored: create.reducer<{ workflow: Workflow; index: number }>((state, { payload }) => {
      if (!findItem(state, payload.workflow.id)) {
        state.splice(payload.index, 0, payload.workflow);
      }
    }),
  }),
  selectors: {
    /** Newest first. */
    selectWorkflows: state => state,
    selectWorkflow: (state, workflowId: string) => findItem(state, workflowId),
    /** The approval of the version that the run executes. */
    selectApproval: findApproval,
  },
});

export const {
  workflowsLoaded,
  workflowCreated,
  workflowEdited,
  workflowApproved,
  redirectApproved,
  workflowRemoved,
  workflowRestored,
} = workflowsSlice.actions;
export const { selectWorkflows, selectWorkflow, selectApproval } = workflowsSlice.selectors;
