import { createStoreWithLibrary, getLibraryTree, seedProfile } from '../../../tests/support/libraryFixtures';
import { undoLastChange } from '../library/changeThunks';
import { revertReplace } from '../library/itemThunks';
import { selectProfiles, selectSources } from '../library/librarySelectors';
import { addSource, mergeProfiles } from '../library/profileThunks';

const WORK_TREE = ['Alpha', { News: ['Beta'] }];
const HOME_TREE = [{ News: ['Alpha', 'Beta', 'Gamma'] }, { Travel: ['Delta'] }];
const MERGE = { keptProfileId: 'Work', removedProfileId: 'Home' };

function createStoreWithTwoProfiles() {
  const store = createStoreWithLibrary(WORK_TREE);
  seedProfile(store, HOME_TREE, 'Home');
  return store;
}

test('a merge joins folders by path and skips duplicates', () => {
  const store = createStoreWithTwoProfiles();

  store.dispatch(mergeProfiles(MERGE));

  expect(selectProfiles(store.getState())).toMatchObject([{ name: 'Work' }]);
  expect(getLibraryTree(store)).toEqual(['Alpha', { News: ['Beta', 'Gamma'] }, { Travel: ['Delta'] }]);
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
