import {
  createBookmarkRecord,
  createFolderRecord,
  createLibrary,
  createProfileRecord,
} from '../../../tests/support/libraryFixtures';
import { listProfiles } from './profiles';
import { findSource } from './sources';

const deletedProfile = createProfileRecord('Work', { deleted: true });
const deletedSource = { id: 'arc', name: 'Arc', isCustom: true, updatedAt: 1, deleted: true };

test('a deleted profile with no live item is not listed', () => {
  const library = createLibrary({
    profiles: [deletedProfile],
    bookmarks: [createBookmarkRecord('Alpha', { deleted: true })],
  });

  expect(listProfiles(library)).toEqual([]);
});

test('a deleted profile that has a live bookmark is listed', () => {
  const library = createLibrary({ profiles: [deletedProfile], bookmarks: [createBookmarkRecord('Alpha')] });

  expect(listProfiles(library)).toEqual([deletedProfile]);
});

test('a missing profile that has a live folder is listed without a name', () => {
  const library = createLibrary({ profiles: [], folders: [createFolderRecord('News')] });

  expect(listProfiles(library)).toMatchObject([{ id: 'Work', name: '', sourceId: 'peekmark' }]);
});

test('a profile whose source is missing is listed under Peekmark', () => {
  const library = createLibrary({ profiles: [createProfileRecord('Work', { sourceId: 'arc' })] });

  expect(listProfiles(library)).toMatchObject([{ name: 'Work', sourceId: 'peekmark' }]);
});

test('a deleted source that has a live profile is listed', () => {
  const library = createLibrary({
    sources: [deletedSource],
    profiles: [createProfileRecord('Work', { sourceId: 'arc' })],
  });

  expect(findSource(library, 'arc')).toEqual(deletedSource);
});
