import { restoreRecords, revertReplace } from '../../src/redux/library/itemThunks';
import { createProfileRecord, findFolderLocation, findItemIds } from '../support/libraryFixtures';
import { importLinks } from '../support/randomOperations';
import { createSyncedPhones, installFakeTimers } from './testPhones';

installFakeTimers();

/** Returns a phone that shows `Beta` at the root, because another phone has deleted its folder. */
async function createPhoneWithOrphan() {
  const { phone, otherPhone } = await createSyncedPhones([{ News: ['Alpha'] }]);
  await phone.setOnline(false);
  await phone.addBookmark('Beta', findFolderLocation(phone.store, 'News'));
  await otherPhone.deleteItems(['News']);
  await phone.setOnline(true);
  await jest.advanceTimersByTimeAsync(1_000);
  return phone;
}

test('Restore returns a deleted orphan to the root', async () => {
  const phone = await createPhoneWithOrphan();
  const itemIds = findItemIds(phone.store, ['Beta']);
  await phone.deleteItems(['Beta']);

  await phone.dispatch(restoreRecords(itemIds));

  expect(phone.getTree()).toEqual(['Beta']);
});

test('Revert returns a replaced orphan to the root', async () => {
  const phone = await createPhoneWithOrphan();
  const replacedAt = Date.now();
  const profile = createProfileRecord('Work');
  await phone.dispatch(importLinks({ profile, mode: 'replace', title: 'Imported', linkCount: 1 }));

  await phone.dispatch(revertReplace(replacedAt));

  expect(phone.getTree()).toEqual(['Beta']);
});
