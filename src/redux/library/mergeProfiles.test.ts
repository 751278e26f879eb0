import {
  createFolderChain,
  createStoreWithLibrary,
  getLibraryTree,
  seedProfile,
} from '../../../tests/support/libraryFixtures';
import { MAX_FOLDER_DEPTH } from '../../domain/library/limits';
import { undoLastChange } from './changeThunks';
import { revertReplace } from './itemThunks';
import { selectProfiles, selectSources } from './librarySelectors';
import { addSource, mergeProfiles } from './profileThunks';

const WORK_TREE = ['Alpha', { News: ['Beta'] }];
const HOME_TREE = [{ News: ['Alpha', 'Beta', 'Gamma'] }, { Travel: ['Delta'] }];
const MERGE = { keptProfileId: 'Work', removedProfileId: 'Home' };

function createStoreWithTwoProfiles(workTree = WORK_TREE, homeTree = HOME_TREE) {
  const store = createStoreWithLibrary(workTree);
  seedProfile(store, homeTree, 'Home');
  return store;
}

function getMergedTree(workTree, homeTree) {
  const store = createStoreWithTwoProfiles(workTree, homeTree);
  store.dispatch(mergeProfiles(MERGE));
  return getLibraryTree(store, 'Work');
}

test('a merge leaves only the kept profile', () => {
  const store = createStoreWithTwoProfiles();

  store.dispatch(mergeProfiles(MERGE));

  expect(selectProfiles(store.getState())).toMatchObject([{ name: 'Work' }]);
});

test('a merge joins folders by path', () => {
  expect(getMergedTree([{ News: ['Alpha'] }], [{ News: ['Beta'] }])).toEqual([{ News: ['Alpha', 'Beta'] }]);
});

test('a merge of two equal profiles adds nothing', () => {
  expect(getMergedTree(HOME_TREE, HOME_TREE)).toEqual(HOME_TREE);
});

test('a merge keeps a bookmark whose URL the kept profile has in another folder', () => {
  expect(getMergedTree(['Alpha'], [{ News: ['Alpha'] }])).toEqual(['Alpha', { News: ['Alpha'] }]);
});

test('a merge keeps both titles of one URL', () => {
  expect(getMergedTree([['Old', 'https://a.example/']], [['New', 'https://a.example/']])).toEqual(['Old', 'New']);
});

test.each([
  ['repeated bookmarks', ['Alpha', 'Alpha', { News: ['Alpha'] }]],
  ['same-named folders', [{ News: ['Alpha'] }, { News: ['Beta'] }]],
  ['empty folders down to MAX_FOLDER_DEPTH', createFolderChain(MAX_FOLDER_DEPTH)],
])("a merge keeps the removed profile's %s", (_name, tree) => {
  expect(getMergedTree([], tree)).toEqual(tree);
});

test.each([
  ['Undo', () => undoLastChange()],
  ['Revert', change => revertReplace(change.records.profiles[0].deletedAt)],
])('%s returns both profiles to their state before a merge', (_name, createThunk) => {
  const store = createStoreWithTwoProfiles();
  const change = store.dispatch(mergeProfiles(MERGE)).value;

  store.dispatch(createThunk(change));

  expect([getLibraryTree(store, 'Work'), getLibraryTree(store, 'Home')]).toEqual([WORK_TREE, HOME_TREE]);
});

test.each([
  ['deletes a custom source that it leaves empty', ['Home'], false],
  ['keeps a custom source that has another profile', ['Home', 'School'], true],
])('a merge %s', (_name, profileNames, isSourceKept) => {
  const store = createStoreWithLibrary([]);
  const [source] = store.dispatch(addSource({ name: 'Arc' })).value.records.sources;
  profileNames.forEach(name => seedProfile(store, [], name, source.id));

  store.dispatch(mergeProfiles(MERGE));

  expect(selectSources(store.getState()).includes(source)).toBe(isSourceKept);
});

test.each(['Missing', 'Home'])('a merge of Home into %s is refused', keptProfileId => {
  const store = createStoreWithTwoProfiles();

  expect(store.dispatch(mergeProfiles({ ...MERGE, keptProfileId })).ok).toBe(false);
});
