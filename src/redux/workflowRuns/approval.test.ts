import {
  BOOKMARK_STEP,
  CLOUD_SUMMARY_STEP,
  completeRun,
  createSteps,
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
  WORKFLOW_ID,
} from '../../../tests/support/workflowFixtures';
import { selectCurrentPrompt } from '../prompts/promptsSlice';
import { deleteWorkflow } from '../workflows/deleteWorkflow';
import { workflowEdited } from '../workflows/workflowsSlice';
import { cancelRun } from './endRun';

const STEPS = [OPEN_STEP, EXTRACT_STEP];
const OTHER_STEPS = [{ type: 'openUrl', url: 'https://other.example/' }];

function editWorkflow(steps, name = 'Digest') {
  return workflowEdited({ id: WORKFLOW_ID, name, steps: createSteps(steps) });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a denied run executes no step', async () => {
  const { store, services } = await launchWithWorkflow(STEPS);
  const runId = requestRun(store);

  (await waitForPrompt(store)).submitAnswer(false);

  expect(await waitForRunEnd(store, runId)).toMatchObject({ state: 'cancelled', stopReason: 'approvalDenied' });
  expect(services.pages.loadedUrls).toEqual([]);
});

test('a workflow without sensitive steps asks nothing', async () => {
  const { store } = await launchWithWorkflow([WAIT_STEP, EXTRACT_STEP]);

  requestRun(store);

  expect(selectCurrentPrompt(store.getState())).toBeUndefined();
});

test('saving without a change keeps the approval', async () => {
  const { store } = await launchWithWorkflow(STEPS);
  await completeRun(store);
  store.dispatch(editWorkflow(STEPS));

  requestRun(store);

  expect(selectCurrentPrompt(store.getState())).toBeUndefined();
});

test.each([
  ['a new step', editWorkflow([...STEPS, BOOKMARK_STEP])],
  ['a change to a step that is not sensitive', editWorkflow([OPEN_STEP, { ...EXTRACT_STEP, selector: 'h1' }])],
  ['a new name', editWorkflow(STEPS, 'Evening digest')],
])('%s voids the approval', async (_, edit) => {
  const { store } = await launchWithWorkflow(STEPS);
  await completeRun(store);
  store.dispatch(edit);

  requestRun(store);

  expect(selectCurrentPrompt(store.getState()).prompt.run.workflowVersion).toBe(2);
});

test('an approval does not cover an edit made during its prompt', async () => {
  const { store } = await launchWithWorkflow(STEPS);
  const runId = requestRun(store);
  store.dispatch(editWorkflow(OTHER_STEPS));
  (await waitForPrompt(store)).submitAnswer(true);
  await waitForRunEnd(store, runId);

  requestRun(store);

  expect(selectCurrentPrompt(store.getState()).prompt.run.workflowVersion).toBe(2);
});

describe.each([
  ['edited', editWorkflow(OTHER_STEPS)],
  ['deleted', deleteWorkflow(WORKFLOW_ID)],
])('a run executes the approved steps of a workflow that is %s', (_, change) => {
  test('during the prompt', async () => {
    const { store, services } = await launchWithWorkflow(STEPS);
    const runId = requestRun(store);

    store.dispatch(change);
    (await waitForPrompt(store)).submitAnswer(true);

    expect(await waitForRunEnd(store, runId)).toMatchObject({ state: 'succeeded', workflowVersion: 1 });
    expect(services.pages.loadedUrls).toEqual([PAGE_URL]);
  });

  test('during the run', async () => {
    const { store, services } = await launchWithWorkflow([WAIT_STEP, OPEN_STEP]);
    const runId = startApprovedRun(store);
    await jest.advanceTimersByTimeAsync(WAIT_MS / 2);

    store.dispatch(change);
    await jest.advanceTimersByTimeAsync(WAIT_MS);

    expect(await waitForRunEnd(store, runId)).toMatchObject({ state: 'succeeded', workflowVersion: 1 });
    expect(services.pages.loadedUrls).toEqual([PAGE_URL]);
  });
});

test('cancelling a run withdraws its prompt', async () => {
  const { store } = await launchWithWorkflow(STEPS);

  store.dispatch(cancelRun(requestRun(store)));

  expect(selectCurrentPrompt(store.getState())).toBeUndefined();
});

describe('a cloud summary', () => {
  test('asks for consent again in the next run', async () => {
    const { store, services } = await launchWithWorkflow([...STEPS, CLOUD_SUMMARY_STEP]);
    const firstRunId = startApprovedRun(store);
    (await waitForPrompt(store)).submitAnswer(true);
    await waitForRunEnd(store, firstRunId);

    requestRun(store);

    expect((await waitForPrompt(store)).prompt).toMatchObject({ kind: 'cloudConsent', text: PAGE_TEXT });
    expect(services.cloud.languageModel.requests).toHaveLength(1);
  });

  test('sends nothing and ends the run if consent is denied', async () => {
    const { store, services } = await launchWithWorkflow([...STEPS, CLOUD_SUMMARY_STEP]);
    const runId = startApprovedRun(store);

    (await waitForPrompt(store)).submitAnswer(false);

    expect(await waitForRunEnd(store, runId)).toMatchObject({ state: 'cancelled', stopReason: 'consentDenied' });
    expect(services.cloud.languageModel.requests).toEqual([]);
  });
});
