import { collection, doc, onSnapshot, runTransaction } from 'firebase/firestore';
import type { ConfigTransport } from '../sync/ConfigTransport';
import { runAccountWrite } from './accountWrite';
import type { FirebaseClient } from './firebaseClient';

export function createFirestoreConfigTransport({ auth, firestore }: FirebaseClient): ConfigTransport {
  function getConfigReference(uid: string) {
    return collection(firestore, 'users', uid, 'config');
  }

  return {
    watchDocuments(uid, onDocuments, onError) {
      const changedDataByName = new Map<string, unknown>();
      return onSnapshot(
        getConfigReference(uid),
        { includeMetadataChanges: true },
        snapshot => {
          for (const change of snapshot.docChanges()) {
            changedDataByName.set(change.doc.id, change.type === 'removed' ? undefined : change.doc.data());
          }
          // An offline listener emits an empty cached snapshot, which is not an empty account.
          if (!snapshot.metadata.fromCache) {
            onDocuments(new Map(changedDataByName));
            changedDataByName.clear();
          }
        },
        onError,
      );
    },

    updateDocument(uid, name, planDocument) {
      return runAccountWrite(auth, uid, () =>
        runTransaction(firestore, async transaction => {
          const snapshot = await transaction.get(doc(getConfigReference(uid), name));
          const document = planDocument(snapshot.data());
          if (document) {
            transaction.set(snapshot.ref, document);
          }
        }),
      );
    },
  };
}
