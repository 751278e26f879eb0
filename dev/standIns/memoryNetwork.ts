import type { NetworkService } from '../../src/services/Services';

export interface MemoryNetwork extends NetworkService {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createMemoryNetwork(): MemoryNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener(isOnline));
    },
    watchConnection(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
  };
}
