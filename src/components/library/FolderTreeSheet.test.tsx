import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createFolderChain,
  createStoreWithLibrary,
  findFolderLocation,
  findItemIds,
  getLibraryTree,
  seedProfile,
} from '../../../tests/support/libraryFixtures';
import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { pressButton } from '../../../tests/support/screenActions';
import { getRootLocation } from '../../domain/library/profiles';
import { deleteItems } from '../../redux/library/itemThunks';
import { FolderTreeSheet } from './FolderTreeSheet';

jest.useFakeTimers();

function renderSheet(store, props = {}) {
  const onSelect = jest.fn();
  renderWithProviders(
    <FolderTreeSheet currentLocation={getRootLocation('Work')} onSelect={onSelect} onClose={jest.fn()} {...props} />,
    { store },
  );
  return onSelect;
}

async function createFolder(name) {
  await pressButton('New folder');
  fireEvent.changeText(screen.getByLabelText('Folder name'), name);
  await pressButton('Create');
}

describe('jumping to a folder', () => {
  test('a search result names its source and profile', () => {
    renderSheet(createStoreWithLibrary([{ News: [] }]));

    fireEvent.changeText(screen.getByRole('searchbox'), 'news');

    expect(screen.getByRole('button', { name: 'News' })).toHaveTextContent(/Chrome · Work/);
  });

  test('one tap selects a folder of another profile', async () => {
    const store = createStoreWithLibrary([]);
    seedProfile(store, [{ Recipes: [] }], 'Home');
    const onSelect = renderSheet(store);

    await pressButton('Expand Home');
    await pressButton('Recipes');

    expect(onSelect).toHaveBeenCalledWith(findFolderLocation(store, 'Recipes'));
  });

  test('the tree opens expanded to the current folder', () => {
    const store = createStoreWithLibrary(createFolderChain(3));

    renderSheet(store, { currentLocation: findFolderLocation(store, 'Level 3') });

    expect(screen.getByRole('button', { name: 'Level 3' })).toBeSelected();
  });

  test('a search result shows its path', () => {
    renderSheet(createStoreWithLibrary(createFolderChain(64)));

    fireEvent.changeText(screen.getByLabelText('Find a folder'), '64');

    expect(screen.getByRole('button', { name: 'Level 64' })).toHaveTextContent(/Work › … › Level 62 › Level 63/);
  });

  test('a search without results says so', () => {
    renderSheet(createStoreWithLibrary([{ News: [] }]));

    fireEvent.changeText(screen.getByLabelText('Find a folder'), 'recipes');

    expect(screen.getByText('No folders found')).toBeOnTheScreen();
  });

  test('only the first rows of 3,000 folders are mounted', () => {
    const folders = Array.from({ length: 3000 }, (_, index) => ({ [`Folder ${index}`]: [] }));

    renderSheet(createStoreWithLibrary(folders));

    expect(screen.getAllByText(/^Folder \d+$/).length).toBeLessThan(100);
  });
});

describe('choosing a destination', () => {
  const confirmLabel = 'Move here';

  test('the confirm button selects the marked folder', async () => {
    const store = createStoreWithLibrary([{ News: [] }]);
    const onSelect = renderSheet(store, { confirmLabel });

    fireEvent.press(screen.getByRole('radio', { name: 'News' }));
    await pressButton(confirmLabel);

    expect(onSelect.mock.calls).toEqual([[findFolderLocation(store, 'News')]]);
  });

  test('a moved folder and its subfolders are disabled', async () => {
    const store = createStoreWithLibrary([{ News: [{ Local: [] }] }, { Art: [] }]);
    renderSheet(store, { confirmLabel, movedItemIds: findItemIds(store, ['News']) });

    await pressButton('Expand News');

    expect(screen.getByRole('radio', { name: 'News' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Local' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Art' })).toBeEnabled();
  });

  test('a marked folder that is deleted meanwhile cannot be confirmed', () => {
    const store = createStoreWithLibrary([{ News: [] }]);
    renderSheet(store, { confirmLabel, currentLocation: findFolderLocation(store, 'News') });

    act(() => {
      store.dispatch(deleteItems(findItemIds(store, ['News'])));
    });

    expect(screen.getByRole('button', { name: confirmLabel })).toBeDisabled();
  });

  test('a new folder is created in the marked folder and becomes the destination', async () => {
    const store = createStoreWithLibrary([{ News: [] }]);
    renderSheet(store, { confirmLabel, currentLocation: findFolderLocation(store, 'News') });

    await createFolder('Local');

    expect(getLibraryTree(store)).toEqual([{ News: [{ Local: [] }] }]);
    expect(screen.getByRole('radio', { name: 'Local' })).toBeChecked();
  });

  test('a new folder below level 64 is refused with the limit', async () => {
    const store = createStoreWithLibrary(createFolderChain(64));
    renderSheet(store, { confirmLabel, currentLocation: findFolderLocation(store, 'Level 64') });

    await createFolder('Level 65');

    expect(screen.getByText('Folders can be at most 64 levels deep.')).toBeOnTheScreen();
  });
});
