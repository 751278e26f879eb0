import { waitUntilState } from '../../dev/waitUntilState';
import { selectActivePage } from '../../src/redux/browser/browserSelectors';
import { waitForPageLoad } from '../../src/redux/pages/waitForPageLoad';
import { ruleAdded } from '../../src/redux/routing/routingSlice';
import { launchPhoneWithAgent } from './agentPhone';

const RAIL = 'https://rail.example/';
const REDIRECTING_URL = `${RAIL}dining-car`;
const OVEN = 'https://oven.example/?code=secret';

async function launchWithRedirect({ tabUrl = RAIL, redirectUrl = OVEN } = {}) {
  const phone = await launchPhoneWithAgent({ tabUrls: [tabUrl] });
  phone.services.pages.setSite(REDIRECTING_URL, { redirectUrl });
  return phone;
}

describe.each([
  ['open_tab', { url: REDIRECTING_URL }, RAIL],
  ['navigate_tab', { url: REDIRECTING_URL }, RAIL],
  ['reload_tab', {}, REDIRECTING_URL],
])('a redirect to another host during %s', (name, input, tabUrl) => {
  test('is followed after Allow', async () => {
    const phone = await launchWithRedirect({ tabUrl });

    const [action, output] = await Promise.all([phone.answerPrompt(true), phone.callTool(name, input)]);

    expect(action).toMatchObject({ type: 'followRedirect', tab: { url: REDIRECTING_URL }, url: OVEN });
    expect(output).toMatchObject({ status: 'loaded', tab: { url: OVEN } });
  });

  test('is not requested after Deny', async () => {
    const phone = await launchWithRedirect({ tabUrl });

    const [output] = await Promise.all([phone.callTool(name, input), phone.answerPrompt(false)]);

    expect(output.error).toBe('redirectDenied');
    expect(phone.services.pages.loadedUrls).toEqual([REDIRECTING_URL]);
  });
});

test('the target of a denied redirect stays hidden from the agent', async () => {
  const phone = await launchWithRedirect();

  const [output] = await Promise.all([phone.callTool('open_tab', { url: REDIRECTING_URL }), phone.answerPrompt(false)]);

  expect(JSON.stringify([output, await phone.callTool('list_tabs')])).not.toContain('oven');
});

test('a script that redirects just after the load asks', async () => {
  const phone = await launchPhoneWithAgent({ tabUrls: [RAIL] });
  const call = phone.callTool('reload_tab');
  await waitUntilState(phone.store, state => selectActivePage(state).status === 'loaded');

  phone.services.pages.getView(RAIL).navigateTo(OVEN);

  const [action] = await Promise.all([phone.answerPrompt(false), call]);
  expect(action).toMatchObject({ type: 'followRedirect', url: OVEN });
});

test('a redirect that adds www. does not ask', async () => {
  const phone = await launchWithRedirect({ redirectUrl: 'https://www.rail.example/' });

  const output = await phone.callTool('open_tab', { url: REDIRECTING_URL });

  expect(output.tab.url).toBe('https://www.rail.example/');
});

test('each further host of a redirect chain asks', async () => {
  const phone = await launchWithRedirect();
  phone.services.pages.setSite(OVEN, { redirectUrl: 'https://radio.example/' });
  const call = phone.callTool('open_tab', { url: REDIRECTING_URL });

  await phone.answerPrompt(true);

  const [action] = await Promise.all([phone.answerPrompt(false), call]);
  expect(action.url).toBe('https://radio.example/');
});

describe('a redirect that a routing rule sends to another browser', () => {
  let phone;
  let call;

  beforeEach(async () => {
    phone = await launchWithRedirect();
    phone.store.dispatch(ruleAdded({ id: 'rule', pattern: 'oven.example', target: 'external' }));
    call = phone.callTool('open_tab', { url: REDIRECTING_URL });
  });

  test('asks before it leaves the app', async () => {
    const [action] = await Promise.all([phone.answerPrompt(false), call]);

    expect(action).toEqual({ type: 'openExternally', url: OVEN });
    expect(phone.services.links.openInExternalBrowser).not.toHaveBeenCalled();
  });

  test('fails with redirectDenied after Deny', async () => {
    await phone.answerPrompt(false);

    expect((await call).error).toBe('redirectDenied');
  });
});

test('Undo after a followed redirect reverts the whole call', async () => {
  const phone = await launchWithRedirect();
  await Promise.all([phone.callTool('open_tab', { url: REDIRECTING_URL }), phone.answerPrompt(true)]);

  phone.getToast().action.onPress();

  expect(phone.listTabUrls()).toEqual([RAIL]);
});

test('a page that loads because of activate_tab cannot leave its host', async () => {
  const phone = await launchWithRedirect({ tabUrl: REDIRECTING_URL });
  const tabId = phone.getTabId(REDIRECTING_URL);

  await phone.callTool('activate_tab', { tabId });

  expect(await phone.store.dispatch(waitForPageLoad(tabId))).toMatchObject({ error: 'redirectBlocked' });
});
