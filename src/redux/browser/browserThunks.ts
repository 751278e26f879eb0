import { isBlankTab, type Tab } from '../../domain/browser/tab';
import { i18n } from '../../i18n/i18n';
import { getTabTitle } from '../../i18n/tabNames';
import { guardTypedText } from '../pages/guardTypedText';
import { goBack, reloadTab } from '../pages/pageThunks';
import {
  navigationRequested,
  selectActiveTab,
  selectTab,
  selectTabs,
  tabActivated,
  tabMoved,
  tabUpdated,
} from '../tabs/tabsSlice';
import { addTab, closeTab, setTabPinned } from '../tabs/tabThunks';
import { showToast } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import { selectActivePage, selectOpenerTab } from './browserSelectors';
import { endAddressEditing } from './browserSlice';

/** Closes the tab and activates its opener. A tab that is its own opener becomes blank again. */
function returnToOpener(tabId: string, openerTabId: string): AppThunk {
  return dispatch => {
    if (openerTabId === tabId) {
      dispatch(navigationRequested({ tabId, url: '', title: '' }));
    } else {
      dispatch(tabActivated(openerTabId));
      dispatch(closeTabWithUndo(tabId));
    }
  };
}

/** Goes back in the page's history, and from its first page to the tab's opener. */
export function goBackInActiveTab(): AppThunk {
  return (dispatch, getState) => {
    const tabId = selectActiveTab(getState()).id;
    const openerTab = selectOpenerTab(getState());
    if (selectActivePage(getState()).canGoBack) {
      dispatch(goBack(tabId));
    } else if (openerTab) {
      dispatch(guardTypedText(tabId, returnToOpener(tabId, openerTab.id)));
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
  return (dispatch, getState) => {
    const otherTabs = selectTabs(getState());
    const result = dispatch(addTab({ url, title, emulationId }));
    if (!result.ok) {
      return;
    }
    // Closing the only tab left a blank one.
    if (otherTabs.length === 1 && isBlankTab(otherTabs[0])) {
      dispatch(closeTab(otherTabs[0].id));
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

export function requestTabClose(tabId: string) {
  return guardTypedText(tabId, closeTabWithUndo(tabId));
}

export function requestTabReload(tabId: string) {
  return guardTypedText(tabId, dispatch => dispatch(reloadTab(tabId)));
}

/** A change of emulation reloads the page. An `emulationId` of `null` turns emulation off. */
export function requestTabEmulation(tabId: string, emulationId: string | null): AppThunk {
  return (dispatch, getState) => {
    if (selectTab(getState(), tabId)?.emulationId !== emulationId) {
      dispatch(guardTypedText(tabId, () => dispatch(tabUpdated({ tabId, emulationId }))));
    }
  };
}
