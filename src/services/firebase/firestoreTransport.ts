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
  type QuerySnapshot,
  type Transaction,
} from 'firebase/firestore';
import { LOG_SCHEMA_VERSION, type LibraryTransport, type LogEntry } from '../sync/LibraryTransport';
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
      let lastEntry: LogEntry | undefined;

      function handleSnapshot({ metadata, docs }: QuerySnapshot): void {
        // A cached snapshot can lack entries. Its documents arrive again once the server has confirmed them.
        if (metadata.fromCache) {
          return;
        }
        const lastIndex = docs.findIndex(change => change.id === lastEntry?.changeId);
        if (lastEntry && (lastIndex === -1 || getSequence(docs[lastIndex]) !== lastEntry.sequence)) {
          unsubscribe();
          onError(new Error(`The log has lost the entry with sequence ${lastEntry.sequence}`));
          return;
        }
        const entries = docs
          .slice(lastIndex + 1)
          .map(change => ({ changeId: change.id, sequence: getSequence(change), data: change.data() }));
        if (entries.length > 0) {
          lastEntry = entries.at(-1);
          onEntries(entries);
        }
      }

      const logQuery = query(getLogReference(uid), where('sequence', '>', cursor), orderBy('sequence'));
      const unsubscribe = onSnapshot(logQuery, { includeMetadataChanges: true }, handleSnapshot, onError);
      return unsubscribe;
    },
  };
}

/** Returns 0 for a missing document. The rules guarantee an integer `sequence` in a head and in a change. */
function getSequence(snapshot: DocumentSnapshot): number {
  return snapshot.get('sequence') ?? 0;
}
