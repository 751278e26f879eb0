import { listVisibleItems } from '../../../tests/support/libraryFixtures';
import {
  addWorkflow,
  BOOKMARK_STEP,
  CLOUD_SUMMARY_STEP,
  completeRun,
  DEVICE_SUMMARY_STEP,
  EXTRACT_STEP,
  launchWithWorkflow,
  OPEN_STEP,
  PAGE_TEXT,
  PAGE_URL,
  requestRun,
  startApprovedRun,
  WAIT_MS,
  WAIT_STEP,
  waitForPrompt,
  waitForRunEnd,
} from '../../../tests/support/workflowFixtures';
import { getStepState } from '../../domain/workflows/run';
import { STEP_TIMEOUT_MS } from '../../domain/workflows/step';
import { cancelRun } from './endRun';
import { readOutput } from './outputStorage';
import { selectRun } from './workflowRunsSlice';

function listStepStates(run) {
  return run.steps.map((_, index) => getStepState(run, index));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a run reports the state of each step while it runs', async () => {
  const { store } = await launchWithWorkflow([OPEN_STEP, WAIT_STEP, EXTRACT_STEP]);

  const runId = startApprovedRun(store);
  await jest.advanceTimersByTimeAsync(WAIT_MS - 1);

  expect(listStepStates(selectRun(store.getState(), runId))).toEqual(['succeeded', 'running', 'pending']);
});

test('a summary uses the last extracted text', async () => {
  const fareStep = { ...EXTRACT_STEP, selector: '.fare' };
  const { store, services } = await launchWithWorkflow([OPEN_STEP, EXTRACT_STEP, fareStep, DEVICE_SUMMARY_STEP]);
  services.pages.setSite(PAGE_URL, { text: PAGE_TEXT, textBySelector: { '.fare': 'Venice costs 49.' } });

  const run = await completeRun(store);

  expect(await store.dispatch(readOutput(run.id, 3))).toBe('Stand-in model: Venice costs 49.');
});

test('starting a workflow that is running returns its active run', async () => {
  const { store } = await launchWithWorkflow([WAIT_STEP]);
  const runId = requestRun(store);

  expect(requestRun(store)).toBe(runId);
});

test('another workflow can run meanwhile', async () => {
  const { store } = await launchWithWorkflow([WAIT_STEP]);
  addWorkflow(store, [OPEN_STEP], 'other');
  requestRun(store);

  expect((await completeRun(store, 'other')).state).toBe('succeeded');
});

test('a failed step stops the run', async () => {
  const { store } = await launchWithWorkflow([OPEN_STEP, { ...EXTRACT_STEP, selector: '.missing' }, BOOKMARK_STEP]);

  const run = await completeRun(store);

  expect(run).toMatchObject({ state: 'failed', stopReason: 'noMatch' });
  expect(listStepStates(run)).toEqual(['succeeded', 'failed', 'skipped']);
});

test.each([
  ['loadFailed', { response: 'fail' }],
  ['pageTimeout', { response: 'stall' }],
  ['pageTimeout', { response: 'frozen' }],
  ['emptyPage', { text: '' }],
])('the run fails with %s on the site %j', async (expectedReason, site) => {
  const { store, services } = await launchWithWorkflow([OPEN_STEP, EXTRACT_STEP]);
  services.pages.setSite(PAGE_URL, site);

  const runId = startApprovedRun(store);
  await jest.advanceTimersByTimeAsync(STEP_TIMEOUT_MS);

  expect(selectRun(store.getState(), runId)).toMatchObject({ state: 'failed', stopReason: expectedReason });
});

test('a summary fails if no model is ready', async () => {
  const { store, services } = await launchWithWorkflow([OPEN_STEP, EXTRACT_STEP, DEVICE_SUMMARY_STEP]);
  services.systemModel.setReady(false);

  expect((await completeRun(store)).stopReason).toBe('deviceUnavailable');
});

describe('the step timeout', () => {
  test('fails the run and aborts the request', async () => {
    const { store, services } = await launchWithWorkflow([OPEN_STEP, EXTRACT_STEP, DEVICE_SUMMARY_STEP]);
    services.systemModel.queueAnswer('stall');
    const runId = startApprovedRun(store);

    await jest.advanceTimersByTimeAsync(STEP_TIMEOUT_MS);

    expect(selectRun(store.getState(), runId)).toMatchObject({ state: 'failed', stopReason: 'stepTimeout' });
    expect(services.systemModel.requests[0].signal.aborted).toBe(true);
  });

  test('starts again for each step', async () => {
    const { store, services } = await launchWithWorkflow([WAIT_STEP, OPEN_STEP, EXTRACT_STEP, DEVICE_SUMMARY_STEP]);
    services.systemModel.queueAnswer('stall');
    const runId = startApprovedRun(store);

    await jest.advanceTimersByTimeAsync(WAIT_MS + STEP_TIMEOUT_MS - 1);

    expect(selectRun(store.getState(), runId).state).toBe('running');
  });

  test('does not end a wait step during which the app was suspended', async () => {
    const { store } = await launchWithWorkflow([WAIT_STEP]);
    const runId = requestRun(store);

    // Fires the overdue timers with no promise callback between them.
    jest.advanceTimersByTime(STEP_TIMEOUT_MS);

    expect((await waitForRunEnd(store, runId)).state).toBe('succeeded');
  });

  test('does not count the time spent on prompts', async () => {
    const { store } = await launchWithWorkflow([OPEN_STEP, EXTRACT_STEP, CLOUD_SUMMARY_STEP]);
    const runId = requestRun(store);

    await jest.advanceTimersByTimeAsync(2 * STEP_TIMEOUT_MS);
    (await waitForPrompt(store)).submitAnswer(true);
    await jest.advanceTimersByTimeAsync(2 * STEP_TIMEOUT_MS);
    (await waitForPrompt(store)).submitAnswer(true);

    expect((await waitForRunEnd(store, runId)).state).toBe('succeeded');
  });
});

describe('cancelRun', () => {
  test('prevents the remaining steps', async () => {
    const { store } = await launchWithWorkflow([WAIT_STEP, { ...BOOKMARK_STEP, url: PAGE_URL }]);
    const runId = startApprovedRun(store);
    await jest.advanceTimersByTimeAsync(WAIT_MS / 2);

    store.dispatch(cancelRun(runId));
    await jest.advanceTimersByTimeAsync(WAIT_MS);

    expect(listStepStates(selectRun(store.getState(), runId))).toEqual(['cancelled', 'skipped']);
    expect(listVisibleItems(store)).toEqual([]);
  });

  test('aborts the model request', async () => {
    const { store, services } = await launchWithWorkflow([OPEN_STEP, EXTRACT_STEP, DEVICE_SUMMARY_STEP]);
    services.systemModel.queueAnswer('stall');
    const runId = startApprovedRun(store);
    await jest.advanceTimersByTimeAsync(0);

    store.dispatch(cancelRun(runId));

    expect(services.systemModel.requests[0].signal.aborted).toBe(true);
  });
});
