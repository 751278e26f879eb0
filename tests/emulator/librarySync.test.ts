import { countAccountDocuments, countAccountWrites } from '../../dev/firebase/accountDocuments';
import { createOfflineTransport } from '../../dev/firebase/offlineTransport';
import { createReadCountingTransport } from '../../dev/firebase/readCountingTransport';
import { createRejectingTransport } from '../../dev/firebase/rejectingTransport';
import { createMemoryNetwork } from '../../dev/standIns/memoryNetwork';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { getRootLocation } from '../../src/domain/library/profiles';
import { watchAccountSession } from '../../src/redux/account/sessionThunks';
import { addBookmark, deleteItems, editBookmark } from '../../src/redux/library/itemThunks';
import { startLibrarySync } from '../../src/redux/sync/syncEngine';
import { selectReplica, selectSyncStatus } from '../../src/redux/sync/syncSelectors';
import { retryRejectedChange } from '../../src/redux/sync/syncThunks';
import { createTestServices } from '../support/createTestServices';
import { launchTestStore, waitUntilSaved, waitUntilState } from '../support/createTestStore';
import { findItemByTitle, findItemIds, getLibraryTree, seedProfile } from '../support/libraryFixtures';
import { waitUntil } from '../support/waitUntil';
import { createClientWithAccount, createSignedInClient, PASSWORD } from './testClients';

/** Large enough to be uploaded in several parts. */
const LARGE_TREE = Array.from({ length: 3_000 }, (_, index) => `Bookmark ${index}`);

const runningPhones = [];

afterEach(() => runningPhones.splice(0).forEach(phone => phone.stopApp()));

/** Launches the store and the sync engine on a signed-in `client`. `tree` is the library from before the sign-in. */
async function launchPhone(client, { tree = [], storage = createMemoryStorage() } = {}) {
  const network = createMemoryNetwork();
  const transport = createRejectingTransport(createReadCountingTransport(client.libraryTransport));
  const cloud = { ...client, libraryTransport: createOfflineTransport(transport, network) };
  const store = await launchTestStore(createTestServices({ cloud, network, storage }));
  if (tree.length > 0) {
    seedProfile(store, tree);
  }
  const stopFunctions = [store.dispatch(watchAccountSession()), store.dispatch(startLibrarySync())];
  const phone = { client, store, network, storage, transport, stopApp: () => stopFunctions.forEach(stop => stop()) };
  runningPhones.push(phone);
  await waitUntilStatus(phone, 'synced');
  return phone;
}

async function launchFirstPhone(tree) {
  return launchPhone(await createClientWithAccount(), { tree });
}

async function launchSecondPhone(firstPhone) {
  return launchPhone(await createSignedInClient(firstPhone.client.email));
}

function waitUntilStatus({ store }, expectedKind) {
  return waitUntilState(store, state => selectSyncStatus(state).kind === expectedKind);
}

/** Waits until each of `phones` has sent its own changes and merged those of the others. */
async function waitUntilConverged(phones) {
  await Promise.all(phones.map(phone => waitUntilStatus(phone, 'synced')));
  const headSequence = Math.max(...phones.map(({ store }) => selectReplica(store.getState()).sync.cursor));
  await Promise.all(
    phones.map(({ store }) => waitUntilState(store, state => selectReplica(state).sync.cursor === headSequence)),
  );
}

function appendBookmark({ store }, title) {
  store.dispatch(addBookmark({ destination: getRootLocation('Work'), title, url: `https://example.com/${title}` }));
}

function renameBookmark({ store }, title, newTitle) {
  store.dispatch(editBookmark({ bookmarkId: findItemByTitle(store, title).id, title: newTitle }));
}

test('a second phone receives a library that was uploaded in parts', async () => {
  const firstPhone = await launchFirstPhone(LARGE_TREE);

  const secondPhone = await launchSecondPhone(firstPhone);

  expect(getLibraryTree(secondPhone.store)).toEqual(LARGE_TREE);
});

test('two phones converge after changing the library offline', async () => {
  const firstPhone = await launchFirstPhone(['Alpha', 'Beta', 'Gamma']);
  const secondPhone = await launchSecondPhone(firstPhone);
  const phones = [firstPhone, secondPhone];
  phones.forEach(phone => phone.network.setOnline(false));
  renameBookmark(firstPhone, 'Alpha', 'Renamed');
  appendBookmark(firstPhone, 'Delta');
  secondPhone.store.dispatch(deleteItems(findItemIds(secondPhone.store, ['Beta'])));

  phones.forEach(phone => phone.network.setOnline(true));
  await waitUntilConverged(phones);

  expect(getLibraryTree(firstPhone.store)).toEqual(['Renamed', 'Gamma', 'Delta']);
  expect(getLibraryTree(secondPhone.store)).toEqual(['Renamed', 'Gamma', 'Delta']);
});

describe('a change that the Firestore rules reject', () => {
  async function launchPhoneWithRejectedChange() {
    const phone = await launchFirstPhone(['Alpha']);
    phone.transport.rejectNextWrite();
    appendBookmark(phone, 'Beta');
    await waitUntilStatus(phone, 'rejected');
    return phone;
  }

  test('is rolled back', async () => {
    const phone = await launchPhoneWithRejectedChange();

    expect(getLibraryTree(phone.store)).toEqual(['Alpha']);
  });

  test('is applied once on each phone after a retry', async () => {
    const firstPhone = await launchPhoneWithRejectedChange();
    const secondPhone = await launchSecondPhone(firstPhone);

    firstPhone.store.dispatch(retryRejectedChange());
    await waitUntilConverged([firstPhone, secondPhone]);

    expect(getLibraryTree(firstPhone.store)).toEqual(['Alpha', 'Beta']);
    expect(getLibraryTree(secondPhone.store)).toEqual(['Alpha', 'Beta']);
  });
});

test('a phone whose account was deleted signs out, keeps its library and uploads nothing', async () => {
  const phone = await launchFirstPhone(['Alpha']);
  const { email, uid } = phone.client;
  phone.network.setOnline(false);
  appendBookmark(phone, 'Beta');
  await (await createSignedInClient(email)).auth.deleteAccount(PASSWORD);
  await waitUntil(async () => (await countAccountDocuments(uid)) === 0);

  phone.network.setOnline(true);
  await waitUntilStatus(phone, 'signedOut');

  expect(getLibraryTree(phone.store)).toEqual(['Alpha', 'Beta']);
  expect(await countAccountDocuments(uid)).toBe(0);
});

test.each([1, LARGE_TREE.length])('an edit costs 2 writes in a library of %i bookmarks', async bookmarkCount => {
  const phone = await launchFirstPhone(LARGE_TREE.slice(0, bookmarkCount));
  const initialWriteCount = await countAccountWrites(phone.client.uid);

  renameBookmark(phone, 'Bookmark 0', 'Renamed');
  await waitUntilStatus(phone, 'synced');

  expect(await countAccountWrites(phone.client.uid)).toBe(initialWriteCount + 2);
});

test('a relaunch reads only the head, the last merged change and the new one', async () => {
  const firstPhone = await launchFirstPhone(LARGE_TREE);
  const secondPhone = await launchSecondPhone(firstPhone);
  await waitUntilSaved(secondPhone.store);
  secondPhone.stopApp();
  appendBookmark(firstPhone, 'New');
  await waitUntilStatus(firstPhone, 'synced');

  const relaunchedPhone = await launchPhone(await createSignedInClient(firstPhone.client.email), {
    storage: secondPhone.storage,
  });

  expect(relaunchedPhone.transport.getReadCount()).toBe(3);
  expect(getLibraryTree(relaunchedPhone.store)).toEqual([...LARGE_TREE, 'New']);
});
