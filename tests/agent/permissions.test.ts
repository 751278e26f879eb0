import { selectLibrary } from '../../src/redux/library/librarySelectors';
import { launchPhoneWithAgent } from './agentPhone';

const ALL_SCOPES = { tabs: true, navigation: true, bookmarks: true };
const PAGE_URL = 'https://rail.example/';

test.each([
  ['list_tabs', 'tabs', {}],
  ['open_tab', 'tabs', { url: PAGE_URL }],
  ['activate_tab', 'tabs', { tabId: 'a' }],
  ['close_tab', 'tabs', { tabId: 'a' }],
  ['navigate_tab', 'navigation', { url: PAGE_URL }],
  ['reload_tab', 'navigation', {}],
  ['list_profiles', 'bookmarks', {}],
  ['list_bookmarks', 'bookmarks', {}],
  ['search_bookmarks', 'bookmarks', { query: 'a' }],
  ['add_bookmark', 'bookmarks', { url: PAGE_URL }],
  ['update_bookmark', 'bookmarks', { id: 'a' }],
  ['move_bookmarks', 'bookmarks', { ids: ['a'] }],
  ['create_folder', 'bookmarks', { title: 'a' }],
  ['delete_bookmarks', 'bookmarks', { ids: ['a'] }],
])('%s is denied without the %s scope', async (name, scope, input) => {
  const phone = await launchPhoneWithAgent({ settings: { scopes: { ...ALL_SCOPES, [scope]: false } } });

  expect(await phone.callTool(name, input)).toMatchObject({ error: 'scopeOff' });
  expect(phone.getLastRequest()).toMatchObject({ method: name, result: 'scopeOff' });
});

describe('with navigation but without tabs', () => {
  const options = { tabUrls: [PAGE_URL], settings: { scopes: { ...ALL_SCOPES, tabs: false } } };

  test('a result says nothing about the tab', async () => {
    const phone = await launchPhoneWithAgent(options);

    expect(await phone.callTool('reload_tab')).toEqual({ status: 'loaded' });
  });

  test('the id of an open tab looks like a missing one', async () => {
    const phone = await launchPhoneWithAgent(options);

    expect(await phone.callTool('reload_tab', { tabId: phone.getTabId(PAGE_URL) })).toMatchObject({
      error: 'tabNotFound',
    });
  });
});

describe('with one of two profiles permitted', () => {
  const options = {
    profiles: { Work: ['Work notes'], Home: [{ Diary: ['Home notes'] }] },
    settings: { profileIds: ['Work'] },
  };

  test.each([
    ['list_profiles', {}, { name: 'Work' }],
    ['list_bookmarks', { recursive: true }, { title: 'Work notes' }],
    ['search_bookmarks', { query: 'notes' }, { title: 'Work notes' }],
  ])('%s neither lists nor counts the other', async (name, input, expectedItem) => {
    const phone = await launchPhoneWithAgent(options);

    expect(await phone.callTool(name, input)).toMatchObject({ items: [expectedItem], totalCount: 1 });
  });

  test.each([
    ['list_bookmarks', 'profile', id => ({ profileId: id })],
    ['list_bookmarks', 'folder', id => ({ folderId: id })],
    ['list_bookmarks', 'folder', id => ({ profileId: 'Work', folderId: id })],
    ['list_bookmarks', 'profile', id => ({ profileId: 'Work', folderId: id })],
    ['search_bookmarks', 'profile', id => ({ query: 'notes', profileId: id })],
    ['add_bookmark', 'profile', id => ({ url: PAGE_URL, profileId: id })],
    ['add_bookmark', 'folder', id => ({ url: PAGE_URL, folderId: id })],
    ['create_folder', 'folder', id => ({ title: 'New', folderId: id })],
    ['update_bookmark', 'bookmark', id => ({ id, title: 'New' })],
    ['update_bookmark', 'folder', id => ({ id, url: PAGE_URL })],
    ['move_bookmarks', 'bookmark', id => ({ ids: [id], profileId: 'Work' })],
    ['move_bookmarks', 'profile', (id, permittedId) => ({ ids: [permittedId], profileId: id })],
    ['move_bookmarks', 'folder', (id, permittedId) => ({ ids: [permittedId], folderId: id })],
    ['delete_bookmarks', 'bookmark', (id, permittedId) => ({ ids: [permittedId, id] })],
    ['delete_bookmarks', 'folder', id => ({ ids: [id] })],
  ])('%s treats a forbidden %s as a missing one (case %#)', async (name, kind, createInput) => {
    const { store, callTool, getItemId } = await launchPhoneWithAgent(options);
    const forbiddenId = { profile: 'Home', folder: getItemId('Diary'), bookmark: getItemId('Home notes') }[kind];
    const library = selectLibrary(store.getState());

    const forbiddenOutput = await callTool(name, createInput(forbiddenId, getItemId('Work notes')));
    const missingOutput = await callTool(name, createInput('missing', getItemId('Work notes')));

    expect(forbiddenOutput.error).toMatch(/NotFound$/);
    expect(forbiddenOutput).toEqual(missingOutput);
    expect(selectLibrary(store.getState())).toBe(library);
  });
});

test('an agent with a choice of profiles cannot create a profile', async () => {
  const phone = await launchPhoneWithAgent({ settings: { profileIds: [] } });

  expect(await phone.callTool('add_bookmark', { url: PAGE_URL })).toMatchObject({ error: 'locationRequired' });
});
