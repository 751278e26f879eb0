import { changeAgentSettings } from '../../src/redux/agent/agentSlice';
import { addBookmark, deleteItems, editBookmark } from '../../src/redux/library/itemThunks';
import { ruleAdded } from '../../src/redux/routing/routingSlice';
import { tabActivated, tabUpdated } from '../../src/redux/tabs/tabsSlice';
import { findFolderLocation, getLibraryTree } from '../support/libraryFixtures';
import { launchPhoneWithAgent } from './agentPhone';

const RAIL = 'https://rail.example/';
const OVEN = 'https://oven.example/';

function launchWithContent() {
  return launchPhoneWithAgent({ profiles: { Work: [{ Health: [{ Plans: ['Marathon'] }] }] }, tabUrls: [RAIL, OVEN] });
}

describe('Allow does nothing', () => {
  const deleteHealth = phone => phone.callTool('delete_bookmarks', { ids: [phone.getItemId('Health')] });
  const closeRail = phone => phone.callTool('close_tab', { tabId: phone.getTabId(RAIL) });
  const goToRadio = phone => phone.callTool('navigate_tab', { url: 'https://radio.example/' });

  test.each([
    [
      'its scope was turned off',
      deleteHealth,
      () => changeAgentSettings({ scopes: { tabs: true, navigation: true, bookmarks: false } }),
      'scopeOff',
    ],
    ['its profile was withdrawn', deleteHealth, () => changeAgentSettings({ profileIds: [] }), 'itemNotFound'],
    ['the folder was deleted', deleteHealth, phone => deleteItems([phone.getItemId('Health')]), 'itemNotFound'],
    [
      'the folder gained a bookmark',
      deleteHealth,
      ({ store }) => addBookmark({ destination: findFolderLocation(store, 'Plans'), title: 'New', url: RAIL }),
      'targetChanged',
    ],
    [
      'a bookmark in the folder got another URL',
      deleteHealth,
      phone => editBookmark({ bookmarkId: phone.getItemId('Marathon'), url: RAIL }),
      'targetChanged',
    ],
    [
      'the tab went to another page',
      closeRail,
      phone => tabUpdated({ tabId: phone.getTabId(RAIL), url: `${RAIL}checkout` }),
      'targetChanged',
    ],
    ['another tab became the active one', goToRadio, phone => tabActivated(phone.getTabId(RAIL)), 'targetChanged'],
    [
      'a routing rule was added for the host',
      goToRadio,
      () => ruleAdded({ id: 'rule', pattern: 'radio.example', target: 'external' }),
      'targetChanged',
    ],
  ])('if %s meanwhile', async (_description, startCall, createChange, expectedError) => {
    const phone = await launchWithContent();
    const call = startCall(phone);
    await phone.waitForPromptCount(1);
    phone.store.dispatch(createChange(phone));
    const expectedContent = [getLibraryTree(phone.store), phone.listTabUrls()];

    await phone.answerPrompt(true);

    expect(await call).toMatchObject({ error: expectedError });
    expect([getLibraryTree(phone.store), phone.listTabUrls()]).toEqual(expectedContent);
    expect(phone.getToast().message).toBe('That changed while you decided, so nothing was done.');
  });
});

test('Allow still closes a tab whose page only changed its title', async () => {
  const phone = await launchWithContent();
  const tabId = phone.getTabId(RAIL);
  const call = phone.callTool('close_tab', { tabId });
  await phone.waitForPromptCount(1);
  phone.store.dispatch(tabUpdated({ tabId, title: '(1) Inbox' }));

  await Promise.all([call, phone.answerPrompt(true)]);

  expect(phone.listTabUrls()).toEqual([OVEN]);
});
