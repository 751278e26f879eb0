import { act, screen } from '@testing-library/react-native';
import { OVEN_URL, RAIL_URL, ROUTED_URL } from '../../../tests/support/pageFixtures';
import {
  emitNativeEvent,
  getNativeView,
  renderWebViewPage,
  requestNativeLoad,
} from '../../../tests/support/renderWebViewPage';
import { DOCUMENT_SIGNAL } from '../../domain/page/scripts/pageScript';
import { ruleAdded } from '../../redux/routing/routingSlice';
import { openUrl } from '../../redux/tabs/openUrl';
import { NETWORK_TIMEOUT_MS } from '../timeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

// The event sequences follow RNCWebViewImpl.m.

async function emitProvisionalLoad(url, navigationType = 'other') {
  await requestNativeLoad({ url, navigationType, isTopFrame: true });
  await emitNativeEvent('onLoadingStart', { url, navigationType });
  await emitNativeEvent('onLoadingProgress', { url, progress: 0.1 });
}

function emitDocumentSignal(url) {
  return emitNativeEvent('onMessage', { url, data: DOCUMENT_SIGNAL });
}

async function emitFinish(url, title = '') {
  await emitNativeEvent('onLoadingProgress', { url, title, progress: 1 });
  await emitNativeEvent('onLoadingFinish', { url, title, loading: false });
}

async function renderLoadedPage() {
  const app = await renderWebViewPage();
  await emitProvisionalLoad(RAIL_URL);
  await emitDocumentSignal(RAIL_URL);
  await emitFinish(RAIL_URL, 'Rail');
  return app;
}

test('a load gives the page its URL and title', async () => {
  const { getActivePage } = await renderLoadedPage();

  expect(getActivePage()).toMatchObject({ url: RAIL_URL, title: 'Rail', status: 'loaded', isCommitted: true });
});

test('the address changes when the new document starts, before it has loaded', async () => {
  const { getActivePage } = await renderLoadedPage();
  await emitProvisionalLoad(OVEN_URL, 'click');

  await emitDocumentSignal(OVEN_URL);

  expect(getActivePage()).toMatchObject({ url: OVEN_URL, status: 'loading', isCommitted: true });
});

test('a document without scripts commits when it has loaded', async () => {
  const { getActivePage } = await renderLoadedPage();
  await emitProvisionalLoad(`${OVEN_URL}recipe.pdf`, 'click');

  await emitFinish(`${OVEN_URL}recipe.pdf`);

  expect(getActivePage()).toMatchObject({ url: `${OVEN_URL}recipe.pdf`, status: 'loaded' });
});

test.each([
  ['replaceState', () => emitNativeEvent('onLoadingFinish', { url: OVEN_URL, loading: true })],
  ['a signal of the old document', () => emitDocumentSignal(RAIL_URL)],
  ['a signal of a subframe', () => emitDocumentSignal('https://ads.test/')],
])('%s during a pending navigation leaves the address unchanged', async (_description, emitEvent) => {
  const { getActivePage } = await renderLoadedPage();
  await emitProvisionalLoad(OVEN_URL);

  await emitEvent();

  expect(getActivePage().url).toBe(RAIL_URL);
});

test('a cancelled navigation ends the load on the old document', async () => {
  const { getActivePage } = await renderLoadedPage();
  await emitProvisionalLoad(OVEN_URL, 'click');

  await emitNativeEvent('onLoadingProgress', { url: RAIL_URL, progress: 1, loading: false });

  expect(getActivePage()).toMatchObject({ url: RAIL_URL, status: 'loaded' });
});

test('the end of an interrupted load does not end the next one', async () => {
  const { dispatch, getActivePage } = await renderLoadedPage();
  await dispatch(openUrl(OVEN_URL, 'currentTab'));
  await requestNativeLoad({ url: OVEN_URL, navigationType: 'other', isTopFrame: true });

  await emitNativeEvent('onLoadingProgress', { url: OVEN_URL, progress: 1 });

  expect(getActivePage().status).toBe('loading');
});

test('an error belongs to the requested URL, although the event names the old one', async () => {
  const { getActivePage } = await renderLoadedPage();
  await emitProvisionalLoad(OVEN_URL, 'click');

  await emitNativeEvent('onLoadingError', { url: RAIL_URL, code: -1202, domain: 'NSURLErrorDomain', loading: false });
  await emitNativeEvent('onLoadingProgress', { url: RAIL_URL, progress: 1, loading: false });

  expect(getActivePage()).toMatchObject({ url: OVEN_URL, isCommitted: false });
  expect(screen.getByRole('heading', { name: 'This connection isn’t private' })).toBeOnTheScreen();
});

test('the old document is invisible under the address of a pending request', async () => {
  const { dispatch } = await renderLoadedPage();
  expect(getNativeView()).toBeVisible();

  await dispatch(openUrl(OVEN_URL, 'currentTab'));

  expect(getNativeView()).not.toBeVisible();
});

test('a form submission has no response timeout', async () => {
  const { getActivePage } = await renderLoadedPage();
  await emitProvisionalLoad(`${RAIL_URL}upload`, 'formsubmit');

  await act(() => jest.advanceTimersByTimeAsync(NETWORK_TIMEOUT_MS));

  expect(getActivePage().status).toBe('loading');
});

test.each([
  ['the top frame', { isTopFrame: true, navigationType: 'click' }, false],
  ['an iframe', { isTopFrame: false, navigationType: 'other' }, true],
  ['a history entry', { isTopFrame: true, navigationType: 'backforward' }, true],
])('a routed host in %s (%j) is allowed: %s', async (_description, request, expected) => {
  await renderLoadedPage();

  expect(await requestNativeLoad({ url: ROUTED_URL, ...request })).toBe(expected);
});

test('an open page still reloads after its host gets a routing rule', async () => {
  const { dispatch } = await renderLoadedPage();
  await dispatch(ruleAdded({ id: 'railRule', pattern: 'rail.test', target: 'external' }));

  expect(await requestNativeLoad({ url: RAIL_URL, isTopFrame: true, navigationType: 'reload' })).toBe(true);
});

test('a view whose content process ended is replaced', async () => {
  await renderLoadedPage();
  const crashedView = getNativeView();

  await emitNativeEvent('onContentProcessDidTerminate');

  expect(getNativeView() === crashedView).toBe(false);
});

test('the library is not asked to cancel attachments', async () => {
  await renderWebViewPage();

  expect(getNativeView().props.hasOnFileDownload).toBe(false);
});

test('a PDF, which runs no script, is displayed when its load ends', async () => {
  const { getActivePage } = await renderLoadedPage();
  const url = `${OVEN_URL}recipes.pdf`;
  await emitProvisionalLoad(url, 'click');

  await emitNativeEvent('onLoadingFinish', { url, loading: false });

  expect(getActivePage()).toMatchObject({ url, status: 'loaded', isCommitted: true });
});

test.each([401, 403])('a sign-in page with status %i is displayed', async statusCode => {
  const { getActivePage } = await renderLoadedPage();
  await emitProvisionalLoad(OVEN_URL, 'click');

  await emitNativeEvent('onHttpError', { url: OVEN_URL, statusCode });
  await emitNativeEvent('onLoadingFinish', { url: OVEN_URL, loading: false });

  expect(getActivePage()).toMatchObject({ url: OVEN_URL, status: 'loaded', isCommitted: true });
});

test('the system asks before each site gets the camera or the microphone', async () => {
  await renderWebViewPage();

  expect(getNativeView().props.mediaCapturePermissionGrantType).toBe('prompt');
});
