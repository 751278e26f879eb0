import { isBlankTab } from '../../domain/browser/tab';
import { guardTypedText } from '../pages/guardTypedText';
import { goBack, reloadTab } from '../pages/pageThunks';
import { closeTabsWithUndo } from '../tabs/closeTabsWithUndo';
import { navigationRequested, selectActiveTab, selectTab, tabActivated, tabUpdated } from '../tabs/tabsSlice';
import { closeTab } from '../tabs/tabThunks';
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
      dispatch(closeTabsWithUndo([tabId]));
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

export function requestTabClose(tabId: string) {
  return guardTypedText(tabId, closeTabsWithUndo([tabId]));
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
