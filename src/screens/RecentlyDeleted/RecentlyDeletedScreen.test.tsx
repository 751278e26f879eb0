import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../tests/support/createTestServices';
import { launchTestStore, waitUntilSaved } from '../../../tests/support/createTestStore';
import { createStoreWithLibrary, findItemIds, getLibraryTree } from '../../../tests/support/libraryFixtures';
import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { pressButton } from '../../../tests/support/screenActions';
import { parseBookmarkFile } from '../../domain/bookmarkHtml/parseBookmarkFile';
import { planImport } from '../../domain/libraryImport/planImport';
import { runTask } from '../../domain/task';
import { commitChange, createCurrentPlanContext } from '../../redux/library/changeThunks';
import { deleteItems } from '../../redux/library/itemThunks';
import { selectLibrary, selectProfiles } from '../../redux/library/librarySelectors';
import { addProfile, deleteProfile } from '../../redux/library/profileThunks';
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

/** Replaces the content of the first profile with a folder `News` that holds `titles`. */
function replaceProfile(store, titles) {
  const links = titles.map(title => `<DT><A HREF="https://example.com/${title}">${title}</A>`).join('');
  const html = `<!DOCTYPE NETSCAPE-Bookmark-file-1><DL><DT><H3>News</H3><DL>${links}</DL></DL>`;
  const file = runTask(parseBookmarkFile(new TextEncoder().encode(html))).value;
  const [profile] = selectProfiles(store.getState());
  const options = { target: { source: { id: profile.sourceId }, profile }, mode: 'replace', includesDuplicates: false };
  const plan = runTask(planImport(selectLibrary(store.getState()), file, options, createCurrentPlanContext())).value;
  store.dispatch(commitChange(plan.change));
}

async function renderAfterReplaceAndRelaunch(oldTitles, newTitles) {
  const services = createTestServices();
  const store = await launchTestStore(services);
  store.dispatch(addProfile({ sourceId: 'chrome', name: 'Work' }));
  replaceProfile(store, oldTitles);
  replaceProfile(store, newTitles);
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

describe('after a Replace and a relaunch', () => {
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
