import { createFailure, createSuccess, type Result } from '../../domain/result';
import { NETWORK_TIMEOUT_MS } from '../../services/timeout';
import type { AppThunk } from '../types';
import { waitForState } from '../waitForAction';
import { selectPage, selectPageLoad } from './pageSelectors';
import { ensureLivePage } from './pageThunks';

/** `noPage`: the tab is blank or closed, or its page was discarded. */
export type PageLoadFailure = 'noPage' | 'loadFailed' | 'redirectBlocked' | 'timeout' | 'cancelled';

export interface LoadedPage {
  readonly url: string;
  readonly title: string;
}

/**
 * Loads the tab's page if it has none, also while another screen covers the Browser screen, and resolves when the
 * load ends. A page that is displayed but still loading after `NETWORK_TIMEOUT_MS` counts as loaded.
 */
export function waitForPageLoad(
  tabId: string,
  signal?: AbortSignal,
): AppThunk<Promise<Result<LoadedPage, PageLoadFailure>>> {
  return async (dispatch, getState) => {
    if (signal?.aborted) {
      return createFailure('cancelled');
    }
    dispatch(ensureLivePage(tabId));
    await dispatch(waitForState(state => selectPage(state, tabId).status !== 'loading', NETWORK_TIMEOUT_MS, signal));
    const { url, title, status, isCommitted } = selectPage(getState(), tabId);
    if (signal?.aborted) {
      return createFailure('cancelled');
    }
    if (isCommitted) {
      return createSuccess({ url, title });
    }
    if (status === 'idle') {
      return createFailure('noPage');
    }
    const failure = status === 'loading' ? 'timeout' : selectPageLoad(getState(), tabId)?.failure;
    return createFailure(failure === 'timeout' || failure === 'redirectBlocked' ? failure : 'loadFailed');
  };
}
