import { i18n } from '../../i18n/i18n';
import { selectActiveToast, showToast } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import { selectIsTabShown, selectPage } from './pageSelectors';
import { gestureChanged, selectLivePage } from './pagesSlice';

type UnsupportedFeature = 'download' | 'authentication' | 'link';

/** Resolves to whether another browser opened `url`. */
export function openInExternalBrowser(url: string): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { links, crashReporter }) =>
    links.openInExternalBrowser(url).catch(error => {
      crashReporter.reportError(error);
      return false;
    });
}

/** Opens `url` in another browser, or shows a toast if there is none. */
export function retryInExternalBrowser(url: string): AppThunk<Promise<void>> {
  return async dispatch => {
    if (!(await dispatch(openInExternalBrowser(url)))) {
      dispatch(showToast({ message: i18n.t('page.noExternalBrowser') }));
    }
  };
}

/**
 * Shows a toast that names `feature` and offers `url`, or else the tab's page, in another browser. It replaces another
 * toast only once per touch, so a page cannot flood toasts.
 */
export function offerExternalBrowser(tabId: string, feature: UnsupportedFeature, url?: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const canShowToast = selectLivePage(state, tabId)?.gesture === 'touch' || !selectActiveToast(state);
    if (!canShowToast || !selectIsTabShown(state, tabId)) {
      return;
    }
    const onPress = () => dispatch(retryInExternalBrowser(url ?? selectPage(state, tabId).url));
    const action = { label: i18n.t('page.open'), onPress };
    dispatch(gestureChanged({ tabId, gesture: null }));
    dispatch(showToast({ message: i18n.t(`page.unsupported.${feature}`), action }));
  };
}
