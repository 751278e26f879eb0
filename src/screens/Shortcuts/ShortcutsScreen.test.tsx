import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestStore } from '../../../tests/support/createTestStore';
import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { pressButton, pressButtons } from '../../../tests/support/screenActions';
import { changeSettings } from '../../redux/settings/settingsSlice';
import { ShortcutsScreen } from './ShortcutsScreen';

// React Native's Jest preset runs as iOS.

function renderShortcuts(overrides = {}) {
  const services = createTestServices();
  const store = createTestStore(services);
  store.dispatch(changeSettings({ shortcuts: overrides }));
  return renderWithProviders(<ShortcutsScreen />, { services, store });
}

function getShownKeys(actionName) {
  return screen.getByRole('button', { name: actionName }).props.accessibilityHint;
}

test('a shortcut is changed by pressing its keys', async () => {
  const { services } = renderShortcuts();
  await pressButton('Reload');

  await act(async () => services.keyboard.press('F5'));
  await pressButton('Save');

  expect(getShownKeys('Reload')).toBe('F5');
});

test('a shortcut is changed by touch', async () => {
  renderShortcuts();
  await pressButton('Reload');

  fireEvent.press(screen.getByRole('checkbox', { name: '⇧' }));
  fireEvent.press(screen.getByRole('radio', { name: 'K' }));
  await pressButton('Save');

  expect(getShownKeys('Reload')).toBe('⇧ ⌘ K');
});

test.each([
  ['Meta+KeyT', /“New tab” already uses these keys/],
  ['KeyK', /for typing. Add ⌘/],
  ['Meta+KeyV', /for copying, pasting/],
])('%s cannot be saved, and the sheet says why', async (combo, expectedMessage) => {
  const { services } = renderShortcuts();
  await pressButton('Reload');

  await act(async () => services.keyboard.press(combo));

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Reset restores the default', async () => {
  renderShortcuts({ reload: 'F5' });

  await pressButtons('Reload', 'Reset');

  expect(getShownKeys('Reload')).toBe('⌘ R');
});

test('Reset names the action that has taken the default', async () => {
  renderShortcuts({ reload: 'F5', library: 'Meta+KeyR' });

  await pressButtons('Reload', 'Reset');

  expect(screen.getByRole('alert')).toHaveTextContent(/“Library” already uses these keys/);
});

test('Reset all restores shortcuts that have swapped their keys', async () => {
  renderShortcuts({ reload: 'Meta+KeyT', newTab: 'Meta+KeyR' });

  await pressButton('Reset all');

  expect([getShownKeys('Reload'), getShownKeys('New tab')]).toEqual(['⌘ R', '⌘ T']);
});
