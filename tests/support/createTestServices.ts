import { createMemoryLinks } from '../../dev/standIns/memoryLinks';
import { createMemoryServices } from '../../dev/standIns/memoryServices';

/** Returns in-memory `Services` whose outgoing calls are Jest mocks. */
export function createTestServices(overrides = {}) {
  return {
    ...createMemoryServices(),
    files: { pickFile: jest.fn(async () => null), shareFile: jest.fn(async () => true) },
    sharing: { copyText: jest.fn(), shareText: jest.fn(async () => {}) },
    links: createMemoryLinks({
      openInExternalBrowser: jest.fn(async () => true),
      openInApp: jest.fn(async () => true),
    }),
    crashReporter: { reportError: jest.fn() },
    ...overrides,
  };
}
