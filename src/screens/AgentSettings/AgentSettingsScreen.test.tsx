import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestStore } from '../../../tests/support/createTestStore';
import { seedProfile } from '../../../tests/support/libraryFixtures';
import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { fillField, pressButton, pressButtons, pressDialogButton } from '../../../tests/support/screenActions';
import { setTier } from '../../../tests/support/setTier';
import {
  changeAgentSettings,
  selectAgentSettings,
  selectToken,
  serverFailed,
  tokenCreated,
} from '../../redux/agent/agentSlice';
import { AgentSettingsScreen } from './AgentSettingsScreen';

const TOKEN_CREATED = tokenCreated({ token: 'first-token', tokenHash: 'hash' });

function renderScreen(...actions) {
  const services = createTestServices();
  const store = createTestStore(services);
  setTier(store, 'pro');
  seedProfile(store, [], 'Work');
  seedProfile(store, [], 'Home');
  actions.forEach(action => store.dispatch(action));
  return renderWithProviders(<AgentSettingsScreen />, { services, store });
}

function pressControl(role, name) {
  return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

afterEach(() => {
  Platform.OS = 'ios';
});

test('the token can be shown and copied', async () => {
  const { services } = renderScreen(TOKEN_CREATED);
  await pressButton('Access token');
  expect(screen.getByText('first-token')).toBeOnTheScreen();

  await pressButton('Copy');

  expect(services.sharing.copyText).toHaveBeenCalledWith('first-token');
});

test('Rotate asks first, then shows the new token', async () => {
  const { store } = renderScreen(TOKEN_CREATED);

  await pressButton('Rotate');
  const tokenBeforeConfirming = selectToken(store.getState());
  await pressDialogButton('Rotate the token?', 'Rotate');

  expect(tokenBeforeConfirming).toBe('first-token');
  expect(screen.getByText(/^[\da-f]{64}$/)).toBeOnTheScreen();
});

test('the client setup hides the token on screen and includes it in a copy', async () => {
  const { services } = renderScreen(TOKEN_CREATED);

  await pressButtons('Connect a client', 'Copy setup');

  expect(screen.queryByText(/first-token/)).not.toBeOnTheScreen();
  expect(services.sharing.copyText).toHaveBeenCalledWith(expect.stringContaining('"Bearer first-token"'));
});

test('after a relaunch the client setup has a placeholder for the token', async () => {
  renderScreen(changeAgentSettings({ tokenCreatedAt: Date.now() }));

  await pressButton('Connect a client');

  expect(screen.getByText(/"Bearer TOKEN"/)).toBeOnTheScreen();
});

test.each([
  ['android', 'adb forward tcp:7335 tcp:7335'],
  ['ios', 'iproxy 7335:7335'],
])('on %s the command is "%s"', async (platform, expectedCommand) => {
  const { services } = renderScreen(TOKEN_CREATED);
  Platform.OS = platform;

  await pressButtons('Connect a client', 'Copy command');

  expect(services.sharing.copyText).toHaveBeenCalledWith(expectedCommand);
});

test('a port in use is explained, and can be changed from the message', async () => {
  const { store } = renderScreen(changeAgentSettings({ isEnabled: true }), serverFailed('portInUse'));
  expect(screen.getByRole('alert')).toHaveTextContent(/Another app is using port 7335\./);

  await pressButton('Change port');
  fillField('Port number', '8123');
  await pressButton('Save');

  expect(selectAgentSettings(store.getState()).port).toBe(8123);
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test.each(['80', '65536', '12ab'])('the port %s is refused', async text => {
  renderScreen();
  await pressButton('Port');

  fillField('Port number', text);
  await pressButton('Save');

  expect(screen.getByText('Enter a number from 1024 to 65535.')).toBeOnTheScreen();
});

test.each([
  ['Navigation', { scopes: { tabs: true, navigation: false, bookmarks: true } }],
  ['Ask before every change', { confirmsEveryChange: true }],
])('the switch "%s" changes its setting', async (name, expectedSettings) => {
  const { store } = renderScreen();

  await pressControl('switch', name);

  expect(selectAgentSettings(store.getState())).toMatchObject(expectedSettings);
});

test('unchecking a profile leaves only the others permitted', async () => {
  const { store } = renderScreen();
  await pressButton('Profiles');

  await pressControl('checkbox', 'Home');
  await pressButton('Done');

  expect(selectAgentSettings(store.getState()).profileIds).toEqual(['Work']);
  expect(screen.getByText('Work only')).toBeOnTheScreen();
});

test('refusing notifications explains that agents work only on screen', async () => {
  const { services } = renderScreen();
  services.notifications.setPermission(false);

  await pressControl('switch', 'Allow local agents');

  expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
});
