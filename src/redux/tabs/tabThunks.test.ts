import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestStore, launchTestStore, waitUntilSaved } from '../../../tests/support/createTestStore';
import { setTier } from '../../../tests/support/setTier';
import { selectUpgradeRequest } from '../upgrade/upgradeSlice';
import { selectActiveTab, selectTabs, tabActivated } from './tabsSlice';
import { addTab, closeTab, moveTab, moveTabBy, setTabPinned } from './tabThunks';

function getTabIds(store) {
  return selectTabs(store.getState()).map(tab => tab.id);
}

function createStoreWithTabs(tabCount, tier = 'free') {
  const store = createTestStore();
  setTier(store, tier);
  for (let index = 1; index < tabCount; index++) {
    store.dispatch(addTab());
  }
  return { store, tabIds: getTabIds(store) };
}

test('a first launch has one blank tab', () => {
  expect(selectTabs(createTestStore().getState())).toMatchObject([{ url: '' }]);
});

test('tabs and the active tab return after a restart', async () => {
  const services = createTestServices();
  const store = await launchTestStore(services);
  store.dispatch(addTab({ url: 'https://example.com/', title: 'Example' }));
  await waitUntilSaved(store);

  const relaunchedStore = await launchTestStore(services);

  expect(relaunchedStore.getState().tabs).toEqual(store.getState().tabs);
});

test('a sixth tab on the free tier shows the Upgrade sheet instead', () => {
  const { store, tabIds } = createStoreWithTabs(5);

  store.dispatch(addTab({ url: 'https://example.com/' }));

  expect(getTabIds(store)).toEqual(tabIds);
  expect(selectUpgradeRequest(store.getState())).toEqual({ reason: 'tabLimit', url: 'https://example.com/' });
});

test('losing the paid tier keeps the tabs and blocks new ones', () => {
  const { store } = createStoreWithTabs(8, 'pro');

  setTier(store, 'free');

  expect(store.dispatch(addTab())).toEqual({ ok: false, error: 'tabLimit' });
  expect(getTabIds(store)).toHaveLength(8);
});

test.each([
  ['the next tab', 1, 2],
  ['the previous tab if it was the last', 2, 1],
])('closing the active tab activates %s', (_description, closedIndex, expectedIndex) => {
  const { store, tabIds } = createStoreWithTabs(3);
  store.dispatch(tabActivated(tabIds[closedIndex]));

  store.dispatch(closeTab(tabIds[closedIndex]));

  expect(selectActiveTab(store.getState()).id).toBe(tabIds[expectedIndex]);
});

test('closing the only tab leaves a new blank tab', () => {
  const { store, tabIds } = createStoreWithTabs(1);

  store.dispatch(closeTab(tabIds[0]));

  expect(selectTabs(store.getState())).toMatchObject([{ url: '' }]);
  expect(getTabIds(store)).not.toEqual(tabIds);
});

test('a pinned tab is listed first', () => {
  const { store, tabIds } = createStoreWithTabs(3);

  store.dispatch(setTabPinned(tabIds[2], true));

  expect(getTabIds(store)).toEqual([tabIds[2], tabIds[0], tabIds[1]]);
});

test('a third pin on the free tier shows the Upgrade sheet instead', () => {
  const { store, tabIds } = createStoreWithTabs(3);

  tabIds.forEach(tabId => store.dispatch(setTabPinned(tabId, true)));

  expect(selectTabs(store.getState()).map(tab => tab.pinned)).toEqual([true, true, false]);
  expect(selectUpgradeRequest(store.getState())).toEqual({ reason: 'pinLimit' });
});

test('the paid tier reorders tabs', () => {
  const { store, tabIds } = createStoreWithTabs(3, 'pro');

  store.dispatch(moveTab(tabIds[0], tabIds[2]));

  expect(getTabIds(store)).toEqual([tabIds[1], tabIds[2], tabIds[0]]);
});

test('reordering on the free tier shows the Upgrade sheet instead', () => {
  const { store, tabIds } = createStoreWithTabs(3);

  store.dispatch(moveTab(tabIds[0], tabIds[2]));

  expect(getTabIds(store)).toEqual(tabIds);
  expect(selectUpgradeRequest(store.getState())).toEqual({ reason: 'tabReorder' });
});

test('the first unpinned tab cannot move before a pinned one', () => {
  const { store, tabIds } = createStoreWithTabs(3, 'pro');
  store.dispatch(setTabPinned(tabIds[0], true));

  store.dispatch(moveTabBy(selectTabs(store.getState())[1], -1));

  expect(getTabIds(store)).toEqual(tabIds);
});
