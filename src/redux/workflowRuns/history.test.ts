import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { waitUntilSaved } from '../../../tests/support/createTestStore';
import {
  addWorkflow,
  completeRun,
  createWorkflowServices,
  EXTRACT_STEP,
  launchStore,
  launchWithWorkflow,
  OPEN_STEP,
  PAGE_TEXT,
  requestRun,
  startApprovedRun,
  WAIT_MS,
  WAIT_STEP,
  WORKFLOW_ID,
} from '../../../tests/support/workflowFixtures';
import { MAX_RUN_COUNT } from '../../domain/workflows/run';
import { selectCurrentPrompt } from '../prompts/promptsSlice';
import { selectTabs } from '../tabs/tabsSlice';
import { hideToast } from '../toast/toastSlice';
import { deleteWorkflow } from '../workflows/deleteWorkflow';
import { readOutput } from './outputStorage';
import { selectEndedRuns, selectRun, selectWorkflowRuns } from './workflowRunsSlice';

const STEPS = [OPEN_STEP, EXTRACT_STEP];

async function relaunchStore({ store, services }) {
  await waitUntilSaved(store);
  const app = await launchStore(createWorkflowServices({ storage: createMemoryStorage(services.storage.entries) }));
  return app.store;
}

function countStoredOutputs({ storage }) {
  return [...storage.entries.values()].filter(value => value.includes(PAGE_TEXT)).length;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('after a relaunch', () => {
  test('a run has its log and its outputs', async () => {
    const app = await launchWithWorkflow(STEPS);
    const run = await completeRun(app.store);

    const store = await relaunchStore(app);

    expect(selectWorkflowRuns(store.getState(), WORKFLOW_ID)).toEqual([run]);
    expect(await store.dispatch(readOutput(run.id, 1))).toBe(PAGE_TEXT);
  });

  test('the approval still holds', async () => {
    const app = await launchWithWorkflow(STEPS);
    await completeRun(app.store);
    const store = await relaunchStore(app);

    requestRun(store);

    expect(selectCurrentPrompt(store.getState())).toBeUndefined();
  });

  test('an interrupted run has failed, and its tab is closed', async () => {
    const app = await launchWithWorkflow([OPEN_STEP, WAIT_STEP, EXTRACT_STEP]);
    const runId = startApprovedRun(app.store);
    await jest.advanceTimersByTimeAsync(WAIT_MS / 2);

    const store = await relaunchStore(app);

    expect(selectRun(store.getState(), runId)).toMatchObject({ state: 'failed', stopReason: 'interrupted' });
    expect(selectTabs(store.getState())).toHaveLength(1);
  });

  test('a run that outlived its workflow is gone', async () => {
    const app = await launchWithWorkflow([WAIT_STEP]);
    requestRun(app.store);
    app.store.dispatch(deleteWorkflow(WORKFLOW_ID));
    await jest.advanceTimersByTimeAsync(WAIT_MS);

    const store = await relaunchStore(app);

    expect(selectEndedRuns(store.getState())).toEqual([]);
  });
});

test('each workflow keeps its last MAX_RUN_COUNT runs, and only their outputs', async () => {
  const { store, services } = await launchWithWorkflow(STEPS);
  addWorkflow(store, [OPEN_STEP], 'other');
  const otherRun = await completeRun(store, 'other');

  const runs = [];
  while (runs.length <= MAX_RUN_COUNT) {
    runs.unshift(await completeRun(store));
  }
  await jest.advanceTimersByTimeAsync(0);

  expect(selectEndedRuns(store.getState())).toEqual([...runs.slice(0, MAX_RUN_COUNT), otherRun]);
  expect(countStoredOutputs(services)).toBe(MAX_RUN_COUNT);
});

test('deleting a workflow removes its runs and their outputs once its toast is hidden', async () => {
  const { store, services } = await launchWithWorkflow(STEPS);
  await completeRun(store);

  store.dispatch(deleteWorkflow(WORKFLOW_ID));
  store.dispatch(hideToast());
  await jest.advanceTimersByTimeAsync(0);

  expect(selectEndedRuns(store.getState())).toEqual([]);
  expect(countStoredOutputs(services)).toBe(0);
});

test('a step rewrites neither the ended runs nor earlier outputs', async () => {
  const { store, services } = await launchWithWorkflow(STEPS);
  const endedRun = await completeRun(store);
  addWorkflow(store, [...STEPS, WAIT_STEP, WAIT_STEP], 'slow');
  const runId = startApprovedRun(store, 'slow');
  await jest.advanceTimersByTimeAsync(WAIT_MS / 2);
  const setMany = jest.spyOn(services.storage, 'setMany');

  await jest.advanceTimersByTimeAsync(WAIT_MS);

  const writtenText = JSON.stringify(setMany.mock.calls);
  expect(writtenText).toContain(runId);
  expect(writtenText).not.toContain(endedRun.id);
  expect(writtenText).not.toContain(PAGE_TEXT);
});

test('a step fails if its output cannot be stored', async () => {
  const { store, services } = await launchWithWorkflow(STEPS);
  jest.spyOn(services.storage, 'setMany').mockRejectedValue(new Error('The disk is full'));

  expect((await completeRun(store)).stopReason).toBe('outputNotSaved');
});
