import { createTestStore } from '../../../tests/support/createTestStore';
import { createStoreWithLibrary, getLibraryTree, seedProfile } from '../../../tests/support/libraryFixtures';
import { selectProfiles, selectSources } from './librarySelectors';
import { addProfile, addSource, deleteProfile, deleteSource, renameProfile, renameSource } from './profileThunks';

function getCustomSourceNames(store) {
  return selectSources(store.getState())
    .filter(source => source.isCustom)
    .map(source => source.name);
}

function addCustomSource(store, name) {
  return store.dispatch(addSource({ name })).value.records.sources[0].id;
}

test('the app starts with no profile', () => {
  expect(selectProfiles(createTestStore().getState())).toEqual([]);
});

test('a source cannot have two profiles with one name', () => {
  const store = createStoreWithLibrary([]);

  expect(store.dispatch(addProfile({ sourceId: 'chrome', name: ' work' })).error).toBe('duplicateName');
});

test('two sources can each have a profile with one name', () => {
  const store = createStoreWithLibrary([]);

  store.dispatch(addProfile({ sourceId: 'firefox', name: 'Work' }));

  expect(selectProfiles(store.getState())).toMatchObject([{ sourceId: 'chrome' }, { sourceId: 'firefox' }]);
});

test('a renamed profile keeps its bookmarks', () => {
  const store = createStoreWithLibrary(['Alpha']);

  store.dispatch(renameProfile({ profileId: 'Work', name: 'Office' }));

  expect(getLibraryTree(store, 'Office')).toEqual(['Alpha']);
});

test('deleting a profile leaves the other profiles', () => {
  const store = createStoreWithLibrary([{ News: ['Alpha'] }]);
  seedProfile(store, ['Beta'], 'Home');

  store.dispatch(deleteProfile('Work'));

  expect(selectProfiles(store.getState())).toMatchObject([{ name: 'Home' }]);
});

test('a custom source can be renamed', () => {
  const store = createTestStore();
  const sourceId = addCustomSource(store, 'Arc');

  store.dispatch(renameSource({ sourceId, name: 'Vivaldi' }));

  expect(getCustomSourceNames(store)).toEqual(['Vivaldi']);
});

test('a custom source cannot take the name of a built-in one', () => {
  expect(createTestStore().dispatch(addSource({ name: 'chrome' })).error).toBe('duplicateName');
});

test('deleting a custom source deletes its profiles', () => {
  const store = createTestStore();
  const sourceId = addCustomSource(store, 'Arc');
  seedProfile(store, ['Alpha'], 'Home', sourceId);

  store.dispatch(deleteSource(sourceId));

  expect(getCustomSourceNames(store)).toEqual([]);
  expect(selectProfiles(store.getState())).toEqual([]);
});

test('a built-in source cannot be deleted', () => {
  expect(createTestStore().dispatch(deleteSource('chrome')).error).toBe('builtInSource');
});
