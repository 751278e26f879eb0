import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestStore } from '../../../tests/support/createTestStore';
import { ruleAdded } from '../routing/routingSlice';
import { openUrl } from './openUrl';
import { selectActiveTab, selectTabs } from './tabsSlice';

function getTabUrls(store) {
  return selectTabs(store.getState()).map(tab => tab.url);
}

test('a new tab reuses the active tab if that is blank', async () => {
  const store = createTestStore();

  await store.dispatch(openUrl('https://a.example/', 'newTab'));
  await store.dispatch(openUrl('https://b.example/', 'newTab'));

  expect(getTabUrls(store)).toEqual(['https://a.example/', 'https://b.example/']);
});

test('a background tab leaves the active tab as it is', async () => {
  const store = createTestStore();

  await store.dispatch(openUrl('https://a.example/', 'backgroundTab', { title: 'Link text' }));

  expect(selectActiveTab(store.getState()).url).toBe('');
  expect(selectTabs(store.getState())[1]).toMatchObject({ title: 'Link text', background: true });
});

test.each([
  ['a file URL', 'file:///notes.txt'],
  ['a data URL', 'data:text/html,page'],
  ['plain text', 'night trains'],
  ['a URL over the length limit', `https://a.example/${'x'.repeat(65_536)}`],
])('%s is refused', async (_description, url) => {
  expect(await createTestStore().dispatch(openUrl(url, 'currentTab'))).toEqual({ ok: false, error: 'invalidUrl' });
});

test('an unknown tab id is refused', async () => {
  const result = await createTestStore().dispatch(openUrl('https://a.example/', { tabId: 'closed' }));

  expect(result).toEqual({ ok: false, error: 'tabNotFound' });
});

test.each(['currentTab', 'newTab', 'backgroundTab'])('an external routing rule overrides %s', async target => {
  const services = createTestServices();
  const store = createTestStore(services);
  store.dispatch(ruleAdded({ id: 'rule', pattern: 'bank.example', target: 'external' }));

  await store.dispatch(openUrl('https://bank.example/login', target));

  expect(services.links.openInExternalBrowser).toHaveBeenCalledWith('https://bank.example/login');
  expect(getTabUrls(store)).toEqual(['']);
});

test('an external routing rule fails if the phone has no other browser', async () => {
  const services = createTestServices();
  services.links.openInExternalBrowser.mockResolvedValue(false);
  const store = createTestStore(services);
  store.dispatch(ruleAdded({ id: 'rule', pattern: '*', target: 'external' }));

  const result = await store.dispatch(openUrl('https://bank.example/', 'currentTab'));

  expect(result).toEqual({ ok: false, error: 'noExternalBrowser' });
});
