import {
  collection,
  doc,
  increment,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  where,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase/firestore';
import { LOG_SCHEMA_VERSION, type LibraryTransport } from '../sync/LibraryTransport';
import { runAccountWrite } from './accountWrite';
import type { FirebaseClient } from './firebaseClient';

/**
 * Every read and write except the listener is a transaction. Unlike the other Firestore calls, a transaction bypasses
 * the SDK's cache and offline queue, so it fails while offline and shows listeners nothing before it commits.
 */
export function createFirestoreTransport({ auth, firestore }: FirebaseClient): LibraryTransport {
  function getLogReference(uid: string) {
    return collection(firestore, 'users', uid, 'library');
  }

  function getHeadReference(uid: string) {
    return doc(firestore, 'users', uid, 'heads', 'library');
  }

  function getPartReference(uid: string, changeId: string, partIndex: number) {
    return doc(getLogReference(uid), changeId, 'parts', String(partIndex));
  }

  function readDocument(reference: DocumentReference) {
    return runTransaction(firestore, transaction => transaction.get(reference));
  }

  function runWrite(uid: string, write: (transaction: Transaction) => Promise<void>) {
    return runAccountWrite(auth, uid, () => runTransaction(firestore, write));
  }

  return {
    async readHeadSequence(uid) {
      return getSequence(await readDocument(getHeadReference(uid)));
    },

    uploadPart(uid, changeId, partIndex, records) {
      return runWrite(uid, async transaction => {
        const part = await transaction.get(getPartReference(uid, changeId, partIndex));
        if (!part.exists()) {
          transaction.set(part.ref, records);
        }
      });
    },

    publishChange(uid, changeId, partCount, records) {
      return runWrite(uid, async transaction => {
        const [change, head] = await Promise.all([
          transaction.get(doc(getLogReference(uid), changeId)),
          transaction.get(getHeadReference(uid)),
        ]);
        if (change.exists()) {
          return;
        }
        const sequence = getSequence(head) + 1;
        transaction.set(change.ref, { ...records, sequence, schemaVersion: LOG_SCHEMA_VERSION, partCount });
        // Rules run before the transaction's conflict check. Under contention a literal `sequence` would lower the
        // head and be denied; an increment passes the rules, fails the conflict check and is retried.
        transaction.set(head.ref, { sequence: increment(1) }, { merge: true });
      });
    },

    async readPart(uid, changeId, partIndex) {
      const part = await readDocument(getPartReference(uid, changeId, partIndex));
      return part.data();
    },

    watchLog(uid, cursor, onEntries, onError) {
      let deliveredSequence = cursor;
      return onSnapshot(
        query(getLogReference(uid), where('sequence', '>', cursor), orderBy('sequence')),
        { includeMetadataChanges: true },
        snapshot => {
          // A cached snapshot can lack entries. Its documents arrive again once the server has confirmed them.
          if (snapshot.metadata.fromCache) {
            return;
          }
          const entries = snapshot.docs
            .filter(change => getSequence(change) > deliveredSequence)
            .map(change => ({ changeId: change.id, sequence: getSequence(change), data: change.data() }));
          if (entries.length > 0) {
            deliveredSequence = entries[entries.length - 1].sequence;
            onEntries(entries);
          }
        },
        onError,
      );
    },
  };
}

/** Returns 0 for a missing document. The rules guarantee an integer `sequence` in a head and in a change. */
function getSequence(snapshot: DocumentSnapshot): number {
  return snapshot.get('sequence') ?? 0;
}
