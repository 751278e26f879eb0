import type { TabSnapshot } from '../../domain/agent/agentAction';
import { formatTexts } from '../../domain/agent/toolOutput';
import type { ToolOutput } from '../../domain/agent/toolResult';
import type { Tab } from '../../domain/browser/tab';
import { selectAgentSettings } from '../agent/agentSlice';
import { selectPage } from '../pages/pageSelectors';
import type { RootState } from '../rootReducer';
import { selectActiveTab, selectTab } from '../tabs/tabsSlice';

/** Without the `tabs` scope, no `tabId` matches. */
export function findPermittedTab(state: RootState, tabId: string): Tab | undefined {
  return selectAgentSettings(state).scopes.tabs ? selectTab(state, tabId) : undefined;
}

/** Returns the tab that a call acts on: the permitted tab with `tabId`, or the active tab if there is no `tabId`. */
export function findTargetTab(state: RootState, tabId: string | undefined): TabSnapshot | undefined {
  const tab = tabId === undefined ? selectActiveTab(state) : findPermittedTab(state, tabId);
  return tab && { id: tab.id, url: selectPage(state, tab.id).url, isPinned: tab.pinned };
}

export function formatTab(state: RootState, { id, pinned }: Tab): ToolOutput {
  return { id, ...formatTexts(selectPage(state, id)), isActive: id === selectActiveTab(state).id, isPinned: pinned };
}
