import { fireEvent, screen } from '@testing-library/react-native';
import { getLibraryTree } from '../../../tests/support/libraryFixtures';
import { mockAndroidBack } from '../../../tests/support/mockAndroidBack';
import { renderLibrary } from '../../../tests/support/renderLibrary';
import { listRowTitles, pressButton, pressButtons } from '../../../tests/support/screenActions';

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

async function selectRows(...titles) {
  await pressButton('Select');
  titles.forEach(name => fireEvent.press(screen.getByRole('checkbox', { name })));
}

describe('navigation', () => {
  test('a folder counts the bookmarks of its subfolders', () => {
    renderLibrary({ Work: [{ News: ['Alpha', { Local: ['Beta'] }] }, 'Gamma'] });

    expect(screen.getByRole('button', { name: 'News' })).toHaveTextContent(/2 bookmarks/);
  });

  test('a breadcrumb opens its folder', async () => {
    renderLibrary({ Work: [{ News: ['Alpha', { Local: ['Beta'] }] }] });

    await pressButtons('News', 'Local', 'Go to News');

    expect(listRowTitles()).toEqual(['Alpha', 'Local']);
  });

  test.each([
    ['profile picker', /Switch profile/, 'radio'],
    ['folder tree', 'All folders', 'button'],
  ])('the %s opens another profile', async (_sheetName, buttonName, rowRole) => {
    renderLibrary({ Work: ['Alpha'], Home: ['Beta'] });

    await pressButtons(buttonName);
    fireEvent.press(screen.getByRole(rowRole, { name: /^Home/ }));

    expect(listRowTitles()).toEqual(['Beta']);
  });

  test('Android Back leaves multi-select, then search, then the folder', async () => {
    const pressBack = mockAndroidBack();
    renderLibrary({ Work: [{ News: ['Alpha', 'Beta'] }] });
    await pressButton('News');
    fireEvent.changeText(screen.getByRole('searchbox'), 'beta');
    fireEvent(screen.getByRole('button', { name: 'Beta' }), 'longPress');

    pressBack();
    expect(listRowTitles()).toEqual(['Beta']);
    pressBack();
    expect(listRowTitles()).toEqual(['Alpha', 'Beta']);
    pressBack();
    expect(listRowTitles()).toEqual(['News']);
  });
});

describe('one item', () => {
  test('a new folder is created in the open folder', async () => {
    const { store } = renderLibrary({ Work: [{ News: [] }] });

    await pressButtons('News', 'New folder');
    fireEvent.changeText(screen.getByLabelText('Folder name'), 'Local');
    await pressButton('Create');

    expect(getLibraryTree(store)).toEqual([{ News: [{ Local: [] }] }]);
  });

  test('a renamed folder shows its new name', async () => {
    renderLibrary({ Work: [{ News: [] }] });

    await pressButtons('Options for News', 'Rename');
    fireEvent.changeText(screen.getByLabelText('Folder name'), 'Press');
    await pressButton('Save');

    expect(listRowTitles()).toEqual(['Press']);
  });

  test.each([
    ['Move to top', ['Beta', 'Alpha', 'Gamma'], 'Reordered 1 bookmark'],
    ['Move to bottom', ['Alpha', 'Gamma', 'Beta'], 'Reordered 1 bookmark'],
    ['Delete', ['Alpha', 'Gamma'], 'Deleted 1 bookmark'],
  ])('%s updates the list and names the change', async (action, expectedTitles, expectedToast) => {
    renderLibrary({ Work: ['Alpha', 'Beta', 'Gamma'] });

    await pressButtons('Options for Beta', action);

    expect(listRowTitles()).toEqual(expectedTitles);
    expect(screen.getByText(expectedToast)).toBeOnTheScreen();
  });

  test('the undo button reverts the change that it names', async () => {
    renderLibrary({ Work: ['Alpha', 'Beta'] });

    await pressButtons('Options for Alpha', 'Delete', 'Undo “Delete 1 bookmark”');

    expect(listRowTitles()).toEqual(['Alpha', 'Beta']);
  });

  test.each([
    ['Copy link', 'copyText'],
    ['Share', 'shareText'],
  ])('%s passes the URL to sharing.%s', async (action, methodName) => {
    const { services } = renderLibrary({ Work: [['Alpha', 'https://alpha.example/a?b=1']] });

    await pressButtons('Options for Alpha', action);

    expect(services.sharing[methodName]).toHaveBeenCalledWith('https://alpha.example/a?b=1');
  });
});

describe('multi-select', () => {
  test.each([
    ['Move', ['Beta']],
    ['Copy', ['Alpha', 'Beta', 'News']],
  ])('%s transfers the selection to another profile', async (action, expectedTitles) => {
    const { store } = renderLibrary({ Work: ['Alpha', 'Beta', { News: ['Gamma'] }], Home: [] });
    await selectRows('News', 'Alpha');

    await pressButtons(action);
    fireEvent.press(screen.getByRole('radio', { name: /^Home/ }));
    await pressButtons(`${action} here`);

    expect(getLibraryTree(store, 'Home')).toEqual(['Alpha', { News: ['Gamma'] }]);
    expect(listRowTitles()).toEqual(expectedTitles);
  });

  test('Select all includes the rows that are not mounted', async () => {
    renderLibrary({ Work: Array.from({ length: 300 }, (_, index) => `Page ${index}`) });

    await pressButtons('Select', 'Select all', 'Delete');

    expect(screen.getByText('Deleted 300 bookmarks')).toBeOnTheScreen();
    expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
  });

  test('a screen reader moves a row without dragging', async () => {
    const { store } = renderLibrary({ Work: ['Alpha', 'Beta', 'Gamma'] });
    await pressButton('Select');

    fireEvent(screen.getByLabelText('Reorder Alpha'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });

    expect(getLibraryTree(store)).toEqual(['Beta', 'Alpha', 'Gamma']);
  });
});
