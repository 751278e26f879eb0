import { act, screen, waitFor } from '@testing-library/react-native';
import { ruleAdded } from '../../src/redux/routing/routingSlice';
import { chooseMenuItem, listTabTitles, typeAddress } from '../support/browserFlows';
import { createTestServices } from '../support/createTestServices';
import { launchTestStore, waitUntilSaved } from '../support/createTestStore';
import { renderApp } from '../support/renderApp';
import { fillField, pressButtons } from '../support/screenActions';

function sendLink(services, text) {
  return act(async () => services.links.receive(text));
}

async function renderAppWithExternalRule(pattern) {
  const services = createTestServices();
  const store = await launchTestStore(services);
  store.dispatch(ruleAdded({ id: 'rule', pattern, target: 'external' }));
  await waitUntilSaved(store);
  return renderApp(services);
}

test('a link that starts the app opens in a tab', async () => {
  const services = createTestServices();
  services.links.receive('peekmark://open?url=https%3A%2F%2Fa.example%2F');

  await renderApp(services);

  await waitFor(() => expect(listTabTitles()).toEqual([expect.stringContaining('a.example')]));
});

test('shared text returns from Settings to the Browser', async () => {
  const { services } = await renderApp();
  await chooseMenuItem('Settings');

  await sendLink(services, 'Look at https://a.example/.');

  expect(screen.getByRole('tab', { name: /a\.example/, selected: true })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Settings' })).not.toBeOnTheScreen();
});

test('shared text without a URL is explained', async () => {
  const { services } = await renderApp();

  await sendLink(services, 'Buy oat milk');

  expect(screen.getByText(/has no web address/)).toBeOnTheScreen();
});

test('a sixth link on the free tier opens the Upgrade sheet', async () => {
  const services = createTestServices();
  ['a', 'b', 'c', 'd', 'e', 'f'].forEach(name => services.links.receive(`https://${name}.example/`));

  await renderApp(services);

  expect(await screen.findByText('You have all 5 free tabs open.')).toBeOnTheScreen();
});

test('a link that is routed externally opens there and hides the app again', async () => {
  const { services } = await renderAppWithExternalRule('bank.example');

  await sendLink(services, 'https://bank.example/');

  expect(services.links.openInExternalBrowser).toHaveBeenCalledWith('https://bank.example/');
  expect(services.window.getState().isVisible).toBe(false);
});

test('without another browser, the app stays visible and says so', async () => {
  const { services } = await renderAppWithExternalRule('bank.example');
  services.links.openInExternalBrowser.mockResolvedValue(false);

  await sendLink(services, 'https://bank.example/');

  expect(screen.getByText(/another browser/)).toBeOnTheScreen();
  expect(services.window.getState().isVisible).toBe(true);
});

test('a link keeps a half-typed address', async () => {
  const { services } = await renderApp();
  await typeAddress('night tra');

  await sendLink(services, 'https://a.example/');

  expect(screen.getByDisplayValue('night tra')).toBeOnTheScreen();
  expect(screen.getByText('Opened in a background tab')).toBeOnTheScreen();
});

test('a link keeps a form open', async () => {
  const { services } = await renderApp();
  await chooseMenuItem('Settings');
  await pressButtons(/^Routing rules/, /^Add (a )?rule/);
  fillField(/^Site/, 'bank.exa');

  await sendLink(services, 'https://a.example/');

  expect(screen.getByDisplayValue('bank.exa')).toBeOnTheScreen();
  expect(screen.getByText('Opened in a background tab')).toBeOnTheScreen();
});

test('a link keeps a sheet open', async () => {
  const { services } = await renderApp();
  await chooseMenuItem('Settings');
  await pressButtons(/^Window/);

  await sendLink(services, 'https://a.example/');

  expect(screen.getByRole('radio', { name: /^Floating/ })).toBeOnTheScreen();
});
