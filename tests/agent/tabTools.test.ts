import { waitUntilState } from '../../dev/waitUntilState';
import { MAX_AGENT_TAB_COUNT, PAGE_WAIT_TIMEOUT_MS } from '../../src/domain/agent/limits';
import { selectLivePages } from '../../src/redux/pages/pagesSlice';
import { ruleAdded } from '../../src/redux/routing/routingSlice';
import { selectActiveTab } from '../../src/redux/tabs/tabsSlice';
import { launchPhoneWithAgent } from './agentPhone';

const RAIL = 'https://rail.example/';
const OVEN = 'https://oven.example/';
const RADIO = 'https://radio.example/';

/** The tab with `OVEN` is active. */
function launchWithTabs() {
  return launchPhoneWithAgent({ tabUrls: [RAIL, OVEN] });
}

function getActiveUrl({ store }) {
  return selectActiveTab(store.getState()).url;
}

describe('list_tabs', () => {
  test('lists the tabs in order and marks the active one', async () => {
    const phone = await launchWithTabs();

    const { items } = await phone.callTool('list_tabs');

    expect(items).toEqual([
      { id: phone.getTabId(RAIL), title: '', url: RAIL, isActive: false, isPinned: false, status: 'idle' },
      { id: phone.getTabId(OVEN), title: '', url: OVEN, isActive: true, isPinned: false, status: 'idle' },
    ]);
  });

  test('is paged', async () => {
    const phone = await launchWithTabs();

    const output = await phone.callTool('list_tabs', { limit: 1 });

    expect(output).toMatchObject({ items: [{ url: RAIL }], totalCount: 2, nextOffset: 1 });
  });
});

describe('open_tab', () => {
  test('opens a host that a tab shows without asking, and returns the loaded page', async () => {
    const phone = await launchWithTabs();
    phone.services.pages.setSite(`${RAIL}fares`, { title: 'Fares' });

    const output = await phone.callTool('open_tab', { url: 'rail.example/fares' });

    expect(output).toMatchObject({ status: 'loaded', tab: { url: `${RAIL}fares`, title: 'Fares', isActive: true } });
  });

  test.each([
    ['a new host', RADIO],
    ['a subdomain', 'https://a.rail.example/'],
    ['an open host with www.', 'https://www.rail.example/'],
    ['another port', 'https://rail.example:8443/'],
    ['an open host without TLS', 'http://rail.example/'],
    ['an open host as credentials', 'https://rail.example@radio.example/'],
  ])('asks before opening %s', async (_description, url) => {
    const phone = await launchWithTabs();

    const [action] = await Promise.all([phone.answerPrompt(true), phone.callTool('open_tab', { url })]);

    expect(action).toEqual({ type: 'openTab', url });
    expect(phone.listTabUrls()).toEqual([RAIL, OVEN, url]);
  });

  test('keeps the active tab when it opens in the background', async () => {
    const phone = await launchWithTabs();

    await phone.callTool('open_tab', { url: `${RAIL}fares`, background: true });

    expect(getActiveUrl(phone)).toBe(OVEN);
  });

  test('shows a toast whose Undo closes the tab', async () => {
    const phone = await launchWithTabs();
    await phone.callTool('open_tab', { url: `${RAIL}fares` });
    const toast = phone.getToast();

    toast.action.onPress();

    expect(toast.message).toBe('An agent opened rail.example');
    expect(phone.listTabUrls()).toEqual([RAIL, OVEN]);
  });

  test('reports a page that fails to load', async () => {
    const phone = await launchWithTabs();
    phone.services.pages.setSite(`${RAIL}down`, { response: 'fail' });

    expect(await phone.callTool('open_tab', { url: `${RAIL}down` })).toMatchObject({
      status: 'failed',
      failure: 'network',
    });
  });

  test('stops waiting for a page that stalls', async () => {
    jest.useFakeTimers();
    const phone = await launchWithTabs();
    phone.services.pages.setSite(`${RAIL}slow`, { response: 'stall' });

    const call = phone.callTool('open_tab', { url: `${RAIL}slow` });
    await waitUntilState(phone.store, state => selectLivePages(state).length > 0);
    jest.advanceTimersByTime(PAGE_WAIT_TIMEOUT_MS);

    expect(await call).toMatchObject({ status: 'loading' });
  });

  test('refuses once 100 tabs are open', async () => {
    const phone = await launchPhoneWithAgent({ tabUrls: Array(MAX_AGENT_TAB_COUNT).fill(RAIL) });

    expect(await phone.callTool('open_tab', { url: RAIL })).toMatchObject({ error: 'tooManyTabs' });
  });
});

describe.each(['open_tab', 'navigate_tab'])('%s', name => {
  async function launchWithExternalRule() {
    const phone = await launchWithTabs();
    phone.store.dispatch(ruleAdded({ id: 'rule', pattern: 'oven.example', target: 'external' }));
    return phone;
  }

  test.each(['data:text/html,a', 'file:///a.html', 'peekmark://hide', 'two words', ''])('refuses "%s"', async url => {
    const phone = await launchWithTabs();

    expect(await phone.callTool(name, { url })).toMatchObject({ error: 'invalidUrl' });
  });

  test('asks before a routing rule sends the URL to another browser', async () => {
    const phone = await launchWithExternalRule();

    const [action, output] = await Promise.all([phone.answerPrompt(true), phone.callTool(name, { url: OVEN })]);

    expect(action).toEqual({ type: 'openExternally', url: OVEN });
    expect(output).toEqual({ status: 'openedInAnotherBrowser' });
    expect(phone.services.links.openInExternalBrowser).toHaveBeenCalledWith(OVEN);
  });

  test('fails if no other browser opens a routed URL', async () => {
    const phone = await launchWithExternalRule();
    phone.services.links.openInExternalBrowser.mockResolvedValue(false);

    const [output] = await Promise.all([phone.callTool(name, { url: OVEN }), phone.answerPrompt(true)]);

    expect(output.error).toBe('noExternalBrowser');
  });
});

describe('activate_tab', () => {
  test('activates the tab', async () => {
    const phone = await launchWithTabs();

    await phone.callTool('activate_tab', { tabId: phone.getTabId(RAIL) });

    expect(getActiveUrl(phone)).toBe(RAIL);
  });

  test('can be undone', async () => {
    const phone = await launchWithTabs();
    await phone.callTool('activate_tab', { tabId: phone.getTabId(RAIL) });

    phone.getToast().action.onPress();

    expect(getActiveUrl(phone)).toBe(OVEN);
  });
});

describe('close_tab', () => {
  test('closes the tab after Allow', async () => {
    const phone = await launchWithTabs();

    await Promise.all([phone.callTool('close_tab', { tabId: phone.getTabId(RAIL) }), phone.answerPrompt(true)]);

    expect(phone.listTabUrls()).toEqual([OVEN]);
  });

  test('can be undone', async () => {
    const phone = await launchWithTabs();
    await Promise.all([phone.callTool('close_tab', { tabId: phone.getTabId(RAIL) }), phone.answerPrompt(true)]);

    phone.getToast().action.onPress();

    expect(phone.listTabUrls()).toEqual([RAIL, OVEN]);
  });
});

test.each([
  ['activate_tab', {}],
  ['close_tab', {}],
  ['reload_tab', {}],
  ['navigate_tab', { url: RAIL }],
])('%s refuses an unknown tabId', async (name, input) => {
  const phone = await launchWithTabs();

  expect(await phone.callTool(name, { ...input, tabId: 'missing' })).toMatchObject({ error: 'tabNotFound' });
});
