import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from './useKeyboardHeight';

function emitKeyboardEvent(eventName, height) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height } }));
}

beforeEach(() => useSafeAreaInsets.mockReturnValue({ top: 0, right: 0, bottom: 24, left: 0 }));

afterEach(() => emitKeyboardEvent('keyboardDidHide', 0));

test('reports a keyboard that was open before the mount', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  jest.spyOn(Keyboard, 'metrics').mockReturnValueOnce({ height: 300 });

  const { result } = renderHook(useKeyboardHeight);

  expect(result.current).toBe(300);
});

test('reports 0 as soon as the keyboard starts to hide', () => {
  const { result } = renderHook(useKeyboardHeight);
  emitKeyboardEvent('keyboardWillShow', 300);

  emitKeyboardEvent('keyboardWillHide', 300);

  expect(result.current).toBe(0);
});

test('includes the navigation bar on Android', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const { result } = renderHook(useKeyboardHeight);

  emitKeyboardEvent('keyboardDidShow', 300);

  expect(result.current).toBe(324);
  platform.restore();
});
