import { createMemoryCloud } from '../../dev/standIns/memoryCloud';
import { createMemoryNetwork } from '../../dev/standIns/memoryNetwork';
import { createMemoryServer } from '../../dev/standIns/memoryServer';
import { createStepInput, stepSchema } from '../../src/domain/workflows/step';
import { selectCurrentPrompt } from '../../src/redux/prompts/promptsSlice';
import { startRun } from '../../src/redux/workflowRuns/startRun';
import { selectActiveRun, selectRun } from '../../src/redux/workflowRuns/workflowRunsSlice';
import { selectWorkflow, workflowCreated } from '../../src/redux/workflows/workflowsSlice';
import { connectMemoryPages } from './connectMemoryPages';
import { createTestServices } from './createTestServices';
import { launchTestStore, waitUntilState } from './createTestStore';

export const WORKFLOW_ID = 'digest';
export const PAGE_URL = 'https://rail.example/news';
export const PAGE_TEXT = 'Trains run at night. Berths sell out early.';

export const OPEN_STEP = { type: 'openUrl', url: PAGE_URL };
export const EXTRACT_STEP = { type: 'extractText' };
export const DEVICE_SUMMARY_STEP = { type: 'summarize', backend: 'device' };
export const CLOUD_SUMMARY_STEP = { type: 'summarize', backend: 'cloud' };
export const BOOKMARK_STEP = { type: 'addBookmark' };
export const WAIT_STEP = { type: 'wait', seconds: 20 };
export const WAIT_MS = WAIT_STEP.seconds * 1_000;

/** Completes each of `partialSteps` with an id and default values. */
export function createSteps(partialSteps) {
  const defaults = { backend: 'device', location: null } as const;
  return partialSteps.map((step, index) =>
    stepSchema.parse({ ...createStepInput(`step-${index}`, step.type, defaults), ...step }),
  );
}

export function createWorkflowServices(overrides = {}) {
  const cloud = createMemoryCloud(createMemoryServer(), createMemoryNetwork());
  const services = createTestServices({ cloud, ...overrides });
  services.pages.setSite(PAGE_URL, { title: 'Rail news', text: PAGE_TEXT });
  return services;
}

export async function launchStore(services = createWorkflowServices()) {
  const store = await launchTestStore(services);
  connectMemoryPages(store, services.pages);
  return { store, services };
}

export function addWorkflow(store, partialSteps, id = WORKFLOW_ID) {
  store.dispatch(workflowCreated({ id, name: 'Digest', origin: 'manual', steps: createSteps(partialSteps) }));
}

export async function launchWithWorkflow(partialSteps) {
  const app = await launchStore();
  addWorkflow(app.store, partialSteps);
  return app;
}

export function requestRun(store, workflowId = WORKFLOW_ID) {
  return store.dispatch(startRun(selectWorkflow(store.getState(), workflowId)));
}

/** Starts a run, and allows it if it asks. */
export function startApprovedRun(store, workflowId = WORKFLOW_ID) {
  const runId = requestRun(store, workflowId);
  const queuedPrompt = selectCurrentPrompt(store.getState());
  if (queuedPrompt?.prompt.kind === 'workflowApproval') {
    queuedPrompt.submitAnswer(true);
  }
  return runId;
}

export async function waitForPrompt(store) {
  await waitUntilState(store, state => selectCurrentPrompt(state) !== undefined);
  return selectCurrentPrompt(store.getState());
}

export async function waitForRunEnd(store, runId) {
  await waitUntilState(store, state => !selectActiveRun(state, runId));
  return selectRun(store.getState(), runId);
}

export function completeRun(store, workflowId = WORKFLOW_ID) {
  return waitForRunEnd(store, startApprovedRun(store, workflowId));
}
