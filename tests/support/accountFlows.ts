import { screen } from '@testing-library/react-native';
import { createMemoryCloud } from '../../dev/standIns/memoryCloud';
import { createMemoryNetwork } from '../../dev/standIns/memoryNetwork';
import { createMemoryServer } from '../../dev/standIns/memoryServer';
import { createTestServices } from './createTestServices';
import { launchTestStore, waitUntilSaved } from './createTestStore';
import { seedProfile } from './libraryFixtures';
import { renderAppAtLibrary } from './renderApp';
import { fillField, pressButton } from './screenActions';

export const AMIRA = { email: 'amira@example.com', password: 'amira-password' };
export const BEN = { email: 'ben@example.com', password: 'ben-password' };
export const STORED_TITLES = ['Alpha', 'Beta'];

/** Returns a signed-out phone that stores `STORED_TITLES`, and its server, where `AMIRA` has an account. */
export async function createPhone() {
  const server = createMemoryServer();
  const { uid } = server.addAccount(AMIRA.email, AMIRA.password);
  const network = createMemoryNetwork();
  const services = createTestServices({ network, cloud: createMemoryCloud(server, network) });
  const store = await launchTestStore(services);
  seedProfile(store, STORED_TITLES);
  await waitUntilSaved(store);
  return { server, services, log: server.getLog(uid) };
}

/** Launches the app with a stored session for `AMIRA`, opens the Library and waits until it is synced. */
export async function renderSyncedApp() {
  const phone = await createPhone();
  await phone.services.cloud.auth.signIn(AMIRA.email, AMIRA.password);
  await renderAppAtLibrary(phone.services);
  await findSyncChip('Synced just now');
  return phone;
}

export function findSyncChip(summary) {
  return screen.findByRole('button', { name: `Sync: ${summary}` });
}

/** Starts on the Library. */
export function openAccountScreen() {
  return pressButton(/^Sync: /);
}

/** Starts on the Account screen, where the button `formName` opens the form. */
export async function submitCredentials(formName, { email, password }) {
  await pressButton(formName);
  fillField('Email', email);
  fillField('Password', password);
  await pressButton(formName);
}
