import { MAX_DEBOUNCE_MS } from '../../src/redux/configSync/ConfigConnection';
import { startConfigSync } from '../../src/redux/configSync/configSyncEngine';
import { selectConfigSyncStatus } from '../../src/redux/configSync/configSyncSelectors';
import { watchEntitlementDocument } from '../../src/redux/entitlement/watchEntitlement';
import { selectSettings } from '../../src/redux/settings/settingsSlice';
import { selectTabs } from '../../src/redux/tabs/tabsSlice';
import { addTab } from '../../src/redux/tabs/tabThunks';
import { createServer, EMAIL, flushPendingWork, getAccount, OTHER_EMAIL, TestPhone } from './testPhones';

/** A `TestPhone` that also follows its tier and syncs its configuration. */
class ConfigPhone extends TestPhone {
  async launchApp() {
    await super.launchApp();
    const { store, killApp } = this;
    const stopFunctions = [killApp, store.dispatch(watchEntitlementDocument()), store.dispatch(startConfigSync())];
    this.killApp = () => stopFunctions.forEach(stop => stop());
    await flushPendingWork();
  }

  /** Opens and activates a tab at `https://<title>.example/`. Returns its id. */
  async openTab(title) {
    return (await this.dispatch(addTab({ title, url: `https://${title}.example/` }))).value;
  }

  /** Omits blank tabs. */
  listTabs() {
    return selectTabs(this.store.getState()).filter(tab => tab.url);
  }

  listTabTitles() {
    return this.listTabs().map(tab => tab.title);
  }

  getSettings() {
    return selectSettings(this.store.getState());
  }

  getConfigStatus() {
    return selectConfigSyncStatus(this.store.getState());
  }
}

export function waitForUploads() {
  return jest.advanceTimersByTimeAsync(MAX_DEBOUNCE_MS);
}

/** Returns a server whose two accounts are Pro. */
export function createProServer() {
  const server = createServer();
  [EMAIL, OTHER_EMAIL].forEach(email => server.entitlements.grantPro(getAccount(server, email).uid));
  return server;
}

export function getConfigDocuments(server, email = EMAIL) {
  return Object.fromEntries(server.config.getDocuments(getAccount(server, email).uid));
}

/** Returns a signed-out phone. */
export async function createConfigPhone(server) {
  const phone = new ConfigPhone(server);
  await phone.launchApp();
  return phone;
}

/** Returns two new phones that are signed in to one Pro account. */
export async function createProPhones() {
  const server = createProServer();
  const phone = await createConfigPhone(server);
  const otherPhone = await createConfigPhone(server);
  await phone.signIn();
  await otherPhone.signIn();
  return { server, uid: getAccount(server).uid, phone, otherPhone };
}
