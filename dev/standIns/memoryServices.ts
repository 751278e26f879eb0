import type { Services } from '../../src/services/Services';
import { createMemoryKeyboard } from './memoryKeyboard';
import { createMemoryLinks } from './memoryLinks';
import { createMemorySystemModel } from './memoryModels';
import { createMemoryNetwork } from './memoryNetwork';
import { createMemoryNotifications } from './memoryNotifications';
import { createMemoryPages } from './memoryPageView';
import { createMemoryStorage } from './memoryStorage';
import { createMemoryWindow } from './memoryWindow';
import { createNodeAgentServices } from './nodeAgentServices';

/** Returns the in-memory services that tests and benchmarks share: an online phone without Firebase settings. */
export function createMemoryServices() {
  return {
    storage: createMemoryStorage(),
    network: createMemoryNetwork(),
    links: createMemoryLinks({ openInExternalBrowser: async () => false, openInApp: async () => false }),
    window: createMemoryWindow(),
    keyboard: createMemoryKeyboard(),
    notifications: createMemoryNotifications(),
    PageView: createMemoryPages().PageView,
    systemModel: createMemorySystemModel(),
    ...createNodeAgentServices(),
    billing: null,
    supportEmail: null,
    cloud: null,
  } satisfies Omit<Services, 'files' | 'sharing' | 'crashReporter'>;
}
