import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../tests/support/createTestServices';
import { launchTestStore, waitUntilSaved } from '../../../tests/support/createTestStore';
import { createExtensionPackage } from '../../../tests/support/extensionArchives';
import { OVEN_URL, RAIL_URL, renderPageStack } from '../../../tests/support/pageFixtures';
import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { pressButton } from '../../../tests/support/screenActions';
import { setTier } from '../../../tests/support/setTier';
import { extensionInstalled, selectExtensionScript } from '../../redux/extensions/extensionsSlice';
import { selectTabEmulation } from '../../redux/pages/pageSelectors';
import { ensureLivePage, goBack, goForward, MAX_LIVE_PAGE_COUNT, reloadTab } from '../../redux/pages/pageThunks';
import { openUrl } from '../../redux/tabs/openUrl';
import { navigationRequested, selectActiveTab, tabActivated, tabUpdated } from '../../redux/tabs/tabsSlice';
import { addTab } from '../../redux/tabs/tabThunks';
import { OffscreenPages } from './OffscreenPages';
import { PageStack } from './PageStack';

describe('live pages', () => {
  test('a blank tab has no view', () => {
    const { services } = renderWithProviders(<PageStack />);

    expect(services.pages.listViewUrls()).toEqual([]);
  });

  test('returning to a recent tab does not load its page again', async () => {
    const { pages, dispatch, tabId } = await renderPageStack();
    await dispatch(openUrl(OVEN_URL, 'newTab'));

    await dispatch(tabActivated(tabId));

    expect(pages.loadedUrls).toEqual([RAIL_URL, OVEN_URL]);
  });

  test('only the most recently used tabs have views', async () => {
    const { pages, store, dispatch, tabId } = await renderPageStack();
    act(() => setTier(store, 'pro'));

    for (let index = 1; index <= 20; index++) {
      await dispatch(openUrl(OVEN_URL + index, 'newTab'));
      await dispatch(tabActivated(tabId));
    }

    expect(pages.listViewUrls()).toEqual([RAIL_URL, ...[17, 18, 19, 20].map(index => OVEN_URL + index)]);
  });

  test('a page with typed text outlives more recently used pages', async () => {
    const { pages, store, dispatch } = await renderPageStack();
    act(() => setTier(store, 'pro'));
    act(() => pages.getView(RAIL_URL).sendMessage({ type: 'typedTextChanged', hasTypedText: true }));

    for (let index = 0; index < MAX_LIVE_PAGE_COUNT; index++) {
      await dispatch(openUrl(OVEN_URL + index, 'newTab'));
    }

    expect(pages.listViewUrls()).toContain(RAIL_URL);
  });

  test('loading background tabs never discards the active page', async () => {
    const { pages, store, dispatch } = await renderPageStack();
    act(() => setTier(store, 'pro'));

    for (let index = 0; index < MAX_LIVE_PAGE_COUNT; index++) {
      const { value: tabId } = await dispatch(addTab({ url: OVEN_URL + index, background: true }));
      await dispatch(ensureLivePage(tabId));
    }

    expect(pages.listViewUrls()).toEqual([RAIL_URL, ...[1, 2, 3, 4].map(index => OVEN_URL + index)]);
  });

  test('after a restart only the active tab loads', async () => {
    const services = createTestServices();
    const previousStore = await launchTestStore(services);
    await previousStore.dispatch(openUrl(RAIL_URL, 'newTab'));
    await previousStore.dispatch(openUrl(OVEN_URL, 'newTab'));
    await waitUntilSaved(previousStore);

    renderWithProviders(<PageStack />, { services, store: await launchTestStore(services) });
    await act(async () => {});

    expect(services.pages.loadedUrls).toEqual([OVEN_URL]);
  });

  test('a tab that becomes blank loses its view', async () => {
    const { pages, dispatch, tabId } = await renderPageStack();

    await dispatch(navigationRequested({ tabId, url: '', title: '' }));

    expect(pages.listViewUrls()).toEqual([]);
  });
});

describe('while another screen covers the Browser screen', () => {
  async function loadCoveredTab() {
    const app = await renderPageStack();
    await pressButton('Cover');
    const { value: tabId } = await app.dispatch(addTab({ url: OVEN_URL }));
    await app.dispatch(ensureLivePage(tabId));
    return app;
  }

  test('a new page loads outside the navigator', async () => {
    const { PageView, getActivePage } = await loadCoveredTab();

    expect(screen.UNSAFE_getByType(OffscreenPages).findAllByType(PageView)).toHaveLength(1);
    expect(getActivePage().status).toBe('loaded');
  });

  test('that page moves to the Browser screen when the user returns', async () => {
    const { PageView, pages } = await loadCoveredTab();

    await pressButton('Uncover');

    expect(screen.UNSAFE_getByType(PageStack).findAllByType(PageView)).toHaveLength(2);
    expect(pages.listViewUrls()).toEqual([RAIL_URL, OVEN_URL]);
  });
});

describe('address', () => {
  test('the tab takes the URL and title of a followed link', async () => {
    const { pages, store } = await renderPageStack();
    pages.setSite(OVEN_URL, { title: 'Sourdough' });

    await act(async () => pages.getView(RAIL_URL).tapLink(OVEN_URL));

    expect(selectActiveTab(store.getState())).toMatchObject({ url: OVEN_URL, title: 'Sourdough' });
  });

  test('goBack and goForward move through the history', async () => {
    const { dispatch, tabId, getActivePage } = await renderPageStack();
    await dispatch(openUrl(OVEN_URL, 'currentTab'));

    await dispatch(goBack(tabId));
    expect(getActivePage()).toMatchObject({ url: RAIL_URL, canGoBack: false, canGoForward: true });
    await dispatch(goForward(tabId));

    expect(getActivePage()).toMatchObject({ url: OVEN_URL, canGoBack: true, canGoForward: false });
  });

  test('a URL that sync writes to the tab changes neither the page nor its address', async () => {
    const { pages, dispatch, tabId, getActivePage } = await renderPageStack();

    await dispatch(tabUpdated({ tabId, url: OVEN_URL, title: 'Sourdough' }));

    expect(pages.loadedUrls).toEqual([RAIL_URL]);
    expect(getActivePage()).toMatchObject({ url: RAIL_URL, title: 'rail.test' });
  });
});

test('an extension is injected at document start, and again when the next load ends', async () => {
  const { pages, store, dispatch, tabId } = await renderPageStack();
  await dispatch(extensionInstalled(createExtensionPackage()));
  const script = selectExtensionScript(store.getState());

  await dispatch(reloadTab(tabId));

  expect(pages.getView(RAIL_URL).props.startScript).toContain(script);
  expect(pages.getView(RAIL_URL).injectedScripts).toEqual([script]);
});

describe('emulation', () => {
  test('the page reloads with the emulated user agent', async () => {
    const { pages, store, dispatch, tabId } = await renderPageStack();

    await dispatch(tabUpdated({ tabId, emulationId: 'desktop' }));

    expect(pages.getView(RAIL_URL).props.userAgent).toBe(selectTabEmulation(store.getState(), tabId).userAgent);
    expect(pages.loadedUrls).toEqual([RAIL_URL, RAIL_URL]);
  });

  test('the chip turns it off in the same view', async () => {
    const { pages, dispatch, tabId } = await renderPageStack();
    await dispatch(tabUpdated({ tabId, emulationId: 'desktop' }));
    const view = pages.getView(RAIL_URL);

    await pressButton(/^Turn off emulation/);

    expect(view.props.userAgent).toBeUndefined();
  });
});
