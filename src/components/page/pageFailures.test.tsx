import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../tests/support/createTestServices';
import { OVEN_URL, RAIL_URL, renderPageStack } from '../../../tests/support/pageFixtures';
import { pressButton } from '../../../tests/support/screenActions';
import { appStatusChanged } from '../../redux/appState/appStateSlice';
import { stopLoading } from '../../redux/pages/pageThunks';
import { openUrl } from '../../redux/tabs/openUrl';
import { tabActivated } from '../../redux/tabs/tabsSlice';
import { NETWORK_TIMEOUT_MS } from '../../services/timeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function openSecondPage(response) {
  const app = await renderPageStack();
  app.pages.setSite(OVEN_URL, { response });
  await app.dispatch(openUrl(OVEN_URL, 'currentTab'));
  return app;
}

function crashRailPage(pages) {
  return act(async () => pages.getView(RAIL_URL).emit({ type: 'crashed' }));
}

test('Retry loads the first page of a tab again', async () => {
  const services = createTestServices();
  services.pages.setSite(RAIL_URL, { response: 'fail' });
  const { pages, getActivePage } = await renderPageStack(services);
  pages.setSite(RAIL_URL, {});

  await pressButton('Retry');

  expect(getActivePage()).toMatchObject({ url: RAIL_URL, status: 'loaded' });
});

test('Retry loads the failed URL and keeps the history', async () => {
  const { pages, getActivePage } = await openSecondPage('fail');
  pages.setSite(OVEN_URL, {});

  await pressButton('Retry');

  expect(getActivePage()).toMatchObject({ url: OVEN_URL, status: 'loaded', canGoBack: true });
});

test('Go back uncovers the previous page without loading it again', async () => {
  const { pages, getActivePage } = await openSecondPage('fail');

  await pressButton('Go back');

  expect(getActivePage()).toMatchObject({ url: RAIL_URL, title: 'rail.test', status: 'loaded' });
  expect(pages.loadedUrls).toEqual([RAIL_URL, OVEN_URL]);
});

test('stopping a load restores the address of the previous page', async () => {
  const { dispatch, tabId, getActivePage } = await openSecondPage('stall');

  await dispatch(stopLoading(tabId));
  await advanceTime(NETWORK_TIMEOUT_MS);

  expect(getActivePage()).toMatchObject({ url: RAIL_URL, status: 'loaded' });
});

test('a request without a response gets the error page after 15 seconds', async () => {
  await openSecondPage('stall');

  await advanceTime(14_999);
  expect(screen.queryByRole('heading')).toBeNull();
  await advanceTime(1);

  expect(screen.getByRole('heading', { name: 'This site isn’t responding' })).toBeOnTheScreen();
});

test('a slow page that has responded is not replaced', async () => {
  const { getActivePage } = await openSecondPage('partial');

  await advanceTime(4 * NETWORK_TIMEOUT_MS);

  expect(getActivePage()).toMatchObject({ status: 'loading', isCommitted: true });
});

test('a request does not time out while the app is hidden', async () => {
  const { dispatch, getActivePage } = await openSecondPage('stall');

  await dispatch(appStatusChanged('background'));
  await advanceTime(NETWORK_TIMEOUT_MS);

  expect(getActivePage().status).toBe('loading');
});

test('a crashed page loads again in a new view', async () => {
  const { pages, getActivePage } = await renderPageStack();
  const crashedView = pages.getView(RAIL_URL);

  await crashRailPage(pages);

  expect(pages.getView(RAIL_URL)).not.toBe(crashedView);
  expect(getActivePage().status).toBe('loaded');
});

test('a page that crashes twice has no view until Retry', async () => {
  const { pages, getActivePage } = await renderPageStack();

  await crashRailPage(pages);
  await crashRailPage(pages);
  expect(pages.listViewUrls()).toEqual([]);
  await pressButton('Retry');

  expect(getActivePage().status).toBe('loaded');
});

test('a page that crashes in an inactive tab loads when that tab is opened', async () => {
  const { pages, dispatch, tabId } = await renderPageStack();
  await dispatch(openUrl(OVEN_URL, 'newTab'));

  await crashRailPage(pages);
  expect(pages.listViewUrls()).toEqual([OVEN_URL]);
  await dispatch(tabActivated(tabId));

  expect(pages.listViewUrls()).toEqual([OVEN_URL, RAIL_URL]);
});
