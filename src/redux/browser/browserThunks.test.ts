import { createTestStore } from '../../../tests/support/createTestStore';
import { openUrl } from '../tabs/openUrl';
import { selectActiveTab, selectTabs } from '../tabs/tabsSlice';
import { addTab, closeTab, setTabPinned } from '../tabs/tabThunks';
import { selectCanGoBack } from './browserSelectors';
import { goBackInActiveTab, switchToTab } from './browserThunks';

let store;

beforeEach(() => {
  store = createTestStore();
});

/** Returns the id of the tab that shows the page. */
async function openPage(title, target = 'newTab') {
  const result = await store.dispatch(openUrl(`https://${title}.example/`, target, { title }));
  return result.value.tabId;
}

function listTitles() {
  return selectTabs(store.getState()).map(tab => tab.title);
}

describe('Back from the first page of a tab', () => {
  test('returns to the blank tab that opened it', async () => {
    await openPage('Alpha', 'currentTabIfReplaceable');

    store.dispatch(goBackInActiveTab());

    expect(selectTabs(store.getState())).toMatchObject([{ url: '' }]);
  });

  test('closes a child tab and activates its opener', async () => {
    const openerTabId = await openPage('Alpha');
    await openPage('Beta', 'backgroundTab');
    await openPage('Gamma', 'childTab');

    store.dispatch(goBackInActiveTab());

    expect(listTitles()).toEqual(['Alpha', 'Beta']);
    expect(selectActiveTab(store.getState()).id).toBe(openerTabId);
  });

  test('is unavailable once the opener is closed', async () => {
    const openerTabId = await openPage('Alpha');
    await openPage('Beta', 'childTab');

    store.dispatch(closeTab(openerTabId));

    expect(selectCanGoBack(store.getState())).toBe(false);
  });

  test('is unavailable in a pinned tab', async () => {
    store.dispatch(setTabPinned(await openPage('Alpha', 'currentTabIfReplaceable'), true));

    expect(selectCanGoBack(store.getState())).toBe(false);
  });
});

test('switching to a suggested tab closes the blank tab that suggested it', async () => {
  const tabId = await openPage('Alpha');
  store.dispatch(addTab());

  store.dispatch(switchToTab(tabId));

  expect(listTitles()).toEqual(['Alpha']);
});
