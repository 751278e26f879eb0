import { isSameAction } from '../../domain/agent/agentAction';
import type { AgentScope } from '../../domain/agent/agentSettings';
import type { ToolName } from '../../domain/agent/requestLog';
import type { ToolResult } from '../../domain/agent/toolResult';
import { createFailure } from '../../domain/result';
import { i18n } from '../../i18n/i18n';
import { selectIsAgentAccessOn, selectIsUserAway } from '../agent/agentSelectors';
import { selectAgentSettings, unseenChangeMade } from '../agent/agentSlice';
import type { RootState } from '../rootReducer';
import { showToast } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import type { AgentTool, CallPlanner, ToolPlanResult } from './agentTool';
import { listBookmarksTool, listProfilesTool, searchBookmarksTool } from './bookmarkReadTools';
import {
  addBookmarkTool,
  createFolderTool,
  deleteBookmarksTool,
  moveBookmarksTool,
  updateBookmarkTool,
} from './bookmarkWriteTools';
import { navigateTabTool, reloadTabTool } from './navigationTools';
import { requestApproval } from './requestApproval';
import { activateTabTool, closeTabTool, listTabsTool, openTabTool } from './tabTools';

export const AGENT_TOOLS: Record<ToolName, AgentTool> = {
  list_tabs: listTabsTool,
  open_tab: openTabTool,
  activate_tab: activateTabTool,
  close_tab: closeTabTool,
  navigate_tab: navigateTabTool,
  reload_tab: reloadTabTool,
  list_profiles: listProfilesTool,
  list_bookmarks: listBookmarksTool,
  search_bookmarks: searchBookmarksTool,
  add_bookmark: addBookmarkTool,
  update_bookmark: updateBookmarkTool,
  move_bookmarks: moveBookmarksTool,
  create_folder: createFolderTool,
  delete_bookmarks: deleteBookmarksTool,
};

function planPermittedCall(
  state: RootState,
  scope: AgentScope,
  planCall: CallPlanner,
  signal: AbortSignal,
): ToolPlanResult {
  if (signal.aborted || !selectIsAgentAccessOn(state)) {
    return createFailure('cancelled');
  }
  return selectAgentSettings(state).scopes[scope] ? planCall(state) : createFailure('scopeOff');
}

function executeCall(scope: AgentScope, planCall: CallPlanner, signal: AbortSignal): AppThunk<Promise<ToolResult>> {
  return async (dispatch, getState) => {
    let plan = planPermittedCall(getState(), scope, planCall, signal);
    if (!plan.ok) {
      return plan;
    }
    const { createAction, isSensitive } = plan.value;
    if (createAction && (isSensitive || selectAgentSettings(getState()).confirmsEveryChange)) {
      const action = createAction();
      const answer = await dispatch(requestApproval(action, signal));
      if (answer !== 'allowed') {
        return createFailure(answer);
      }
      // The permissions and the target may have changed while the prompt waited.
      plan = planPermittedCall(getState(), scope, planCall, signal);
      if (!plan.ok || !isSameAction(action, plan.value.createAction?.())) {
        dispatch(showToast({ message: i18n.t('agent.changes.outdated') }));
        return plan.ok ? createFailure('targetChanged') : plan;
      }
    }
    if (createAction && selectIsUserAway(getState())) {
      dispatch(unseenChangeMade());
    }
    const result = await dispatch(plan.value.run);
    if ('planRedirect' in result) {
      const redirect = await dispatch(executeCall(scope, result.planRedirect, signal));
      return !redirect.ok && redirect.error === 'userDenied' ? createFailure('redirectDenied') : redirect;
    }
    return result;
  };
}

/** The one path of every call: check the scope, plan, ask the user if needed, check and plan again, run. */
export function callTool(name: ToolName, input: unknown, signal: AbortSignal): AppThunk<Promise<ToolResult>> {
  return (dispatch, _getState, { crashReporter }) => {
    const tool = AGENT_TOOLS[name];
    return dispatch(executeCall(tool.scope, state => tool.planCall(state, input), signal)).catch(error => {
      crashReporter.reportError(error);
      return createFailure('internalError');
    });
  };
}
