import { createHash } from 'node:crypto';
import { getFirestore, Timestamp, type DocumentReference, type Query } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { z } from 'zod';
import { storeSchema } from './StoreVerifier';

/** A store's answer about one subscription. Times are in epoch milliseconds. */
const receiptSchema = z.object({
  store: storeSchema,
  subscriptionId: z.string(),
  expiresAt: z.number().nullable(),
  /** When the store was asked. */
  checkedAt: z.number(),
});

export type CheckedReceipt = z.infer<typeof receiptSchema>;
type ReceiptKey = Pick<CheckedReceipt, 'store' | 'subscriptionId'>;

interface SaveOptions {
  readonly isRestore?: boolean;
  /** The store names the account as the buyer. */
  readonly isBuyer?: boolean;
  /** The subscription that a new one continues. It is closed to every account, since one payment covers both. */
  readonly replacedReceipt?: ReceiptKey;
}

/** A purchase token can be longer than a document id may be. */
function getReceiptId({ store, subscriptionId }: ReceiptKey): string {
  return createHash('sha256').update(`${store}:${subscriptionId}`).digest('hex');
}

function getReceiptReference(key: ReceiptKey): DocumentReference {
  return getFirestore().collection('receipts').doc(getReceiptId(key));
}

function getEntitlementReference(uid: string): DocumentReference {
  return getFirestore().collection('users').doc(uid).collection('entitlement').doc('current');
}

function queryReceipts(uid: string): Query {
  return getFirestore().collection('receipts').where('uid', '==', uid);
}

/** Returns the latest expiry among `receipts`, or `null` if none of them grants access now. */
export function findAccessEnd(receipts: readonly CheckedReceipt[]): number | null {
  const expiresAt = Math.max(...receipts.map(receipt => receipt.expiresAt ?? 0));
  return expiresAt > Date.now() ? expiresAt : null;
}

function deriveEntitlement(receipts: readonly CheckedReceipt[]) {
  const expiresAt = findAccessEnd(receipts);
  return expiresAt === null ? { tier: 'free', expiresAt } : { tier: 'pro', expiresAt: Timestamp.fromMillis(expiresAt) };
}

export async function listReceipts(uid: string): Promise<CheckedReceipt[]> {
  const { docs } = await queryReceipts(uid).get();
  return docs.map(document => receiptSchema.parse(document.data()));
}

/** Lets another account restore the purchases of `uid`. */
export async function deleteReceipts(uid: string): Promise<void> {
  const { docs } = await queryReceipts(uid).get();
  await Promise.all(docs.map(document => document.ref.delete()));
}

/**
 * Binds the non-empty `receipts` to `uid`, and derives its entitlement from all of its receipts, in one transaction.
 * Only the buyer can take a receipt from another account. Writes nothing unless the result is `accepted`.
 */
export function saveReceipts(
  uid: string,
  receipts: readonly CheckedReceipt[],
  { isRestore, isBuyer, replacedReceipt }: SaveOptions = {},
): Promise<'accepted' | 'subscriptionEnded' | 'otherAccount'> {
  const firestore = getFirestore();
  const claimedReceipts = replacedReceipt ? [...receipts, replacedReceipt] : receipts;
  return firestore.runTransaction(async transaction => {
    const [deletionMarker, entitlement, ...bindings] = await transaction.getAll(
      firestore.collection('deletedAccounts').doc(uid),
      getEntitlementReference(uid),
      ...claimedReceipts.map(getReceiptReference),
    );
    if (deletionMarker.exists) {
      throw new HttpsError('unauthenticated', `The account of uid ${uid} was deleted during the request`);
    }
    if (receipts.some((_receipt, index) => bindings[index].get('isReplaced'))) {
      return 'subscriptionEnded';
    }

    const otherUids = bindings.map((binding): string => binding.get('uid') ?? uid).filter(ownerUid => ownerUid !== uid);
    if (otherUids.length > 0 && !isBuyer) {
      return 'otherAccount';
    }
    const claimedIds = claimedReceipts.map(getReceiptId);
    for (const otherUid of otherUids) {
      const keptReceipts = (await listReceipts(otherUid)).filter(
        receipt => !claimedIds.includes(getReceiptId(receipt)),
      );
      transaction.set(getEntitlementReference(otherUid), deriveEntitlement(keptReceipts), { merge: true });
    }

    // The read of `entitlement` already serializes the saves of `uid`. A second locking read could deadlock.
    const receiptsById = new Map((await listReceipts(uid)).map(receipt => [getReceiptId(receipt), receipt]));
    for (const receipt of receipts) {
      const reference = getReceiptReference(receipt);
      // A slow answer must not undo a later one, such as a refund.
      if (receipt.checkedAt >= (receiptsById.get(reference.id)?.checkedAt ?? 0)) {
        receiptsById.set(reference.id, receipt);
        transaction.set(reference, { ...receipt, uid });
      }
    }
    if (replacedReceipt) {
      receiptsById.delete(getReceiptId(replacedReceipt));
      transaction.set(getReceiptReference(replacedReceipt), { isReplaced: true });
    }

    transaction.set(entitlement.ref, {
      ...deriveEntitlement([...receiptsById.values()]),
      restoredAt: isRestore ? Timestamp.now() : entitlement.get('restoredAt') ?? null,
    });
    return 'accepted';
  });
}
