import { onCall } from 'firebase-functions/v2/https';
import { z } from 'zod';
import { parseRequestData, requireAccount } from '../callableRequest';
import { getAccountToken } from './accountToken';
import { storeSchema, type GetVerifier } from './StoreVerifier';
import { redeemReceipt, refreshEntitlement } from './verification';

/** Leaves ample room for a signed transaction, which carries three certificates. */
const MAX_TOKEN_LENGTH = 20_000;

const receiptRequestSchema = z.strictObject({
  store: storeSchema,
  token: z.string().min(1).max(MAX_TOKEN_LENGTH),
  isRestore: z.boolean(),
});
const emptyRequestSchema = z.strictObject({}).nullable();

/** `secrets` names the Secret Manager values that the verifiers read. */
export function createBillingFunctions(getVerifier: GetVerifier, secrets: string[] = []) {
  return {
    verifyReceipt: onCall<unknown>({ secrets }, async request => {
      const uid = await requireAccount(request);
      return { verdict: await redeemReceipt(getVerifier, uid, parseRequestData(request, receiptRequestSchema)) };
    }),
    verifyEntitlement: onCall<unknown>({ secrets }, async request => {
      const uid = await requireAccount(request);
      parseRequestData(request, emptyRequestSchema);
      return { tier: await refreshEntitlement(getVerifier, uid), accountToken: getAccountToken(uid) };
    }),
  };
}
