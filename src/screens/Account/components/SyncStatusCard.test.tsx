import { fireEvent, screen } from '@testing-library/react-native';
import { createTestStore } from '../../../../tests/support/createTestStore';
import { renderWithProviders } from '../../../../tests/support/renderWithProviders';
import { accountChanged } from '../../../redux/account/accountSlice';
import { connectionChanged, transferProgressed } from '../../../redux/sync/syncSlice';
import { SyncStatusCard } from './SyncStatusCard';

function renderCardAfter(syncAction) {
  const store = createTestStore();
  store.dispatch(accountChanged({ uid: 'uid-1', email: 'amira@example.com' }));
  store.dispatch(syncAction);
  return renderWithProviders(<SyncStatusCard />, { store });
}

test('a large transfer shows its progress', () => {
  renderCardAfter(transferProgressed(0.4));

  expect(screen.getByRole('progressbar', { name: 'Syncing' })).toHaveAccessibilityValue({ now: 40 });
});

test('Retry reconnects to an unreachable server', () => {
  const { store } = renderCardAfter(connectionChanged('serverUnreachable'));

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(store.getState().sync.reconnectRequestCount).toBe(1);
});

test('an outdated app asks for an update and offers no Retry', () => {
  renderCardAfter(connectionChanged('needsUpdate'));

  expect(screen.getByText(/Update this app/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});
