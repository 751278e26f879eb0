import { selectActiveTab, selectTabs, tabActivated } from '../tabs/tabsSlice';
import type { AppThunk } from '../types';

/** Activates the next or the previous tab in display order, wrapping around at either end. */
export function activateAdjacentTab(offset: 1 | -1): AppThunk {
  return (dispatch, getState) => {
    const tabs = selectTabs(getState());
    const index = (tabs.indexOf(selectActiveTab(getState())) + offset + tabs.length) % tabs.length;
    dispatch(tabActivated(tabs[index].id));
  };
}
