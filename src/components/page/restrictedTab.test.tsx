import { act, screen } from '@testing-library/react-native';
import { OVEN_URL, RAIL_URL, renderPageStack, ROUTED_URL } from '../../../tests/support/pageFixtures';
import { pressButton } from '../../../tests/support/screenActions';
import { goBack } from '../../redux/pages/pageThunks';
import { openUrl } from '../../redux/tabs/openUrl';

const RADIO_URL = 'https://radio.test/';
const ERROR_HEADING = { name: 'This page leads to another site' };

/** The tab showed `RAIL_URL`, and is now restricted to `OVEN_URL`. */
async function openRestrictedPage(site = {}) {
  const app = await renderPageStack();
  const view = app.pages.getView(RAIL_URL);
  app.pages.setSite(OVEN_URL, site);
  await app.dispatch(openUrl(OVEN_URL, 'currentTab', { isRestricted: true }));
  return { ...app, view };
}

test('an HTTP redirect to another host gets the error page under the requested address', async () => {
  const { pages, getActivePage } = await openRestrictedPage({ redirectUrl: RADIO_URL });

  expect(screen.getByRole('heading', ERROR_HEADING)).toBeOnTheScreen();
  expect(getActivePage().url).toBe(OVEN_URL);
  expect(pages.loadedUrls).not.toContain(RADIO_URL);
});

test('a redirect does not open another browser', async () => {
  const { links } = await openRestrictedPage({ redirectUrl: ROUTED_URL });

  expect(links.openInExternalBrowser).not.toHaveBeenCalled();
});

test('a script cannot leave the host after the load', async () => {
  const { view, pages } = await openRestrictedPage();

  await act(async () => view.navigateTo(RADIO_URL));

  expect(pages.loadedUrls).not.toContain(RADIO_URL);
});

test('a subframe may load another host', async () => {
  const { view } = await openRestrictedPage();

  expect(view.props.onNavigationRequest({ url: RADIO_URL, isTopFrame: false })).toBe(true);
});

test.each([{ type: 'committed' }, { type: 'failed', failure: 'network' }])(
  'a load that $type on another host without asking loses its view',
  async event => {
    const { view, pages, getActivePage } = await openRestrictedPage();

    await act(async () => view.emit({ ...event, url: RADIO_URL }));

    expect(pages.listViewUrls()).toEqual([]);
    expect(getActivePage()).toMatchObject({ url: OVEN_URL, status: 'failed' });
  },
);

test('an offscreen page stays restricted when the user opens its tab', async () => {
  const { pages, dispatch } = await renderPageStack();
  pages.setSite(OVEN_URL, { redirectUrl: RADIO_URL });
  await pressButton('Cover');
  await dispatch(openUrl(OVEN_URL, 'newTab', { isRestricted: true }));

  await pressButton('Uncover');

  expect(screen.getByRole('heading', ERROR_HEADING)).toBeOnTheScreen();
});

test('a tab that the user opens beside a restricted one follows a redirect', async () => {
  const { dispatch, getActivePage } = await openRestrictedPage({ redirectUrl: RADIO_URL });

  await dispatch(openUrl(OVEN_URL, 'childTab'));

  expect(getActivePage()).toMatchObject({ url: RADIO_URL, status: 'loaded' });
});

describe('the user leaves the host', () => {
  test('from the error page', async () => {
    const { getActivePage } = await openRestrictedPage({ redirectUrl: RADIO_URL });

    await pressButton('Continue to that site');

    expect(getActivePage()).toMatchObject({ url: RADIO_URL, status: 'loaded' });
  });

  test('by tapping a link', async () => {
    const { view, getActivePage } = await openRestrictedPage();

    await act(async () => view.tapLink(RADIO_URL));

    expect(getActivePage()).toMatchObject({ url: RADIO_URL, status: 'loaded' });
  });

  test('by going back', async () => {
    const { dispatch, tabId, getActivePage } = await openRestrictedPage();

    await dispatch(goBack(tabId));

    expect(getActivePage()).toMatchObject({ url: RAIL_URL, status: 'loaded' });
  });

  test('by entering an address that redirects', async () => {
    const { dispatch, getActivePage } = await openRestrictedPage({ redirectUrl: RADIO_URL });

    await dispatch(openUrl(OVEN_URL, 'currentTab'));

    expect(getActivePage()).toMatchObject({ url: RADIO_URL, status: 'loaded' });
  });
});
