import { isBlankTab } from '../../domain/browser/tab';
import { hasCoveredDocument } from '../../domain/page/pageLoad';
import { createId } from '../../services/createId';
import { selectActiveTab, selectTab } from '../tabs/tabsSlice';
import type { AppThunk } from '../types';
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

/** Gives the tab a page unless it is blank, and discards the least recently used page that is over the limit. */
export function ensureLivePage(tabId: string): AppThunk {
  return (dispatch, getState) => {
    const tab = selectTab(getState(), tabId);
    if (!tab || isBlankTab(tab)) {
      return;
    }
    const otherPages = selectLivePages(getState()).filter(page => page.tabId !== tabId);
    if (otherPages.length >= MAX_LIVE_PAGE_COUNT) {
      const [oldestPage] = otherPages
        .filter(page => page.tabId !== selectActiveTab(getState()).id)
        .sort((first, second) => first.lastUseIndex - second.lastUseIndex);
      dispatch(pageDiscarded(oldestPage.tabId));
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
      dispatch(documentRestored({ tabId }));
      page.view?.goForward();
    }
  };
}
