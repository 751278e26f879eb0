import { createMemoryNetwork } from '../../dev/standIns/memoryNetwork';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';

/** Returns in-memory `Services` for a phone that is online, in a build without Firebase settings. */
export function createTestServices(overrides = {}) {
  return {
    storage: createMemoryStorage(),
    files: { pickFile: jest.fn(async () => null), shareFile: jest.fn(async () => true) },
    sharing: { copyText: jest.fn(), shareText: jest.fn(async () => {}) },
    links: { openInExternalBrowser: jest.fn(async () => true) },
    network: createMemoryNetwork(),
    crashReporter: { reportError: jest.fn() },
    cloud: null,
    ...overrides,
  };
}
