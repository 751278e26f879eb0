import { createMemoryLinks } from '../../dev/standIns/memoryLinks';
import { createMemoryPages } from '../../dev/standIns/memoryPageView';
import { createMemoryServices } from '../../dev/standIns/memoryServices';

/** Returns in-memory `Services` whose outgoing calls are Jest mocks, plus `pages`, which drives the page views. */
export function createTestServices(overrides = {}) {
  const pages = createMemoryPages();
  return {
    ...createMemoryServices(),
    pages,
    PageView: pages.PageView,
    files: { pickFile: jest.fn(async () => null), shareFiles: jest.fn(async () => true) },
    sharing: { copyText: jest.fn(), shareText: jest.fn(async () => {}) },
    links: createMemoryLinks({
      openInExternalBrowser: jest.fn(async () => true),
      openInApp: jest.fn(async () => true),
    }),
    crashReporter: { reportError: jest.fn() },
    ...overrides,
  };
}
