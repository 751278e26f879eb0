import NetInfo from '@react-native-community/netinfo';
import { createDeviceNetwork } from './deviceNetwork';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as isOnline %s', (isConnected, expectedIsOnline) => {
  NetInfo.addEventListener.mockImplementation(handleState => handleState({ isConnected }));
  const listener = jest.fn();

  createDeviceNetwork().watchConnection(listener);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('watchConnection returns the unsubscribe function', () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockImplementation(() => unsubscribe);

  expect(createDeviceNetwork().watchConnection(jest.fn())).toBe(unsubscribe);
});

test('disables reachability polling', () => {
  createDeviceNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
