import type { NetworkService } from '../../src/services/Services';
import type { ConfigTransport } from '../../src/services/sync/ConfigTransport';
import type { LibraryTransport } from '../../src/services/sync/LibraryTransport';

function createOfflineError(): Error {
  return new Error('The network stand-in is offline');
}

function createNetworkGuard(network: NetworkService) {
  const disconnectHandlers = new Set<() => void>();
  let isOnline = true;

  function disconnectIfOffline(): void {
    if (!isOnline) {
      [...disconnectHandlers].forEach(handleDisconnect => handleDisconnect());
    }
  }

  function sendRequest<Value>(request: () => Promise<Value>): Promise<Value> {
    return isOnline ? request() : Promise.reject(createOfflineError());
  }

  /** Calls `stopWatching` and then `onError` when the network goes offline. Returns the unsubscribe function. */
  function guardSubscription(stopWatching: () => void, onError: (error: unknown) => void): () => void {
    function unsubscribe(): void {
      disconnectHandlers.delete(handleDisconnect);
      stopWatching();
    }

    function handleDisconnect(): void {
      unsubscribe();
      onError(createOfflineError());
    }

    disconnectHandlers.add(handleDisconnect);
    queueMicrotask(disconnectIfOffline);
    return unsubscribe;
  }

  network.watchConnection(isNowOnline => {
    isOnline = isNowOnline;
    disconnectIfOffline();
  });

  return { sendRequest, guardSubscription };
}

/** Makes the calls and subscriptions of `transport` fail for as long as the stand-in `network` reports offline. */
export function createOfflineTransport(transport: LibraryTransport, network: NetworkService): LibraryTransport {
  const { sendRequest, guardSubscription } = createNetworkGuard(network);
  return {
    readHeadSequence: (...args) => sendRequest(() => transport.readHeadSequence(...args)),
    uploadPart: (...args) => sendRequest(() => transport.uploadPart(...args)),
    publishChange: (...args) => sendRequest(() => transport.publishChange(...args)),
    readPart: (...args) => sendRequest(() => transport.readPart(...args)),
    watchLog: (uid, cursor, onEntries, onError) =>
      guardSubscription(transport.watchLog(uid, cursor, onEntries, onError), onError),
  };
}

/** Like `createOfflineTransport`, for configuration sync. */
export function createOfflineConfigTransport(transport: ConfigTransport, network: NetworkService): ConfigTransport {
  const { sendRequest, guardSubscription } = createNetworkGuard(network);
  return {
    updateDocument: (...args) => sendRequest(() => transport.updateDocument(...args)),
    watchDocuments: (uid, onDocuments, onError) =>
      guardSubscription(transport.watchDocuments(uid, onDocuments, onError), onError),
  };
}
