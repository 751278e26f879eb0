import type { NetworkService } from '../../src/services/Services';
import type { LibraryTransport } from '../../src/services/sync/LibraryTransport';

/** Makes the calls and subscriptions of `transport` fail for as long as the stand-in `network` reports offline. */
export function createOfflineTransport(transport: LibraryTransport, network: NetworkService): LibraryTransport {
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

  network.watchConnection(isNowOnline => {
    isOnline = isNowOnline;
    disconnectIfOffline();
  });

  return {
    readHeadSequence: (...args) => sendRequest(() => transport.readHeadSequence(...args)),
    uploadPart: (...args) => sendRequest(() => transport.uploadPart(...args)),
    publishChange: (...args) => sendRequest(() => transport.publishChange(...args)),
    readPart: (...args) => sendRequest(() => transport.readPart(...args)),
    watchLog(uid, cursor, onEntries, onError) {
      const stopWatching = transport.watchLog(uid, cursor, onEntries, onError);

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
    },
  };
}

function createOfflineError(): Error {
  return new Error('The network stand-in is offline');
}
