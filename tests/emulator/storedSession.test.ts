/**
 * Loads the SDK's React Native build, the only one that has `getReactNativePersistence`.
 *
 * @jest-environment-options {"customExportConditions": ["react-native", "require"]}
 */
import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createClient, createClientWithAccount, createSignedInClient, PASSWORD, readAccount } from './testClients';

let options;
let client;

beforeEach(async () => {
  const values = new Map();
  const persistence = getReactNativePersistence({
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async key => values.delete(key),
  });
  options = { persistence, appName: randomUUID() };
  client = await createClientWithAccount(options);
});

afterEach(() => {
  jest.restoreAllMocks();
});

async function relaunchClient() {
  await deleteApp(client.firebase.app);
  return createClient(options);
}

test('the account stays signed in after a relaunch', async () => {
  expect(await readAccount(await relaunchClient())).toEqual({ uid: client.uid, email: client.email });
});

test('the account stays signed in after a relaunch without a network', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.error());

  expect(await readAccount(await relaunchClient())).toEqual({ uid: client.uid, email: client.email });
});

test('a sign-out persists after a relaunch', async () => {
  await client.auth.signOut();

  expect(await readAccount(await relaunchClient())).toBeNull();
});

test('an account that another phone deleted is signed out after a relaunch', async () => {
  const otherClient = await createSignedInClient(client.email);
  await otherClient.auth.deleteAccount(PASSWORD);

  expect(await readAccount(await relaunchClient())).toBeNull();
});
