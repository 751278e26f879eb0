import { act, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { MIN_BUSY_RECORD_COUNT, runWithBusyDialog } from '../../redux/busy/busyThunks';
import { BusyDialog } from './BusyDialog';

jest.useFakeTimers();

test('the dialog is shown before a large change runs', () => {
  const { store } = renderWithProviders(<BusyDialog />);
  const applyChange = jest.fn();

  act(() => store.dispatch(runWithBusyDialog(MIN_BUSY_RECORD_COUNT, applyChange)));

  expect(screen.getByText('Updating your library')).toBeOnTheScreen();
  expect(applyChange).not.toHaveBeenCalled();
});
