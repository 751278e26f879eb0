import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { prependRequest, type AgentRequest, type RequestReport } from '../../domain/agent/requestLog';
import { addTimestamp } from '../addTimestamp';

const initialState: AgentRequest[] = [];

/** The latest requests of agents, newest first. */
export const agentLogSlice = createSlice({
  name: 'agentLog',
  initialState,
  reducers: create => ({
    agentLogLoaded: create.reducer((_state, action: PayloadAction<AgentRequest[]>) => action.payload),
    requestLogged: create.preparedReducer(addTimestamp<RequestReport>, (state, { payload, meta }) =>
      // Reading the draft would create a proxy for each entry, on each request.
      prependRequest(original(state) ?? state, payload, meta.now),
    ),
  }),
  selectors: {
    selectAgentLog: state => state,
  },
});

export const { agentLogLoaded, requestLogged } = agentLogSlice.actions;
export const { selectAgentLog } = agentLogSlice.selectors;
