import { createHash } from 'node:crypto';
import { getFirestore, Timestamp, type Query } from 'firebase-admin/firestore';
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

/** A purchase token can be longer than a document id may be. */
function getReceiptId({ store, subscriptionId }: CheckedReceipt): string {
  return createHash('sha256').update(`${store}:${subscriptionId}`).digest('hex');
}

function queryReceipts(uid: string): Query {
  return getFirestore().collection('receipts').where('uid', '==', uid);
}

/** Returns the latest expiry among `receipts`, or `null` if none of them grants access now. */
export function findAccessEnd(receipts: readonly CheckedReceipt[]): number | null {
  const expiresAt = Math.max(...receipts.map(receipt => receipt.expiresAt ?? 0));
  return expiresAt > Date.now() ? expiresAt : null;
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
 * Writes nothing if one of them belongs to another account.
 */
export function saveReceipts(
  uid: string,
  receipts: readonly CheckedReceipt[],
  { isRestore }: { isRestore: boolean },
): Promise<'accepted' | 'otherAccount'> {
  const firestore = getFirestore();
  const getReference = (receipt: CheckedReceipt) => firestore.collection('receipts').doc(getReceiptId(receipt));
  return firestore.runTransaction(async transaction => {
    const [deletionMarker, entitlement, ...bindings] = await transaction.getAll(
      firestore.collection('deletedAccounts').doc(uid),
      firestore.collection('users').doc(uid).collection('entitlement').doc('current'),
      ...receipts.map(getReference),
    );
    if (deletionMarker.exists) {
      throw new HttpsError('unauthenticated', `The account of uid ${uid} was deleted during the request`);
    }
    if (bindings.some(binding => binding.exists && binding.get('uid') !== uid)) {
      return 'otherAccount';
    }

    // The read of `entitlement` already serializes the saves of `uid`. A second locking read could deadlock.
    const receiptsById = new Map((await listReceipts(uid)).map(receipt => [getReceiptId(receipt), receipt]));
    for (const receipt of receipts) {
      const reference = getReference(receipt);
      // A slow answer must not undo a later one, such as a refund.
      if (receipt.checkedAt >= (receiptsById.get(reference.id)?.checkedAt ?? 0)) {
        receiptsById.set(reference.id, receipt);
        transaction.set(reference, { ...receipt, uid });
      }
    }

    const expiresAt = findAccessEnd([...receiptsById.values()]);
    transaction.set(entitlement.ref, {
      tier: expiresAt === null ? 'free' : 'pro',
      expiresAt: expiresAt === null ? null : Timestamp.fromMillis(expiresAt),
      restoredAt: isRestore ? Timestamp.now() : entitlement.get('restoredAt') ?? null,
    });
    return 'accepted';
  });
}
