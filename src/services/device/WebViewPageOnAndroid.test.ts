import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { Commands } from 'react-native-webview/lib/RNCWebViewNativeComponent';
import { OVEN_URL, RAIL_URL, ROUTED_URL } from '../../../tests/support/pageFixtures';
import {
  emitNativeEvent,
  getNativeView,
  renderWebViewPage,
  requestNativeLoad,
} from '../../../tests/support/renderWebViewPage';
import { DOCUMENT_SIGNAL } from '../../domain/page/scripts/pageScript';
import { ruleRemoved } from '../../redux/routing/routingSlice';
import { openUrl } from '../../redux/tabs/openUrl';
import { NETWORK_TIMEOUT_MS } from '../timeout';

// Jest resolves the library's iOS component by default.
jest.mock('react-native-webview/lib/WebView', () => {
  // The Android component warns on import about its own deep import of React Native.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  return require('react-native-webview/lib/WebView.android');
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
});
afterEach(() => jest.useRealTimers());

// The event sequences follow RNCWebViewClient.java and RNCWebChromeClient.java.

function emitProgress(percent, fields) {
  return emitNativeEvent('onLoadingProgress', { loading: undefined, progress: Math.fround(percent / 100), ...fields });
}

async function emitLoad(url, title) {
  await emitProgress(10, { url, title: null });
  await emitNativeEvent('onLoadingStart', { url, title: url });
  await emitProgress(100, { url, title });
  await emitNativeEvent('onLoadingFinish', { url, title, loading: false });
}

async function renderLoadedPage() {
  const app = await renderWebViewPage();
  await emitLoad(RAIL_URL, 'Rail');
  return app;
}

test('a load gives the page its URL and title', async () => {
  const { getActivePage } = await renderLoadedPage();

  expect(getActivePage()).toMatchObject({ url: RAIL_URL, title: 'Rail', status: 'loaded', isCommitted: true });
});

test('pushState changes the address without a load', async () => {
  const { getActivePage } = await renderLoadedPage();

  await emitNativeEvent('onLoadingStart', { url: `${RAIL_URL}fares`, loading: false });

  expect(getActivePage()).toMatchObject({ url: `${RAIL_URL}fares`, status: 'loaded' });
});

test('a navigation that finishes without a commit leaves the address unchanged', async () => {
  const { getActivePage } = await renderLoadedPage();

  await requestNativeLoad({ url: OVEN_URL });
  await emitNativeEvent('onLoadingFinish', { url: OVEN_URL, loading: false });
  await emitProgress(100);

  expect(getActivePage()).toMatchObject({ url: RAIL_URL, status: 'loaded' });
});

test('the initial progress does not count as a response', async () => {
  await renderWebViewPage();

  await emitProgress(10);
  await act(() => jest.advanceTimersByTimeAsync(NETWORK_TIMEOUT_MS));

  expect(screen.getByRole('heading', { name: 'This site isn’t responding' })).toBeOnTheScreen();
});

test.each([
  [-2, 'net::ERR_INTERNET_DISCONNECTED', 'You’re offline'],
  [-2, 'net::ERR_NAME_NOT_RESOLVED', 'Can’t find this site'],
  [-6, 'net::ERR_CONNECTION_REFUSED', 'Can’t open this page'],
])('error %i %s stays after the built-in error page commits', async (code, description, expectedTitle) => {
  await renderWebViewPage();

  await emitNativeEvent('onLoadingFinish', { loading: false });
  await emitNativeEvent('onLoadingError', { code, description, loading: false });
  await emitNativeEvent('onLoadingStart', { title: 'Webpage not available', loading: false });
  await emitProgress(100);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test.each([
  ['the followed link', OVEN_URL, 'failed'],
  ['an image', 'https://images.test/train.png', 'loading'],
])('a bad certificate of %s (%s) leaves the page %s', async (_description, url, expectedStatus) => {
  const { getActivePage } = await renderLoadedPage();
  await requestNativeLoad({ url: OVEN_URL });

  await emitNativeEvent('onLoadingSubResourceError', { url, code: 3, description: 'SSL error: Hostname mismatch' });

  expect(getActivePage().status).toBe(expectedStatus);
});

test('a refused load that went ahead after 250 ms is undone', async () => {
  const goBack = jest.spyOn(Commands, 'goBack').mockImplementation();
  const { links } = await renderLoadedPage();

  await requestNativeLoad({ url: ROUTED_URL });
  await emitLoad(ROUTED_URL, 'Routed');

  expect(goBack).toHaveBeenCalledTimes(1);
  expect(links.openInExternalBrowser).toHaveBeenCalledTimes(1);
});

test('a refused URL loads after its routing rule is removed', async () => {
  const goBack = jest.spyOn(Commands, 'goBack').mockClear().mockImplementation();
  const { dispatch } = await renderLoadedPage();
  await requestNativeLoad({ url: ROUTED_URL });
  await dispatch(ruleRemoved('rule'));

  await dispatch(openUrl(ROUTED_URL, 'currentTab'));
  await emitLoad(ROUTED_URL, 'Routed');

  expect(goBack).not.toHaveBeenCalled();
});

test('a link to another app reaches the prompt, not Linking', async () => {
  await renderLoadedPage();

  const isAllowed = await requestNativeLoad({ url: 'tel:+15550100' });

  expect(isAllowed).toBe(false);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
  expect(screen.getByRole('heading', { name: 'Open another app?' })).toBeOnTheScreen();
});

test('requesting the first URL again after a link changes the source', async () => {
  const { dispatch } = await renderLoadedPage();
  const firstSource = getNativeView().props.newSource;
  await emitLoad(OVEN_URL, 'Oven');

  await dispatch(openUrl(RAIL_URL, 'currentTab'));

  expect(getNativeView().props.newSource).not.toEqual(firstSource);
  expect(getNativeView().props.newSource.uri).toBe(RAIL_URL);
});

test('a document signal updates the title but not the address', async () => {
  const { getActivePage } = await renderLoadedPage();

  await emitNativeEvent('onMessage', { data: DOCUMENT_SIGNAL, url: 'https://oven.test', title: 'Rail (1)' });

  expect(getActivePage()).toMatchObject({ url: RAIL_URL, title: 'Rail (1)' });
});

test('a touch and a new window open a tab', async () => {
  const { getActivePage } = await renderLoadedPage();

  await emitNativeEvent('onTouchStart');
  await emitNativeEvent('onOpenWindow', { targetUrl: OVEN_URL });

  expect(getActivePage().url).toBe(OVEN_URL);
});

test('a view whose renderer is gone is replaced', async () => {
  await renderLoadedPage();
  const crashedView = getNativeView();

  await emitNativeEvent('onRenderProcessGone', { didCrash: true });

  expect(getNativeView() === crashedView).toBe(false);
});

test.each([
  [401, true],
  [404, false],
])('status %i offers another browser for the sign-in: %s', async (statusCode, expected) => {
  await renderWebViewPage();

  await emitNativeEvent('onHttpError', { statusCode });

  expect(screen.queryByText(/needs a sign-in/) !== null).toBe(expected);
});

test('third-party cookies, file access and geolocation are off', async () => {
  await renderWebViewPage();

  expect(getNativeView().props).toMatchObject({
    thirdPartyCookiesEnabled: false,
    allowFileAccess: false,
    geolocationEnabled: false,
  });
});
