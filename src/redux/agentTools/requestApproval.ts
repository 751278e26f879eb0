import type { AgentAction } from '../../domain/agent/agentAction';
import { APPROVAL_TIMEOUT_MS, canQueuePrompt } from '../../domain/agent/limits';
import type { ToolFailure } from '../../domain/agent/toolResult';
import { selectAgentPrompts } from '../agent/agentSelectors';
import { promptDenied, selectDenialTimes } from '../agent/agentSlice';
import { requestPermission } from '../prompts/requestPermission';
import type { AppThunk } from '../types';

/** Asks the user about `action`. Resolves to `'allowed'`, or to the reason why it must not run. */
export function requestApproval(action: AgentAction, signal: AbortSignal): AppThunk<Promise<'allowed' | ToolFailure>> {
  return async (dispatch, getState) => {
    if (!canQueuePrompt(selectAgentPrompts(getState()).length, selectDenialTimes(getState()), Date.now())) {
      return 'tooManyPrompts';
    }
    const controller = new AbortController();
    const withdrawPrompt = () => controller.abort();
    const timer = setTimeout(withdrawPrompt, APPROVAL_TIMEOUT_MS);
    signal.addEventListener('abort', withdrawPrompt);
    const isAllowed = await dispatch(requestPermission({ kind: 'agentApproval', action }, controller.signal));
    clearTimeout(timer);
    if (isAllowed) {
      return 'allowed';
    }
    dispatch(promptDenied(Date.now()));
    if (signal.aborted) {
      return 'cancelled';
    }
    return controller.signal.aborted ? 'approvalTimeout' : 'userDenied';
  };
}
