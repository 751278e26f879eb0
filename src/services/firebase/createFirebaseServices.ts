import type { CloudServices } from '../Services';
import { createCloudModel } from './cloudModel';
import { createEntitlementService } from './entitlementService';
import { createFirebaseAuthService } from './firebaseAuthService';
import type { FirebaseClient } from './firebaseClient';
import { createFirestoreConfigTransport } from './firestoreConfigTransport';
import { createFirestoreTransport } from './firestoreTransport';

export function createFirebaseServices(client: FirebaseClient): CloudServices {
  return {
    auth: createFirebaseAuthService(client.auth),
    libraryTransport: createFirestoreTransport(client),
    configTransport: createFirestoreConfigTransport(client),
    entitlements: createEntitlementService(client),
    languageModel: createCloudModel(client),
  };
}
