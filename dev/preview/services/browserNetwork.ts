import type { NetworkService } from '../../../src/services/Services';

const CONNECTION_EVENTS = ['online', 'offline'];

export interface BrowserNetwork extends NetworkService {
  setForcedOffline(isOffline: boolean): void;
}

/** Follows the browser's connection, unless the dev panel forces it offline. */
export function createBrowserNetwork(): BrowserNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isForcedOffline = false;

  function isOnline(): boolean {
    return navigator.onLine && !isForcedOffline;
  }

  function notifyListeners(): void {
    listeners.forEach(listener => listener(isOnline()));
  }

  CONNECTION_EVENTS.forEach(eventName => window.addEventListener(eventName, notifyListeners));

  return {
    watchConnection(listener) {
      listeners.add(listener);
      listener(isOnline());
      return () => listeners.delete(listener);
    },
    setForcedOffline(isOffline) {
      isForcedOffline = isOffline;
      notifyListeners();
    },
  };
}
