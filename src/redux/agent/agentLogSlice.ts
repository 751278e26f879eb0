import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { prependRequest, type AgentRequest, type TimedRequestReport } from '../../domain/agent/requestLog';

const initialState: AgentRequest[] = [];

/** The latest requests of agents, newest first. */
export const agentLogSlice = createSlice({
  name: 'agentLog',
  initialState,
  reducers: {
    agentLogLoaded: (_state, action: PayloadAction<AgentRequest[]>) => action.payload,
    requestsLogged: (state, { payload: reports }: PayloadAction<TimedRequestReport[]>) =>
      // Reading the draft would create a proxy for each entry.
      reports.reduce(prependRequest, original(state) ?? state),
  },
  selectors: {
    selectAgentLog: state => state,
  },
});

export const { agentLogLoaded, requestsLogged } = agentLogSlice.actions;
export const { selectAgentLog } = agentLogSlice.selectors;
