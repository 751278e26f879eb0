import { getRootLocation } from '../../src/domain/library/profiles';
import { EMPTY_RECORD_SET } from '../../src/domain/library/records';
import { LOG_SCHEMA_VERSION } from '../../src/services/sync/LibraryTransport';
import { NETWORK_TIMEOUT_MS } from '../../src/services/timeout';
import { createBookmarkRecord } from '../support/libraryFixtures';
import { createPhone, createSyncedPhones, flushPendingWork, getAccount, installFakeTimers } from './testPhones';

installFakeTimers();

/** Appends an entry that is valid except where `fields` makes it invalid. */
function appendEntry(server, fields) {
  const entry = { ...EMPTY_RECORD_SET, schemaVersion: LOG_SCHEMA_VERSION, partCount: 0, ...fields };
  server.appendEntry(getAccount(server).uid, 'appended', entry);
  return flushPendingWork();
}

/** Passes each batch of the phone's later subscriptions through `deliverEntries`. Returns the spy. */
function interceptEntries(phone, deliverEntries) {
  const { watchLog } = phone.transport;
  return jest
    .spyOn(phone.transport, 'watchLog')
    .mockImplementation((uid, cursor, onEntries, onError) =>
      watchLog(uid, cursor, entries => deliverEntries(entries, onEntries, onError), onError),
    );
}

test('a relaunch reads only the last merged entry and the new one', async () => {
  const { server, phone, otherPhone } = await createSyncedPhones([]);
  await phone.addBookmark('Alpha');
  phone.killApp();
  await otherPhone.addBookmark('Beta');
  server.usage.entryReadCount = 0;

  await phone.launchApp();

  expect(phone.getTree()).toEqual(['Alpha', 'Beta']);
  expect(server.usage.entryReadCount).toBe(2);
});

test('a new phone stores a log of many entries in one batch', async () => {
  const { server, otherPhone } = await createSyncedPhones([]);
  for (let index = 0; index < 20; index++) {
    await otherPhone.addBookmark(`Bookmark ${index}`);
  }
  const phone = await createPhone(server);
  const setMany = jest.spyOn(phone.storage, 'setMany');

  await phone.signIn();

  expect(phone.getTree()).toHaveLength(20);
  expect(setMany).toHaveBeenCalledTimes(1);
});

test('an entry that was merged but not stored is read again at the next launch', async () => {
  const { phone, otherPhone } = await createSyncedPhones([]);
  jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('The disk is full'));
  await otherPhone.addBookmark('Alpha');

  await phone.launchApp();

  expect(phone.getTree()).toEqual(['Alpha']);
});

describe('invalid data', () => {
  test('a malformed record is skipped and reported, and the rest of its change applies', async () => {
    const { server, phone } = await createSyncedPhones([]);

    await appendEntry(server, {
      bookmarks: [createBookmarkRecord('Alpha', { url: 42 }), createBookmarkRecord('Beta')],
    });

    expect(phone.getTree()).toEqual(['Beta']);
    expect(phone.reportError).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a record field that is not an array', { folders: 'none' }],
    ['a negative partCount', { partCount: -1 }],
    ['no schemaVersion', { schemaVersion: undefined }],
    ['a missing part', { partCount: 1 }],
  ])('a change with %s is skipped whole and reported, and later changes apply', async (_description, fields) => {
    const { server, phone, otherPhone } = await createSyncedPhones([]);

    await appendEntry(server, { bookmarks: [createBookmarkRecord('Alpha')], ...fields });
    await otherPhone.addBookmark('Beta');

    expect(phone.getTree()).toEqual(['Beta']);
    expect(phone.reportError).toHaveBeenCalledTimes(1);
  });

  test('an unknown schemaVersion pauses sync before its entry, and local changes wait', async () => {
    const { server, phone } = await createSyncedPhones([]);

    await appendEntry(server, { schemaVersion: LOG_SCHEMA_VERSION + 1, bookmarks: [createBookmarkRecord('Alpha')] });
    await phone.addBookmark('Beta');

    expect(phone.getStatus()).toEqual({ kind: 'paused', reason: 'needsUpdate', waitingCount: 1 });
    expect(phone.getTree()).toEqual(['Beta']);
    expect(phone.store.getState().library.replica.sync.cursor).toBe(1);
  });
});

describe('an unreliable listener', () => {
  async function createPhoneBehindLog() {
    const { phone, otherPhone } = await createSyncedPhones([]);
    await phone.setOnline(false);
    await otherPhone.addBookmark('Alpha');
    await otherPhone.addBookmark('Beta');
    return phone;
  }

  test.each([
    ['omits an entry', (entries, onEntries) => onEntries(entries.slice(1))],
    ['fails', (_entries, _onEntries, onError) => onError(new Error('The read quota is exhausted'))],
    ['stays silent', () => {}],
  ])('a listener that %s is replaced, and no entry is lost', async (_description, deliverEntries) => {
    const phone = await createPhoneBehindLog();
    const watchLog = interceptEntries(phone, deliverEntries);
    await phone.setOnline(true);
    watchLog.mockRestore();

    await jest.runAllTimersAsync();

    expect(phone.getTree()).toEqual(['Alpha', 'Beta']);
  });

  test('a slow download of 1,000 entries is not started over', async () => {
    const { server, phone } = await createSyncedPhones([]);
    await phone.setOnline(false);
    await Promise.all(Array.from({ length: 1_000 }, () => appendEntry(server, {})));
    const watchLog = interceptEntries(phone, (entries, onEntries) =>
      setTimeout(() => onEntries(entries), 2 * NETWORK_TIMEOUT_MS),
    );

    await phone.setOnline(true);
    await jest.runAllTimersAsync();

    expect(watchLog).toHaveBeenCalledTimes(1);
  });

  test('a log that takes longer than the network timeout to download still arrives', async () => {
    const phone = await createPhoneBehindLog();
    interceptEntries(phone, (entries, onEntries) => setTimeout(() => onEntries(entries), 3 * NETWORK_TIMEOUT_MS));

    await phone.setOnline(true);
    await jest.runAllTimersAsync();

    expect(phone.getTree()).toEqual(['Alpha', 'Beta']);
  });
});

describe('a large change', () => {
  /** Makes each step of a task outlast its time slice, so that the task pauses for 1 ms of fake time. */
  function slowDownTasks() {
    let now = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => (now += 1_000));
  }

  /** Adds a bookmark after each time slice until the import has arrived. Returns their titles. */
  async function addBookmarksDuringMerge(phone, profileId) {
    const titles = [];
    while (!phone.getTree('Work')?.some(item => item.Imported)) {
      titles.push(`Added ${titles.length}`);
      await phone.addBookmark(titles.at(-1), getRootLocation(profileId));
      await jest.advanceTimersByTimeAsync(1);
    }
    expect(titles.length).toBeGreaterThan(1);
    return titles;
  }

  test('an interrupted download resumes without reading a part twice', async () => {
    const { server, phone, otherPhone } = await createSyncedPhones([]);
    const { readPart } = phone.transport;
    jest.spyOn(phone.transport, 'readPart').mockImplementationOnce(readPart).mockRejectedValueOnce(new Error('Reset'));
    await otherPhone.importLargeFile();
    expect(phone.getTree()).toEqual([]);

    await jest.runAllTimersAsync();

    expect(phone.getTree()).toEqual(otherPhone.getTree());
    expect(server.usage.partReadCount).toBe(3);
  });

  test('bookmarks that are added while it is being merged stay', async () => {
    const { phone, otherPhone } = await createSyncedPhones([]);
    await phone.setOnline(false);
    await otherPhone.importLargeFile();
    slowDownTasks();
    await phone.setOnline(true);

    const titles = await addBookmarksDuringMerge(phone, 'Work');

    expect(phone.getTree()).toEqual(expect.arrayContaining(titles));
  });

  test('bookmarks that are added while sync is starting are uploaded', async () => {
    const { server, otherPhone } = await createSyncedPhones([]);
    await otherPhone.importLargeFile();
    const phone = await createPhone(server, [], 'Home');
    slowDownTasks();
    await phone.signIn();

    const titles = await addBookmarksDuringMerge(phone, 'Home');
    await jest.runAllTimersAsync();

    expect(phone.getTree('Home')).toEqual(titles);
    expect(otherPhone.getTree('Home')).toEqual(titles);
  });
});
