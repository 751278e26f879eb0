import { Buffer } from 'buffer';
import { NativeModules } from 'react-native';

const BOOKMARK_URL = 'https://clinic.example/private-results.html';
const PAGE_TEXT = 'Dear private reader';
const BUNDLE_FRAME = '    at saveBookmark (address at index.android.bundle:1:2345)';

// The real SDK runs against this native module, which it looks up when it is first imported.
const nativeSentry = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeRelease: async () => ({ id: 'app.peekmark', version: '0.1.0', build: '1' }),
  fetchNativeSdkInfo: async () => null,
  fetchModules: async () => null,
  fetchNativeDeviceContexts: async () => ({
    user: { id: 'private-installation' },
    breadcrumbs: [{ category: 'http', data: { url: BOOKMARK_URL } }],
  }),
  disableNativeFramesTracking: () => {},
  addListener: () => {},
  removeListeners: () => {},
  setContext: () => {},
  setTag: () => {},
};
NativeModules.RNSentry = nativeSentry;
jest.useFakeTimers();
// Debug builds send stacks to Metro for symbolication. Only release builds have a DSN.
global.__DEV__ = false;
// On any other engine Sentry replaces `Promise` with a polyfill that never settles under fake timers.
global.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: () => {} };
ErrorUtils.setGlobalHandler(() => {});
const Sentry = require('@sentry/react-native');
const { createCrashReporter } = require('./crashReporter');

const crashReporter = createCrashReporter('https://key@localhost/1');

/** Returns the text of each envelope that reaches the native SDK as a result of `action`. */
async function captureEnvelopes(action) {
  nativeSentry.captureEnvelope.mockClear();
  action();
  await jest.advanceTimersByTimeAsync(60_000);
  return nativeSentry.captureEnvelope.mock.calls.map(([base64]) => Buffer.from(base64, 'base64').toString());
}

function createError(message, properties = {}) {
  return Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${BUNDLE_FRAME}` }, properties);
}

test.each([
  ['message', createError(`Cannot save ${BOOKMARK_URL}: ${PAGE_TEXT}`)],
  ['multi-line message', createError(`Cannot save\n${BOOKMARK_URL}\n  at ${PAGE_TEXT} (${BOOKMARK_URL}:1:2)`)],
  ['cause', createError('Cannot save', { cause: createError(`${BOOKMARK_URL} ${PAGE_TEXT}`) })],
  ['string', `${BOOKMARK_URL} ${PAGE_TEXT}`],
  ['object', { url: BOOKMARK_URL, [PAGE_TEXT]: true }],
])('a URL and page text in a reported %s are not sent', async (_, error) => {
  const envelopes = await captureEnvelopes(() => crashReporter.reportError(error));

  expect(envelopes).toEqual([expect.not.stringMatching(/clinic|private/)]);
});

test('a URL and page text in an uncaught error are not sent', async () => {
  const error = createError(`Uncaught ${BOOKMARK_URL} ${PAGE_TEXT}`);

  const envelopes = await captureEnvelopes(() => ErrorUtils.reportFatalError(error));

  expect(envelopes).toEqual([expect.not.stringMatching(/clinic|private/)]);
});

test('the error type and code location are sent', async () => {
  const [envelope] = await captureEnvelopes(() => crashReporter.reportError(createError('Cannot read')));

  const event = JSON.parse(envelope.split('\n')[2]);
  expect(event.exception.values).toMatchObject([
    { type: 'TypeError', stacktrace: { frames: [{ function: 'saveBookmark', lineno: 1 }] } },
  ]);
});

test('an event that is not an error is not sent', async () => {
  expect(await captureEnvelopes(() => Sentry.captureEvent({ message: PAGE_TEXT }))).toEqual([]);
});

test('the native SDK records no breadcrumbs, sessions, hangs or client reports', () => {
  expect(nativeSentry.initNativeSdk.mock.lastCall[0]).toMatchObject({
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    enableAutoSessionTracking: false,
    enableAppHangTracking: false,
    sendClientReports: false,
  });
});

test('without a DSN an error is logged and not sent', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = createError('Cannot open');

  const envelopes = await captureEnvelopes(() => createCrashReporter(null).reportError(error));

  expect(envelopes).toEqual([]);
  expect(logError).toHaveBeenCalledWith(error);
});
