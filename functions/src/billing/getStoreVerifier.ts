import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { createAppStoreVerifier } from './appStoreVerifier';
import { createGooglePlayVerifier } from './googlePlayVerifier';
import type { Store, StoreVerifier } from './StoreVerifier';

/** Named by string: a declared parameter would make the Firebase CLI prompt wherever this module is loaded. */
export const STORE_SECRETS = ['APP_STORE_PRIVATE_KEY'];

const appStoreVariablesSchema = z.object({
  APP_STORE_PRIVATE_KEY: z.string().min(1),
  APP_STORE_KEY_ID: z.string().min(1),
  APP_STORE_ISSUER_ID: z.string().min(1),
  APP_STORE_APPLE_ID: z.coerce.number().int().positive(),
  APP_STORE_ROOT_CERTIFICATES: z.string().min(1),
});

const VERIFIER_FACTORIES: Record<Store, () => StoreVerifier> = {
  appStore() {
    const variables = appStoreVariablesSchema.parse(process.env);
    return createAppStoreVerifier({
      privateKey: variables.APP_STORE_PRIVATE_KEY,
      keyId: variables.APP_STORE_KEY_ID,
      issuerId: variables.APP_STORE_ISSUER_ID,
      appAppleId: variables.APP_STORE_APPLE_ID,
      rootCertificates: variables.APP_STORE_ROOT_CERTIFICATES.split(',').map(text => Buffer.from(text, 'base64')),
      enableOnlineChecks: true,
    });
  },
  googlePlay() {
    const serviceAccount = new auth.GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
    return createGooglePlayVerifier(androidpublisher({ version: 'v3', auth: serviceAccount }));
  },
};

const verifiers: Partial<Record<Store, StoreVerifier>> = {};

/** Creates each verifier on first use, since secrets exist only at run time and one store may not be set up. */
export function getStoreVerifier(store: Store): StoreVerifier {
  return (verifiers[store] ??= VERIFIER_FACTORIES[store]());
}
