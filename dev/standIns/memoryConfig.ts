import { createFailure, createSuccess } from '../../src/domain/result';
import type { ConfigTransport } from '../../src/services/sync/ConfigTransport';
import { createEmitter } from './emitter';
import type { MemoryNetwork } from './memoryNetwork';

export type MemoryConfig = ReturnType<typeof createMemoryConfig>;

/** The server's configuration documents. As in the Firestore rules, only an account that `isPro` can write. */
export function createMemoryConfig(isPro: (uid: string) => boolean) {
  const documentsByUid = new Map<string, ReadonlyMap<string, unknown>>();
  const writes = createEmitter();

  function getDocuments(uid: string): ReadonlyMap<string, unknown> {
    return documentsByUid.get(uid) ?? new Map();
  }

  /** Stores `data` as it is, so a test can write a malformed document. */
  function setDocument(uid: string, name: string, data: unknown): void {
    documentsByUid.set(uid, new Map(getDocuments(uid)).set(name, data));
    writes.emit();
  }

  /** Returns one phone's transport. Its requests fail and its listener is silent while `network` is offline. */
  function createTransport(network: MemoryNetwork): ConfigTransport {
    return {
      watchDocuments(uid, onDocuments) {
        let deliveredDocuments: ReadonlyMap<string, unknown> = new Map();
        let isSubscribed = true;

        async function deliverChanges(): Promise<void> {
          await Promise.resolve();
          if (isSubscribed && network.isOnline()) {
            const changes = [...getDocuments(uid)].filter(([name, data]) => deliveredDocuments.get(name) !== data);
            deliveredDocuments = getDocuments(uid);
            onDocuments(new Map(changes));
          }
        }

        const stopFunctions = [writes.subscribe(deliverChanges), network.watchConnection(deliverChanges)];
        return () => {
          isSubscribed = false;
          stopFunctions.forEach(stop => stop());
        };
      },
      async updateDocument(uid, name, planDocument) {
        if (!network.isOnline()) {
          throw new Error(`The update of document ${name} failed: the network stand-in is offline`);
        }
        const document = planDocument(getDocuments(uid).get(name));
        if (document && !isPro(uid)) {
          return createFailure('rejected');
        }
        if (document) {
          setDocument(uid, name, document);
        }
        return createSuccess(undefined);
      },
    };
  }

  return { getDocuments, setDocument, watchWrites: writes.subscribe, createTransport };
}
