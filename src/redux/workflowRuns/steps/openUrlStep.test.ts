import {
  completeRun,
  EXTRACT_STEP,
  launchWithWorkflow,
  OPEN_STEP,
  PAGE_TEXT,
  PAGE_URL,
  startApprovedRun,
  WAIT_MS,
  WAIT_STEP,
  waitForRunEnd,
} from '../../../../tests/support/workflowFixtures';
import { FREE_TAB_LIMIT } from '../../../domain/tier';
import { ruleAdded } from '../../routing/routingSlice';
import { openUrl } from '../../tabs/openUrl';
import { selectActiveTab, selectTabs, tabActivated } from '../../tabs/tabsSlice';
import { addTab, closeTab } from '../../tabs/tabThunks';
import { cancelRun } from '../endRun';
import { readOutput } from '../outputStorage';

const USER_URL = 'https://oven.example/';
const EXTERNAL_RULE = { id: 'rule', pattern: 'rail.example', target: 'external' } as const;

function listTabUrls(store) {
  return selectTabs(store.getState()).map(tab => tab.url);
}

async function launchWithUserPage(steps) {
  const app = await launchWithWorkflow(steps);
  await app.store.dispatch(openUrl(USER_URL, 'currentTab'));
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a page that a later step uses', () => {
  test('leaves the tabs as they were', async () => {
    const { store } = await launchWithUserPage([OPEN_STEP, EXTRACT_STEP]);

    await completeRun(store);

    expect(listTabUrls(store)).toEqual([USER_URL]);
  });

  test('closes before the next one opens, so the tab limit does not bound their number', async () => {
    const { store } = await launchWithUserPage(Array(FREE_TAB_LIMIT).fill([OPEN_STEP, EXTRACT_STEP]).flat());

    expect((await completeRun(store)).state).toBe('succeeded');
  });

  test('fails without leaving the app if it is routed externally', async () => {
    const { store, services } = await launchWithWorkflow([OPEN_STEP, EXTRACT_STEP]);
    store.dispatch(ruleAdded(EXTERNAL_RULE));

    expect((await completeRun(store)).stopReason).toBe('routedExternally');
    expect(services.links.openInExternalBrowser).not.toHaveBeenCalled();
  });
});

describe('a page that no later step uses', () => {
  test('stays open in the background', async () => {
    const { store } = await launchWithUserPage([OPEN_STEP]);

    await completeRun(store);

    expect(listTabUrls(store)).toEqual([USER_URL, PAGE_URL]);
    expect(selectActiveTab(store.getState()).url).toBe(USER_URL);
  });

  test.each([{}, { redirectUrl: 'https://www.rail.example/today' }])('gets one tab in two runs on %j', async site => {
    const { store, services } = await launchWithUserPage([OPEN_STEP]);
    services.pages.setSite(PAGE_URL, site);
    await completeRun(store);

    await completeRun(store);

    expect(listTabUrls(store)).toHaveLength(2);
  });

  test('leaves no tab if it fails to load', async () => {
    const { store, services } = await launchWithUserPage([OPEN_STEP]);
    services.pages.setSite(PAGE_URL, { response: 'fail' });

    await completeRun(store);

    expect(listTabUrls(store)).toEqual([USER_URL]);
  });

  test('opens in the other browser if it is routed externally', async () => {
    const { store, services } = await launchWithWorkflow([OPEN_STEP]);
    store.dispatch(ruleAdded(EXTERNAL_RULE));

    expect((await completeRun(store)).state).toBe('succeeded');
    expect(services.links.openInExternalBrowser).toHaveBeenCalledWith(PAGE_URL);
  });
});

test('opening a page fails at the tab limit', async () => {
  const { store } = await launchWithWorkflow([OPEN_STEP]);
  while (listTabUrls(store).length < FREE_TAB_LIMIT) {
    store.dispatch(addTab());
  }

  expect((await completeRun(store)).stopReason).toBe('tabLimit');
});

describe('without an earlier open step, an extraction', () => {
  test('reads the active tab and leaves it open', async () => {
    const { store } = await launchWithWorkflow([EXTRACT_STEP]);
    await store.dispatch(openUrl(PAGE_URL, 'currentTab'));

    const run = await completeRun(store);

    expect(await store.dispatch(readOutput(run.id, 0))).toBe(PAGE_TEXT);
    expect(listTabUrls(store)).toEqual([PAGE_URL]);
  });

  test('fails on a blank tab', async () => {
    const { store } = await launchWithWorkflow([EXTRACT_STEP]);

    expect((await completeRun(store)).stopReason).toBe('noPage');
  });
});

describe('while a run waits on its page', () => {
  let store;
  let runId;
  let tabId;

  beforeEach(async () => {
    ({ store } = await launchWithUserPage([OPEN_STEP, WAIT_STEP, EXTRACT_STEP]));
    runId = startApprovedRun(store);
    await jest.advanceTimersByTimeAsync(WAIT_MS / 2);
    tabId = selectTabs(store.getState())[1].id;
  });

  async function finishRun() {
    await jest.advanceTimersByTimeAsync(WAIT_MS);
    return waitForRunEnd(store, runId);
  }

  test('closing the tab fails the run', async () => {
    store.dispatch(closeTab(tabId));

    expect((await finishRun()).stopReason).toBe('tabNotFound');
  });

  test('viewing the tab keeps it open', async () => {
    store.dispatch(tabActivated(tabId));

    expect((await finishRun()).state).toBe('succeeded');
    expect(listTabUrls(store)).toEqual([USER_URL, PAGE_URL]);
  });

  test('a page that the user opens in the tab is not extracted', async () => {
    store.dispatch(tabActivated(tabId));
    await store.dispatch(openUrl('https://bank.example/', 'currentTab'));

    expect((await finishRun()).stopReason).toBe('pageChanged');
    expect(await store.dispatch(readOutput(runId, 2))).toBeNull();
  });

  test('cancelling closes the tab', () => {
    store.dispatch(cancelRun(runId));

    expect(listTabUrls(store)).toEqual([USER_URL]);
  });
});
