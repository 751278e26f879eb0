/* eslint-env jest */
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { deleteApp, getApps } from 'firebase/app';
import { createEmulatorClient, type EmulatorClientOptions } from '../../dev/firebase/emulatorServices';
import { createFirebaseServices } from '../../src/services/firebase/createFirebaseServices';

export const PASSWORD = 'test-password';

// Loading a test file can block the event loop for longer than the emulator keeps an idle connection. One turn of the
// loop lets `fetch` discard the closed socket before a test reuses it.
beforeAll(() => setImmediate());

afterAll(() => Promise.all(getApps().map(deleteApp)));

/** The emulators are shared between test files and with `npm run dev`, so each test uses its own accounts. */
export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns the services of one signed-out phone, with the SDK objects behind them as `firebase`. */
export function createClient(options: EmulatorClientOptions = {}) {
  const firebase = createEmulatorClient({ appName: randomUUID(), ...options });
  return { ...createFirebaseServices(firebase), firebase };
}

export async function createClientWithAccount(options: EmulatorClientOptions = {}) {
  const client = createClient(options);
  const email = createUniqueEmail();
  expect(await client.auth.createAccount(email, PASSWORD)).toEqual({ ok: true });
  return { ...client, email, uid: client.firebase.auth.currentUser.uid };
}

export async function createSignedInClient(email: string) {
  const client = createClient();
  expect(await client.auth.signIn(email, PASSWORD)).toEqual({ ok: true });
  return client;
}

/** Resolves to the first value that `watchAccount` reports. */
export function readAccount(client) {
  return new Promise(resolve => {
    const unsubscribe = client.auth.watchAccount(account => {
      unsubscribe();
      resolve(account);
    });
  });
}
