import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { listTabTitles } from '../../../tests/support/browserFlows';
import { renderBrowser } from '../../../tests/support/renderBrowser';
import { pressButton, pressButtons, pressDialogButton } from '../../../tests/support/screenActions';
import { selectUpgradeRequest } from '../../redux/upgrade/upgradeSlice';

jest.useFakeTimers();

async function renderTabsScreen(options = {}) {
  const app = await renderBrowser({ tabTitles: ['Alpha', 'Beta', 'Gamma'], ...options });
  await pressButton(/^Show \d+ tabs$/);
  return app;
}

test.each([
  ['free', '3 of 5'],
  ['pro', '3 tabs'],
])('the %s tier counts "%s"', async (tier, expectedText) => {
  await renderTabsScreen({ tier });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a card shows its tab in the Browser', async () => {
  await renderTabsScreen();

  await fireEventAsync.press(screen.getByRole('tab', { name: 'Alpha' }));

  expect(screen.getByRole('button', { name: /^Search or address, alpha.example/ })).toBeOnTheScreen();
});

test.each([
  ['Close Beta', ['Alpha', 'Gamma']],
  ['Pin Beta', ['Beta', 'Alpha', 'Gamma']],
])('%s leaves %j', async (buttonName, expectedTitles) => {
  await renderTabsScreen();

  await pressButton(buttonName);

  expect(listTabTitles()).toEqual(expectedTitles);
});

test('Close all keeps the pinned tabs', async () => {
  await renderTabsScreen();
  await pressButtons('Pin Beta', 'Close all');

  await pressDialogButton('Close 2 tabs?', 'Close all');

  expect(listTabTitles()).toEqual(['Beta']);
});

test('Undo reverses Close all', async () => {
  await renderTabsScreen();
  await pressButton('Close all');
  await pressDialogButton('Close 3 tabs?', 'Close all');

  await pressButton('Undo');

  expect(listTabTitles()).toEqual(['Alpha', 'Beta', 'Gamma']);
});

test('the paid tier reorders with buttons', async () => {
  await renderTabsScreen({ tier: 'pro' });

  await pressButtons('Reorder tabs', 'Move Alpha later');

  expect(listTabTitles()).toEqual(['Beta', 'Alpha', 'Gamma']);
});

test.each([
  ['button', 'Reorder tabs', 'press'],
  ['tab', 'Alpha', 'longPress'],
])('on the free tier, the %s %s requests the Upgrade sheet on %s', async (role, name, eventName) => {
  const { store } = await renderTabsScreen();

  fireEvent(screen.getByRole(role, { name }), eventName);

  expect(selectUpgradeRequest(store.getState())).toEqual({ reason: 'tabReorder' });
});

test('with 200 tabs, only the cards near the active one are mounted', async () => {
  await renderTabsScreen({ tier: 'pro', tabTitles: Array.from({ length: 200 }, (_, index) => `Site${index}`) });

  expect(listTabTitles()).toContain('Site199');
  expect(listTabTitles().length).toBeLessThan(50);
});
