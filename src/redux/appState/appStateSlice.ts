import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppStateStatus } from 'react-native';

interface AppStateState {
  status: AppStateStatus;
  /** The app is in picture-in-picture, where it is visible although `status` is `background`. */
  isFloating: boolean;
}

const initialState: AppStateState = { status: 'active', isFloating: false };

export const appStateSlice = createSlice({
  name: 'appState',
  initialState,
  reducers: {
    appStatusChanged(state, action: PayloadAction<AppStateStatus>) {
      state.status = action.payload;
    },
    floatingChanged(state, action: PayloadAction<boolean>) {
      state.isFloating = action.payload;
    },
  },
  selectors: {
    /** The app takes no input, although it may be floating. */
    selectIsInBackground: state => state.status === 'background',
    selectIsAppHidden: state => state.status === 'background' && !state.isFloating,
  },
});

export const { appStatusChanged, floatingChanged } = appStateSlice.actions;
export const { selectIsInBackground, selectIsAppHidden } = appStateSlice.selectors;
