import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `newerFormat`: a later release of the app wrote the stored data. */
export type StartupStatus = 'loading' | 'ready' | 'readFailed' | 'newerFormat';

export const startupSlice = createSlice({
  name: 'startup',
  initialState: (): { status: StartupStatus } => ({ status: 'loading' }),
  reducers: {
    startupStatusChanged: (_state, action: PayloadAction<StartupStatus>) => ({ status: action.payload }),
  },
});

export const { startupStatusChanged } = startupSlice.actions;
