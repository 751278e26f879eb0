import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The state of the running engine. What must survive a restart is in the replica. */
interface SyncEngineState {
  isOnline: boolean;
  /** `connected`: the phone has merged the log up to its head, and is listening. */
  connection: 'connecting' | 'connected' | 'serverUnreachable' | 'needsUpdate';
  /** From 0 to 1 while the parts of large changes are uploaded or downloaded. */
  progress: number | null;
  /** When the phone last caught up with the log, in epoch milliseconds. */
  syncedAt: number;
  /** The engine reconnects whenever this changes. */
  reconnectRequestCount: number;
}

const initialState: SyncEngineState = {
  isOnline: true,
  connection: 'connecting',
  progress: null,
  syncedAt: 0,
  reconnectRequestCount: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    networkChanged(state, action: PayloadAction<{ isOnline: boolean }>) {
      state.isOnline = action.payload.isOnline;
    },
    connectionChanged(state, action: PayloadAction<Exclude<SyncEngineState['connection'], 'connected'>>) {
      state.connection = action.payload;
      state.progress = null;
    },
    logCaughtUp(state, action: PayloadAction<{ now: number }>) {
      state.connection = 'connected';
      state.progress = null;
      state.syncedAt = action.payload.now;
    },
    transferProgressed(state, action: PayloadAction<number>) {
      state.progress = action.payload;
    },
    reconnectRequested(state) {
      state.reconnectRequestCount += 1;
    },
  },
});

export const { networkChanged, connectionChanged, logCaughtUp, transferProgressed, reconnectRequested } =
  syncSlice.actions;
