import { createMemoryCloud } from '../../dev/standIns/memoryCloud';
import { createMemoryNetwork } from '../../dev/standIns/memoryNetwork';
import { createMemoryServer } from '../../dev/standIns/memoryServer';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { listDeletions } from '../../src/domain/library/deletions';
import { getRootLocation } from '../../src/domain/library/profiles';
import { watchAccountSession } from '../../src/redux/account/sessionThunks';
import {
  addBookmark,
  deleteItems,
  editBookmark,
  eraseRecords,
  moveItems,
  reorderItems,
} from '../../src/redux/library/itemThunks';
import { selectLibrary } from '../../src/redux/library/librarySelectors';
import { startLibrarySync } from '../../src/redux/sync/syncEngine';
import { selectSyncStatus } from '../../src/redux/sync/syncSelectors';
import { createTestServices } from '../support/createTestServices';
import { launchTestStore } from '../support/createTestStore';
import {
  createProfileRecord,
  findFolderLocation,
  findItemByTitle,
  findItemIds,
  getLibraryTree,
  seedProfile,
} from '../support/libraryFixtures';
import { importLinks } from '../support/randomOperations';

// A test phone is the app's store, autosave and sync engine on in-memory services. It requires fake timers.

export const EMAIL = 'ada@example.com';
export const OTHER_EMAIL = 'grace@example.com';
const PASSWORD = 'password';

/** An import of this many links is uploaded in 3 parts. */
export const LARGE_LINK_COUNT = 2_000;

/** Runs everything that needs no delay. */
export function flushPendingWork() {
  return jest.advanceTimersByTimeAsync(0);
}

export function createServer() {
  const server = createMemoryServer();
  server.addAccount(EMAIL, PASSWORD);
  server.addAccount(OTHER_EMAIL, PASSWORD);
  return server;
}

export function getAccount(server, email = EMAIL) {
  return server.accountsByEmail.get(email).account;
}

export function listLogEntries(server, email = EMAIL) {
  return server.getLog(getAccount(server, email).uid).entries;
}

export class TestPhone {
  network = createMemoryNetwork();
  reportError = jest.fn();

  constructor(server, createStorage = createMemoryStorage) {
    this.cloud = createMemoryCloud(server, this.network);
    this.transport = this.cloud.libraryTransport;
    this.createStorage = createStorage;
  }

  /** Starts the app on a copy of what is stored. A running app is killed first, and loses its unfinished writes. */
  async launchApp() {
    this.killApp?.();
    this.storage = this.createStorage(this.storage?.entries);
    const { storage, network, cloud, reportError } = this;
    this.store = await launchTestStore(createTestServices({ storage, network, cloud, crashReporter: { reportError } }));
    const stopFunctions = [this.store.dispatch(watchAccountSession()), this.store.dispatch(startLibrarySync())];
    this.killApp = () => stopFunctions.forEach(stop => stop());
    await flushPendingWork();
  }

  async dispatch(action) {
    const result = this.store.dispatch(action);
    await flushPendingWork();
    return result;
  }

  async signIn(email = EMAIL) {
    await this.cloud.auth.signIn(email, PASSWORD);
    await flushPendingWork();
  }

  async signOut() {
    await this.cloud.auth.signOut();
    await flushPendingWork();
  }

  async setOnline(isOnline) {
    this.network.setOnline(isOnline);
    await flushPendingWork();
  }

  addBookmark(title, destination = getRootLocation('Work')) {
    return this.dispatch(addBookmark({ destination, title, url: 'https://example.com/' }));
  }

  renameBookmark(title, newTitle) {
    return this.dispatch(editBookmark({ bookmarkId: findItemByTitle(this.store, title).id, title: newTitle }));
  }

  deleteItems(titles) {
    return this.dispatch(deleteItems(findItemIds(this.store, titles)));
  }

  moveToFolder(title, folderTitle) {
    const destination = findFolderLocation(this.store, folderTitle);
    return this.dispatch(moveItems({ itemIds: findItemIds(this.store, [title]), destination }));
  }

  moveToProfile(title, profileId) {
    return this.dispatch(
      moveItems({ itemIds: findItemIds(this.store, [title]), destination: getRootLocation(profileId) }),
    );
  }

  moveToBottom(title) {
    return this.dispatch(reorderItems({ itemIds: findItemIds(this.store, [title]), position: 'bottom' }));
  }

  listDeletedIds() {
    return listDeletions(selectLibrary(this.store.getState())).flatMap(({ entries }) =>
      entries.map(({ record }) => record.id),
    );
  }

  emptyRecentlyDeleted() {
    return this.dispatch(eraseRecords(this.listDeletedIds()));
  }

  /** Queues what `makeChanges` commits, then has the server reject the first of it. */
  async rejectChanges(makeChanges) {
    await this.setOnline(false);
    await makeChanges();
    this.transport.rejectNextWrite();
    await this.setOnline(true);
  }

  importLargeFile(mode = 'add') {
    const profile = createProfileRecord('Work');
    return this.dispatch(importLinks({ profile, mode, title: 'Imported', linkCount: LARGE_LINK_COUNT }));
  }

  getTree(profileName?) {
    return getLibraryTree(this.store, profileName);
  }

  getStatus() {
    return selectSyncStatus(this.store.getState());
  }
}

/** Returns a signed-out phone. If `tree` is given, its profile `profileName` holds it. */
export async function createPhone(server, tree?, profileName = 'Work') {
  const phone = new TestPhone(server);
  await phone.launchApp();
  if (tree) {
    seedProfile(phone.store, tree, profileName);
  }
  return phone;
}

/** Returns two phones of one account whose profile `Work` holds `tree`. The log has one entry. */
export async function createSyncedPhones(tree, emptyProfileNames = []) {
  const server = createServer();
  const phone = await createPhone(server, tree);
  emptyProfileNames.forEach(name => seedProfile(phone.store, [], name));
  const otherPhone = await createPhone(server);
  await phone.signIn();
  await otherPhone.signIn();
  return { server, phone, otherPhone };
}

export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2026, 5, 1) }));
  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });
}
