import { listVisibleItems } from '../../../../tests/support/libraryFixtures';
import {
  BOOKMARK_STEP,
  completeRun,
  createSteps,
  EXTRACT_STEP,
  launchWithWorkflow,
  OPEN_STEP,
  PAGE_URL,
  startApprovedRun,
  WAIT_MS,
  WAIT_STEP,
  waitForPrompt,
  waitForRunEnd,
  WORKFLOW_ID,
} from '../../../../tests/support/workflowFixtures';
import { STEP_TIMEOUT_MS } from '../../../domain/workflows/step';
import { selectCurrentPrompt } from '../../prompts/promptsSlice';
import { ruleAdded } from '../../routing/routingSlice';
import { workflowEdited } from '../../workflows/workflowsSlice';
import { cancelRun } from '../endRun';
import { readOutput } from '../outputStorage';

const STEPS = [OPEN_STEP, EXTRACT_STEP, BOOKMARK_STEP];
const OTHER_URL = 'https://bank.example/account';
const OTHER_TEXT = 'The balance is 12.';

async function launchWithRedirect(steps = STEPS, redirectUrl = OTHER_URL) {
  const app = await launchWithWorkflow(steps);
  app.services.pages.setSite(PAGE_URL, { redirectUrl });
  app.services.pages.setSite(redirectUrl, { text: OTHER_TEXT });
  return app;
}

async function completeRunWithAnswer(store, isAllowed) {
  const runId = startApprovedRun(store);
  (await waitForPrompt(store)).submitAnswer(isAllowed);
  return waitForRunEnd(store, runId);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a redirect within the site needs no approval', async () => {
  const { store } = await launchWithRedirect(STEPS, 'https://www.rail.example/today');

  expect((await completeRun(store)).state).toBe('succeeded');
});

test('a denied site is neither loaded nor bookmarked', async () => {
  const { store, services } = await launchWithRedirect();

  const run = await completeRunWithAnswer(store, false);

  expect(run).toMatchObject({ state: 'cancelled', stopReason: 'redirectDenied' });
  expect(services.pages.loadedUrls).not.toContain(OTHER_URL);
  expect(listVisibleItems(store)).toEqual([]);
});

test('the later steps read an allowed site', async () => {
  const { store } = await launchWithRedirect();

  const run = await completeRunWithAnswer(store, true);

  expect(await store.dispatch(readOutput(run.id, 1))).toBe(OTHER_TEXT);
});

test('the prompt does not count toward the step timeout', async () => {
  const { store } = await launchWithRedirect();
  const runId = startApprovedRun(store);

  await jest.advanceTimersByTimeAsync(2 * STEP_TIMEOUT_MS);
  (await waitForPrompt(store)).submitAnswer(true);

  expect((await waitForRunEnd(store, runId)).state).toBe('succeeded');
});

test('cancelling the run withdraws the prompt', async () => {
  const { store } = await launchWithRedirect();
  const runId = startApprovedRun(store);
  await waitForPrompt(store);

  store.dispatch(cancelRun(runId));

  expect(selectCurrentPrompt(store.getState())).toBeUndefined();
});

test.each([
  [EXTRACT_STEP, BOOKMARK_STEP],
  [BOOKMARK_STEP, EXTRACT_STEP],
])('a redirect during a wait is approved once, in the step %j', async (firstStep, secondStep) => {
  const { store, services } = await launchWithWorkflow([OPEN_STEP, WAIT_STEP, firstStep, secondStep]);
  services.pages.setSite(OTHER_URL, { text: OTHER_TEXT });
  const runId = startApprovedRun(store);
  await jest.advanceTimersByTimeAsync(WAIT_MS / 2);

  services.pages.getView(PAGE_URL).navigateTo(OTHER_URL);
  await jest.advanceTimersByTimeAsync(WAIT_MS);
  (await waitForPrompt(store)).submitAnswer(true);

  expect((await waitForRunEnd(store, runId)).state).toBe('succeeded');
});

test('a redirect that is routed externally fails without leaving the app', async () => {
  const { store, services } = await launchWithRedirect();
  store.dispatch(ruleAdded({ id: 'rule', pattern: 'bank.example', target: 'external' }));

  expect((await completeRun(store)).stopReason).toBe('routedExternally');
  expect(services.links.openInExternalBrowser).not.toHaveBeenCalled();
});

test('the approval of a redirect does not cover another open step', async () => {
  const { store, services } = await launchWithRedirect([...STEPS, { type: 'openUrl', url: 'https://oven.example/' }]);
  services.pages.setSite('https://oven.example/', { redirectUrl: OTHER_URL });
  startApprovedRun(store);

  (await waitForPrompt(store)).submitAnswer(true);

  expect((await waitForPrompt(store)).prompt.redirectUrl).toBe(OTHER_URL);
});

describe('after a run with an allowed redirect', () => {
  let store;
  let services;

  beforeEach(async () => {
    ({ store, services } = await launchWithRedirect());
    await completeRunWithAnswer(store, true);
  });

  test('the next run does not ask', async () => {
    expect((await completeRun(store)).state).toBe('succeeded');
  });

  test('an edited workflow asks again', async () => {
    store.dispatch(workflowEdited({ id: WORKFLOW_ID, name: 'Evening digest', steps: createSteps(STEPS) }));

    startApprovedRun(store);

    expect((await waitForPrompt(store)).prompt.redirectUrl).toBe(OTHER_URL);
  });

  test('a further redirect asks again', async () => {
    services.pages.setSite(OTHER_URL, { redirectUrl: 'https://oven.example/' });

    startApprovedRun(store);

    expect((await waitForPrompt(store)).prompt.redirectUrl).toBe('https://oven.example/');
  });

  test('a loop between the two sites fails the run', async () => {
    services.pages.setSite(OTHER_URL, { redirectUrl: PAGE_URL });

    expect((await completeRun(store)).stopReason).toBe('loadFailed');
  });
});
