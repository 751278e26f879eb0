import { act, screen } from '@testing-library/react-native';
import { OVEN_URL, RAIL_URL, renderPageStack, ROUTED_URL } from '../../../tests/support/pageFixtures';
import { pressButton } from '../../../tests/support/screenActions';
import { selectPromptQueue } from '../../redux/prompts/promptsSlice';
import { selectTabs } from '../../redux/tabs/tabsSlice';
import { addTab, closeTab } from '../../redux/tabs/tabThunks';

const MAIL_URL = 'mailto:desk@rail.test';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderRailPage() {
  const app = await renderPageStack();
  return {
    ...app,
    view: app.pages.getView(RAIL_URL),
    listTabUrls: () => selectTabs(app.store.getState()).map(tab => tab.url),
    countPrompts: () => selectPromptQueue(app.store.getState()).length,
  };
}

async function allowPrompt() {
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  await pressButton('Allow');
}

test('a new window opens as the active tab', async () => {
  const { view, listTabUrls, getActivePage } = await renderRailPage();

  await act(async () => view.openWindow(OVEN_URL));

  expect(listTabUrls()).toEqual([RAIL_URL, OVEN_URL]);
  expect(getActivePage().url).toBe(OVEN_URL);
});

test('a long-pressed link loads only when its background tab is opened', async () => {
  const { view, pages } = await renderRailPage();

  await act(async () => view.longPressLink(OVEN_URL));
  expect(pages.loadedUrls).toEqual([RAIL_URL]);
  await pressButton('Show');

  expect(pages.loadedUrls).toEqual([RAIL_URL, OVEN_URL]);
});

test.each([
  ['a tapped link', view => view.tapLink(ROUTED_URL)],
  ['a redirect', view => view.tapLink(OVEN_URL)],
  ['a new window', view => view.openWindow(ROUTED_URL)],
])('a routing rule sends %s to the other browser', async (_description, followLink) => {
  const { view, pages, links, listTabUrls } = await renderRailPage();
  pages.setSite(OVEN_URL, { redirectUrl: ROUTED_URL });

  await act(async () => followLink(view));

  expect(links.openInExternalBrowser.mock.calls).toEqual([[ROUTED_URL]]);
  expect(listTabUrls()).toEqual([RAIL_URL]);
});

test.each(['file', 'javascript', 'intent', 'peekmark'])('a page cannot open a %s: URL in any way', async scheme => {
  const { view, pages, listTabUrls, countPrompts } = await renderRailPage();

  await act(async () => {
    view.tapLink(`${scheme}://target`);
    view.openWindow(`${scheme}://target`);
    view.longPressLink(`${scheme}://target`);
  });

  expect(pages.loadedUrls).toEqual([RAIL_URL]);
  expect(listTabUrls()).toEqual([RAIL_URL]);
  expect(countPrompts()).toBe(0);
});

test('another app starts only after Allow', async () => {
  const { view, links } = await renderRailPage();

  await act(async () => view.tapLink(MAIL_URL));
  expect(links.openInApp).not.toHaveBeenCalled();
  await allowPrompt();

  expect(links.openInApp).toHaveBeenCalledWith(MAIL_URL);
});

test('Deny starts no app', async () => {
  const { view, links } = await renderRailPage();
  await act(async () => view.tapLink(MAIL_URL));

  await pressButton('Deny');

  expect(links.openInApp).not.toHaveBeenCalled();
});

test('a toast says when no app handles the link', async () => {
  const { view, links } = await renderRailPage();
  links.openInApp.mockResolvedValue(false);
  await act(async () => view.tapLink(MAIL_URL));

  await allowPrompt();

  expect(screen.getByText('No app on this phone can open that link')).toBeOnTheScreen();
});

test('closing a tab withdraws its prompt', async () => {
  const { view, dispatch, tabId, countPrompts } = await renderRailPage();
  await act(async () => view.tapLink(MAIL_URL));

  await dispatch(closeTab(tabId));

  expect(countPrompts()).toBe(0);
});

test('repeated navigations to another app raise one prompt', async () => {
  const { view, countPrompts } = await renderRailPage();

  await act(async () => [1, 2, 3].forEach(index => view.navigateTo(`tel:${index}`)));

  expect(countPrompts()).toBe(1);
});

test('one touch opens one tab, however many messages follow it', async () => {
  const { view, listTabUrls } = await renderRailPage();

  await act(async () => {
    view.emit({ type: 'touched' });
    [1, 2, 3].forEach(index => view.sendMessage({ type: 'backgroundLink', url: OVEN_URL + index, title: '' }));
  });

  expect(listTabUrls()).toEqual([RAIL_URL, `${OVEN_URL}1`]);
});

test('a window without a touch opens only from the toast', async () => {
  const { view, listTabUrls } = await renderRailPage();

  await act(async () => view.emit({ type: 'windowRequested', url: OVEN_URL }));
  expect(listTabUrls()).toEqual([RAIL_URL]);
  await pressButton('Open');

  expect(listTabUrls()).toEqual([RAIL_URL, OVEN_URL]);
});

test('the page of an inactive tab cannot start another browser', async () => {
  const { view, links, dispatch } = await renderRailPage();
  await dispatch(addTab());

  await act(async () => view.navigateTo(ROUTED_URL));

  expect(links.openInExternalBrowser).not.toHaveBeenCalled();
});
