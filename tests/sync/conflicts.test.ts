import { moveItems } from '../../src/redux/library/itemThunks';
import { findFolderLocation, findItemIds } from '../support/libraryFixtures';
import { createSyncedPhones, installFakeTimers } from './testPhones';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

installFakeTimers();

/**
 * Edits `tree` on two phones that do not see each other's edit, and returns the tree that both end with.
 * The first edit is `intervalMs` older, but reaches the log last.
 */
async function mergeConcurrentEdits(tree, makeFirstEdit, makeSecondEdit, intervalMs = 1_000) {
  const { phone, otherPhone } = await createSyncedPhones(tree);
  await phone.setOnline(false);
  await makeFirstEdit(phone);
  await jest.advanceTimersByTimeAsync(intervalMs);
  await makeSecondEdit(otherPhone);
  await phone.setOnline(true);

  expect([phone.getStatus().kind, otherPhone.getStatus().kind]).toEqual(['synced', 'synced']);
  expect(phone.getTree()).toEqual(otherPhone.getTree());
  return phone.getTree();
}

function moveIntoFolder(phone, title, folderTitle) {
  const destination = findFolderLocation(phone.store, folderTitle);
  return phone.dispatch(moveItems({ itemIds: findItemIds(phone.store, [title]), destination }));
}

test('two phones edit one bookmark: the later edit wins', async () => {
  const tree = await mergeConcurrentEdits(
    ['Alpha'],
    phone => phone.renameBookmark('Alpha', 'Older'),
    phone => phone.renameBookmark('Alpha', 'Newer'),
  );

  expect(tree).toEqual(['Newer']);
});

test('two phones edit one bookmark in the same millisecond: both pick the same version', async () => {
  const tree = await mergeConcurrentEdits(
    ['Alpha'],
    phone => phone.renameBookmark('Alpha', 'Beta'),
    phone => phone.renameBookmark('Alpha', 'Gamma'),
    0,
  );

  expect(tree).toHaveLength(1);
});

test('two phones move one bookmark to different folders: it is shown once', async () => {
  const tree = await mergeConcurrentEdits(
    ['Alpha', { News: [] }, { Sports: [] }],
    phone => moveIntoFolder(phone, 'Alpha', 'News'),
    phone => moveIntoFolder(phone, 'Alpha', 'Sports'),
  );

  expect(tree).toEqual([{ News: [] }, { Sports: ['Alpha'] }]);
});

test('an older edit that arrives after a deletion does not bring the bookmark back', async () => {
  const tree = await mergeConcurrentEdits(
    ['Alpha'],
    phone => phone.renameBookmark('Alpha', 'Beta'),
    phone => phone.deleteItems(['Alpha']),
  );

  expect(tree).toEqual([]);
});

test('one phone deletes a folder while the other adds to it: the new bookmark is shown at the root', async () => {
  const tree = await mergeConcurrentEdits(
    [{ News: ['Alpha'] }],
    phone => phone.addBookmark('Beta', findFolderLocation(phone.store, 'News')),
    phone => phone.deleteItems(['News']),
  );

  expect(tree).toEqual(['Beta']);
});

test('each phone moves a folder into the other: both folders are shown at the root', async () => {
  const tree = await mergeConcurrentEdits(
    [{ News: ['Alpha', 'Beta'] }, { Sports: ['Gamma'] }],
    phone => moveIntoFolder(phone, 'News', 'Sports'),
    phone => moveIntoFolder(phone, 'Sports', 'News'),
  );

  expect(tree).toEqual([{ News: ['Alpha', 'Beta'] }, { Sports: ['Gamma'] }]);
});

test('both phones append to one folder: both bookmarks stay, in the same order', async () => {
  const [folder] = await mergeConcurrentEdits(
    [{ News: ['Alpha'] }],
    phone => phone.addBookmark('Beta', findFolderLocation(phone.store, 'News')),
    phone => phone.addBookmark('Gamma', findFolderLocation(phone.store, 'News')),
  );

  expect(folder.News.sort()).toEqual(['Alpha', 'Beta', 'Gamma']);
});

test('an edit from a clock that is a year ahead does not outrank an edit made after it', async () => {
  const { phone, otherPhone } = await createSyncedPhones(['Alpha']);
  const now = Date.now();
  jest.setSystemTime(now + YEAR_MS);
  await phone.renameBookmark('Alpha', 'From next year');
  jest.setSystemTime(now);

  await otherPhone.renameBookmark('From next year', 'Corrected');

  expect(phone.getTree()).toEqual(['Corrected']);
  expect(otherPhone.getTree()).toEqual(['Corrected']);
});
