// The Functions emulator's entry point. A function that is exported here by name, built with a stand-in, takes
// precedence over the production export of the same name.
import { createBillingFunctions } from '../../functions/src/billing/billingFunctions';
import { standInVerifier } from './standInVerifier';

export * from '../../functions/src/index';
export const { verifyReceipt, verifyEntitlement } = createBillingFunctions(() => standInVerifier);
