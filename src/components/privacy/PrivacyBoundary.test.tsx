import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { mockAndroidBack } from '../../../tests/support/mockAndroidBack';
import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { pressButton } from '../../../tests/support/screenActions';
import { showPrivacyCover } from '../../redux/privacy/privacySlice';
import { startPrivacyMode } from '../../redux/privacy/privacyThunks';
import { changeSettings } from '../../redux/settings/settingsSlice';
import { showToast } from '../../redux/toast/toastSlice';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { TextField } from '../TextField';

function renderScreenWithSheet() {
  const onClose = jest.fn();
  const rendered = renderWithProviders(
    <>
      <AppText>Screen text</AppText>
      <BottomSheet title="Sheet text" onClose={onClose}>
        <TextField label="Note" value="" onChangeText={jest.fn()} />
      </BottomSheet>
    </>,
  );
  return { ...rendered, onClose };
}

function renderCoveredScreen() {
  const rendered = renderScreenWithSheet();
  act(() => {
    rendered.store.dispatch(showPrivacyCover());
  });
  return rendered;
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the cover hides a screen and its sheet from screen readers', () => {
  renderCoveredScreen();

  expect(screen.queryByText(/Screen text|Sheet text/)).not.toBeOnTheScreen();
});

test('a toast is not announced behind the cover', () => {
  const { store } = renderCoveredScreen();

  act(() => {
    store.dispatch(showToast({ message: 'Added “Clinic”' }));
  });

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Added “Clinic”');
});

test('a tap on the cover shows the sheet again', async () => {
  renderCoveredScreen();

  await pressButton('Hidden for privacy');

  expect(screen.getByText('Sheet text')).toBeOnTheScreen();
});

test.each(['Enter', 'Space', 'Shift+Tab', 'KeyE'])(
  '%s removes the cover and does not reach the focused view',
  combo => {
    const { services } = renderCoveredScreen();
    let isConsumed;

    act(() => {
      isConsumed = services.keyboard.press(combo);
    });

    expect(isConsumed).toBe(true);
    expect(screen.getByText('Sheet text')).toBeOnTheScreen();
  },
);

test('typing on the software keyboard restarts the idle time', () => {
  const { store } = renderScreenWithSheet();
  act(() => {
    store.dispatch(changeSettings({ privacyBlur: true, idleSeconds: 15 }));
    store.dispatch(startPrivacyMode());
    jest.advanceTimersByTime(10_000);
  });

  fireEvent.changeText(screen.getByLabelText('Note'), 'a');
  act(() => jest.advanceTimersByTime(10_000));

  expect(screen.getByText('Sheet text')).toBeOnTheScreen();
});

test.each([
  ['ios', '26.0', true],
  ['android', 30, true],
  ['android', 31, false],
])('on %s %s the cover is opaque: %s', (platform, version, isOpaque) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  renderCoveredScreen();

  const { opacity = 1 } = StyleSheet.flatten(screen.getByTestId('privacyBackdrop').props.style);
  expect(opacity === 1).toBe(isOpaque);
});

test('Android Back hides the app instead of closing the sheet behind the cover', () => {
  const pressBack = mockAndroidBack();
  const { services, onClose } = renderCoveredScreen();

  pressBack();

  expect(services.window.getState().isVisible).toBe(false);
  expect(onClose).not.toHaveBeenCalled();
});
