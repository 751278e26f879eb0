import type { AgentAction } from '../../domain/agent/agentAction';
import { APPROVAL_TIMEOUT_MS, canQueuePrompt } from '../../domain/agent/limits';
import type { ToolFailure } from '../../domain/agent/toolResult';
import { runWithTimeout } from '../../services/timeout';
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
    const answer = await runWithTimeout(
      promptSignal => dispatch(requestPermission({ kind: 'agentApproval', action }, promptSignal)),
      APPROVAL_TIMEOUT_MS,
      signal,
    );
    if (answer.ok && answer.value) {
      return 'allowed';
    }
    dispatch(promptDenied(Date.now()));
    if (answer.ok) {
      return 'userDenied';
    }
    return answer.error === 'timeout' ? 'approvalTimeout' : 'cancelled';
  };
}
