import { getRootLocation } from '../../src/domain/library/profiles';
import { undoLastChange } from '../../src/redux/library/changeThunks';
import { addFolder, restoreRecords } from '../../src/redux/library/itemThunks';
import { discardRejectedChange } from '../../src/redux/sync/syncThunks';
import { createSyncedPhones, installFakeTimers } from './testPhones';

installFakeTimers();

const renameAlpha = phone => phone.renameBookmark('Alpha', 'Beta');

/** Discards the first of `changes`, and returns the tree that both phones end with. */
async function discardFirstChange(tree, changes) {
  const { phone, otherPhone } = await createSyncedPhones(tree, ['Home']);
  await phone.rejectChanges(async () => {
    for (const makeChange of changes) {
      await makeChange(phone);
    }
  });

  await phone.dispatch(discardRejectedChange());

  expect(otherPhone.getTree()).toEqual(phone.getTree());
  return phone.getTree();
}

test('a later move does not keep a discarded title', async () => {
  const tree = await discardFirstChange(
    ['Alpha', { News: [] }],
    [renameAlpha, phone => phone.moveToFolder('Beta', 'News')],
  );

  expect(tree).toEqual([{ News: ['Alpha'] }]);
});

test('a later reorder and edit do not keep a discarded move', async () => {
  const tree = await discardFirstChange(
    ['Alpha', { News: [] }, 'Gamma'],
    [
      phone => phone.moveToFolder('Alpha', 'News'),
      phone => phone.moveToFolder('Gamma', 'News'),
      phone => phone.moveToBottom('Alpha'),
      renameAlpha,
    ],
  );

  expect(tree).toEqual(['Beta', { News: ['Gamma'] }]);
});

test('a later edit inside a folder does not keep its discarded move to another profile', async () => {
  const tree = await discardFirstChange(
    [{ News: ['Alpha'] }],
    [phone => phone.moveToProfile('News', 'Home'), renameAlpha],
  );

  expect(tree).toEqual([{ News: ['Beta'] }]);
});

test('a later edit does not keep a discarded bookmark', async () => {
  const tree = await discardFirstChange([], [phone => phone.addBookmark('Alpha'), renameAlpha]);

  expect(tree).toEqual([]);
});

test('a later permanent deletion does not keep a discarded deletion', async () => {
  const tree = await discardFirstChange(
    ['Alpha'],
    [phone => phone.deleteItems(['Alpha']), phone => phone.emptyRecentlyDeleted()],
  );

  expect(tree).toEqual(['Alpha']);
});

test('a later restore does not create a blank bookmark from one that another phone has erased', async () => {
  const { phone, otherPhone } = await createSyncedPhones(['Alpha']);
  await phone.rejectChanges(async () => {
    await phone.deleteItems(['Alpha']);
    await phone.dispatch(restoreRecords(phone.listDeletedIds()));
  });
  await otherPhone.deleteItems(['Alpha']);
  await otherPhone.emptyRecentlyDeleted();

  await phone.dispatch(discardRejectedChange());

  expect(phone.getTree()).toEqual([]);
});

test('a bookmark that was moved into a discarded folder is shown at the root', async () => {
  const tree = await discardFirstChange(
    [{ News: ['Alpha'] }],
    [
      phone => phone.dispatch(addFolder({ destination: getRootLocation('Work'), title: 'Sports' })),
      phone => phone.moveToFolder('Alpha', 'Sports'),
    ],
  );

  expect(tree).toContain('Alpha');
});

test.each([
  ['offline', phone => phone.setOnline(false)],
  ['signed out', phone => phone.signOut()],
])('a title that is discarded while %s stays away after a restart', async (_description, disconnect) => {
  const { phone } = await createSyncedPhones(['Alpha', { News: [] }]);
  await phone.rejectChanges(async () => {
    await renameAlpha(phone);
    await phone.moveToFolder('Beta', 'News');
  });
  await disconnect(phone);

  await phone.dispatch(discardRejectedChange());
  await phone.launchApp();

  expect(phone.getTree()).toEqual([{ News: ['Alpha'] }]);
});

test('undoing the change behind a discarded one does not bring the discarded one back', async () => {
  const { phone } = await createSyncedPhones(['Alpha']);
  await phone.rejectChanges(async () => {
    await phone.renameBookmark('Alpha', 'Rejected');
    await phone.renameBookmark('Rejected', 'Beta');
  });
  await phone.dispatch(discardRejectedChange());

  await phone.dispatch(undoLastChange());

  expect(phone.getTree()).toEqual(['Alpha']);
});

test('an undo that was queued behind a discarded change does not bring it back', async () => {
  const { phone } = await createSyncedPhones(['Alpha']);
  await phone.rejectChanges(async () => {
    await phone.addBookmark('Rejected');
    await phone.deleteItems(['Rejected']);
    await phone.dispatch(undoLastChange());
  });

  await phone.dispatch(discardRejectedChange());

  expect(phone.getTree()).toEqual(['Alpha']);
});
