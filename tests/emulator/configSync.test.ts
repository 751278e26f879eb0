import { setLogLevel } from 'firebase/firestore';
import { createTestReceipt } from '../../dev/standIns/testReceipt';
import { MAX_CODE_BYTE_COUNT } from '../../src/domain/extensions/extension';
import { watchAccountSession } from '../../src/redux/account/sessionThunks';
import { startConfigSync } from '../../src/redux/configSync/configSyncEngine';
import { selectConfigSyncStatus } from '../../src/redux/configSync/configSyncSelectors';
import { extensionInstalled, selectExtensions } from '../../src/redux/extensions/extensionsSlice';
import { selectTabs } from '../../src/redux/tabs/tabsSlice';
import { addTab } from '../../src/redux/tabs/tabThunks';
import { createTestServices } from '../support/createTestServices';
import { createTestStore, waitUntilState } from '../support/createTestStore';
import { createExtensionPackage } from '../support/extensionArchives';
import { setTier } from '../support/setTier';
import { createClientWithAccount, createSignedInClient } from './testClients';

const stopFunctions = [];

// The SDK logs each contended or denied commit.
beforeAll(() => setLogLevel('silent'));

afterEach(() => stopFunctions.splice(0).forEach(stop => stop()));

function waitUntilStatus(store, expectedStatus) {
  return waitUntilState(store, state => selectConfigSyncStatus(state) === expectedStatus);
}

/** Returns the store of a phone that takes itself to be Pro, whatever the server has granted to `client`. */
async function launchPhone(client) {
  const store = createTestStore(createTestServices({ cloud: client }));
  stopFunctions.push(store.dispatch(watchAccountSession()), store.dispatch(startConfigSync()));
  await waitUntilState(store, state => state.account.current);
  setTier(store, 'pro');
  await waitUntilStatus(store, 'synced');
  return store;
}

async function launchProPhones() {
  const client = await createClientWithAccount();
  expect(await client.entitlements.verifyReceipt(createTestReceipt(), { isRestore: false })).toMatchObject({
    ok: true,
  });
  return [await launchPhone(client), await launchPhone(await createSignedInClient(client.email))];
}

function listTabTitles(state) {
  return selectTabs(state).flatMap(tab => tab.title || []);
}

test('two phones that write their tabs at once keep both', async () => {
  const stores = await launchProPhones();
  // A Firestore string cannot hold a lone surrogate.
  const titles = ['Cut off \uD83D', 'أخبار'];

  stores.forEach((store, index) => store.dispatch(addTab({ url: 'https://example.com/', title: titles[index] })));
  await Promise.all(stores.map(store => waitUntilState(store, state => listTabTitles(state).length === 2)));

  expect(stores.map(store => listTabTitles(store.getState()).sort())).toEqual([titles, titles]);
});

test('extensions that together exceed 1 MiB all arrive', async () => {
  const [store, otherStore] = await launchProPhones();
  const files = { 'content.js': '//'.padEnd(MAX_CODE_BYTE_COUNT, 'x') };

  for (const name of ['First', 'Second', 'Third']) {
    store.dispatch(extensionInstalled(createExtensionPackage({ manifest: { name }, files })));
  }
  await waitUntilState(otherStore, state => selectExtensions(state).length === 3);

  expect(selectExtensions(otherStore.getState())).toEqual(selectExtensions(store.getState()));
});

test('tabs that exceed 1 MiB sync in part, and all stay on their phone', async () => {
  const [store, otherStore] = await launchProPhones();

  for (let index = 0; index < 30; index++) {
    store.dispatch(addTab({ url: `https://example.com/${'a'.repeat(50_000)}`, title: `Tab ${index}` }));
  }
  await waitUntilState(otherStore, state => listTabTitles(state).length > 0);
  await waitUntilStatus(store, 'synced');

  expect(listTabTitles(store.getState())).toHaveLength(30);
});

test('the server rejects the write of a phone that only claims to be Pro, and the phone keeps its tab', async () => {
  const store = await launchPhone(await createClientWithAccount());

  store.dispatch(addTab({ url: 'https://example.com/', title: 'Example' }));
  await waitUntilStatus(store, 'rejected');

  expect(listTabTitles(store.getState())).toEqual(['Example']);
});
