import { addListener } from '@reduxjs/toolkit';
import { act } from '@testing-library/react-native';
import { OVEN_URL, RAIL_URL, renderPageStack } from '../../../tests/support/pageFixtures';
import { createDialogBlockScript } from '../../domain/page/scripts/dialogScripts';
import { PAUSE_MEDIA_SCRIPT, RELEASE_FOCUS_SCRIPT } from '../../domain/page/scripts/mediaScripts';
import { appStatusChanged } from '../../redux/appState/appStateSlice';
import { areaVisibilityChanged } from '../../redux/pages/pagesSlice';
import { hidePrivacyCover, recordActivity, showPrivacyCover } from '../../redux/privacy/privacySlice';
import { changeSettings } from '../../redux/settings/settingsSlice';
import { openUrl } from '../../redux/tabs/openUrl';
import { addTab } from '../../redux/tabs/tabThunks';

test.each([
  ['its tab is left', true, addTab()],
  ['the app is hidden', true, appStatusChanged('background')],
  ['its tab is left', false, addTab()],
  ['the app is hidden', false, appStatusChanged('background')],
])('when %s, media follows pauseMediaOnHide %s', async (_description, pauseMediaOnHide, action) => {
  const { pages, dispatch } = await renderPageStack();
  await dispatch(changeSettings({ pauseMediaOnHide }));

  await dispatch(action);

  expect(pages.getView(RAIL_URL).injectedScripts.includes(PAUSE_MEDIA_SCRIPT)).toBe(pauseMediaOnHide);
});

test.each([
  ['the privacy cover', showPrivacyCover()],
  ['another tab', addTab()],
  ['the loading page', openUrl(OVEN_URL, 'currentTab')],
])('a page loses the focus under %s', async (_description, action) => {
  const { pages, dispatch } = await renderPageStack();
  const view = pages.getView(RAIL_URL);

  await dispatch(action);

  expect(view.injectedScripts).toContain(RELEASE_FOCUS_SCRIPT);
});

test.each([
  ['a touch', view => view.emit({ type: 'touched' })],
  ['a key press', view => view.sendMessage({ type: 'keyPressed' })],
])('%s in the page counts as activity', async (_description, sendInput) => {
  const { pages, store } = await renderPageStack();
  const effect = jest.fn();
  store.dispatch(addListener({ actionCreator: recordActivity, effect }));

  await act(async () => sendInput(pages.getView(RAIL_URL)));

  expect(effect).toHaveBeenCalledTimes(1);
});

test.each([
  ['the privacy cover', showPrivacyCover()],
  ['another tab', addTab()],
  ['another screen', areaVisibilityChanged(false)],
])('a page may show no dialog under %s', async (_description, action) => {
  const { pages, dispatch } = await renderPageStack();

  await dispatch(action);

  expect(pages.getView(RAIL_URL).injectedScripts).toContain(createDialogBlockScript(true));
});

test('the next document of a covered page may show no dialog', async () => {
  const { pages, dispatch } = await renderPageStack();
  const view = pages.getView(RAIL_URL);
  await dispatch(addTab());
  const injectScript = jest.spyOn(view, 'injectScript');

  await act(async () => view.navigateTo(OVEN_URL));

  expect(injectScript).toHaveBeenLastCalledWith(createDialogBlockScript(true));
});

test('an uncovered page may show dialogs again', async () => {
  const { pages, dispatch } = await renderPageStack();
  await dispatch(showPrivacyCover());

  await dispatch(hidePrivacyCover());

  expect(pages.getView(RAIL_URL).injectedScripts.at(-1)).toBe(createDialogBlockScript(false));
});
