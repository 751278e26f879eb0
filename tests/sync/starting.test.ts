import { undoLastChange } from '../../src/redux/library/changeThunks';
import { changeSettings } from '../../src/redux/settings/settingsSlice';
import { selectIsAccountChoicePending, selectUnsentChangeCount } from '../../src/redux/sync/syncSelectors';
import { resolveAccountChoice } from '../../src/redux/sync/syncThunks';
import {
  createPhone,
  createServer,
  createSyncedPhones,
  installFakeTimers,
  listLogEntries,
  OTHER_EMAIL,
} from './testPhones';

installFakeTimers();

describe('signing in', () => {
  test('an empty phone receives the library, and the account loses nothing', async () => {
    const { server, phone } = await createSyncedPhones(['Alpha', { News: ['Beta'] }]);
    const emptyPhone = await createPhone(server);

    await emptyPhone.signIn();

    expect(emptyPhone.getTree()).toEqual(['Alpha', { News: ['Beta'] }]);
    expect(phone.getTree()).toEqual(['Alpha', { News: ['Beta'] }]);
    expect(listLogEntries(server)).toHaveLength(1);
  });

  test('a phone with bookmarks and the account both get the other side', async () => {
    const { server, phone } = await createSyncedPhones(['Alpha']);
    const newPhone = await createPhone(server, ['Beta'], 'Home');

    await newPhone.signIn();

    expect([phone.getTree('Work'), phone.getTree('Home')]).toEqual([['Alpha'], ['Beta']]);
    expect([newPhone.getTree('Work'), newPhone.getTree('Home')]).toEqual([['Alpha'], ['Beta']]);
  });

  test('an empty phone and an empty account are synced without a write', async () => {
    const server = createServer();
    const phone = await createPhone(server);

    await phone.signIn();

    expect(phone.getStatus()).toEqual({ kind: 'synced', syncedAt: Date.now() });
    expect(server.usage.writeCount).toBe(0);
  });

  test('a stale phone does not bring back a bookmark that was deleted meanwhile', async () => {
    const { phone, otherPhone } = await createSyncedPhones(['Alpha', 'Beta']);
    await phone.signOut();
    await otherPhone.deleteItems(['Alpha']);

    await phone.signIn();

    expect(phone.getTree()).toEqual(['Beta']);
    expect(otherPhone.getTree()).toEqual(['Beta']);
  });

  test('nothing is uploaded until the whole log has arrived', async () => {
    const { server } = await createSyncedPhones(['Alpha']);
    const newPhone = await createPhone(server, ['Beta'], 'Home');
    newPhone.transport.setListenerPaused(true);

    await newPhone.signIn();

    expect(newPhone.getStatus().kind).toBe('syncing');
    expect(listLogEntries(server)).toHaveLength(1);
  });
});

describe('stopping', () => {
  test('a phone with sync switched off neither sends nor receives', async () => {
    const { phone, otherPhone } = await createSyncedPhones([]);
    await phone.dispatch(changeSettings({ syncLibrary: false }));

    await phone.addBookmark('Alpha');
    await otherPhone.addBookmark('Beta');

    expect(phone.getStatus()).toEqual({ kind: 'off' });
    expect(phone.getTree()).toEqual(['Alpha']);
    expect(otherPhone.getTree()).toEqual(['Beta']);
  });

  test('edits and deletions made while sync is off are merged when it is switched on', async () => {
    const { phone, otherPhone } = await createSyncedPhones(['Alpha', 'Beta']);
    await phone.dispatch(changeSettings({ syncLibrary: false }));
    await phone.deleteItems(['Alpha']);
    await phone.addBookmark('Gamma');
    await otherPhone.renameBookmark('Beta', 'Beta 2');

    await phone.dispatch(changeSettings({ syncLibrary: true }));

    expect(phone.getTree()).toEqual(['Beta 2', 'Gamma']);
    expect(otherPhone.getTree()).toEqual(['Beta 2', 'Gamma']);
  });

  test('a sign-out keeps unsent changes in the library, also after a restart', async () => {
    const { phone } = await createSyncedPhones(['Alpha']);
    await phone.setOnline(false);
    await phone.addBookmark('Beta');

    await phone.signOut();
    await phone.launchApp();

    expect(phone.getStatus()).toEqual({ kind: 'signedOut' });
    expect(phone.getTree()).toEqual(['Alpha', 'Beta']);
  });

  test('changes that were unsent at sign-out are sent at the next sign-in', async () => {
    const { phone, otherPhone } = await createSyncedPhones(['Alpha']);
    await phone.setOnline(false);
    await phone.addBookmark('Beta');
    await phone.signOut();
    await phone.setOnline(true);

    await phone.signIn();

    expect(otherPhone.getTree()).toEqual(['Alpha', 'Beta']);
    expect(selectUnsentChangeCount(phone.store.getState())).toBe(0);
  });
});

describe('a different account signs in', () => {
  /** `phone` has one unsent change for its first account. `ownerPhone` belongs to the second. */
  async function signInToOtherAccount() {
    const { server, phone } = await createSyncedPhones(['Alpha']);
    const ownerPhone = await createPhone(server, ['Gamma'], 'Home');
    await ownerPhone.signIn(OTHER_EMAIL);
    await phone.signOut();
    await phone.addBookmark('Beta');
    await phone.signIn(OTHER_EMAIL);
    return { phone, ownerPhone };
  }

  test('nothing is sent or received until the user chooses, also after a restart', async () => {
    const { phone, ownerPhone } = await signInToOtherAccount();

    await phone.launchApp();

    expect(phone.getStatus()).toMatchObject({ kind: 'paused', reason: 'otherAccount' });
    expect(phone.getTree('Home')).toBeUndefined();
    expect(ownerPhone.getTree('Work')).toBeUndefined();
  });

  test('the choice counts the changes that were never sent', async () => {
    const { phone } = await signInToOtherAccount();

    expect(selectIsAccountChoicePending(phone.store.getState())).toBe(true);
    expect(selectUnsentChangeCount(phone.store.getState())).toBe(1);
  });

  test('Add merges the library into the account', async () => {
    const { phone, ownerPhone } = await signInToOtherAccount();

    await phone.dispatch(resolveAccountChoice('add'));

    expect(phone.getTree('Home')).toEqual(['Gamma']);
    expect(ownerPhone.getTree('Work')).toEqual(['Alpha', 'Beta']);
  });

  test('Replace erases the library from storage, and uploads none of it', async () => {
    const { phone, ownerPhone } = await signInToOtherAccount();

    await phone.dispatch(resolveAccountChoice('replace'));

    expect(phone.getTree('Home')).toEqual(['Gamma']);
    expect([...phone.storage.entries.values()].join()).not.toMatch(/Alpha|Beta/);
    expect(ownerPhone.getTree('Work')).toBeUndefined();
  });

  test('Replace leaves nothing to undo', async () => {
    const { phone } = await signInToOtherAccount();

    await phone.dispatch(resolveAccountChoice('replace'));

    expect(await phone.dispatch(undoLastChange())).toBeUndefined();
  });

  test('a second choice is ignored', async () => {
    const { phone } = await signInToOtherAccount();
    await phone.setOnline(false);
    await phone.dispatch(resolveAccountChoice('add'));

    await phone.dispatch(resolveAccountChoice('replace'));

    expect(phone.getTree('Work')).toEqual(['Alpha', 'Beta']);
  });

  test('a switch without a sign-out does not send the queue to the new account', async () => {
    const { server, phone } = await createSyncedPhones(['Alpha']);
    phone.transport.failNextWrite();
    await phone.addBookmark('Beta');

    await phone.signIn(OTHER_EMAIL);
    await jest.runAllTimersAsync();

    expect(listLogEntries(server, OTHER_EMAIL)).toEqual([]);
  });
});
