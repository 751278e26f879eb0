import { MAX_TOMBSTONE_COUNT } from '../../src/domain/versionedList';
import { pageUsed, selectLivePages } from '../../src/redux/pages/pagesSlice';
import { navigationRequested, selectActiveTab, tabActivated, tabUpdated } from '../../src/redux/tabs/tabsSlice';
import { addTab, closeTab, moveTab, setTabPinned } from '../../src/redux/tabs/tabThunks';
import { createProPhones, getConfigDocuments, waitForUploads } from './configPhones';
import { installFakeTimers } from './testPhones';

installFakeTimers();

/** Returns two phones that both have the tab `news`. It is active only on `phone`. */
async function createPhonesWithTab() {
  const phones = await createProPhones();
  const tabId = await phones.phone.openTab('news');
  await waitForUploads();
  return { ...phones, tabId };
}

test('a tab arrives in the background', async () => {
  const { otherPhone } = await createPhonesWithTab();

  expect(otherPhone.listTabs()).toMatchObject([{ url: 'https://news.example/', background: true }]);
  expect(selectActiveTab(otherPhone.store.getState()).url).toBe('');
});

test('phones that opened tabs apart end with all of them, in one order', async () => {
  const { phone, otherPhone } = await createProPhones();
  await otherPhone.setOnline(false);
  await otherPhone.openTab('mail');
  await phone.openTab('news');
  await waitForUploads();

  await otherPhone.setOnline(true);
  await waitForUploads();

  expect(phone.listTabTitles().sort()).toEqual(['mail', 'news']);
  expect(otherPhone.listTabTitles()).toEqual(phone.listTabTitles());
});

test('pins and the order reach the other phone', async () => {
  const { phone, otherPhone, tabId } = await createPhonesWithTab();

  await phone.dispatch(moveTab(await phone.openTab('mail'), tabId));
  await phone.dispatch(setTabPinned(await phone.openTab('maps'), true));
  await waitForUploads();

  expect(otherPhone.listTabTitles()).toEqual(['maps', 'mail', 'news']);
});

test('a pin reaches the tab being read', async () => {
  const { phone, otherPhone, tabId } = await createPhonesWithTab();

  await otherPhone.dispatch(setTabPinned(tabId, true));
  await waitForUploads();

  expect(selectActiveTab(phone.store.getState())).toMatchObject({ id: tabId, pinned: true, background: false });
});

test('blank tabs, open or closed, write nothing', async () => {
  const { server, phone } = await createProPhones();

  await phone.dispatch(addTab());
  await phone.dispatch(closeTab((await phone.dispatch(addTab())).value));
  await waitForUploads();

  expect(getConfigDocuments(server)).toEqual({});
});

test.each([
  ['is closed', tabId => closeTab(tabId)],
  ['goes back to blank', tabId => navigationRequested({ tabId, url: '', title: '' })],
])('a tab that %s leaves no URL on the server or the other phone', async (_name, createAction) => {
  const { server, phone, otherPhone, tabId } = await createPhonesWithTab();

  await phone.dispatch(createAction(tabId));
  await waitForUploads();

  expect(getConfigDocuments(server).tabs.entries).toEqual([
    { id: tabId, updatedAt: expect.any(Number), deleted: true },
  ]);
  expect(otherPhone.listTabs()).toEqual([]);
});

test('a tab that another phone closes releases its page', async () => {
  const { phone, otherPhone, tabId } = await createPhonesWithTab();
  await otherPhone.dispatch(pageUsed({ tabId, url: 'https://news.example/', viewId: 'view', isShown: false }));

  await phone.dispatch(closeTab(tabId));
  await waitForUploads();

  expect(selectLivePages(otherPhone.store.getState())).toEqual([]);
});

describe.each([
  ['closes', tabId => closeTab(tabId), []],
  ['navigates', tabId => navigationRequested({ tabId, url: 'https://sport.example/', title: 'sport' }), ['sport']],
])('when another phone %s the tab being read', (_name, createAction, expectedTitles) => {
  let phone;
  let readingPhone;

  beforeEach(async () => {
    const phones = await createPhonesWithTab();
    ({ phone, otherPhone: readingPhone } = phones);
    await readingPhone.dispatch(tabActivated(phones.tabId));
    await phone.dispatch(createAction(phones.tabId));
    await phone.dispatch(addTab());
    await waitForUploads();
  });

  test('the tab stays as it is, without undoing the change on the other phone', () => {
    expect(selectActiveTab(readingPhone.store.getState()).url).toBe('https://news.example/');
    expect(phone.listTabTitles()).toEqual(expectedTitles);
  });

  test('the change applies once the user leaves the tab', async () => {
    await readingPhone.dispatch(addTab());

    expect(readingPhone.listTabTitles()).toEqual(expectedTitles);
  });

  test('a page that changes its own title does not undo the change', async () => {
    const { id: tabId, url } = selectActiveTab(readingPhone.store.getState());

    await readingPhone.dispatch(tabUpdated({ tabId, url, title: '(3) news' }));
    await waitForUploads();

    expect(phone.listTabTitles()).toEqual(expectedTitles);
  });
});

test('a phone that was offline does not bring a closed tab back', async () => {
  const { phone, otherPhone, tabId } = await createPhonesWithTab();
  await otherPhone.setOnline(false);
  await phone.dispatch(closeTab(tabId));
  await waitForUploads();

  await otherPhone.setOnline(true);
  await waitForUploads();

  expect([phone.listTabs(), otherPhone.listTabs()]).toEqual([[], []]);
});

test('a closed tab stays closed after the server has dropped its deletion', async () => {
  const { server, uid, phone, otherPhone, tabId } = await createPhonesWithTab();
  await otherPhone.setOnline(false);
  const { tabs } = getConfigDocuments(server);
  const laterDeletions = Array.from({ length: MAX_TOMBSTONE_COUNT }, (_, index) => ({
    id: `closed-${index}`,
    updatedAt: Date.now() + 1,
    deleted: true,
  }));
  server.config.setDocument(uid, 'tabs', { ...tabs, entries: [...tabs.entries, ...laterDeletions] });
  await phone.dispatch(closeTab(tabId));
  await waitForUploads();
  await phone.setOnline(false);

  await otherPhone.setOnline(true);
  await waitForUploads();

  expect(getConfigDocuments(server).tabs.entries).toEqual(laterDeletions);
});
