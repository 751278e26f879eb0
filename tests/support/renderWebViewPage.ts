import { act, screen } from '@testing-library/react-native';
import { WebViewPage } from '../../src/services/device/WebViewPage';
import { createTestServices } from './createTestServices';
import { RAIL_URL, renderPageStack } from './pageFixtures';

// The library's JavaScript runs unchanged. Only its native module is replaced.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({ shouldStartLoadWithLockIdentifier: jest.fn() }));

const DEFAULT_EVENT = { url: RAIL_URL, title: '', loading: true, canGoBack: false, canGoForward: false };

/** Renders the page area with the phone's page view, which has not yet sent any event for `RAIL_URL`. */
export function renderWebViewPage() {
  return renderPageStack(createTestServices({ PageView: WebViewPage }));
}

export function getNativeView() {
  return screen.UNSAFE_getByType('RNCWebView');
}

/** Sends the event `name` as the native view does. */
export function emitNativeEvent(name, fields = {}) {
  const preventDefault = jest.fn();
  const event = {
    nativeEvent: { ...DEFAULT_EVENT, ...fields },
    persist() {},
    preventDefault,
    isDefaultPrevented: () => preventDefault.mock.calls.length > 0,
  };
  return act(async () => getNativeView().props[name](event));
}

/** Asks as the native view does whether it may load `request`, and returns the answer. */
export async function requestNativeLoad(request) {
  await emitNativeEvent('onShouldStartLoadWithRequest', { lockIdentifier: 1, ...request });
  const nativeModule = jest.requireMock('react-native-webview/lib/NativeRNCWebViewModule');
  return nativeModule.shouldStartLoadWithLockIdentifier.mock.lastCall[0];
}
