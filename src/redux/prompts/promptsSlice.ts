import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AgentAction } from '../../domain/agent/agentAction';
import type { CloudConsent } from '../../domain/ai/modelInput';
import type { Run } from '../../domain/workflows/run';

/** A question that work in progress waits on. */
export type Prompt =
  | { kind: 'externalApp'; url: string; pageHost: string }
  | ({ kind: 'cloudConsent' } & CloudConsent)
  | { kind: 'workflowApproval'; run: Run }
  | { kind: 'workflowRedirect'; run: Run; redirectUrl: string }
  | { kind: 'agentApproval'; action: AgentAction }
  | { kind: 'typedText'; pageTitle: string };

export interface QueuedPrompt {
  readonly id: string;
  readonly prompt: Prompt;
  submitAnswer(isAllowed: boolean): void;
}

const initialState: { queue: QueuedPrompt[] } = { queue: [] };

export const promptsSlice = createSlice({
  name: 'prompts',
  initialState,
  reducers: {
    promptQueued: (state, action: PayloadAction<QueuedPrompt>) => ({ queue: [...state.queue, action.payload] }),
    promptRemoved: (state, { payload: id }: PayloadAction<string>) => ({
      queue: state.queue.filter(queuedPrompt => queuedPrompt.id !== id),
    }),
  },
  selectors: {
    selectPromptQueue: state => state.queue,
    /** Prompts show one at a time, oldest first. */
    selectCurrentPrompt: state => state.queue.at(0),
  },
});

export const { promptQueued, promptRemoved } = promptsSlice.actions;
export const { selectPromptQueue, selectCurrentPrompt } = promptsSlice.selectors;
