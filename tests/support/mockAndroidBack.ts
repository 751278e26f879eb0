import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Returns a function that presses Android Back. Call this before rendering, and `jest.restoreAllMocks` afterwards. */
export function mockAndroidBack() {
  const handlers = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return function pressBack() {
    act(() => {
      [...handlers].reverse().some(handler => handler());
    });
  };
}
