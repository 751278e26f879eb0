import { shallowEqual } from 'react-redux';
import { createDialogBlockScript } from '../../domain/page/scripts/dialogScripts';
import { PAUSE_MEDIA_SCRIPT, RELEASE_FOCUS_SCRIPT } from '../../domain/page/scripts/mediaScripts';
import type { PageViewHandle } from '../../services/browser/PageView';
import { createId } from '../../services/createId';
import { NETWORK_TIMEOUT_MS } from '../../services/timeout';
import { selectIsAppHidden } from '../appState/appStateSlice';
import { selectExtensionScript } from '../extensions/extensionsSlice';
import { selectIsPrivacyCoverShown } from '../privacy/privacySlice';
import type { RootState } from '../rootReducer';
import { selectSettings } from '../settings/settingsSlice';
import { selectActiveTab, selectTab, tabUpdated } from '../tabs/tabsSlice';
import type { AppThunk } from '../types';
import { watchState, watchStateImmediately } from '../watchState';
import { selectIsTabInForeground, selectPage, selectPageLoad } from './pageSelectors';
import { loadEventReceived, selectIsPageAreaVisible, selectLivePage, viewAttached, viewReplaced } from './pagesSlice';

type Watcher = AppThunk<() => void>;

/** Makes the newly mounted `view` follow the store. Returns the function to call when it unmounts. */
export function attachPageView(tabId: string, view: PageViewHandle): Watcher {
  return dispatch => {
    const shouldPauseMedia = (state: RootState) =>
      selectSettings(state).pauseMediaOnHide && !selectIsTabInForeground(state, tabId);
    const shouldReleaseFocus = (state: RootState) =>
      selectActiveTab(state).id !== tabId || selectIsPrivacyCoverShown(state) || !selectPage(state, tabId).isCommitted;

    dispatch(viewAttached({ tabId, view }));
    const unsubscribers = [
      watchLoadRequests(tabId, view),
      watchResponseTimeout(tabId, view),
      watchAddressAndTitle(tabId),
      watchLoadEnd(tabId, view),
      watchDialogBlock(tabId, view),
      watchCondition(shouldPauseMedia, () => view.injectScript(PAUSE_MEDIA_SCRIPT)),
      watchCondition(shouldReleaseFocus, () => view.injectScript(RELEASE_FOCUS_SCRIPT)),
    ].map(watcher => dispatch(watcher));
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}

function watchCondition(selectCondition: (state: RootState) => boolean, onTrue: () => void): Watcher {
  return watchState(selectCondition, isTrue => isTrue && onTrue());
}

function watchLoadRequests(tabId: string, view: PageViewHandle): Watcher {
  return (dispatch, getState) => {
    function sendRequest(): void {
      const page = selectLivePage(getState(), tabId);
      if (page?.view !== view) {
        return;
      }
      const { url, documentUrl } = page.load;
      if (documentUrl === null) {
        // A WebView whose first load was stopped ignores that URL afterwards. It has no page to lose.
        dispatch(viewReplaced({ tabId, viewId: createId() }));
      } else if (url === documentUrl) {
        view.reload();
      } else {
        view.loadUrl(url);
      }
    }
    return dispatch(watchState(state => selectLivePage(state, tabId)?.requestCount, sendRequest));
  };
}

/** Android can miss the injection at document start, so this repeats it. An extension runs once per document. */
function watchLoadEnd(tabId: string, view: PageViewHandle): Watcher {
  return (dispatch, getState) => {
    function injectExtensions(): void {
      const script = selectExtensionScript(getState());
      if (script !== '') {
        view.injectScript(script);
      }
    }
    return dispatch(watchCondition(state => selectPage(state, tabId).status === 'loaded', injectExtensions));
  };
}

/** A hidden app does not block dialogs, because a page may answer the system's file picker with one. */
function watchDialogBlock(tabId: string, view: PageViewHandle): Watcher {
  /** Changes with each event of a covered page, any of which can come from a new document. */
  function selectCoveredLoad(state: RootState) {
    const isCovered =
      selectActiveTab(state).id !== tabId || !selectIsPageAreaVisible(state) || selectIsPrivacyCoverShown(state);
    return isCovered ? selectPageLoad(state, tabId) : null;
  }
  return watchState(selectCoveredLoad, load => view.injectScript(createDialogBlockScript(load !== null)));
}

/** The time that the app is hidden does not count, because the system may suspend the request. */
function watchResponseTimeout(tabId: string, view: PageViewHandle): Watcher {
  return dispatch => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function selectPendingRequest(state: RootState) {
      const page = selectLivePage(state, tabId);
      return { url: selectIsAppHidden(state) ? null : page?.load.pendingUrl, requestCount: page?.requestCount };
    }
    function restartTimer({ url }: ReturnType<typeof selectPendingRequest>): void {
      clearTimeout(timer);
      if (url) {
        timer = setTimeout(() => {
          dispatch(loadEventReceived({ tabId, event: { type: 'failed', failure: 'timeout', url } }));
          view.stopLoading();
        }, NETWORK_TIMEOUT_MS);
      }
    }
    const unsubscribe = dispatch(watchStateImmediately(selectPendingRequest, restartTimer, shallowEqual));
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  };
}

/** Writes to the tab only when the page changes, so that two phones that show one tab do not overwrite it in turn. */
function watchAddressAndTitle(tabId: string): Watcher {
  return (dispatch, getState) => {
    function selectAddressAndTitle(state: RootState) {
      const load = selectPageLoad(state, tabId);
      return { url: load?.url, title: load?.isCommitted ? load.title : '' };
    }
    function updateTab({ url, title }: ReturnType<typeof selectAddressAndTitle>): void {
      // The tab keeps the title of its bookmark or link until the page has one.
      if (url !== undefined && (title !== '' || url !== selectTab(getState(), tabId)?.url)) {
        dispatch(tabUpdated({ tabId, url, title }));
      }
    }
    return dispatch(watchState(selectAddressAndTitle, updateTab, shallowEqual));
  };
}
