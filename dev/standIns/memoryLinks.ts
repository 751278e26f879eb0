import type { IncomingLink, LinkService } from '../../src/services/platform/LinkService';
import { createEmitter } from './emitter';

export interface MemoryLinks extends LinkService {
  /** Sends a URL or shared text, as another app would. Before the app starts, this simulates a cold start. */
  receive(text: string, options?: { wasVisible: boolean }): void;
}

export function createMemoryLinks(openers: Pick<LinkService, 'openInExternalBrowser' | 'openInApp'>): MemoryLinks {
  const queuedLinks: IncomingLink[] = [];
  const queueEmitter = createEmitter();
  return {
    ...openers,
    watchIncomingLinks(listener) {
      const drainQueue = () => queuedLinks.splice(0).forEach(link => listener(link));
      // As on a device, the first links arrive asynchronously.
      Promise.resolve().then(() => queueEmitter.emit());
      return queueEmitter.subscribe(drainQueue);
    },
    receive(text, { wasVisible } = { wasVisible: false }) {
      queuedLinks.push({ text, wasVisible });
      queueEmitter.emit();
    },
  };
}
