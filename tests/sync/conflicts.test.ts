import { undoLastChange } from '../../src/redux/library/changeThunks';
import { renameFolder } from '../../src/redux/library/itemThunks';
import { findFolderLocation, findItemByTitle } from '../support/libraryFixtures';
import { createSyncedPhones, installFakeTimers } from './testPhones';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

installFakeTimers();

/**
 * Edits `tree` on two phones that do not see each other's edit, and returns the tree that both end with.
 * The first edit is `intervalMs` older, but reaches the log last.
 */
async function mergeConcurrentEdits(
  tree,
  makeFirstEdit,
  makeSecondEdit,
  { intervalMs = 1_000, profileName = 'Work' } = {},
) {
  const { phone, otherPhone } = await createSyncedPhones(tree, ['Home', 'Travel']);
  await phone.setOnline(false);
  await makeFirstEdit(phone);
  await jest.advanceTimersByTimeAsync(intervalMs);
  await makeSecondEdit(otherPhone);
  await phone.setOnline(true);

  expect([phone.getStatus().kind, otherPhone.getStatus().kind]).toEqual(['synced', 'synced']);
  expect(phone.getTree(profileName)).toEqual(otherPhone.getTree(profileName));
  return phone.getTree(profileName);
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
    { intervalMs: 0 },
  );

  expect(tree).toHaveLength(1);
});

test('two phones move one bookmark to different folders: it is shown once', async () => {
  const tree = await mergeConcurrentEdits(
    ['Alpha', { News: [] }, { Sports: [] }],
    phone => phone.moveToFolder('Alpha', 'News'),
    phone => phone.moveToFolder('Alpha', 'Sports'),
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
    phone => phone.moveToFolder('News', 'Sports'),
    phone => phone.moveToFolder('Sports', 'News'),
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

describe.each([
  ['edit', phone => phone.renameBookmark('Alpha', 'Renamed'), ['Renamed', 'Beta']],
  ['deletion', phone => phone.deleteItems(['Alpha']), ['Beta']],
])('an older %s', (_description, changeAlpha, expectedTitles) => {
  test('outranks a reorder', async () => {
    const tree = await mergeConcurrentEdits(['Alpha', 'Beta'], changeAlpha, phone => phone.moveToBottom('Alpha'));

    expect(tree).toEqual(expectedTitles);
  });

  test('outranks the undo of a reorder', async () => {
    const tree = await mergeConcurrentEdits(['Alpha', 'Beta'], changeAlpha, async phone => {
      await phone.moveToBottom('Alpha');
      await phone.dispatch(undoLastChange());
    });

    expect(tree).toEqual(expectedTitles);
  });

  test('is kept when its folder moves to another profile', async () => {
    const tree = await mergeConcurrentEdits(
      [{ News: ['Alpha', 'Beta'] }],
      changeAlpha,
      phone => phone.moveToProfile('News', 'Home'),
      { profileName: 'Home' },
    );

    expect(tree).toEqual([{ News: expectedTitles }]);
  });
});

describe('a folder that one phone moves to another profile', () => {
  const tree = [{ News: [{ Local: ['Alpha'] }] }];

  test('has the bookmark that the other phone adds to it', async () => {
    const mergedTree = await mergeConcurrentEdits(
      tree,
      phone => phone.moveToProfile('News', 'Home'),
      phone => phone.addBookmark('Beta', findFolderLocation(phone.store, 'Local')),
      { profileName: 'Home' },
    );

    expect(mergedTree).toEqual([{ News: [{ Local: ['Alpha', 'Beta'] }] }]);
  });

  test('keeps its content when a later rename outranks the move', async () => {
    const mergedTree = await mergeConcurrentEdits(
      tree,
      phone => phone.moveToProfile('News', 'Home'),
      phone => phone.dispatch(renameFolder({ folderId: findItemByTitle(phone.store, 'News').id, title: 'Press' })),
    );

    expect(mergedTree).toEqual([{ Press: [{ Local: ['Alpha'] }] }]);
  });

  test.each([
    ['Home', 'Travel'],
    ['Travel', 'Home'],
  ])('keeps its content when a move to %s loses to a later move to %s', async (firstName, profileName) => {
    const mergedTree = await mergeConcurrentEdits(
      tree,
      phone => phone.moveToProfile('News', firstName),
      phone => phone.moveToProfile('News', profileName),
      { profileName },
    );

    expect(mergedTree).toEqual(tree);
  });
});
