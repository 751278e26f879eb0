import type { ConfigDocument } from '../../domain/configSync/configDocument';
import type { WriteResult } from './LibraryTransport';

/** An account's configuration documents. Their data is not validated, and is `undefined` for a missing document. */
export interface ConfigTransport {
  /**
   * Calls `onDocuments` once with all of the server's documents, and then with those that change. Never answers from
   * a cache. `onError` ends the subscription. Returns the unsubscribe function.
   */
  watchDocuments(
    uid: string,
    onDocuments: (dataByName: Map<string, unknown>) => void,
    onError: (error: unknown) => void,
  ): () => void;
  /**
   * In one transaction, replaces the document with what `planDocument` returns, unless that is `undefined`.
   * `planDocument` can run several times. A rejected promise means that the outcome is unknown. Applies no timeout.
   */
  updateDocument(
    uid: string,
    name: string,
    planDocument: (data: unknown) => ConfigDocument | undefined,
  ): Promise<WriteResult>;
}
