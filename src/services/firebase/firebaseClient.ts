import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, setLogLevel, type Firestore } from 'firebase/firestore';

export const FUNCTIONS_REGION = 'us-central1';

export interface FirebaseClient {
  readonly app: FirebaseApp;
  readonly auth: Auth;
  readonly firestore: Firestore;
  /** A Cloud Function's URL is this, a slash and its name. */
  readonly functionsUrl: string;
  /** The anonymous user belongs to a second app, created on first use, so it cannot replace the account's session. */
  getAnonymousAuth(): Auth;
}

/** Returns without waiting for the network. Clients in one process each need their own `appName`. */
export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  // The SDK's warning about a failed request holds the whole request, so it would put URLs into the device log.
  setLogLevel('error');
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    // Local storage is JSON, which omits a key whose value is `undefined`. Firestore must store the same record.
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functionsUrl: `https://${FUNCTIONS_REGION}-${options.projectId}.cloudfunctions.net`,
    getAnonymousAuth: () => initializeAuth(initializeApp(options, `${app.name}:anonymous`), { persistence }),
  };
}
