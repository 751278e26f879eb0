import { act, fireEvent, screen } from '@testing-library/react-native';
import { findItemByTitle, findItemIds, getLibraryTree } from '../../../tests/support/libraryFixtures';
import { renderLibrary } from '../../../tests/support/renderLibrary';
import { fillField, listRowTitles, pressButton, pressButtons } from '../../../tests/support/screenActions';
import { deleteItems, editBookmark } from '../../redux/library/itemThunks';

jest.useFakeTimers();

function applyOutsideChange(store, thunk) {
  act(() => {
    store.dispatch(thunk);
  });
}

test('a first bookmark, typed as example.com, is saved in a new profile', async () => {
  const { store } = renderLibrary();

  await pressButton('Add a bookmark');
  fillField('Address', 'example.com');
  fillField('Title', 'Example');
  await pressButton('Save');

  expect(getLibraryTree(store, 'My bookmarks')).toEqual(['Example']);
  expect(findItemByTitle(store, 'Example').url).toBe('https://example.com');
});

test.each([
  ['', /Enter an address/],
  ['two words', /not a web address/],
  ['ftp://example.com', /start with http or https/],
])('the address "%s" is refused with an explanation', async (address, expectedError) => {
  const { store } = renderLibrary({ Work: [] });

  await pressButton('Add');
  fillField('Address', address);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(getLibraryTree(store)).toEqual([]);
});

test('an address that the profile already has names its folder', async () => {
  renderLibrary({ Work: [{ News: [['Alpha', 'https://alpha.example/']] }] });

  await pressButton('Add');
  fillField('Address', 'alpha.example');

  expect(screen.getByText('Already bookmarked in Chrome · Work › News.')).toBeOnTheScreen();
});

test.each(['First', 'Second'])(
  'the editor of %s, one of two duplicates, names the folder of the other',
  async title => {
    const url = 'https://alpha.example/';
    renderLibrary({
      Work: [
        ['First', url],
        ['Second', url],
      ],
    });

    await pressButtons(`Options for ${title}`, 'Edit');

    expect(screen.getByText('Already bookmarked in Chrome · Work.')).toBeOnTheScreen();
  },
);

test('an edit saves the title and the folder', async () => {
  const { store } = renderLibrary({ Work: ['Alpha', { News: [] }] });
  await pressButtons('Options for Alpha', 'Edit');

  fillField('Title', 'Edited');
  await pressButton('Folder · Work');
  fireEvent.press(screen.getByRole('radio', { name: /^News/ }));
  await pressButtons('Use this folder', 'Save');

  expect(getLibraryTree(store)).toEqual([{ News: ['Edited'] }]);
});

test('Back asks before it discards typed text', async () => {
  renderLibrary({ Work: ['Alpha'] });
  await pressButtons('Options for Alpha', 'Edit');
  fillField('Title', 'Edited');

  await pressButtons('Back', 'Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Edited');
});

test.each(['Back', 'Save'])('%s closes an unchanged form', async buttonName => {
  renderLibrary({ Work: ['Alpha'] });

  await pressButtons('Options for Alpha', 'Edit', buttonName);

  expect(screen.getByRole('button', { name: 'Nothing to undo' })).toBeOnTheScreen();
});

test('Delete bookmark returns to the list without it', async () => {
  renderLibrary({ Work: ['Alpha', 'Beta'] });

  await pressButtons('Options for Alpha', 'Edit', 'Delete bookmark');

  expect(listRowTitles()).toEqual(['Beta']);
});

test('saving a title keeps a URL that changed while the form was open', async () => {
  const { store } = renderLibrary({ Work: ['Alpha'] });
  const [bookmarkId] = findItemIds(store, ['Alpha']);
  await pressButtons('Options for Alpha', 'Edit');
  fillField('Title', 'Edited');
  applyOutsideChange(store, editBookmark({ bookmarkId, url: 'https://new.example/' }));

  await pressButton('Save');

  expect(findItemByTitle(store, 'Edited').url).toBe('https://new.example/');
});

test('a bookmark whose folder was deleted while the form was open is added again', async () => {
  const { store } = renderLibrary({ Work: [{ News: ['Alpha'] }] });
  await pressButtons('News', 'Options for Alpha', 'Edit');
  fillField('Title', 'Edited');
  applyOutsideChange(store, deleteItems(findItemIds(store, ['News'])));

  await pressButton('Save');

  expect(getLibraryTree(store)).toEqual(['Edited']);
});
