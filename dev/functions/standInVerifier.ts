import { getFirestore } from 'firebase-admin/firestore';
import type { StoreVerifier } from '../../functions/src/billing/StoreVerifier';
import { getTestPurchaseExpiry, isTestToken } from '../standIns/testReceipt';

/** Accepts the fake store's receipts, in the state that `setTestPurchaseState` last gave them. */
export const standInVerifier: StoreVerifier = {
  readSubscriptionId: async token => (isTestToken(token) ? token : null),
  async fetchSubscription(token) {
    const purchase = await getFirestore().collection('testPurchases').doc(token).get();
    return { expiresAt: getTestPurchaseExpiry(token, purchase.get('state')) };
  },
};
