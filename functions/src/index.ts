import { initializeApp } from 'firebase-admin/app';
import { createBillingFunctions } from './billing/billingFunctions';
import { getStoreVerifier, STORE_SECRETS } from './billing/getStoreVerifier';

initializeApp();

export { generateText } from './ai/generateText';
export { eraseAccountData } from './eraseAccountData';
export const { verifyReceipt, verifyEntitlement } = createBillingFunctions(getStoreVerifier, STORE_SECRETS);
