import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderWithProviders } from '../../tests/support/renderWithProviders';
import { TOAST_TIMEOUT_MS } from '../hooks/root/useToastLifetime';
import { showToast } from '../redux/toast/toastSlice';
import { Screen } from './Screen';

jest.useFakeTimers();

function renderToast(content) {
  const { store } = renderWithProviders(<Screen title="Library" />);
  act(() => store.dispatch(showToast(content)));
  return store;
}

test('a toast is announced to screen readers', () => {
  renderToast({ message: 'Link copied' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Link copied');
});

test('a toast disappears after its timeout', () => {
  renderToast({ message: 'Saved' });

  act(() => jest.advanceTimersByTime(TOAST_TIMEOUT_MS));

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

test('a new toast restarts the timeout', () => {
  const store = renderToast({ message: 'First' });
  act(() => jest.advanceTimersByTime(TOAST_TIMEOUT_MS - 1));

  act(() => store.dispatch(showToast({ message: 'Second' })));
  act(() => jest.advanceTimersByTime(TOAST_TIMEOUT_MS - 1));

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('pressing the action runs it and hides the toast', () => {
  const onPress = jest.fn();
  renderToast({ message: 'Deleted', action: { label: 'Undo', onPress } });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).not.toBeOnTheScreen();
});
