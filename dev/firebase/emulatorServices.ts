import { connectAuthEmulator, inMemoryPersistence, type Auth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { createFirebaseServices } from '../../src/services/firebase/createFirebaseServices';
import {
  createFirebaseClient,
  FUNCTIONS_REGION,
  type FirebaseClient,
} from '../../src/services/firebase/firebaseClient';
import type { CloudServices } from '../../src/services/Services';
import { AUTH_PORT, EMULATOR_HOST, EMULATOR_PROJECT_ID, FIRESTORE_PORT, FUNCTIONS_PORT } from './emulatorSettings';

export interface EmulatorClientOptions {
  /** The development computer's address as the client sees it. */
  readonly host?: string;
  readonly persistence?: Persistence;
  /** Clients in one process each need their own name. The stored session is keyed by it. */
  readonly appName?: string;
}

function connectAuth(auth: Auth, host: string): Auth {
  connectAuthEmulator(auth, `http://${host}:${AUTH_PORT}`, { disableWarnings: true });
  return auth;
}

export function createEmulatorClient({
  host = EMULATOR_HOST,
  persistence = inMemoryPersistence,
  appName,
}: EmulatorClientOptions): FirebaseClient {
  const client = createFirebaseClient({ projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' }, persistence, appName);
  connectAuth(client.auth, host);
  connectFirestoreEmulator(client.firestore, host, FIRESTORE_PORT);
  return {
    ...client,
    functionsUrl: `http://${host}:${FUNCTIONS_PORT}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}`,
    getAnonymousAuth: () => connectAuth(client.getAnonymousAuth(), host),
  };
}

export function createEmulatorServices(options: EmulatorClientOptions): CloudServices {
  return createFirebaseServices(createEmulatorClient(options));
}
