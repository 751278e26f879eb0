import { doc, onSnapshot, runTransaction, Timestamp } from 'firebase/firestore';
import { z } from 'zod';
import { createFailure, createSuccess } from '../../domain/result';
import { tierSchema } from '../../domain/tier';
import type { EntitlementService } from '../billing/EntitlementService';
import { applyTimeout } from '../timeout';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './firebaseClient';

const timeSchema = z
  .instanceof(Timestamp)
  .transform(timestamp => timestamp.toMillis())
  .nullable();
const documentSchema = z.object({ tier: tierSchema, expiresAt: timeSchema, restoredAt: timeSchema }).optional();
const verdictSchema = z.object({
  verdict: z.enum(['accepted', 'invalidReceipt', 'subscriptionEnded', 'otherAccount']),
});

export function createEntitlementService(client: FirebaseClient): EntitlementService {
  const getReference = (uid: string) => doc(client.firestore, 'users', uid, 'entitlement', 'current');
  return {
    watchEntitlement(uid, onEntitlement, onError) {
      return onSnapshot(
        getReference(uid),
        { includeMetadataChanges: true },
        snapshot => {
          // Offline, the SDK reports from its empty cache that the document is missing.
          if (snapshot.metadata.fromCache) {
            return;
          }
          const parsed = documentSchema.safeParse(snapshot.data());
          if (parsed.success) {
            onEntitlement(parsed.data ?? null);
          } else {
            onError(parsed.error);
          }
        },
        onError,
      );
    },

    async fetchEntitlement(uid) {
      // `getDocFromServer` shares the listener's stream and cache. A transaction uses neither.
      const request = runTransaction(client.firestore, transaction => transaction.get(getReference(uid)));
      const snapshot = await applyTimeout(request).catch(() => undefined);
      return snapshot ? createSuccess(documentSchema.parse(snapshot.data()) ?? null) : createFailure('unreachable');
    },

    async verifyReceipt(receipt, { isRestore }) {
      const data = { ...receipt, isRestore };
      const result = await callFunction(client, { name: 'verifyReceipt', data, resultSchema: verdictSchema });
      const verdict = result.ok ? result.value.verdict : 'unreachable';
      return verdict === 'accepted' ? createSuccess(undefined) : createFailure(verdict);
    },

    async verifyEntitlement() {
      const resultSchema = z.object({ tier: tierSchema, accountToken: z.string() });
      const result = await callFunction(client, { name: 'verifyEntitlement', data: {}, resultSchema });
      return result.ok ? result : createFailure('unreachable');
    },
  };
}
