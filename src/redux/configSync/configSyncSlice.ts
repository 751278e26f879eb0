import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ConfigDocument } from '../../domain/configSync/configDocument';

export type DocumentsByName = Partial<Record<string, ConfigDocument>>;

/** None of this is stored: what a phone has to send is the difference between its own state and `documents`. */
interface ConfigSyncState {
  /** The server's documents, or `null` until the listener has delivered them. */
  documents: DocumentsByName | null;
  failure: 'serverUnreachable' | 'rejected' | null;
  /** The number of times in this session that the phone had nothing left to send. */
  catchUpCount: number;
}

const initialState: ConfigSyncState = { documents: null, failure: null, catchUpCount: 0 };

export const configSyncSlice = createSlice({
  name: 'configSync',
  initialState,
  reducers: {
    configSessionEnded: () => initialState,
    documentsReceived(state, action: PayloadAction<DocumentsByName>) {
      state.documents = { ...state.documents, ...action.payload };
    },
    configCaughtUp(state) {
      state.failure = null;
      state.catchUpCount += 1;
    },
    configWriteRejected(state) {
      state.failure = 'rejected';
    },
    configConnectionFailed(state) {
      state.documents = null;
      state.failure = 'serverUnreachable';
    },
  },
  selectors: {
    selectServerDocuments: state => state.documents,
  },
});

export const { configSessionEnded, documentsReceived, configCaughtUp, configWriteRejected, configConnectionFailed } =
  configSyncSlice.actions;
export const { selectServerDocuments } = configSyncSlice.selectors;
