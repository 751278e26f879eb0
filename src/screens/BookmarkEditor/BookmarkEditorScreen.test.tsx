import { act, fireEvent, screen } from '@testing-library/react-native';
import { findItemByTitle, findItemIds, getLibraryTree } from '../../../tests/support/libraryFixtures';
import { listRowTitles, pressButtons, renderLibrary } from '../../../tests/support/renderLibrary';
import { deleteItems, editBookmark } from '../../redux/library/itemThunks';

jest.useFakeTimers();

function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function applyOutsideChange(store, thunk) {
  act(() => {
    store.dispatch(thunk);
  });
}

test('a first bookmark, typed as example.com, is saved in a new profile', () => {
  const { store } = renderLibrary();

  pressButtons('Add a bookmark');
  fillField('Address', 'example.com');
  fillField('Title', 'Example');
  pressButtons('Save');

  expect(getLibraryTree(store, 'My bookmarks')).toEqual(['Example']);
  expect(findItemByTitle(store, 'Example').url).toBe('https://example.com');
});

test.each([
  ['', /Enter an address/],
  ['two words', /not a web address/],
  ['ftp://example.com', /start with http or https/],
])('the address "%s" is refused with an explanation', (address, expectedError) => {
  const { store } = renderLibrary({ Work: [] });

  pressButtons('Add');
  fillField('Address', address);
  pressButtons('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(getLibraryTree(store)).toEqual([]);
});

test('an address that the profile already has names its folder', () => {
  renderLibrary({ Work: [{ News: [['Alpha', 'https://alpha.example/']] }] });

  pressButtons('Add');
  fillField('Address', 'alpha.example');

  expect(screen.getByText('Already bookmarked in Work › News.')).toBeOnTheScreen();
});

test('an edit saves the title and the folder', () => {
  const { store } = renderLibrary({ Work: ['Alpha', { News: [] }] });
  pressButtons('Options for Alpha', 'Edit');

  fillField('Title', 'Edited');
  pressButtons('Folder · Work');
  fireEvent.press(screen.getByRole('radio', { name: /^News/ }));
  pressButtons('Use this folder', 'Save');

  expect(getLibraryTree(store)).toEqual([{ News: ['Edited'] }]);
});

test('Back asks before it discards typed text', () => {
  renderLibrary({ Work: ['Alpha'] });
  pressButtons('Options for Alpha', 'Edit');
  fillField('Title', 'Edited');

  pressButtons('Back', 'Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Edited');
});

test.each(['Back', 'Save'])('%s closes an unchanged form', buttonName => {
  renderLibrary({ Work: ['Alpha'] });

  pressButtons('Options for Alpha', 'Edit', buttonName);

  expect(screen.getByRole('button', { name: 'Nothing to undo' })).toBeOnTheScreen();
});

test('Delete bookmark returns to the list without it', () => {
  renderLibrary({ Work: ['Alpha', 'Beta'] });

  pressButtons('Options for Alpha', 'Edit', 'Delete bookmark');

  expect(listRowTitles()).toEqual(['Beta']);
});

test('saving a title keeps a URL that changed while the form was open', () => {
  const { store } = renderLibrary({ Work: ['Alpha'] });
  const [bookmarkId] = findItemIds(store, ['Alpha']);
  pressButtons('Options for Alpha', 'Edit');
  fillField('Title', 'Edited');
  applyOutsideChange(store, editBookmark({ bookmarkId, url: 'https://new.example/' }));

  pressButtons('Save');

  expect(findItemByTitle(store, 'Edited').url).toBe('https://new.example/');
});

test('a bookmark whose folder was deleted while the form was open is added again', () => {
  const { store } = renderLibrary({ Work: [{ News: ['Alpha'] }] });
  pressButtons('News', 'Options for Alpha', 'Edit');
  fillField('Title', 'Edited');
  applyOutsideChange(store, deleteItems(findItemIds(store, ['News'])));

  pressButtons('Save');

  expect(getLibraryTree(store)).toEqual(['Edited']);
});
