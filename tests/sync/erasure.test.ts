import { undoLastChange } from '../../src/redux/library/changeThunks';
import { restoreRecords } from '../../src/redux/library/itemThunks';
import { deleteProfile } from '../../src/redux/library/profileThunks';
import { findFolderLocation } from '../support/libraryFixtures';
import { createPhone, createSyncedPhones, installFakeTimers } from './testPhones';

installFakeTimers();

function getStoredText(phone) {
  return [...phone.storage.entries.values()].join();
}

test('no phone keeps the name, title or URL of an erased record', async () => {
  const { server, phone, otherPhone } = await createSyncedPhones([{ Health: [['Alpha', 'https://clinic.example/']] }]);
  const newPhone = await createPhone(server);
  await phone.dispatch(deleteProfile('Work'));

  await phone.emptyRecentlyDeleted();
  await newPhone.signIn();

  expect([phone, otherPhone, newPhone].map(getStoredText).join()).not.toMatch(/"name":"Work"|Health|Alpha|clinic/);
});

test('a phone that was signed out does not upload the erased content again', async () => {
  const { phone, otherPhone } = await createSyncedPhones(['Alpha']);
  await phone.deleteItems(['Alpha']);
  await otherPhone.signOut();
  await phone.emptyRecentlyDeleted();

  await otherPhone.signIn();

  expect([phone, otherPhone].map(getStoredText).join()).not.toContain('Alpha');
});

test('a record is erased although the clock showed the year 2000 at its deletion', async () => {
  const { phone } = await createSyncedPhones(['Alpha']);
  jest.setSystemTime(Date.UTC(2000, 0, 1));
  await phone.deleteItems(['Alpha']);

  await phone.emptyRecentlyDeleted();

  expect(getStoredText(phone)).not.toContain('Alpha');
});

test('after Undo, another phone can restore the record', async () => {
  const { phone, otherPhone } = await createSyncedPhones([{ News: ['Alpha'] }]);
  await phone.deleteItems(['News']);
  await phone.emptyRecentlyDeleted();

  await phone.dispatch(undoLastChange());
  await otherPhone.dispatch(restoreRecords(otherPhone.listDeletedIds()));

  expect(phone.getTree()).toEqual([{ News: ['Alpha'] }]);
});

test.each([1_000, -60_000])(
  'an unsent restore survives, made %i ms after the deletion by its clock',
  async offsetMs => {
    const { phone, otherPhone } = await createSyncedPhones([{ News: ['Alpha'] }]);
    const deletedAt = Date.now();
    await phone.deleteItems(['News']);
    await otherPhone.setOnline(false);
    jest.setSystemTime(deletedAt + offsetMs);
    await otherPhone.dispatch(restoreRecords(otherPhone.listDeletedIds()));
    jest.setSystemTime(deletedAt + 2_000);

    await phone.emptyRecentlyDeleted();
    await otherPhone.setOnline(true);

    expect(phone.getTree()).toEqual([{ News: ['Alpha'] }]);
  },
);

test.each([
  ['edit', phone => phone.renameBookmark('Alpha', 'Beta')],
  ['addition', phone => phone.addBookmark('Beta', findFolderLocation(phone.store, 'News'))],
])('an unsent %s under an erased profile survives', async (_description, makeChange) => {
  const { phone, otherPhone } = await createSyncedPhones([{ News: ['Alpha'] }]);
  await otherPhone.setOnline(false);
  await phone.dispatch(deleteProfile('Work'));
  jest.advanceTimersByTime(1_000);
  await makeChange(otherPhone);
  jest.advanceTimersByTime(1_000);

  await phone.emptyRecentlyDeleted();
  await otherPhone.setOnline(true);

  expect(phone.getTree()).toEqual(['Beta']);
});
