import { createBlankTab, type Tab } from '../../domain/browser/tab';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { canOpenTab, canPinTab } from '../../domain/tier';
import { createId } from '../../services/createId';
import { selectTier } from '../entitlement/entitlementSlice';
import type { AppThunk } from '../types';
import { showUpgrade } from '../upgrade/upgradeSlice';
import { selectActiveTab, selectTabs, tabActivated, tabAdded, tabMoved, tabRemoved, tabUpdated } from './tabsSlice';

/**
 * Adds a tab, blank by default, and returns its id. Every way of opening a tab ends here. At the free tier's limit it
 * shows the Upgrade sheet instead. Use `openUrl` for a URL that has not been validated and routed.
 */
export function addTab(
  fields: Partial<Pick<Tab, 'url' | 'title' | 'background'>> = {},
): AppThunk<Result<string, 'tabLimit'>> {
  return (dispatch, getState) => {
    if (!canOpenTab(selectTier(getState()), selectTabs(getState()).length)) {
      dispatch(showUpgrade({ reason: 'tabLimit', url: fields.url }));
      return createFailure('tabLimit');
    }
    const tab = { ...createBlankTab(createId()), ...fields };
    dispatch(tabAdded(tab));
    if (!tab.background) {
      dispatch(tabActivated(tab.id));
    }
    return createSuccess(tab.id);
  };
}

/** Closing the active tab activates its neighbor. Closing the only tab leaves a blank one. */
export function closeTab(tabId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectActiveTab(getState()).id === tabId) {
      const tabs = selectTabs(getState());
      const index = tabs.findIndex(tab => tab.id === tabId);
      const neighbor: Tab | undefined = tabs[index + 1] ?? tabs[index - 1];
      if (neighbor) {
        dispatch(tabActivated(neighbor.id));
      } else {
        dispatch(addTab());
      }
    }
    dispatch(tabRemoved(tabId));
  };
}

/** At the free tier's limit, shows the Upgrade sheet instead of pinning. */
export function setTabPinned(tabId: string, pinned: boolean): AppThunk {
  return (dispatch, getState) => {
    const otherPinnedTabs = selectTabs(getState()).filter(tab => tab.pinned && tab.id !== tabId);
    if (pinned && !canPinTab(selectTier(getState()), otherPinnedTabs.length)) {
      dispatch(showUpgrade({ reason: 'pinLimit' }));
    } else {
      dispatch(tabUpdated({ tabId, pinned }));
    }
  };
}

/** Moves the tab to the index of `targetTabId`. On the free tier, shows the Upgrade sheet instead. */
export function moveTab(tabId: string, targetTabId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectTier(getState()) === 'pro') {
      dispatch(tabMoved({ tabId, targetTabId }));
    } else {
      dispatch(showUpgrade({ reason: 'tabReorder' }));
    }
  };
}
