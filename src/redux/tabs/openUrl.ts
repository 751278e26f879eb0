import { isRoutedExternally } from '../../domain/browser/routing';
import { isBlankTab } from '../../domain/browser/tab';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { parseWebUrl } from '../../domain/url';
import { MAX_URL_LENGTH } from '../../domain/library/limits';
import { selectRoutingRules } from '../routing/routingSlice';
import type { AppThunk } from '../types';
import { navigationRequested, selectActiveTab, selectTab } from './tabsSlice';
import { addTab } from './tabThunks';

/** `newTab` reuses the active tab if that is blank. */
export type OpenTarget = 'currentTab' | 'newTab' | 'backgroundTab' | { readonly tabId: string };

type TabFailure = 'tabLimit' | 'tabNotFound';

export type OpenFailure = TabFailure | 'invalidUrl' | 'noExternalBrowser';

/** `tabId` is `null` if a routing rule sent the URL to another browser. */
export type OpenResult = Result<{ readonly tabId: string | null }, OpenFailure>;

function openInTab(page: { url: string; title: string }, target: OpenTarget): AppThunk<Result<string, TabFailure>> {
  return (dispatch, getState) => {
    const activeTab = selectActiveTab(getState());
    if (target === 'backgroundTab' || (target === 'newTab' && !isBlankTab(activeTab))) {
      return dispatch(addTab({ ...page, background: target === 'backgroundTab' }));
    }
    const tabId = typeof target === 'string' ? activeTab.id : target.tabId;
    if (!selectTab(getState(), tabId)) {
      return createFailure('tabNotFound');
    }
    dispatch(navigationRequested({ tabId, ...page }));
    return createSuccess(tabId);
  };
}

/**
 * Opens the absolute `url` under URL validation, the routing rules and the tab limit. `title` names the tab until its
 * page has loaded.
 */
export function openUrl(url: string, target: OpenTarget, title = ''): AppThunk<Promise<OpenResult>> {
  return async (dispatch, getState, { links }) => {
    const webUrl = url.length <= MAX_URL_LENGTH ? parseWebUrl(url) : undefined;
    if (!webUrl) {
      return createFailure('invalidUrl');
    }
    if (isRoutedExternally(selectRoutingRules(getState()), webUrl)) {
      const isOpened = await links.openInExternalBrowser(webUrl.href);
      return isOpened ? createSuccess({ tabId: null }) : createFailure('noExternalBrowser');
    }
    const result = dispatch(openInTab({ url: webUrl.href, title }, target));
    return result.ok ? createSuccess({ tabId: result.value }) : result;
  };
}
