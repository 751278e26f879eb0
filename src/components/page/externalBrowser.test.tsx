import { act, screen } from '@testing-library/react-native';
import { OVEN_URL, RAIL_URL, renderPageStack } from '../../../tests/support/pageFixtures';
import { pressButton } from '../../../tests/support/screenActions';
import { openUrl } from '../../redux/tabs/openUrl';
import { addTab } from '../../redux/tabs/tabThunks';
import { selectActiveToast, showToast } from '../../redux/toast/toastSlice';

const AUTHENTICATION_EVENT = { type: 'authenticationRequired', url: `${OVEN_URL}members` };

jest.useFakeTimers();

test.each([
  ['a 401 response', AUTHENTICATION_EVENT.url, view => view.emit(AUTHENTICATION_EVENT)],
  ['a generated file', RAIL_URL, view => view.sendMessage({ type: 'fileGenerated' })],
  ['a refused link', RAIL_URL, view => view.tapLink('intent://scan')],
  ['an empty window', RAIL_URL, view => view.openWindow('about:blank')],
])('after %s, a toast opens %s in another browser', async (_description, expectedUrl, sendRequest) => {
  const { pages, links } = await renderPageStack();
  await act(async () => sendRequest(pages.getView(RAIL_URL)));

  await pressButton('Open');

  expect(links.openInExternalBrowser.mock.calls).toEqual([[expectedUrl]]);
});

test('a refused link without a touch shows no toast', async () => {
  const { pages, store } = await renderPageStack();

  await act(async () => pages.getView(RAIL_URL).navigateTo('intent://scan'));

  expect(selectActiveToast(store.getState())).toBeNull();
});

test('a 401 response in an inactive tab shows no toast', async () => {
  const { pages, store, dispatch } = await renderPageStack();
  await dispatch(addTab());

  await act(async () => pages.getView(RAIL_URL).emit(AUTHENTICATION_EVENT));

  expect(selectActiveToast(store.getState())).toBeNull();
});

test('a 401 response without a touch does not replace another toast', async () => {
  const { pages, dispatch } = await renderPageStack();
  await dispatch(showToast({ message: 'Bookmark deleted' }));

  await act(async () => pages.getView(RAIL_URL).emit(AUTHENTICATION_EVENT));

  expect(screen.getByText('Bookmark deleted')).toBeOnTheScreen();
});

test('an error page opens its address in another browser', async () => {
  const { pages, links, dispatch } = await renderPageStack();
  pages.setSite(OVEN_URL, { response: 'fail' });
  await dispatch(openUrl(OVEN_URL, 'currentTab'));

  await pressButton('Open in another browser');

  expect(links.openInExternalBrowser).toHaveBeenCalledWith(OVEN_URL);
});

test('a toast says when there is no other browser', async () => {
  const { pages, links } = await renderPageStack();
  links.openInExternalBrowser.mockResolvedValue(false);
  await act(async () => pages.getView(RAIL_URL).emit(AUTHENTICATION_EVENT));

  await pressButton('Open');

  expect(screen.getByText('No other browser could be opened')).toBeOnTheScreen();
});
