import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_AGENT_SETTINGS, type AgentSettings } from '../../domain/agent/agentSettings';
import { MAX_UNAPPROVED_PROMPT_COUNT } from '../../domain/agent/limits';
import { addTimestamp } from '../addTimestamp';

type ServerFailure = 'portInUse' | 'socketFailed' | 'keychainFailed';

interface AgentState {
  /** The only part that is stored. */
  settings: AgentSettings;
  /** Known only from its creation until the app closes. */
  token: string | null;
  /** `null` until it has been read from the keychain or written to it. */
  tokenHash: string | null;
  isKeychainBusy: boolean;
  listeningPort: number | null;
  /** Keeps the server stopped until the user acts on it. */
  failure: ServerFailure | null;
  /** When the latest prompts ended without Allow, in epoch milliseconds. */
  denialTimes: number[];
  /** The changes that agents have made since the app left the screen. */
  unseenChangeCount: number;
}

const initialState: AgentState = {
  settings: DEFAULT_AGENT_SETTINGS,
  token: null,
  tokenHash: null,
  isKeychainBusy: false,
  listeningPort: null,
  failure: null,
  denialTimes: [],
  unseenChangeCount: 0,
};

export const agentSlice = createSlice({
  name: 'agent',
  initialState,
  reducers: create => ({
    changeAgentSettings: create.reducer((state, { payload: changes }: PayloadAction<Partial<AgentSettings>>) => {
      Object.assign(state.settings, changes);
      if ('port' in changes || 'isEnabled' in changes) {
        state.failure = null;
      }
    }),
    keychainAccessStarted: create.reducer(state => {
      state.isKeychainBusy = true;
    }),
    keychainAccessFinished: create.reducer(state => {
      state.isKeychainBusy = false;
    }),
    tokenHashLoaded: create.reducer((state, action: PayloadAction<string>) => {
      state.tokenHash = action.payload;
    }),
    tokenRevoked: create.reducer(state => {
      state.token = null;
      state.tokenHash = null;
      state.settings.tokenCreatedAt = null;
    }),
    tokenCreated: create.preparedReducer(addTimestamp<{ token: string; tokenHash: string }>, (state, action) => {
      state.token = action.payload.token;
      state.tokenHash = action.payload.tokenHash;
      state.settings.tokenCreatedAt = action.meta.now;
      state.failure = null;
    }),
    listeningPortChanged: create.reducer((state, action: PayloadAction<number | null>) => {
      state.listeningPort = action.payload;
    }),
    serverFailed: create.reducer((state, action: PayloadAction<ServerFailure>) => {
      state.failure = action.payload;
    }),
    retryServer: create.reducer(state => {
      state.failure = null;
    }),
    promptDenied: create.reducer((state, { payload: time }: PayloadAction<number>) => {
      state.denialTimes = [...state.denialTimes, time].slice(-MAX_UNAPPROVED_PROMPT_COUNT);
    }),
    unseenChangeMade: create.reducer(state => {
      state.unseenChangeCount += 1;
    }),
    unseenChangesReported: create.reducer(state => {
      state.unseenChangeCount = 0;
    }),
  }),
  selectors: {
    selectAgentSettings: state => state.settings,
    selectToken: state => state.token,
    selectTokenHash: state => state.tokenHash,
    selectIsKeychainBusy: state => state.isKeychainBusy,
    selectListeningPort: state => state.listeningPort,
    selectServerFailure: state => state.failure,
    selectDenialTimes: state => state.denialTimes,
    selectUnseenChangeCount: state => state.unseenChangeCount,
  },
});

export const {
  changeAgentSettings,
  keychainAccessStarted,
  keychainAccessFinished,
  tokenHashLoaded,
  tokenRevoked,
  tokenCreated,
  listeningPortChanged,
  serverFailed,
  retryServer,
  promptDenied,
  unseenChangeMade,
  unseenChangesReported,
} = agentSlice.actions;
export const {
  selectAgentSettings,
  selectToken,
  selectTokenHash,
  selectIsKeychainBusy,
  selectListeningPort,
  selectServerFailure,
  selectDenialTimes,
  selectUnseenChangeCount,
} = agentSlice.selectors;
