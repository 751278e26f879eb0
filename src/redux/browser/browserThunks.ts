import { isBlankTab, type Tab } from '../../domain/browser/tab';
import { i18n } from '../../i18n/i18n';
import { getTabTitle } from '../../i18n/tabNames';
import { goBack } from '../pages/pageThunks';
import { navigationRequested, selectActiveTab, selectTabs, tabActivated, tabMoved } from '../tabs/tabsSlice';
import { addTab, closeTab, setTabPinned } from '../tabs/tabThunks';
import { showToast } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import { selectActivePage, selectOpenerTab } from './browserSelectors';
import { endAddressEditing } from './browserSlice';

/** Goes back in the page's history, and from its first page to the tab's opener. */
export function goBackInActiveTab(): AppThunk {
  return (dispatch, getState) => {
    const tabId = selectActiveTab(getState()).id;
    const openerTab = selectOpenerTab(getState());
    if (selectActivePage(getState()).canGoBack) {
      dispatch(goBack(tabId));
    } else if (openerTab?.id === tabId) {
      dispatch(navigationRequested({ tabId, url: '', title: '' }));
    } else if (openerTab) {
      dispatch(tabActivated(openerTab.id));
      dispatch(closeTabWithUndo(tabId));
    }
  };
}

/** Activates `tabId` in place of opening its page again. A blank tab that is left this way is closed. */
export function switchToTab(tabId: string): AppThunk {
  return (dispatch, getState) => {
    const previousTab = selectActiveTab(getState());
    dispatch(endAddressEditing());
    dispatch(tabActivated(tabId));
    if (isBlankTab(previousTab)) {
      dispatch(closeTab(previousTab.id));
    }
  };
}

function reopenTab({ url, title, emulationId, pinned }: Tab, nextTab: Tab | undefined): AppThunk {
  return dispatch => {
    const result = dispatch(addTab({ url, title, emulationId }));
    if (!result.ok) {
      return;
    }
    dispatch(setTabPinned(result.value, pinned));
    if (nextTab?.pinned === pinned) {
      dispatch(tabMoved({ tabId: result.value, targetTabId: nextTab.id }));
    }
  };
}

/** Closes the tab. Unless it is blank, a toast offers to open it again at the same index. */
export function closeTabWithUndo(tabId: string): AppThunk {
  return (dispatch, getState) => {
    const tabs = selectTabs(getState());
    const tab = tabs.find(({ id }) => id === tabId);
    dispatch(closeTab(tabId));
    if (tab && !isBlankTab(tab)) {
      const message = i18n.t('browser.tabs.closed', { title: getTabTitle(tab) });
      const onPress = () => dispatch(reopenTab(tab, tabs[tabs.indexOf(tab) + 1]));
      dispatch(showToast({ message, action: { label: i18n.t('general.undo'), onPress } }));
    }
  };
}
