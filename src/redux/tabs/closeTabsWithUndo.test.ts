import { createTestStore } from '../../../tests/support/createTestStore';
import { setTier } from '../../../tests/support/setTier';
import { selectActiveToast } from '../toast/toastSlice';
import { selectUpgradeRequest } from '../upgrade/upgradeSlice';
import { closeTabsWithUndo } from './closeTabsWithUndo';
import { openUrl } from './openUrl';
import { selectActiveTab, selectIsTabRestricted, selectTabs, tabActivated, tabUpdated } from './tabsSlice';
import { addTab, setTabPinned } from './tabThunks';

let store;

beforeEach(() => {
  store = createTestStore();
});

/** Returns the ids of the new tabs. */
async function openTabs(titles) {
  const results = titles.map(title => store.dispatch(openUrl(`https://${title}.example/`, 'newTab', { title })));
  return (await Promise.all(results)).map(result => result.value.tabId);
}

function pressUndo() {
  selectActiveToast(store.getState()).action.onPress();
}

function listTitles() {
  return selectTabs(store.getState()).map(tab => tab.title);
}

test('Undo restores the index, pin and emulation of a tab', async () => {
  const tabIds = await openTabs(['A', 'B']);
  tabIds.forEach(tabId => store.dispatch(tabUpdated({ tabId, pinned: true, emulationId: 'tablet' })));
  store.dispatch(closeTabsWithUndo([tabIds[0]]));

  pressUndo();

  expect(selectTabs(store.getState())[0]).toMatchObject({ title: 'A', pinned: true, emulationId: 'tablet' });
});

test('Undo of all tabs at the tab limit replaces the blank tab with them', async () => {
  store.dispatch(closeTabsWithUndo(await openTabs(['A', 'B', 'C', 'D', 'E'])));

  pressUndo();

  expect(listTitles()).toEqual(['A', 'B', 'C', 'D', 'E']);
});

test('Undo keeps a blank tab that the user opened', async () => {
  const tabIds = await openTabs(['A']);
  store.dispatch(addTab());
  store.dispatch(closeTabsWithUndo(tabIds));

  pressUndo();

  expect(listTitles()).toEqual(['A', '']);
});

test('Undo activates the tab that was active', async () => {
  const tabIds = await openTabs(['A', 'B', 'C']);
  store.dispatch(tabActivated(tabIds[1]));
  store.dispatch(closeTabsWithUndo(tabIds));

  pressUndo();

  expect(selectActiveTab(store.getState()).title).toBe('B');
});

test('Undo restores the tabs over the limit that the paid tier left', async () => {
  setTier(store, 'pro');
  const tabIds = await openTabs(['A', 'B', 'C', 'D', 'E', 'F', 'G']);
  setTier(store, 'free');
  store.dispatch(closeTabsWithUndo(tabIds));

  pressUndo();

  expect(listTitles()).toEqual(['A', 'B', 'C', 'D', 'E', 'F', 'G']);
});

test('Undo stops at the tab limit if other tabs were opened since', async () => {
  store.dispatch(closeTabsWithUndo(await openTabs(['A', 'B'])));
  await openTabs(['C', 'D', 'E', 'F']);

  pressUndo();

  expect(listTitles()).toEqual(['C', 'D', 'E', 'F', 'A']);
  expect(selectUpgradeRequest(store.getState())).toEqual({ reason: 'tabLimit', url: 'https://b.example/' });
});

test('Undo at the pin limit restores the tab unpinned', async () => {
  const [closedTabId, ...otherTabIds] = await openTabs(['A', 'B', 'C']);
  store.dispatch(setTabPinned(closedTabId, true));
  store.dispatch(closeTabsWithUndo([closedTabId]));
  otherTabIds.forEach(tabId => store.dispatch(setTabPinned(tabId, true)));

  pressUndo();

  expect(selectTabs(store.getState())[2]).toMatchObject({ title: 'A', pinned: false });
});

test('Undo keeps a restricted tab restricted', async () => {
  const { value } = await store.dispatch(openUrl('https://a.example/', 'newTab', { isRestricted: true }));
  store.dispatch(closeTabsWithUndo([value.tabId]));

  pressUndo();

  expect(selectIsTabRestricted(store.getState(), value.tabId)).toBe(true);
});

test('closing a blank tab offers no Undo', () => {
  store.dispatch(closeTabsWithUndo([selectActiveTab(store.getState()).id]));

  expect(selectActiveToast(store.getState())).toBeNull();
});

test('the toast shortens a long title', async () => {
  const [tabId] = await openTabs(['A']);
  store.dispatch(tabUpdated({ tabId, title: 'a'.repeat(300) }));

  store.dispatch(closeTabsWithUndo([tabId]));

  expect(selectActiveToast(store.getState()).message).toContain('a…');
});
