import { selectRejection, selectUnsentChangeCount } from '../../src/redux/sync/syncSelectors';
import { discardRejectedChange, retryRejectedChange } from '../../src/redux/sync/syncThunks';
import { NETWORK_TIMEOUT_MS } from '../../src/services/timeout';
import { createPhone, createSyncedPhones, installFakeTimers, LARGE_LINK_COUNT, listLogEntries } from './testPhones';

installFakeTimers();

describe('a rejected change with another queued behind it', () => {
  async function rejectDeletion() {
    const { server, phone, otherPhone } = await createSyncedPhones(['Alpha', 'Beta']);
    await phone.setOnline(false);
    const results = [await phone.deleteItems(['Alpha']), await phone.addBookmark('Gamma')];
    phone.transport.rejectNextWrite();
    await phone.setOnline(true);
    return { server, phone, otherPhone, changeIds: results.map(result => result.value.id) };
  }

  test('the library returns to its synced copy', async () => {
    const { phone, otherPhone } = await rejectDeletion();

    expect(phone.getStatus()).toEqual({ kind: 'rejected' });
    expect(phone.getTree()).toEqual(['Alpha', 'Beta']);
    expect(otherPhone.getTree()).toEqual(['Alpha', 'Beta']);
  });

  test('the rejection still names the change after a restart', async () => {
    const { phone } = await rejectDeletion();

    await phone.launchApp();

    expect(phone.getTree()).toEqual(['Alpha', 'Beta']);
    expect(selectRejection(phone.store.getState())).toEqual({
      summary: { operation: 'delete', subject: 'bookmark', count: 1 },
      canDiscard: true,
      otherHeldCount: 1,
    });
  });

  test('Retry sends both changes once, under their own ids', async () => {
    const { server, phone, otherPhone, changeIds } = await rejectDeletion();

    await phone.dispatch(retryRejectedChange());

    expect(phone.getTree()).toEqual(['Beta', 'Gamma']);
    expect(otherPhone.getTree()).toEqual(['Beta', 'Gamma']);
    expect(listLogEntries(server).slice(1)).toMatchObject(changeIds.map(changeId => ({ changeId })));
  });

  test('Discard drops only the rejected change', async () => {
    const { phone, otherPhone } = await rejectDeletion();

    await phone.dispatch(discardRejectedChange());

    expect(phone.getTree()).toEqual(['Alpha', 'Beta', 'Gamma']);
    expect(otherPhone.getTree()).toEqual(['Alpha', 'Beta', 'Gamma']);
  });

  test('a new change syncs while the rejection is open', async () => {
    const { phone, otherPhone } = await rejectDeletion();

    await phone.renameBookmark('Beta', 'Beta 2');

    expect(otherPhone.getTree()).toEqual(['Alpha', 'Beta 2']);
    expect(phone.getStatus()).toEqual({ kind: 'rejected' });
  });

  test('Retry after a sign-out applies the changes, and the next sign-in sends them', async () => {
    const { phone, otherPhone } = await rejectDeletion();
    await phone.signOut();

    await phone.dispatch(retryRejectedChange());
    await phone.signIn();

    expect(otherPhone.getTree()).toEqual(['Beta', 'Gamma']);
  });
});

test('Retry does not bring back a bookmark that was deleted after the rejection', async () => {
  const { phone, otherPhone } = await createSyncedPhones(['Alpha']);
  phone.transport.rejectNextWrite();
  await phone.renameBookmark('Alpha', 'Beta');
  await otherPhone.deleteItems(['Alpha']);

  await phone.dispatch(retryRejectedChange());

  expect(phone.getTree()).toEqual([]);
  expect(otherPhone.getTree()).toEqual([]);
});

test('a rejection ends by itself if an earlier attempt commits after all', async () => {
  const { phone } = await createSyncedPhones([]);
  phone.transport.delayNextWrite(3 * NETWORK_TIMEOUT_MS);
  phone.transport.rejectNextWrite();
  await phone.addBookmark('Alpha');
  await jest.advanceTimersByTimeAsync(2 * NETWORK_TIMEOUT_MS);
  expect(phone.getStatus().kind).toBe('rejected');

  await jest.runAllTimersAsync();

  expect(phone.getStatus().kind).toBe('synced');
  expect(phone.getTree()).toEqual(['Alpha']);
});

describe('a rejected part of a large Replace', () => {
  async function rejectReplace() {
    const phones = await createSyncedPhones(['Alpha', { News: ['Beta'] }]);
    phones.phone.transport.rejectNextWrite({ partIndex: 1 });
    await phones.phone.importLargeFile('replace');
    return phones;
  }

  test('both phones keep the whole previous library', async () => {
    const { phone, otherPhone } = await rejectReplace();

    expect(phone.getTree()).toEqual(['Alpha', { News: ['Beta'] }]);
    expect(otherPhone.getTree()).toEqual(['Alpha', { News: ['Beta'] }]);
  });

  test('Retry replaces it with each imported bookmark once', async () => {
    const { phone, otherPhone } = await rejectReplace();

    await phone.dispatch(retryRejectedChange());

    const titles = Array.from({ length: LARGE_LINK_COUNT }, (_, index) => `Imported ${index}`);
    expect(otherPhone.getTree()).toEqual([{ Imported: titles }]);
  });
});

describe('a rejected first upload', () => {
  async function rejectFirstUpload() {
    const { server, otherPhone } = await createSyncedPhones(['Alpha']);
    const phone = await createPhone(server, ['Beta'], 'Home');
    phone.transport.rejectNextWrite();
    await phone.signIn();
    return { phone, otherPhone };
  }

  test('the local library stays, also after a restart', async () => {
    const { phone } = await rejectFirstUpload();

    await phone.launchApp();

    expect(phone.getStatus()).toEqual({ kind: 'rejected' });
    expect(phone.getTree('Home')).toEqual(['Beta']);
  });

  test('it cannot be discarded', async () => {
    const { phone } = await rejectFirstUpload();

    await phone.dispatch(discardRejectedChange());

    expect(selectRejection(phone.store.getState())).toMatchObject({ canDiscard: false });
  });

  test('Retry sends it', async () => {
    const { phone, otherPhone } = await rejectFirstUpload();

    await phone.dispatch(retryRejectedChange());

    expect(otherPhone.getTree('Home')).toEqual(['Beta']);
  });

  test('it still counts as unsent after a merge that needs a profile repair', async () => {
    const { phone, otherPhone } = await createSyncedPhones([{ News: ['Alpha'] }], ['Home']);
    await phone.signOut();
    await phone.addBookmark('Beta');
    await phone.renameBookmark('Alpha', 'Renamed');
    await otherPhone.moveToProfile('News', 'Home');
    phone.transport.rejectNextWrite();

    await phone.signIn();

    expect(selectUnsentChangeCount(phone.store.getState())).toBe(2);
  });
});
