import { isBlankTab, type Tab } from '../../domain/browser/tab';
import { shortenText } from '../../domain/unicode';
import { findItem } from '../../domain/versionedList';
import { i18n } from '../../i18n/i18n';
import { getTabTitle } from '../../i18n/tabNames';
import type { RootState } from '../rootReducer';
import { showToast } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import {
  selectActiveTab,
  selectIsTabRestricted,
  selectTabs,
  tabActivated,
  tabAdded,
  tabMoved,
  tabRestricted,
} from './tabsSlice';
import { closeTab, requestAnotherTab, setTabPinned } from './tabThunks';

const MAX_TOAST_TITLE_LENGTH = 36;

/** Closes the tabs. A toast offers to restore those that are not blank. */
export function closeTabsWithUndo(tabIds: readonly string[]): AppThunk {
  return (dispatch, getState) => {
    const previousState = getState();
    const closedTabs = selectTabs(previousState).filter(tab => tabIds.includes(tab.id));
    const closedActiveTab = findItem(closedTabs, selectActiveTab(previousState).id);
    // The active tab goes last, so that no other tab is activated and loaded just before it closes.
    closedTabs.filter(tab => tab !== closedActiveTab).forEach(tab => dispatch(closeTab(tab.id)));
    if (closedActiveTab) {
      dispatch(closeTab(closedActiveTab.id));
    }

    const restorableTabs = closedTabs.filter(tab => !isBlankTab(tab));
    function restoreTabs(): void {
      restorableTabs.forEach(tab => dispatch(restoreTab(tab, previousState)));
      if (closedActiveTab) {
        dispatch(tabActivated(closedActiveTab.id));
      }
    }
    if (restorableTabs.length > 0) {
      const action = { label: i18n.t('general.undo'), onPress: restoreTabs };
      dispatch(showToast({ message: describeClosedTabs(closedTabs), action }));
    }
  };
}

function describeClosedTabs(tabs: readonly Tab[]): string {
  return tabs.length === 1
    ? i18n.t('browser.tabs.closed', { title: shortenText(getTabTitle(tabs[0]), MAX_TOAST_TITLE_LENGTH) })
    : i18n.t('browser.tabs.closedCount', { count: tabs.length });
}

/** Adds `tab` again, before the first open tab that followed it in `previousState`. */
function restoreTab(tab: Tab, previousState: RootState): AppThunk {
  return (dispatch, getState) => {
    const previousTabs = selectTabs(previousState);
    const openTabs = selectTabs(getState());
    // Losing the paid tier keeps the tabs over the limit, so Undo may always return to the previous count.
    if (openTabs.length >= previousTabs.length && !dispatch(requestAnotherTab(tab.url))) {
      return;
    }
    dispatch(tabAdded({ ...tab, pinned: false }));
    dispatch(setTabPinned(tab.id, tab.pinned));
    if (selectIsTabRestricted(previousState, tab.id)) {
      dispatch(tabRestricted(tab.id));
    }
    const siblingIds = new Set(openTabs.filter(({ pinned }) => pinned === tab.pinned).map(({ id }) => id));
    const nextTab = previousTabs.slice(previousTabs.indexOf(tab) + 1).find(({ id }) => siblingIds.has(id));
    if (nextTab) {
      dispatch(tabMoved({ tabId: tab.id, targetTabId: nextTab.id }));
    }
    // Closing the last tab left a blank one.
    if (openTabs.length === 1 && isBlankTab(openTabs[0]) && !findItem(previousTabs, openTabs[0].id)) {
      dispatch(closeTab(openTabs[0].id));
    }
  };
}
