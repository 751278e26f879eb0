import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { setTier } from '../../../tests/support/setTier';
import { selectUpgradeRequest } from '../../redux/upgrade/upgradeSlice';
import { ConfigSyncRow } from './ConfigSyncRow';

function getSwitch() {
  return screen.getByRole('switch', { name: 'Sync tabs and settings' });
}

test('on the free tier the switch stays off and opens the Upgrade sheet', () => {
  const { store } = renderWithProviders(<ConfigSyncRow />);

  fireEvent.press(getSwitch());

  expect(getSwitch()).not.toBeChecked();
  expect(selectUpgradeRequest(store.getState())).toEqual({ reason: 'configSync' });
});

test('on the paid tier the switch turns sync off', () => {
  const { store } = renderWithProviders(<ConfigSyncRow />);
  act(() => setTier(store, 'pro'));

  fireEvent.press(getSwitch());

  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText('They stay on this phone')).toBeOnTheScreen();
});
