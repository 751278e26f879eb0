import { inspect } from 'node:util';
import { HttpsError } from 'firebase-functions/v2/https';
import { findAccessEnd, listReceipts, saveReceipts, type CheckedReceipt } from './receiptRecords';
import type { GetVerifier, Store } from './StoreVerifier';

/** Shorter than the 15 s for which the app waits. */
export const STORE_TIMEOUT_MS = 10_000;

type Verdict = 'accepted' | 'invalidReceipt' | 'subscriptionEnded' | 'otherAccount';

/** Turns an error or a timeout of `sendRequests` into `unavailable`. */
async function queryStore<Value>(store: Store, sendRequests: () => Promise<Value>): Promise<Value> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`No answer within ${STORE_TIMEOUT_MS} ms`)), STORE_TIMEOUT_MS);
  });
  try {
    return await Promise.race([sendRequests(), timeout]);
  } catch (error) {
    // Apple's errors have a status but no message. Deeper in Google's errors is the request, with the purchase token.
    console.error(`The request to store ${store} failed`, inspect(error, { depth: 0 }));
    throw new HttpsError('unavailable', `The store ${store} gave no answer`);
  } finally {
    clearTimeout(timer);
  }
}

/** Grants Pro to `uid` if the store confirms the receipt `token`. Any other verdict changes nothing. */
export async function redeemReceipt(
  getVerifier: GetVerifier,
  uid: string,
  { store, token, isRestore }: { store: Store; token: string; isRestore: boolean },
): Promise<Verdict> {
  const checkedAt = Date.now();
  const subscription = await queryStore(store, async () => {
    const id = await getVerifier(store).readSubscriptionId(token);
    if (id === null) {
      return null;
    }
    // A genuine receipt says nothing about a later refund or renewal.
    const state = await getVerifier(store).fetchSubscription(id);
    return state && { ...state, id };
  });
  if (subscription === null) {
    return 'invalidReceipt';
  }
  const receipts = [{ store, subscriptionId: subscription.id, expiresAt: subscription.expiresAt, checkedAt }];
  if (findAccessEnd(receipts) === null) {
    return 'subscriptionEnded';
  }
  // Binding the replaced subscription too keeps one payment from serving two accounts.
  if (subscription.replacedId !== undefined) {
    receipts.push({ store, subscriptionId: subscription.replacedId, expiresAt: null, checkedAt });
  }
  return saveReceipts(uid, receipts, { isRestore });
}

/** Asks the stores about each receipt of `uid`, rewrites its entitlement, and returns the tier that they grant. */
export async function refreshEntitlement(getVerifier: GetVerifier, uid: string): Promise<'pro' | 'free'> {
  async function recheckReceipt(receipt: CheckedReceipt): Promise<CheckedReceipt> {
    const { store, subscriptionId } = receipt;
    const checkedAt = Date.now();
    const subscription = await queryStore(store, () => getVerifier(store).fetchSubscription(subscriptionId));
    // A store that does not know a subscription it once confirmed has not reported its end, so it runs to its expiry.
    return subscription ? { ...receipt, expiresAt: subscription.expiresAt, checkedAt } : receipt;
  }

  const receipts = await Promise.all((await listReceipts(uid)).map(recheckReceipt));
  if (receipts.length > 0) {
    await saveReceipts(uid, receipts, { isRestore: false });
  }
  return findAccessEnd(receipts) === null ? 'free' : 'pro';
}
