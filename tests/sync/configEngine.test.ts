import { appStatusChanged } from '../../src/redux/appState/appStateSlice';
import { DEBOUNCE_MS, MAX_DEBOUNCE_MS } from '../../src/redux/configSync/ConfigConnection';
import { setConfigSyncEnabled } from '../../src/redux/configSync/configSyncThunks';
import { extensionInstalled, selectExtensions } from '../../src/redux/extensions/extensionsSlice';
import { changeSettings } from '../../src/redux/settings/settingsSlice';
import { selectIsAccountPromptOpen } from '../../src/redux/sync/syncSelectors';
import { resolveAccountChoice, retrySyncNow } from '../../src/redux/sync/syncThunks';
import { NETWORK_TIMEOUT_MS } from '../../src/services/timeout';
import { createExtensionPackage } from '../support/extensionArchives';
import {
  createConfigPhone,
  createProPhones,
  createProServer,
  getConfigDocuments,
  waitForUploads,
} from './configPhones';
import { createPhone, installFakeTimers, OTHER_EMAIL } from './testPhones';

installFakeTimers();

function spyOnUpdates(phone) {
  return jest.spyOn(phone.cloud.configTransport, 'updateDocument');
}

function stallRequest() {
  return new Promise(() => {});
}

async function changeSettingRepeatedly(phone, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 500) {
    await phone.dispatch(changeSettings({ idleSeconds: 5 + elapsedMs / 500 }));
    await jest.advanceTimersByTimeAsync(500);
  }
}

describe('sending', () => {
  test('a burst of changes is one write', async () => {
    const { phone } = await createProPhones();
    const updateDocument = spyOnUpdates(phone);

    await changeSettingRepeatedly(phone, 2 * DEBOUNCE_MS);
    await waitForUploads();

    expect(updateDocument).toHaveBeenCalledTimes(1);
  });

  test('changes without a pause are sent at the maximum delay', async () => {
    const { phone } = await createProPhones();
    const updateDocument = spyOnUpdates(phone);

    await changeSettingRepeatedly(phone, MAX_DEBOUNCE_MS);

    expect(updateDocument).toHaveBeenCalledTimes(1);
  });

  test('leaving the app sends without the delay', async () => {
    const { phone, otherPhone } = await createProPhones();
    await phone.openTab('news');

    await phone.dispatch(appStatusChanged('background'));

    expect(otherPhone.listTabTitles()).toEqual(['news']);
  });

  test('an offline change waits, survives a restart and is then sent', async () => {
    const { phone, otherPhone } = await createProPhones();
    await phone.setOnline(false);
    await phone.openTab('news');
    await phone.launchApp();
    expect(phone.getConfigStatus()).toBe('offline');

    await phone.setOnline(true);
    await waitForUploads();

    expect(otherPhone.listTabTitles()).toEqual(['news']);
  });
});

describe('failures', () => {
  test('a stalled write times out and is sent again', async () => {
    const { phone, otherPhone } = await createProPhones();
    spyOnUpdates(phone).mockImplementationOnce(stallRequest);
    await phone.openTab('news');
    await jest.advanceTimersByTimeAsync(DEBOUNCE_MS + NETWORK_TIMEOUT_MS);
    expect(phone.getConfigStatus()).toBe('serverUnreachable');

    await waitForUploads();

    expect([otherPhone.listTabTitles(), phone.getConfigStatus()]).toEqual([['news'], 'synced']);
  });

  test('a stalled write does not hold up library sync', async () => {
    const { server, phone, otherPhone } = await createProPhones();
    await (await createPhone(server, ['Alpha'])).signIn();
    spyOnUpdates(phone).mockImplementation(stallRequest);
    await phone.openTab('news');
    await waitForUploads();

    await phone.addBookmark('Beta');

    expect(otherPhone.getTree()).toEqual(['Alpha', 'Beta']);
  });

  test.each([
    ['fails', onError => onError(new Error('The listener failed'))],
    ['stays silent', () => {}],
  ])('a listener that %s is opened again', async (_name, breakListener) => {
    const { phone } = await createProPhones();
    jest.spyOn(phone.cloud.configTransport, 'watchDocuments').mockImplementationOnce((_uid, _onDocuments, onError) => {
      breakListener(onError);
      return () => {};
    });

    await phone.dispatch(retrySyncNow());
    await jest.advanceTimersByTimeAsync(2 * NETWORK_TIMEOUT_MS);

    expect(phone.getConfigStatus()).toBe('synced');
  });

  test('a rejected document waits for Retry, and the others are sent', async () => {
    const { server, phone } = await createProPhones();
    spyOnUpdates(phone).mockResolvedValueOnce({ ok: false, error: 'rejected' });
    await phone.dispatch(changeSettings({ theme: 'dark' }));
    await phone.openTab('news');
    await waitForUploads();
    expect([phone.getConfigStatus(), Object.keys(getConfigDocuments(server))]).toEqual(['rejected', ['tabs']]);

    await phone.dispatch(retrySyncNow());
    await waitForUploads();

    expect(Object.keys(getConfigDocuments(server))).toEqual(['tabs', 'settings']);
  });
});

describe.each([
  ['losing Pro', ({ server, uid }) => server.entitlements.revokePro(uid), 'needsPro'],
  ['switching it off', ({ phone }) => phone.dispatch(setConfigSyncEnabled(false)), 'off'],
  ['signing out', ({ phone }) => phone.signOut(), 'needsPro'],
])('%s', (_name, stopSync, expectedStatus) => {
  test('stops sending and receiving, and keeps the tabs', async () => {
    const phones = await createProPhones();
    const { phone, otherPhone } = phones;
    const updateDocument = spyOnUpdates(phone);
    await phone.openTab('news');
    await otherPhone.openTab('mail');

    await stopSync(phones);
    await waitForUploads();

    expect(updateDocument).not.toHaveBeenCalled();
    expect([phone.listTabTitles(), phone.getConfigStatus()]).toEqual([['news'], expectedStatus]);
  });

  test('aborts a transaction that has not read its document yet', async () => {
    const phones = await createProPhones();
    const updateDocument = spyOnUpdates(phones.phone).mockImplementationOnce(stallRequest);
    await phones.phone.openTab('news');
    await waitForUploads();
    const [, , planDocument] = updateDocument.mock.lastCall;

    await stopSync(phones);

    expect(planDocument).toThrow('the session was aborted');
  });
});

describe('another account, with library sync off', () => {
  let server;
  let phone;

  beforeEach(async () => {
    server = createProServer();
    const otherAccountPhone = await createConfigPhone(server);
    await otherAccountPhone.signIn(OTHER_EMAIL);
    await otherAccountPhone.openTab('mail');
    await otherAccountPhone.dispatch(changeSettings({ theme: 'light' }));
    await waitForUploads();

    phone = await createConfigPhone(server);
    await phone.dispatch(changeSettings({ syncLibrary: false, theme: 'dark', layout: 'top' }));
    await phone.dispatch(extensionInstalled(createExtensionPackage()));
    await phone.openTab('news');
    await phone.signIn();
    await waitForUploads();
    await phone.signOut();
    await phone.launchApp();
    await phone.signIn(OTHER_EMAIL);
    await waitForUploads();
  });

  test('nothing is sent or received until the user chooses', () => {
    expect(selectIsAccountPromptOpen(phone.store.getState())).toBe(true);
    expect(JSON.stringify(getConfigDocuments(server, OTHER_EMAIL))).not.toMatch(/news|dark|hasRun/);
    expect(phone.listTabTitles()).toEqual(['news']);
  });

  test("Add merges this phone's configuration into the account", async () => {
    await phone.dispatch(resolveAccountChoice('add'));
    await waitForUploads();

    expect(phone.listTabTitles().sort()).toEqual(['mail', 'news']);
    expect(JSON.stringify(getConfigDocuments(server, OTHER_EMAIL))).toContain('news.example');
  });

  test("Replace leaves only the account's configuration, and changes neither account", async () => {
    const onWrite = jest.fn();
    server.config.watchWrites(onWrite);

    await phone.dispatch(resolveAccountChoice('replace'));
    await waitForUploads();

    expect(phone.listTabTitles()).toEqual(['mail']);
    expect(phone.getSettings()).toMatchObject({ theme: 'light', layout: 'bottom', syncLibrary: false });
    expect(selectExtensions(phone.store.getState())).toEqual([]);
    expect(onWrite).not.toHaveBeenCalled();
  });
});
