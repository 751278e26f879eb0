import { createBlankTab, type Tab } from '../../domain/browser/tab';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { canOpenTab, canPinTab } from '../../domain/tier';
import { createId } from '../../services/createId';
import { selectTier } from '../entitlement/entitlementSlice';
import type { AppThunk } from '../types';
import { showUpgrade } from '../upgrade/upgradeSlice';
import { selectActiveTab, selectTabs, tabActivated, tabAdded, tabMoved, tabRemoved, tabUpdated } from './tabsSlice';

/** Returns whether the tier allows one more tab. If it does not, shows the Upgrade sheet, which offers `url`. */
export function requestAnotherTab(url?: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const isAllowed = canOpenTab(selectTier(getState()), selectTabs(getState()).length);
    if (!isAllowed) {
      dispatch(showUpgrade({ reason: 'tabLimit', url }));
    }
    return isAllowed;
  };
}

/**
 * Adds a tab, blank by default, if `requestAnotherTab` allows it, and returns its id. Use `openUrl` for a URL that has
 * not been validated and routed.
 */
export function addTab(
  fields: Partial<Pick<Tab, 'url' | 'title' | 'background'>> = {},
): AppThunk<Result<string, 'tabLimit'>> {
  return dispatch => {
    if (!dispatch(requestAnotherTab(fields.url))) {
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

/** Returns whether the tier allows reordering, and shows the Upgrade sheet if it does not. */
export function requestTabReorder(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const isAllowed = selectTier(getState()) === 'pro';
    if (!isAllowed) {
      dispatch(showUpgrade({ reason: 'tabReorder' }));
    }
    return isAllowed;
  };
}

/** Moves the tab to the index of `targetTabId`, if `requestTabReorder` allows it. */
export function moveTab(tabId: string, targetTabId: string): AppThunk {
  return dispatch => {
    if (dispatch(requestTabReorder())) {
      dispatch(tabMoved({ tabId, targetTabId }));
    }
  };
}

/** Moves the tab one position earlier or later among the pinned tabs, or among the others. */
export function moveTabBy({ id, pinned }: Tab, indexOffset: -1 | 1): AppThunk {
  return (dispatch, getState) => {
    const tabs = selectTabs(getState()).filter(tab => tab.pinned === pinned);
    const targetTab: Tab | undefined = tabs[tabs.findIndex(tab => tab.id === id) + indexOffset];
    if (targetTab) {
      dispatch(moveTab(id, targetTab.id));
    }
  };
}
