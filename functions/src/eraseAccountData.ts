import { getFirestore, Timestamp } from 'firebase-admin/firestore';
// Only first-generation functions have a trigger for account deletion.
import { runWith } from 'firebase-functions/v1';
import { deleteReceipts } from './billing/receiptRecords';

/** Longer than the one hour for which an ID token stays valid. */
const DELETION_MARKER_TTL_MS = 24 * 60 * 60 * 1000;
const ERASE_TIMEOUT_SECONDS = 540;

/** Erases a deleted account's receipts and `users/{uid}`. It is idempotent, and `failurePolicy` retries a failed run. */
export const eraseAccountData = runWith({ failurePolicy: true, timeoutSeconds: ERASE_TIMEOUT_SECONDS })
  .auth.user()
  .onDelete(async ({ uid }) => {
    const firestore = getFirestore();
    // The marker comes first: it makes the rules and the functions refuse a phone whose ID token is still valid.
    const expiresAt = Timestamp.fromMillis(Date.now() + DELETION_MARKER_TTL_MS);
    await firestore.collection('deletedAccounts').doc(uid).set({ expiresAt });
    await deleteReceipts(uid);
    await firestore.recursiveDelete(firestore.collection('users').doc(uid));
  });
