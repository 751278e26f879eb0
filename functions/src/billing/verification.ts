import { inspect } from 'node:util';
import { HttpsError } from 'firebase-functions/v2/https';
import { getAccountToken } from './accountToken';
import { findAccessEnd, listReceipts, saveReceipts, type CheckedReceipt } from './receiptRecords';
import type { GetVerifier, Store, StoreVerifier, Subscription } from './StoreVerifier';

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

/** A test purchase counts as unknown unless the variable `TEST_PURCHASE_UIDS` lists `uid`. */
async function fetchSubscription(verifier: StoreVerifier, id: string, uid: string): Promise<Subscription | null> {
  const subscription = await verifier.fetchSubscription(id);
  const isTester = process.env.TEST_PURCHASE_UIDS?.split(/\s*,\s*/).includes(uid);
  return subscription?.isTest && !isTester ? null : subscription;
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
    const state = await fetchSubscription(getVerifier(store), id, uid);
    return state && { ...state, id };
  });
  if (subscription === null) {
    return 'invalidReceipt';
  }
  const { id, expiresAt, replacedId, accountToken, acknowledgePurchase } = subscription;
  const receipts = [{ store, subscriptionId: id, expiresAt, checkedAt }];
  if (findAccessEnd(receipts) === null) {
    return 'subscriptionEnded';
  }
  const verdict = await saveReceipts(uid, receipts, {
    isRestore,
    isBuyer: accountToken === getAccountToken(uid),
    replacedReceipt: replacedId ? { store, subscriptionId: replacedId } : undefined,
  });
  // Google refunds a purchase that stays unacknowledged, so nobody pays for one that granted nothing.
  if (verdict === 'accepted' && acknowledgePurchase) {
    await queryStore(store, acknowledgePurchase);
  }
  return verdict;
}

/** Asks the stores about each receipt of `uid`, rewrites its entitlement, and returns the tier that they grant. */
export async function refreshEntitlement(getVerifier: GetVerifier, uid: string): Promise<'pro' | 'free'> {
  function recheckReceipt(receipt: CheckedReceipt): Promise<CheckedReceipt> {
    const checkedAt = Date.now();
    return queryStore(receipt.store, async () => {
      const subscription = await fetchSubscription(getVerifier(receipt.store), receipt.subscriptionId, uid);
      await subscription?.acknowledgePurchase?.();
      return { ...receipt, expiresAt: subscription?.expiresAt ?? null, checkedAt };
    });
  }

  const receipts = await Promise.all((await listReceipts(uid)).map(recheckReceipt));
  if (receipts.length > 0) {
    await saveReceipts(uid, receipts);
  }
  return findAccessEnd(receipts) === null ? 'free' : 'pro';
}
