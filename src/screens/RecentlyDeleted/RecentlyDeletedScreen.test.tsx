import { act, fireEvent, screen } from '@testing-library/react-native';
import { createBookmarkHtml } from '../../../tests/support/bookmarkFiles';
import { createTestServices } from '../../../tests/support/createTestServices';
import { launchTestStore, waitUntilSaved } from '../../../tests/support/createTestStore';
import { importHtml } from '../../../tests/support/importSteps';
import {
  createStoreWithLibrary,
  findItemIds,
  getLibraryTree,
  seedProfile,
} from '../../../tests/support/libraryFixtures';
import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { pressButton, pressDialogButton } from '../../../tests/support/screenActions';
import { deleteItems } from '../../redux/library/itemThunks';
import { accountSwitched } from '../../redux/library/librarySlice';
import { deleteProfile } from '../../redux/library/profileThunks';
import { changeSettings } from '../../redux/settings/settingsSlice';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';

jest.useFakeTimers();

function renderScreen(store) {
  return renderWithProviders(<RecentlyDeletedScreen />, { store }).store;
}

function renderAfterDelete(tree, deletedTitles) {
  const store = createStoreWithLibrary(tree);
  store.dispatch(deleteItems(findItemIds(store, deletedTitles)));
  return renderScreen(store);
}

async function renderAfterReplaceAndRelaunch(oldTitles, newTitles) {
  const services = createTestServices();
  const store = await launchTestStore(services);
  seedProfile(store, [{ News: oldTitles }]);
  await importHtml({ store, services }, createBookmarkHtml([{ News: newTitles }]), { mode: 'replace' });
  await waitUntilSaved(store);
  return renderScreen(await launchTestStore(services));
}

async function restoreWithButton(name) {
  await pressButton(name);
  await screen.findByText(/^Restored/);
}

test('the empty screen says what it is for', () => {
  renderScreen(createStoreWithLibrary(['Alpha']));

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('Restore all brings back everything that one change deleted', async () => {
  const store = renderAfterDelete([{ News: ['Alpha'] }, 'Beta', 'Gamma'], ['News', 'Gamma']);

  await restoreWithButton(/^Restore all/);

  expect(getLibraryTree(store)).toEqual([{ News: ['Alpha'] }, 'Beta', 'Gamma']);
});

test('a deleted profile is restored from one row', async () => {
  const store = createStoreWithLibrary([{ News: ['Alpha'] }]);
  store.dispatch(deleteProfile('Work'));
  renderScreen(store);

  await restoreWithButton('Restore Work');

  expect(getLibraryTree(store, 'Work')).toEqual([{ News: ['Alpha'] }]);
});

test('search finds a bookmark inside a deleted folder by its URL', () => {
  renderAfterDelete([{ News: ['Alpha', ['Beta', 'https://rail.example/']] }], ['News']);

  fireEvent.changeText(screen.getByLabelText('Search deleted items'), 'RAIL');

  expect(screen.getByRole('button', { name: /^Restore/ })).toHaveAccessibleName('Restore Beta');
});

test('an opened folder keeps listing its other bookmarks after one is restored', async () => {
  renderAfterDelete([{ News: [{ Local: ['Alpha', 'Beta'] }] }], ['News']);
  await pressButton('News');
  await pressButton('Local');

  await restoreWithButton('Restore Alpha');

  expect(screen.getByRole('heading', { name: 'Local' })).toBeOnTheScreen();
  expect(screen.getByText('Beta')).toBeOnTheScreen();
  expect(screen.queryByText('Alpha')).not.toBeOnTheScreen();
});

test('the origin of a group follows a language change', () => {
  const store = renderAfterDelete(['Alpha'], ['Alpha']);

  act(() => store.dispatch(changeSettings({ language: 'ar' })));

  expect(screen.queryByText(/From/)).not.toBeOnTheScreen();
});

describe('permanent deletion', () => {
  test('a bookmark inside a deleted folder is erased from its menu', async () => {
    renderAfterDelete([{ News: ['Alpha', 'Beta'] }], ['News']);
    await pressButton('News');
    await pressButton('Alpha');
    await pressDialogButton('Alpha', 'Delete permanently');

    await pressDialogButton('Delete permanently?', 'Delete');

    expect(screen.getByText('Beta')).toBeOnTheScreen();
    expect(screen.queryByText('Alpha')).not.toBeOnTheScreen();
  });

  test('during a search, a group erases only its matches', async () => {
    renderAfterDelete(['Alpha', 'Beta'], ['Alpha', 'Beta']);
    fireEvent.changeText(screen.getByLabelText('Search deleted items'), 'beta');
    await pressButton(/^Delete permanently/);

    await pressDialogButton('Delete permanently?', 'Delete');

    expect(screen.getByText('Permanently deleted 1 bookmark')).toBeOnTheScreen();
  });

  test('Delete all leaves nothing to restore', async () => {
    renderAfterDelete([{ News: ['Alpha'] }, 'Beta'], ['News', 'Beta']);
    await pressButton('Delete all');

    await pressDialogButton('Delete all permanently?', 'Delete');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('the question counts a match inside a matching folder once', async () => {
    renderAfterDelete([{ News: ['Local news', 'Weather'] }], ['News']);
    fireEvent.changeText(screen.getByLabelText('Search deleted items'), 'news');

    await pressButton(/^Delete permanently/);

    expect(screen.getByText(/That includes 2 bookmarks/)).toBeOnTheScreen();
  });

  test('a signed-out phone that has synced is told about the copy on the server', async () => {
    const store = renderAfterDelete(['Alpha'], ['Alpha']);
    act(() => store.dispatch(accountSwitched({ accountId: 'uid', choice: 'add' })));

    await pressButton('Delete all');

    expect(screen.getByText(/server keeps a copy/)).toBeOnTheScreen();
  });

  test('a phone that has never synced is told nothing about a server', async () => {
    renderAfterDelete(['Alpha'], ['Alpha']);

    await pressButton('Delete all');

    expect(screen.queryByText(/server/)).not.toBeOnTheScreen();
  });
});

describe('after a Replace and a relaunch', () => {
  test('Revert returns the profile to its earlier version', async () => {
    const store = await renderAfterReplaceAndRelaunch(['Alpha', 'Beta'], ['Alpha', 'Gamma']);
    await pressButton('Revert');

    await pressDialogButton('Revert to this version?', 'Revert');

    expect(getLibraryTree(store)).toEqual([{ News: ['Alpha', 'Beta'] }]);
  });

  test('the missing bookmarks return to the imported folder, without duplicates', async () => {
    const store = await renderAfterReplaceAndRelaunch(['Alpha', 'Beta', 'Gamma'], ['Alpha']);
    await pressButton('Restore News');

    await restoreWithButton('Restore 2 missing');

    expect(getLibraryTree(store)).toEqual([{ News: ['Alpha', 'Beta', 'Gamma'] }]);
  });

  test('the whole old folder can be restored beside the imported one', async () => {
    const store = await renderAfterReplaceAndRelaunch(['Alpha', 'Beta'], ['Alpha']);
    await pressButton('Restore News');

    await restoreWithButton('Restore all 2');

    expect(getLibraryTree(store)).toEqual(expect.arrayContaining([{ News: ['Alpha', 'Beta'] }, { News: ['Alpha'] }]));
  });

  test('cancelling the question about duplicates restores nothing', async () => {
    const store = await renderAfterReplaceAndRelaunch(['Alpha', 'Beta'], ['Alpha']);
    await pressButton('Restore News');

    await pressButton('Cancel');

    expect(getLibraryTree(store)).toEqual([{ News: ['Alpha'] }]);
  });
});
