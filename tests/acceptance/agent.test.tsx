import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { connectClient } from '../support/agentClient';
import { chooseMenuItem } from '../support/browserFlows';
import { createProPhone } from '../support/createSignedInPhone';
import { renderApp } from '../support/renderApp';
import { pressButton, pressButtons, pressDelayedButton } from '../support/screenActions';

/** Loading the MCP SDK takes seconds on a slow machine. */
const NETWORK_WAIT = { timeout: 30_000 };

function getSwitch() {
  return screen.getByRole('switch', { name: 'Allow local agents' });
}

async function openAgentSettings(services?) {
  await renderApp(services);
  await chooseMenuItem('Settings');
  await pressButton('Agent access');
}

/** Turns agent access on for a Pro account, and returns the client configuration that the screen copies. */
async function enableAgentAccess() {
  const phone = await createProPhone();
  await openAgentSettings(phone.services);
  fireEvent.press(getSwitch());
  await screen.findByText('Listening on this phone only', {}, NETWORK_WAIT);
  await pressButtons('Connect a client', 'Copy setup', 'Close');
  return { ...phone, config: phone.services.sharing.copyText.mock.lastCall[0] };
}

function callTool(client, name, input) {
  return act(async () => (await client.callTool({ name, arguments: input })).structuredContent);
}

describe('acceptance check 9: agent token', () => {
  async function requestDeletion() {
    const { config } = await enableAgentAccess();
    const client = await act(() => connectClient(config));
    const { item } = await callTool(client, 'add_bookmark', { url: 'wiki.example', title: 'Team handbook' });
    const deletion = client.callTool({ name: 'delete_bookmarks', arguments: { ids: [item.id] } });
    const prompt = within(await screen.findByLabelText('Delete 1 bookmark?', {}, NETWORK_WAIT));

    async function answerPrompt(name) {
      await pressDelayedButton(name);
      await act(() => deletion);
    }
    return { client, prompt, answerPrompt };
  }

  test('a request with a wrong token is rejected and logged', async () => {
    const { config } = await enableAgentAccess();

    const error = await act(() => connectClient(config.replace('Bearer ', 'Bearer 0')).catch(reason => reason));

    expect(error.code).toBe(401);
    expect(screen.getByText('Wrong token')).toBeOnTheScreen();
    expect(screen.getByText('Rejected')).toBeOnTheScreen();
  });

  test.each([
    ['Allow', 0],
    ['Deny', 1],
  ])('with the correct token a delete shows the prompt, and %s leaves %i bookmarks', async (answer, totalCount) => {
    const { client, prompt, answerPrompt } = await requestDeletion();
    expect(prompt.getByText('Team handbook')).toBeOnTheScreen();

    await answerPrompt(answer);

    expect(await callTool(client, 'list_bookmarks', {})).toMatchObject({ totalCount });
  });
});

test('a Pro phone opens no port until agent access is turned on', async () => {
  const { services } = await createProPhone({ sockets: { listen: jest.fn() } });

  await openAgentSettings(services);

  expect(getSwitch()).not.toBeChecked();
  expect(services.sockets.listen).not.toHaveBeenCalled();
});

test('on the free tier the switch opens the Upgrade sheet', async () => {
  await openAgentSettings();

  fireEvent.press(getSwitch());

  expect(await screen.findByText('Agent access is part of Pro.')).toBeOnTheScreen();
});

test('agent access turns off when the server revokes Pro', async () => {
  const { server, uid } = await enableAgentAccess();

  await act(async () => server.entitlements.revokePro(uid));

  expect(await screen.findByText('Part of Peekmark Pro')).toBeOnTheScreen();
  expect(getSwitch()).not.toBeChecked();
});

test('a tab does not reveal the title of the bookmark that opened it', async () => {
  const { config, services } = await enableAgentAccess();
  const client = await act(() => connectClient(config));
  const url = 'https://clinic.example/';
  services.pages.setSite(url, { response: 'fail' });
  await callTool(client, 'add_bookmark', { url, title: 'Private note' });

  await pressButtons('Back', 'Back', /^Private note/);

  expect(await callTool(client, 'list_tabs', {})).toMatchObject({ items: [{ url, title: '' }] });
});

test('changes made in the background are reported when the user returns', async () => {
  AppState.addEventListener.mockClear();
  const setAppStatus = status =>
    act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(status)));
  const { config } = await enableAgentAccess();
  const client = await act(() => connectClient(config));
  await setAppStatus('background');
  await callTool(client, 'create_folder', { title: 'Travel' });
  await callTool(client, 'create_folder', { title: 'Food' });

  await setAppStatus('active');

  expect(screen.getByText('An agent made 2 changes while you were away')).toBeOnTheScreen();
});
