import { createPhone, createSyncedPhones, getAccount, installFakeTimers } from './testPhones';

const MANIFEST_KEY = 'document/library/manifest#0';

installFakeTimers();

/** Keeps only the first log entry. Returns a phone that signs in afterwards. */
async function restoreBackup(server) {
  server.truncateLog(getAccount(server).uid, 1);
  const newPhone = await createPhone(server);
  await newPhone.signIn();
  return newPhone;
}

test('a phone whose cursor is past the head uploads what the log lacks', async () => {
  const { server, phone } = await createSyncedPhones(['Alpha', 'Beta']);
  await phone.deleteItems(['Alpha']);
  await phone.addBookmark('Gamma');
  const newPhone = await restoreBackup(server);

  await phone.launchApp();

  expect(newPhone.getTree()).toEqual(['Beta', 'Gamma']);
});

test('a connected phone uploads what the log lacks without a relaunch', async () => {
  const { server, phone } = await createSyncedPhones(['Alpha']);
  await phone.addBookmark('Beta');

  const newPhone = await restoreBackup(server);
  await jest.runAllTimersAsync();

  expect(phone.getStatus().kind).toBe('synced');
  expect(newPhone.getTree()).toEqual(['Alpha', 'Beta']);
});

describe.each([
  ['offline', (phone, isReceiving) => phone.setOnline(isReceiving)],
  ['connected with a silent listener', (phone, isReceiving) => phone.transport.setListenerPaused(!isReceiving)],
])('a phone that is %s', (_description, setReceiving) => {
  test.each([
    ['to', ['Gamma']],
    ['past', ['Gamma', 'Omega']],
  ])('misses nothing when the log grows back %s its cursor', async (_extent, newTitles) => {
    const { server, phone, otherPhone } = await createSyncedPhones(['Alpha']);
    otherPhone.killApp();
    await phone.addBookmark('Beta');
    await setReceiving(phone, false);
    const newPhone = await restoreBackup(server);
    for (const title of newTitles) {
      await newPhone.addBookmark(title);
    }

    await setReceiving(phone, true);
    await jest.runAllTimersAsync();

    expect(phone.getTree().sort()).toEqual(['Alpha', 'Beta', ...newTitles]);
    expect(newPhone.getTree()).toEqual(phone.getTree());
  });
});

test('a phone whose manifest has no cursorChangeId keeps its queue and syncs', async () => {
  const { phone, otherPhone } = await createSyncedPhones(['Alpha']);
  await phone.setOnline(false);
  await phone.addBookmark('Beta');
  await otherPhone.renameBookmark('Alpha', 'Renamed');
  const { entries } = phone.storage;
  entries.set(MANIFEST_KEY, entries.get(MANIFEST_KEY).replace(/"cursorChangeId":"[^"]+",/, ''));

  await phone.launchApp();
  await phone.setOnline(true);

  expect(phone.getTree()).toEqual(['Renamed', 'Beta']);
  expect(otherPhone.getTree()).toEqual(['Renamed', 'Beta']);
});

test('a phone of a deleted account signs out, keeps its library and uploads nothing', async () => {
  const { server, phone } = await createSyncedPhones(['Alpha']);
  const account = getAccount(server);
  server.deleteAccount(account);

  await phone.launchApp();

  expect(phone.getStatus()).toEqual({ kind: 'signedOut' });
  expect(phone.getTree()).toEqual(['Alpha']);
  expect(server.getLog(account.uid).entries).toEqual([]);
});
