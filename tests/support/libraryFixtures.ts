import { getContentLocation } from '../../src/domain/library/folderTree';
import { EMPTY_LIBRARY, mergeRecords } from '../../src/domain/library/library';
import { ORDER_GAP } from '../../src/domain/library/ordering';
import { getRootLocation, listProfiles } from '../../src/domain/library/profiles';
import { concatRecordSets, isBookmark, partitionItems } from '../../src/domain/library/records';
import { listChildren, listDescendants } from '../../src/domain/library/tree';
import { createCurrentPlanContext } from '../../src/redux/library/changeThunks';
import { selectLibrary } from '../../src/redux/library/librarySelectors';
import { replicaLoaded } from '../../src/redux/library/librarySlice';
import { createTestStore } from './createTestStore';

// A tree literal lists a folder's children: a string is a bookmark's title, and `{ News: [...] }` is a folder.
// As input, `[title, url]` is a bookmark with that URL.

const FIXTURE_TIMESTAMP = Date.UTC(2026, 0, 1);

const ITEM_DEFAULTS = {
  profileId: 'Work',
  order: 0,
  addedAt: FIXTURE_TIMESTAMP,
  updatedAt: FIXTURE_TIMESTAMP,
  deleted: false,
};

export function createBookmarkRecord(id, fields = {}) {
  const url = `https://example.com/${encodeURIComponent(fields.title ?? id)}`;
  return { ...ITEM_DEFAULTS, id, folderId: null, title: id, url, ...fields };
}

export function createFolderRecord(id, fields = {}) {
  return { ...ITEM_DEFAULTS, id, parentId: null, title: id, ...fields };
}

export function createProfileRecord(id, fields = {}) {
  return {
    id,
    sourceId: 'chrome',
    name: id,
    createdAt: FIXTURE_TIMESTAMP,
    updatedAt: FIXTURE_TIMESTAMP,
    deleted: false,
    ...fields,
  };
}

/** Returns a library of `records`. It has the profile `Work` unless `records.profiles` is given. */
export function createLibrary(records) {
  return mergeRecords(EMPTY_LIBRARY, concatRecordSets([{ profiles: [createProfileRecord('Work')], ...records }]));
}

function createTreeItems(tree, profileId, folderId, context) {
  return tree.flatMap((node, index) => {
    const id = context.createRecordId();
    const fields = { profileId, order: (index + 1) * ORDER_GAP };
    if (typeof node === 'string') {
      return createBookmarkRecord(id, { ...fields, folderId, title: node });
    }
    if (Array.isArray(node)) {
      return createBookmarkRecord(id, { ...fields, folderId, title: node[0], url: node[1] });
    }
    const [[title, children]] = Object.entries(node);
    return [
      createFolderRecord(id, { ...fields, parentId: folderId, title }),
      ...createTreeItems(children, profileId, id, context),
    ];
  });
}

/** Adds a profile whose id and name are `profileName` to `store`, as if it had been stored before the launch. */
export function seedProfile(store, tree, profileName = 'Work', sourceId = 'chrome') {
  const { replica } = store.getState().library;
  const createdAt = FIXTURE_TIMESTAMP + listProfiles(replica.library).length;
  const library = mergeRecords(replica.library, {
    sources: [],
    profiles: [createProfileRecord(profileName, { sourceId, createdAt })],
    ...partitionItems(createTreeItems(tree, profileName, null, createCurrentPlanContext())),
  });
  store.dispatch(replicaLoaded({ ...replica, library, syncedLibrary: library }));
}

/** Returns a store with one profile, `Work`, that holds `tree`. */
export function createStoreWithLibrary(tree, services?) {
  const store = createTestStore(services);
  seedProfile(store, tree);
  return store;
}

export function getTreeLiteral(library, location = getRootLocation('Work')) {
  return listChildren(library, location).map(item =>
    isBookmark(item) ? item.title : { [item.title]: getTreeLiteral(library, getContentLocation(item)) },
  );
}

/** Returns the tree literal of the profile named `profileName`, or of the first profile. */
export function getLibraryTree(store, profileName?) {
  const library = selectLibrary(store.getState());
  const profile = listProfiles(library).find(({ name }) => profileName === undefined || name === profileName);
  return profile && getTreeLiteral(library, getRootLocation(profile.id));
}

export function listVisibleItems(store) {
  const library = selectLibrary(store.getState());
  return listProfiles(library).flatMap(profile => listDescendants(library, getRootLocation(profile.id)));
}

export function findItemByTitle(store, title) {
  const item = listVisibleItems(store).find(candidate => candidate.title === title);
  if (!item) {
    throw new Error(`No live item has the title "${title}"`);
  }
  return item;
}

export function findItemIds(store, titles) {
  return titles.map(title => findItemByTitle(store, title).id);
}

export function findFolderLocation(store, title) {
  return getContentLocation(findItemByTitle(store, title));
}

/** Returns a tree literal of nested folders, titled `Level 1` to `Level <depth>`. */
export function createFolderChain(depth, level = 1) {
  return level > depth ? [] : [{ [`Level ${level}`]: createFolderChain(depth, level + 1) }];
}

/** Returns a store whose library is `createLibrary(records)`. */
export function createStoreWithRecords(records) {
  const store = createTestStore();
  const library = createLibrary(records);
  store.dispatch(replicaLoaded({ ...store.getState().library.replica, library, syncedLibrary: library }));
  return store;
}
