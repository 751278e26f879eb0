/* eslint-env jest */
import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_HOST, EMULATOR_PROJECT_ID, FIRESTORE_PORT } from '../../../dev/firebase/emulatorSettings';
import { getAccountToken } from '../../../functions/src/billing/accountToken';
import { redeemReceipt, refreshEntitlement } from '../../../functions/src/billing/verification';
import { createMockAppStore } from './mockAppStore';
import { createMockGooglePlay } from './mockGooglePlay';

export const EXPIRES_AT = Date.UTC(2098, 0, 1);
export const PRO = { tier: 'pro', expiresAt: EXPIRES_AT };
export const FREE = { tier: 'free' };

/** Connects the test file to the Firestore emulator. Returns an object that holds new mock stores in each test. */
export function setUpMockStores() {
  const stores = {};
  let app;
  beforeAll(() => {
    process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${FIRESTORE_PORT}`;
    process.env.METADATA_SERVER_DETECTION = 'none';
    // Each outage is logged.
    jest.spyOn(console, 'error').mockImplementation();
    app = initializeApp({ projectId: EMULATOR_PROJECT_ID });
  });
  beforeEach(() => {
    Object.assign(stores, { appStore: createMockAppStore(), googlePlay: createMockGooglePlay() });
  });
  afterAll(() => deleteApp(app));
  return stores;
}

/** Returns a new account that calls the verification with the verifiers of `stores`. */
export function createAccount(stores) {
  const uid = randomUUID();
  const accountToken = getAccountToken(uid);
  const getVerifier = store => stores[store].verifier;
  const redeemToken = (store, token, { isRestore = false } = {}) =>
    redeemReceipt(getVerifier, uid, { store, token, isRestore });
  return {
    uid,
    accountToken,
    redeemToken,
    refreshEntitlement: () => refreshEntitlement(getVerifier, uid),
    async buyPro(store, fields = {}) {
      const token = stores[store].createPurchase({ expiresAt: EXPIRES_AT, accountToken, ...fields });
      expect(await redeemToken(store, token)).toBe('accepted');
      return token;
    },
    async readEntitlement() {
      const data = (await getFirestore().doc(`users/${uid}/entitlement/current`).get()).data();
      return (
        data && { tier: data.tier, expiresAt: data.expiresAt?.toMillis(), restoredAt: data.restoredAt?.toMillis() }
      );
    },
  };
}
