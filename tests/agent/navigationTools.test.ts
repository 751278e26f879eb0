import { launchPhoneWithAgent } from './agentPhone';

const RAIL = 'https://rail.example/';
const OVEN = 'https://oven.example/';

/** The tab with `OVEN` is active. */
function launchWithTabs() {
  return launchPhoneWithAgent({ tabUrls: [RAIL, OVEN] });
}

describe('navigate_tab', () => {
  test('moves the active tab within its host without asking', async () => {
    const phone = await launchWithTabs();

    await phone.callTool('navigate_tab', { url: `${OVEN}bread` });

    expect(phone.listTabUrls()).toEqual([RAIL, `${OVEN}bread`]);
  });

  test('asks before leaving the host of the tab, even for that of another tab', async () => {
    const phone = await launchWithTabs();
    const input = { tabId: phone.getTabId(RAIL), url: OVEN };

    const [action] = await Promise.all([phone.answerPrompt(true), phone.callTool('navigate_tab', input)]);

    expect(action).toMatchObject({ type: 'navigateTab', tab: { url: RAIL }, url: OVEN });
    expect(phone.listTabUrls()).toEqual([OVEN, OVEN]);
  });

  test('asks before adding www. to the host of the tab', async () => {
    const phone = await launchWithTabs();
    const url = 'https://www.oven.example/';

    const [action] = await Promise.all([phone.answerPrompt(false), phone.callTool('navigate_tab', { url })]);

    expect(action).toMatchObject({ type: 'navigateTab', url });
  });

  test('can be undone', async () => {
    const phone = await launchWithTabs();
    await phone.callTool('navigate_tab', { url: `${OVEN}bread` });

    phone.getToast().action.onPress();

    expect(phone.listTabUrls()).toEqual([RAIL, OVEN]);
  });
});

describe('reload_tab', () => {
  test('loads the page once for each call', async () => {
    const phone = await launchWithTabs();

    await phone.callTool('reload_tab');
    await phone.callTool('reload_tab');

    expect(phone.services.pages.loadedUrls).toEqual([OVEN, OVEN]);
  });

  test('refuses a blank tab', async () => {
    const phone = await launchPhoneWithAgent();

    expect(await phone.callTool('reload_tab')).toMatchObject({ error: 'blankTab' });
  });
});

test.each([
  ['navigate_tab', { url: `${OVEN}bread` }],
  ['reload_tab', {}],
])('%s asks before it discards typed text', async (name, input) => {
  const phone = await launchWithTabs();
  await phone.callTool('reload_tab');
  phone.services.pages.getView(OVEN).sendMessage({ type: 'typedTextChanged', hasTypedText: true });

  const [output] = await Promise.all([phone.callTool(name, input), phone.answerPrompt(false)]);

  expect(output.error).toBe('userDenied');
});
