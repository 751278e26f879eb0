import { fireEventAsync, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressButtons } from './screenActions';

// Each flow starts on the Browser screen.

export async function typeAddress(text) {
  await pressButton(/^Search or address/);
  fillField('Search or address', text);
}

export async function openAddress(text) {
  await typeAddress(text);
  await fireEventAsync(screen.getByLabelText('Search or address'), 'submitEditing');
}

export function chooseMenuItem(name) {
  return pressButtons('Menu', name);
}

/** Returns the titles of the tabs in the strip or on the Tabs screen. */
export function listTabTitles() {
  return screen.queryAllByRole('tab').map(tab => tab.props.accessibilityLabel);
}
