import { isRoutedExternally } from '../../domain/browser/routing';
import { isBlankTab, type Tab } from '../../domain/browser/tab';
import { parsePageUrl } from '../../domain/page/navigationPolicy';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { openerRecorded } from '../browser/browserSlice';
import { openInExternalBrowser } from '../pages/externalBrowser';
import { selectPage } from '../pages/pageSelectors';
import { selectRoutingRules } from '../routing/routingSlice';
import type { AppThunk } from '../types';
import { navigationRequested, selectActiveTab, selectTab, tabRestricted } from './tabsSlice';
import { addTab } from './tabThunks';

export type OpenTarget =
  | 'currentTab'
  /** A `childTab` if the URL would replace the page of a pinned tab, or a page that holds typed text. */
  | 'currentTabIfReplaceable'
  /** Reuses the active tab if that is blank. */
  | 'newTab'
  /** A new tab from which Back returns to the active tab. */
  | 'childTab'
  | 'backgroundTab'
  | { readonly tabId: string };

interface OpenOptions {
  /** Names the tab until its page has loaded. */
  readonly title?: string;
  /** The page may not leave the host of the URL until the user touches it or navigates the tab. */
  readonly isRestricted?: boolean;
}

type TabFailure = 'tabLimit' | 'tabNotFound';

type OpenFailure = TabFailure | 'invalidUrl' | 'noExternalBrowser';

/** `tabId` is `null` if a routing rule sent the URL to another browser. */
export type OpenResult = Result<{ readonly tabId: string | null }, OpenFailure>;

type PageLink = Pick<Tab, 'url' | 'title'>;
type TabThunk = AppThunk<Result<string, TabFailure>>;

function navigateTab(tabId: string, link: PageLink): TabThunk {
  return (dispatch, getState) => {
    if (!selectTab(getState(), tabId)) {
      return createFailure('tabNotFound');
    }
    dispatch(navigationRequested({ tabId, ...link }));
    return createSuccess(tabId);
  };
}

function addChildTab(openerTabId: string, link: PageLink): TabThunk {
  return dispatch => {
    const result = dispatch(addTab(link));
    if (result.ok) {
      dispatch(openerRecorded({ tabId: result.value, openerTabId }));
    }
    return result;
  };
}

function navigateIfReplaceable(tab: Tab, link: PageLink): TabThunk {
  return (dispatch, getState) => {
    const replacesPinnedPage = tab.pinned && tab.url !== link.url;
    if (isBlankTab(tab)) {
      dispatch(openerRecorded({ tabId: tab.id, openerTabId: tab.id }));
    } else if (replacesPinnedPage || selectPage(getState(), tab.id).hasTypedText) {
      return dispatch(addChildTab(tab.id, link));
    }
    return dispatch(navigateTab(tab.id, link));
  };
}

function openInTab(link: PageLink, target: OpenTarget, activeTab: Tab): TabThunk {
  switch (target) {
    case 'currentTab':
      return navigateTab(activeTab.id, link);
    case 'currentTabIfReplaceable':
      return navigateIfReplaceable(activeTab, link);
    case 'newTab':
      return isBlankTab(activeTab) ? navigateTab(activeTab.id, link) : addTab(link);
    case 'childTab':
      return addChildTab(activeTab.id, link);
    case 'backgroundTab':
      return addTab({ ...link, background: true });
    default:
      return navigateTab(target.tabId, link);
  }
}

/** Opens the absolute `url` under URL validation, the routing rules and the tab limit. */
export function openUrl(
  url: string,
  target: OpenTarget,
  { title = '', isRestricted }: OpenOptions = {},
): AppThunk<Promise<OpenResult>> {
  return async (dispatch, getState) => {
    const webUrl = parsePageUrl(url);
    if (!webUrl) {
      return createFailure('invalidUrl');
    }
    if (isRoutedExternally(selectRoutingRules(getState()), webUrl)) {
      const isOpened = await dispatch(openInExternalBrowser(webUrl.href));
      return isOpened ? createSuccess({ tabId: null }) : createFailure('noExternalBrowser');
    }
    const result = dispatch(openInTab({ url: webUrl.href, title }, target, selectActiveTab(getState())));
    if (result.ok && isRestricted) {
      dispatch(tabRestricted(result.value));
    }
    return result.ok ? createSuccess({ tabId: result.value }) : result;
  };
}
