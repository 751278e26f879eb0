import { undoLastChange } from '../../src/redux/library/changeThunks';
import { moveItems } from '../../src/redux/library/itemThunks';
import { retryRejectedChange } from '../../src/redux/sync/syncThunks';
import { findFolderLocation, findItemIds } from '../support/libraryFixtures';
import { createSyncedPhones, installFakeTimers, listLogEntries } from './testPhones';

installFakeTimers();

test('undo syncs as a new change', async () => {
  const { server, phone, otherPhone } = await createSyncedPhones(['Alpha', 'Beta']);
  await phone.deleteItems(['Alpha']);

  await phone.dispatch(undoLastChange());

  expect(otherPhone.getTree()).toEqual(['Alpha', 'Beta']);
  expect(listLogEntries(server)).toHaveLength(3);
});

test('undo leaves alone a record that another phone has changed since, and counts it', async () => {
  const { phone, otherPhone } = await createSyncedPhones(['Alpha', 'Beta', { News: [] }]);
  const itemIds = findItemIds(phone.store, ['Alpha', 'Beta']);
  await phone.dispatch(moveItems({ itemIds, destination: findFolderLocation(phone.store, 'News') }));
  await otherPhone.renameBookmark('Beta', 'Beta 2');

  const outcome = await phone.dispatch(undoLastChange());

  expect(outcome).toMatchObject({ skippedCount: 1, hasRevertedRecords: true });
  expect(otherPhone.getTree()).toEqual(['Alpha', { News: ['Beta 2'] }]);
});

test('undoing an edit does not bring back a bookmark that another phone has deleted', async () => {
  const { phone, otherPhone } = await createSyncedPhones(['Alpha']);
  await phone.renameBookmark('Alpha', 'Beta');
  await otherPhone.deleteItems(['Beta']);

  const outcome = await phone.dispatch(undoLastChange());

  expect(outcome).toMatchObject({ skippedCount: 1, hasRevertedRecords: false });
  expect(phone.getTree()).toEqual([]);
});

test('undo skips a rolled-back change and reverts the one before it', async () => {
  const { phone } = await createSyncedPhones(['Alpha']);
  await phone.addBookmark('Beta');
  await phone.rejectChanges(() => phone.renameBookmark('Alpha', 'Rejected'));

  await phone.dispatch(undoLastChange());

  expect(phone.getTree()).toEqual(['Alpha']);
});

test('a retried change can be undone', async () => {
  const { phone, otherPhone } = await createSyncedPhones(['Alpha']);
  await phone.rejectChanges(() => phone.renameBookmark('Alpha', 'Beta'));
  await phone.dispatch(retryRejectedChange());

  await phone.dispatch(undoLastChange());

  expect(otherPhone.getTree()).toEqual(['Alpha']);
});

test('a change that was undone before its Retry cannot be undone again', async () => {
  const { phone } = await createSyncedPhones(['Alpha']);
  await phone.rejectChanges(async () => {
    await phone.renameBookmark('Alpha', 'Beta');
    await phone.dispatch(undoLastChange());
  });

  await phone.dispatch(retryRejectedChange());

  expect(await phone.dispatch(undoLastChange())).toBeUndefined();
});
