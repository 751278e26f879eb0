import type { TabSnapshot } from '../../domain/agent/agentAction';
import { formatTexts } from '../../domain/agent/toolOutput';
import type { ToolOutput } from '../../domain/agent/toolResult';
import type { Tab } from '../../domain/browser/tab';
import { createFailure } from '../../domain/result';
import { selectAgentSettings } from '../agent/agentSlice';
import { selectPage } from '../pages/pageSelectors';
import type { RootState } from '../rootReducer';
import { selectActiveTab, selectTab } from '../tabs/tabsSlice';
import type { ToolPlanResult } from './agentTool';

/** Without the `tabs` scope, no `tabId` matches. */
export function findPermittedTab(state: RootState, tabId: string): Tab | undefined {
  return selectAgentSettings(state).scopes.tabs ? selectTab(state, tabId) : undefined;
}

/** Plans a call on the permitted tab with `tabId`, or on the active tab if there is no `tabId`. */
export function planTabCall(
  state: RootState,
  tabId: string | undefined,
  planCall: (tab: TabSnapshot) => ToolPlanResult,
): ToolPlanResult {
  const tab = tabId === undefined ? selectActiveTab(state) : findPermittedTab(state, tabId);
  return tab ? planCall(createTabSnapshot(state, tab)) : createFailure('tabNotFound');
}

export function createTabSnapshot(state: RootState, { id, pinned }: Tab): TabSnapshot {
  return { id, url: selectPage(state, id).url, isPinned: pinned };
}

export function formatTab(state: RootState, { id, pinned }: Tab): ToolOutput {
  return { id, ...formatTexts(selectPage(state, id)), isActive: id === selectActiveTab(state).id, isPinned: pinned };
}
