import { isBlankTab } from '../../domain/browser/tab';
import { hasCoveredDocument } from '../../domain/page/pageLoad';
import { createId } from '../../services/createId';
import { restrictionRemoved, selectActiveTab, selectTab } from '../tabs/tabsSlice';
import type { AppThunk } from '../types';
import type { LivePage } from './livePage';
import { selectIsTabShown } from './pageSelectors';
import {
  documentRestored,
  pageDiscarded,
  pageUsed,
  reloadRequested,
  selectLivePage,
  selectLivePages,
} from './pagesSlice';

export const MAX_LIVE_PAGE_COUNT = 5;

/** Pages without typed text are discarded first, and among them the least recently used. */
function compareDiscardOrder(first: LivePage, second: LivePage): number {
  return Number(first.hasTypedText) - Number(second.hasTypedText) || first.lastUseIndex - second.lastUseIndex;
}

/** Gives the tab a page unless it is blank. At `MAX_LIVE_PAGE_COUNT`, discards the page of an inactive tab. */
export function ensureLivePage(tabId: string): AppThunk {
  return (dispatch, getState) => {
    const tab = selectTab(getState(), tabId);
    if (!tab || isBlankTab(tab)) {
      return;
    }
    const otherPages = selectLivePages(getState()).filter(page => page.tabId !== tabId);
    if (otherPages.length >= MAX_LIVE_PAGE_COUNT) {
      const [discardedPage] = otherPages
        .filter(page => page.tabId !== selectActiveTab(getState()).id)
        .sort(compareDiscardOrder);
      dispatch(pageDiscarded(discardedPage.tabId));
    }
    dispatch(pageUsed({ tabId, url: tab.url, viewId: createId(), isShown: selectIsTabShown(getState(), tabId) }));
  };
}

/** Also retries a failed load. A tab that has no page loads when it is next shown or awaited. */
export function reloadTab(tabId: string) {
  return reloadRequested({ tabId });
}

export function stopLoading(tabId: string): AppThunk {
  return (dispatch, getState) => {
    selectLivePage(getState(), tabId)?.view?.stopLoading();
    dispatch(documentRestored({ tabId }));
  };
}

export function goBack(tabId: string): AppThunk {
  return (dispatch, getState) => {
    const page = selectLivePage(getState(), tabId);
    dispatch(restrictionRemoved(tabId));
    if (page && hasCoveredDocument(page.load)) {
      // The pending or failed URL has no history entry, so the previous page is the covered one.
      dispatch(stopLoading(tabId));
    } else if (page?.load.canGoBack) {
      dispatch(documentRestored({ tabId }));
      page.view?.goBack();
    }
  };
}

export function goForward(tabId: string): AppThunk {
  return (dispatch, getState) => {
    const page = selectLivePage(getState(), tabId);
    if (page?.load.canGoForward) {
      dispatch(restrictionRemoved(tabId));
      dispatch(documentRestored({ tabId }));
      page.view?.goForward();
    }
  };
}
