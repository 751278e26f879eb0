import type {
  NotificationKind,
  NotificationService,
  NotificationText,
} from '../../src/services/platform/NotificationService';

export interface MemoryNotifications extends NotificationService {
  readonly shown: ReadonlyMap<NotificationKind, NotificationText>;
  setPermission(isGranted: boolean): void;
}

/** Has Android's capabilities unless `canRunInBackground` is `false`. Permission starts as granted. */
export function createMemoryNotifications({ canRunInBackground = true } = {}): MemoryNotifications {
  const shown = new Map<NotificationKind, NotificationText>();
  let hasPermission = true;
  return {
    canRunInBackground,
    shown,
    setPermission(isGranted) {
      hasPermission = isGranted;
    },
    hasPermission: async () => hasPermission,
    requestPermission: async () => hasPermission,
    openSystemSettings: async () => {},
    async show(kind, text) {
      shown.set(kind, text);
    },
    async hide(kind) {
      shown.delete(kind);
    },
  };
}
