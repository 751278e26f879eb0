import { MAX_FOLDER_DEPTH } from '../../src/domain/library/limits';
import { createFolderChain, findItemByTitle, getLibraryTree } from '../support/libraryFixtures';
import { launchPhoneWithAgent } from './agentPhone';

const WORK = ['Handbook', { Health: ['Running', { Plans: ['Marathon'] }] }];

function launchWithLibrary(tree = WORK) {
  return launchPhoneWithAgent({ profiles: { Work: tree } });
}

function listTitles({ items }) {
  return items.map(item => item.title);
}

test('list_profiles names and counts each profile', async () => {
  const phone = await launchWithLibrary();

  const { items } = await phone.callTool('list_profiles');

  expect(items).toEqual([{ id: 'Work', name: 'Work', browser: 'Chrome', bookmarkCount: 3 }]);
});

describe('list_bookmarks', () => {
  test('lists a folder with its path', async () => {
    const { callTool, getItemId } = await launchWithLibrary();
    const location = { profileId: 'Work', folderId: getItemId('Health') };
    const commonFields = { ...location, addedAt: expect.any(String) };

    expect(await callTool('list_bookmarks', location)).toEqual({
      path: [{ id: location.folderId, title: 'Health' }],
      items: [
        {
          type: 'bookmark',
          id: getItemId('Running'),
          title: 'Running',
          url: 'https://example.com/Running',
          ...commonFields,
        },
        { type: 'folder', id: getItemId('Plans'), title: 'Plans', bookmarkCount: 1, ...commonFields },
      ],
      totalCount: 2,
      nextOffset: null,
    });
  });

  test('gives the time at which an item was added, in ISO 8601', async () => {
    const phone = await launchWithLibrary(['Handbook']);

    const [item] = (await phone.callTool('list_bookmarks')).items;

    expect(item.addedAt).toBe(new Date(findItemByTitle(phone.store, 'Handbook').addedAt).toISOString());
  });

  test('lists a whole profile when recursive', async () => {
    const phone = await launchWithLibrary();

    const output = await phone.callTool('list_bookmarks', { recursive: true });

    expect(listTitles(output)).toEqual(['Handbook', 'Health', 'Running', 'Plans', 'Marathon']);
  });

  test('asks for a location when there are several profiles', async () => {
    const phone = await launchPhoneWithAgent({ profiles: { Work: [], Home: [] } });

    expect(await phone.callTool('list_bookmarks')).toMatchObject({ error: 'locationRequired' });
  });

  test('truncates and marks an overlong title and URL', async () => {
    const phone = await launchWithLibrary([['t'.repeat(4_000), `https://example.com/${'u'.repeat(60_000)}`]]);

    const [item] = (await phone.callTool('list_bookmarks')).items;

    expect([item.title.length, item.url.length, item.isTruncated]).toEqual([300, 2_048, true]);
  });
});

test('search_bookmarks ignores case and accents, and lists title matches first', async () => {
  const phone = await launchWithLibrary([['Menu', 'https://cafe.example/'], 'Other', 'Café guide']);

  expect(listTitles(await phone.callTool('search_bookmarks', { query: 'CAFE' }))).toEqual(['Café guide', 'Menu']);
});

test.each([
  ['list_bookmarks', {}],
  ['search_bookmarks', { query: 'page' }],
])('the pages of %s hold each bookmark once', async (name, input) => {
  const titles = Array.from({ length: 30 }, (_, index) => `Page ${index}`);
  const phone = await launchWithLibrary(titles);

  const firstPage = await phone.callTool(name, input);
  const secondPage = await phone.callTool(name, { ...input, offset: firstPage.nextOffset });

  expect([...listTitles(firstPage), ...listTitles(secondPage)]).toEqual(titles);
  expect(secondPage).toMatchObject({ totalCount: 30, nextOffset: null });
});

describe.each([
  {
    name: 'add_bookmark',
    createInput: getId => ({ url: 'yoga.example', title: 'Yoga', folderId: getId('Health') }),
    expectedTree: ['Handbook', { Health: ['Running', { Plans: ['Marathon'] }, 'Yoga'] }],
    expectedToast: 'An agent bookmarked “Yoga”',
  },
  {
    name: 'create_folder',
    createInput: () => ({ title: 'Travel', profileId: 'Work' }),
    expectedTree: [...WORK, { Travel: [] }],
    expectedToast: 'An agent created the folder “Travel”',
  },
  {
    name: 'update_bookmark',
    createInput: getId => ({ id: getId('Handbook'), title: 'Manual' }),
    expectedTree: ['Manual', WORK[1]],
    expectedToast: 'An agent edited “Handbook”',
  },
  {
    name: 'move_bookmarks',
    createInput: getId => ({ ids: [getId('Running'), getId('Plans')], folderId: null }),
    expectedTree: ['Handbook', { Health: [] }, 'Running', { Plans: ['Marathon'] }],
    expectedToast: 'An agent moved 2 items',
  },
  {
    name: 'delete_bookmarks',
    createInput: getId => ({ ids: [getId('Health')] }),
    expectedTree: ['Handbook'],
    expectedToast: 'An agent deleted 1 folder',
  },
])('$name', ({ name, createInput, expectedTree, expectedToast }) => {
  async function launchAndCall() {
    const phone = await launchWithLibrary();
    const approval = name === 'delete_bookmarks' && phone.answerPrompt(true);
    await Promise.all([phone.callTool(name, createInput(phone.getItemId)), approval]);
    return phone;
  }

  test('changes the library', async () => {
    const phone = await launchAndCall();

    expect(getLibraryTree(phone.store)).toEqual(expectedTree);
  });

  test('shows a toast whose Undo reverts the change', async () => {
    const phone = await launchAndCall();
    const toast = phone.getToast();

    toast.action.onPress();

    expect(toast.message).toBe(expectedToast);
    expect(getLibraryTree(phone.store)).toEqual(WORK);
  });
});

test('add_bookmark creates the first profile of an empty library', async () => {
  const phone = await launchPhoneWithAgent();

  await phone.callTool('add_bookmark', { url: 'yoga.example', title: 'Yoga' });

  expect(getLibraryTree(phone.store, 'My bookmarks')).toEqual(['Yoga']);
});

describe('update_bookmark', () => {
  test('returns the bookmark with its completed URL', async () => {
    const phone = await launchWithLibrary();

    const output = await phone.callTool('update_bookmark', { id: phone.getItemId('Handbook'), url: 'wiki.example' });

    expect(output).toMatchObject({ changedCount: 1, item: { title: 'Handbook', url: 'https://wiki.example' } });
  });

  test('renames a folder', async () => {
    const phone = await launchWithLibrary([{ Health: [] }]);

    await phone.callTool('update_bookmark', { id: phone.getItemId('Health'), title: 'Sport' });

    expect(getLibraryTree(phone.store)).toEqual([{ Sport: [] }]);
  });

  test('succeeds without a change if the bookmark is already as requested', async () => {
    const phone = await launchWithLibrary();

    const output = await phone.callTool('update_bookmark', { id: phone.getItemId('Handbook'), title: 'Handbook' });

    expect(output).toEqual({ changedCount: 0 });
  });
});

test.each([
  ['add_bookmark', 'invalidUrl', () => ({ url: 'data:text/html,a' })],
  ['add_bookmark', 'folderNotFound', getId => ({ url: 'a.example', folderId: getId('Handbook') })],
  ['create_folder', 'emptyName', () => ({ title: ' ' })],
  ['update_bookmark', 'invalidUrl', getId => ({ id: getId('Handbook'), url: '' })],
  ['update_bookmark', 'folderHasNoUrl', getId => ({ id: getId('Health'), url: 'a.example' })],
  ['move_bookmarks', 'folderIntoItself', getId => ({ ids: [getId('Health')], folderId: getId('Plans') })],
  ['delete_bookmarks', 'itemNotFound', getId => ({ ids: [getId('Handbook'), 'missing'] })],
])('%s fails with %s and changes nothing', async (name, error, createInput) => {
  const phone = await launchWithLibrary();

  const output = await phone.callTool(name, createInput(phone.getItemId));

  expect(output.error).toBe(error);
  expect(getLibraryTree(phone.store)).toEqual(WORK);
});

test('create_folder refuses to nest too deeply', async () => {
  const phone = await launchWithLibrary(createFolderChain(MAX_FOLDER_DEPTH));
  const folderId = phone.getItemId(`Level ${MAX_FOLDER_DEPTH}`);

  expect(await phone.callTool('create_folder', { title: 'Deeper', folderId })).toMatchObject({ error: 'tooDeep' });
});
