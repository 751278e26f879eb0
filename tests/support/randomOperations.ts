import fc from 'fast-check';
import { getContentLocation, listLiveFolders } from '../../src/domain/library/folderTree';
import { listAllRecords } from '../../src/domain/library/library';
import { getRootLocation, listProfiles } from '../../src/domain/library/profiles';
import { isBookmark } from '../../src/domain/library/records';
import { listSources } from '../../src/domain/library/sources';
import { planImport } from '../../src/domain/libraryImport/planImport';
import { createSuccess } from '../../src/domain/result';
import { runTask } from '../../src/domain/task';
import { createLibraryThunk } from '../../src/redux/library/changeThunks';
import * as itemThunks from '../../src/redux/library/itemThunks';
import { selectLibrary } from '../../src/redux/library/librarySelectors';
import * as profileThunks from '../../src/redux/library/profileThunks';
import { listVisibleItems } from './libraryFixtures';

/** Imports a file that has one folder, titled `title`, of `linkCount` links. */
export const importLinks = createLibraryThunk((library, { profile, mode, title, linkCount }, context) => {
  const folder = { kind: 'folder', parent: null, title, depth: 1 };
  const links = Array.from({ length: linkCount }, (_, index) => ({
    kind: 'link',
    parent: folder,
    title: `${title} ${index}`,
    url: `https://example.com/${title}/${index}`,
  }));
  const target = { source: { id: profile.sourceId }, profile: { id: profile.id } };
  const plan = runTask(planImport(library, { entries: [folder, ...links] }, { target, mode }, context));
  return plan.ok ? createSuccess(plan.value.change) : plan;
});

/** Turns the numbers of an operation into records of `store`. Where there is none, the id is one that no record has. */
function resolveArguments(store, { itemIndexes, index, title }) {
  function pickElement(elements, elementIndex = index) {
    return elements[elementIndex % elements.length] ?? { id: 'missing', profileId: 'missing', folderId: null };
  }
  const library = selectLibrary(store.getState());
  const items = listVisibleItems(store);
  const profiles = listProfiles(library);
  const folders = listLiveFolders(library);
  const deletedRecords = Object.values(listAllRecords(library)).flatMap(records =>
    records.filter(record => record.deleted),
  );
  return {
    title,
    count: index % 4,
    itemIds: itemIndexes.map(itemIndex => pickElement(items, itemIndex).id),
    deletedIds: itemIndexes.map(itemIndex => pickElement(deletedRecords, itemIndex).id),
    deletedAt: pickElement(deletedRecords).deletedAt,
    bookmarkId: pickElement(items.filter(isBookmark)).id,
    folderId: pickElement(folders).id,
    profile: pickElement(profiles),
    sourceId: pickElement(listSources(library).filter(source => source.isCustom || source.id === 'chrome')).id,
    destination: pickElement([...profiles.map(({ id }) => getRootLocation(id)), ...folders.map(getContentLocation)]),
  };
}

const THUNK_CREATORS = {
  addBookmark: ({ destination, title }) => itemThunks.addBookmark({ destination, title, url: `${title}.example` }),
  addFirstBookmark: ({ title }) =>
    itemThunks.addBookmark({ destination: { newProfileName: title }, title, url: 'example.com' }),
  editBookmark: ({ bookmarkId, title }) => itemThunks.editBookmark({ bookmarkId, title }),
  addFolder: ({ destination, title }) => itemThunks.addFolder({ destination, title }),
  renameFolder: ({ folderId, title }) => itemThunks.renameFolder({ folderId, title }),
  moveItems: ({ itemIds, destination }) => itemThunks.moveItems({ itemIds, destination }),
  copyItems: ({ itemIds, destination }) => itemThunks.copyItems({ itemIds, destination }),
  reorderItems: ({ itemIds, count }) => itemThunks.reorderItems({ itemIds, position: count }),
  deleteItems: ({ itemIds }) => itemThunks.deleteItems(itemIds),
  restoreRecords: ({ deletedIds }) => itemThunks.restoreRecords(deletedIds),
  eraseRecords: ({ deletedIds }) => itemThunks.eraseRecords(deletedIds),
  revertReplace: ({ deletedAt }) => itemThunks.revertReplace(deletedAt),
  importAdd: ({ profile, title, count }) => importLinks({ profile, title, mode: 'add', linkCount: count + 1 }),
  importReplace: ({ profile, title, count }) => importLinks({ profile, title, mode: 'replace', linkCount: count + 1 }),
  addProfile: ({ sourceId, title }) => profileThunks.addProfile({ sourceId, name: title }),
  renameProfile: ({ profile, title }) => profileThunks.renameProfile({ profileId: profile.id, name: title }),
  deleteProfile: ({ profile }) => profileThunks.deleteProfile(profile.id),
  addSource: ({ title }) => profileThunks.addSource({ name: title }),
  renameSource: ({ sourceId, title }) => profileThunks.renameSource({ sourceId, name: title }),
  deleteSource: ({ sourceId }) => profileThunks.deleteSource(sourceId),
};

/** A library operation as plain data that applies to any library, so that fast-check can shrink a failing sequence. */
export const operationArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(THUNK_CREATORS)),
  itemIndexes: fc.array(fc.nat(999), { minLength: 1, maxLength: 3 }),
  index: fc.nat(999),
  title: fc.nat(999).map(number => `title${number}`),
});

/** Returns the thunk's result. A refusal, such as a move of a folder into itself, changes nothing. */
export function applyOperation(store, operation) {
  return store.dispatch(THUNK_CREATORS[operation.name](resolveArguments(store, operation)));
}
