import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { SECOND_DISPLAY } from '../../../dev/standIns/memoryWindow';
import { createTestServices } from '../../../tests/support/createTestServices';
import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { pressButton } from '../../../tests/support/screenActions';
import { FRAME_PRESETS } from '../../domain/quickAccess/windowFrame';
import { selectDisplaySettings } from '../../redux/quickAccess/quickAccessSlice';
import { DisplaysScreen } from './DisplaysScreen';

function renderWithTwoDisplays() {
  const services = createTestServices();
  services.window.setSecondDisplayConnected(true);
  const { store } = renderWithProviders(<DisplaysScreen />, { services });
  return { window: services.window, getFrames: () => selectDisplaySettings(store.getState()).frames };
}

function pressSecondDisplayButton(name) {
  return pressButton(name, within(screen.getByLabelText('Position on Desk monitor')));
}

async function choosePosition(name) {
  await pressSecondDisplayButton(/^Position/);
  fireEvent.press(screen.getByRole('radio', { name }));
}

test('the chosen display stays chosen while it is disconnected', () => {
  const { window } = renderWithTwoDisplays();
  fireEvent.press(screen.getByRole('radio', { name: /^Desk monitor/ }));

  act(() => window.setSecondDisplayConnected(false));

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Desk monitor.*Not connected/);
});

test('a position is saved for its own display only', async () => {
  const { getFrames } = renderWithTwoDisplays();

  await choosePosition('Right half');

  expect(getFrames()).toEqual({ [SECOND_DISPLAY.id]: FRAME_PRESETS.rightHalf });
});

test('Automatic removes the saved position', async () => {
  const { getFrames } = renderWithTwoDisplays();
  await choosePosition('Right half');

  await choosePosition('Automatic');

  expect(getFrames()).toEqual({});
});

test('the current position is saved for the display that the window is on', async () => {
  const { window, getFrames } = renderWithTwoDisplays();
  const frame = { left: 0.1, top: 0.2, right: 0.4, bottom: 0.9 };
  window.setState({ displayId: SECOND_DISPLAY.id, frame });

  await pressSecondDisplayButton('Save current position');

  expect(getFrames()).toEqual({ [SECOND_DISPLAY.id]: frame });
});

test('saving the position for another display asks to move the window first', async () => {
  const { getFrames } = renderWithTwoDisplays();

  await pressSecondDisplayButton('Save current position');

  expect(screen.getByText(/^Move Peekmark to Desk monitor first/)).toBeOnTheScreen();
  expect(getFrames()).toEqual({});
});
