import { isBlankTab, type Tab } from '../../domain/browser/tab';
import { selectPage } from '../pages/pageSelectors';
import type { RootState } from '../rootReducer';
import { selectActiveTab, selectTab } from '../tabs/tabsSlice';
import { selectOpenerTabId } from './browserSlice';

export function selectActivePage(state: RootState) {
  return selectPage(state, selectActiveTab(state).id);
}

/** An https page is `unknown` until its server has answered, and after a failed load. */
export function selectConnectionSecurity(state: RootState): 'secure' | 'insecure' | 'unknown' {
  const { url, status, isCommitted } = selectActivePage(state);
  if (url.startsWith('http:')) {
    return 'insecure';
  }
  return url.startsWith('https:') && isCommitted && status !== 'failed' ? 'secure' : 'unknown';
}

/** Returns where Back leads from the first page of the active tab. Back never discards a pinned tab's page. */
export function selectOpenerTab(state: RootState): Tab | undefined {
  const tab = selectActiveTab(state);
  const openerTabId = selectOpenerTabId(state, tab.id);
  return openerTabId === undefined || tab.pinned || isBlankTab(tab) ? undefined : selectTab(state, openerTabId);
}

export function selectCanGoBack(state: RootState): boolean {
  return selectActivePage(state).canGoBack || selectOpenerTab(state) !== undefined;
}
