import type { MemoryPages } from '../../dev/standIns/memoryPageView';
import { needsView } from '../../src/domain/page/pageLoad';
import { createPageScript } from '../../src/domain/page/scripts/pageScript';
import type { AppStore } from '../../src/redux/createStore';
import { attachPageView } from '../../src/redux/pages/attachPageView';
import type { LivePage } from '../../src/redux/pages/livePage';
import { selectLivePages } from '../../src/redux/pages/pagesSlice';
import { handleNavigationRequest, handlePageViewEvent } from '../../src/redux/pages/pageViewCallbacks';

/** Gives each live page of `store` a memory view without React, as `OffscreenPages` does in the app. */
export function connectMemoryPages(store: AppStore, pages: MemoryPages): void {
  const cleanupsByViewId = new Map<string, Array<() => void>>();

  function mountPage({ tabId, viewId, load }: LivePage): void {
    const context = { tabId, viewId, onOutgoingLink: () => {} };
    const view = pages.createView({
      initialUrl: load.url,
      startScript: createPageScript(viewId),
      endScript: '',
      onNavigationRequest: request => store.dispatch(handleNavigationRequest(context, request)),
      onEvent: event => store.dispatch(handlePageViewEvent(context, event)),
    });
    const cleanups = [pages.mountView(view)];
    // Registered before attaching, which notifies the subscriber below.
    cleanupsByViewId.set(viewId, cleanups);
    cleanups.push(store.dispatch(attachPageView(tabId, view)));
  }

  store.subscribe(() => {
    const livePages = selectLivePages(store.getState()).filter(page => needsView(page.load));
    for (const [viewId, cleanups] of cleanupsByViewId) {
      if (!livePages.some(page => page.viewId === viewId)) {
        cleanupsByViewId.delete(viewId);
        cleanups.forEach(runCleanup => runCleanup());
      }
    }
    livePages.filter(page => !cleanupsByViewId.has(page.viewId)).forEach(mountPage);
  });
}
