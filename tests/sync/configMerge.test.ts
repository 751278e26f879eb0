import fc from 'fast-check';
import { EMPTY_DOCUMENT } from '../../src/domain/configSync/configDocument';
import { createEntry } from '../../src/domain/configSync/configEntry';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { emulationAdded } from '../../src/redux/emulations/emulationsSlice';
import { extensionInstalled, extensionRemoved, selectExtensions } from '../../src/redux/extensions/extensionsSlice';
import {
  ruleAdded,
  ruleMoved,
  ruleRemoved,
  ruleUpdated,
  selectRoutingRules,
} from '../../src/redux/routing/routingSlice';
import { changeSettings } from '../../src/redux/settings/settingsSlice';
import { createExtensionPackage } from '../support/extensionArchives';
import { createConfigPhone, createProPhones, getConfigDocuments, waitForUploads } from './configPhones';
import { installFakeTimers } from './testPhones';

const EXTENSION = createExtensionPackage();
const TAB_CONTENT = { url: 'https://news.example/', title: 'news', pinned: false, emulationId: null, order: 1 };

installFakeTimers();

function createDocument(contentsById) {
  const entries = Object.entries(contentsById).map(([id, content]) => createEntry({ id, updatedAt: 1 }, content));
  return { ...EMPTY_DOCUMENT, entries };
}

test.each([
  ['settings', () => changeSettings({ searchEngine: 'google', layout: 'top', shortcuts: { newTab: 'Ctrl+KeyN' } })],
  ['routing', () => ruleAdded({ id: 'rule', pattern: '*.bank.example', target: 'external' })],
  ['emulations', () => emulationAdded({ id: 'kiosk', name: 'Kiosk', width: 600, height: 900, userAgent: '' })],
  ['extensions', () => extensionInstalled(EXTENSION)],
])('%s reach the other phone with one write and no echo', async (sliceName, createAction) => {
  const { server, phone, otherPhone } = await createProPhones();
  const onWrite = jest.fn();
  server.config.watchWrites(onWrite);

  await phone.dispatch(createAction());
  await waitForUploads();

  expect(otherPhone.store.getState()[sliceName]).toEqual(phone.store.getState()[sliceName]);
  expect(onWrite).toHaveBeenCalledTimes(1);
});

test('a restart sends nothing again', async () => {
  const { phone } = await createProPhones();
  await phone.openTab('news');
  await phone.dispatch(extensionInstalled(EXTENSION));
  await waitForUploads();
  const updateDocument = jest.spyOn(phone.cloud.configTransport, 'updateDocument');

  await phone.launchApp();
  await waitForUploads();

  expect(updateDocument).not.toHaveBeenCalled();
});

test('a removed extension leaves no code on the server or the other phone', async () => {
  const { server, phone, otherPhone } = await createProPhones();
  await phone.dispatch(extensionInstalled(EXTENSION));
  await waitForUploads();

  await otherPhone.dispatch(extensionRemoved(EXTENSION.id));
  await waitForUploads();

  expect(JSON.stringify(getConfigDocuments(server))).not.toContain('hasRun');
  expect(selectExtensions(phone.store.getState())).toEqual([]);
});

test('each setting takes its latest value, whichever phone sends last', async () => {
  const { phone, otherPhone } = await createProPhones();
  await phone.setOnline(false);
  await phone.dispatch(changeSettings({ theme: 'light', layout: 'top' }));
  await waitForUploads();
  await otherPhone.dispatch(changeSettings({ theme: 'dark' }));
  await waitForUploads();

  await phone.setOnline(true);
  await waitForUploads();

  expect(phone.getSettings()).toMatchObject({ theme: 'dark', layout: 'top' });
  expect(otherPhone.getSettings()).toEqual(phone.getSettings());
});

test("a new phone takes the account's settings and writes none of its defaults", async () => {
  const { server, phone } = await createProPhones();
  await phone.dispatch(changeSettings({ theme: 'dark' }));
  await waitForUploads();
  const expectedDocuments = getConfigDocuments(server);
  const newPhone = await createConfigPhone(server);

  await newPhone.signIn();
  await waitForUploads();

  expect(newPhone.getSettings().theme).toBe('dark');
  expect(getConfigDocuments(server)).toEqual(expectedDocuments);
});

test('device-bound settings are not sent', async () => {
  const { server, phone } = await createProPhones();

  await phone.dispatch(
    changeSettings({ syncLibrary: false, syncConfig: true, windowLevel: 'floating', showToggleNotification: true }),
  );
  await waitForUploads();

  expect(getConfigDocuments(server)).toEqual({});
});

test('unknown, invalid and device-bound settings are not applied, and survive a write', async () => {
  const { server, uid, phone } = await createProPhones();
  const document = createDocument({ fontScale: 2, language: 'fr', syncLibrary: false });
  server.config.setDocument(uid, 'settings', document);

  await phone.dispatch(changeSettings({ theme: 'dark' }));
  await waitForUploads();

  expect(phone.getSettings()).toEqual({ ...DEFAULT_SETTINGS, theme: 'dark' });
  expect(getConfigDocuments(server).settings.entries).toEqual(expect.arrayContaining(document.entries));
});

test('a field from a newer app survives on the server', async () => {
  const { server, uid, phone } = await createProPhones();
  const document = createDocument({ tab: { ...TAB_CONTENT, color: 'red' } });

  server.config.setDocument(uid, 'tabs', document);
  await waitForUploads();

  expect(phone.listTabTitles()).toEqual(['news']);
  expect(getConfigDocuments(server).tabs).toBe(document);
});

test('a document with a newer schema is left alone, and asks for an update', async () => {
  const { server, uid, phone } = await createProPhones();
  const document = { ...createDocument({ layout: 'top' }), schemaVersion: 2 };
  server.config.setDocument(uid, 'settings', document);

  await phone.dispatch(changeSettings({ theme: 'dark' }));
  await waitForUploads();

  expect(getConfigDocuments(server).settings).toBe(document);
  expect([phone.getSettings().layout, phone.getConfigStatus()]).toEqual(['bottom', 'needsUpdate']);
});

test('malformed tabs are skipped, and the rest arrive', async () => {
  const { server, uid, phone } = await createProPhones();
  const document = createDocument({
    valid: TAB_CONTENT,
    otherScheme: { ...TAB_CONTENT, url: 'file:///data' },
    noHost: { ...TAB_CONTENT, url: 'https://' },
    wrongType: 7,
  });
  document.entries.push(null, { id: 'notJson', updatedAt: 1, deleted: false, content: '{' });

  server.config.setDocument(uid, 'tabs', document);
  await waitForUploads();

  expect(phone.listTabs().map(tab => tab.id)).toEqual(['valid']);
});

test('an extension whose code is not a complete program is skipped', async () => {
  const { server, uid, phone } = await createProPhones();
  const contentScripts = [{ ...EXTENSION.contentScripts[0], js: '}]); (function () {' }];
  const document = createDocument({ [EXTENSION.id]: { ...EXTENSION, order: 0, isEnabled: true, contentScripts } });

  server.config.setDocument(uid, `extension-${EXTENSION.id}`, document);
  await waitForUploads();

  expect(selectExtensions(phone.store.getState())).toEqual([]);
});

test('random edits, outages and restarts end with equal phones', async () => {
  const pickRuleId = (phone, number) => selectRoutingRules(phone.store.getState())[number % 3]?.id;
  const operations = {
    add: (phone, number) => phone.dispatch(ruleAdded({ id: `rule-${number}`, pattern: 'a.example', target: 'app' })),
    edit: (phone, number) =>
      phone.dispatch(ruleUpdated({ id: pickRuleId(phone, number), pattern: `${number}.example` })),
    move: (phone, number) =>
      phone.dispatch(ruleMoved({ ruleId: pickRuleId(phone, number), targetRuleId: pickRuleId(phone, 0) })),
    remove: (phone, number) => phone.dispatch(ruleRemoved(pickRuleId(phone, number))),
    changeSetting: (phone, number) => phone.dispatch(changeSettings({ idleSeconds: 5 + number })),
    toggleNetwork: phone => phone.setOnline(!phone.network.isOnline()),
    restart: phone => phone.launchApp(),
    wait: waitForUploads,
  };
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(operations)), fc.boolean()), { minLength: 30 });

  const property = fc.asyncProperty(steps, async stepList => {
    const { phone, otherPhone } = await createProPhones();
    for (const [index, [name, isFirstPhone]] of stepList.entries()) {
      await operations[name](isFirstPhone ? phone : otherPhone, index);
    }
    await phone.setOnline(true);
    await otherPhone.setOnline(true);
    await waitForUploads();

    expect(selectRoutingRules(otherPhone.store.getState())).toEqual(selectRoutingRules(phone.store.getState()));
    expect(otherPhone.getSettings()).toEqual(phone.getSettings());
    expect([phone.getConfigStatus(), otherPhone.getConfigStatus()]).toEqual(['synced', 'synced']);
  });

  await fc.assert(property, { seed: 1, numRuns: 25 });
});
