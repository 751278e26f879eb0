import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState: { isSaving: false, hasSaveFailed: false, hasUnreadableData: false },
  reducers: {
    /** The autosave reacts to this, so it also retries a failed save. */
    saveRequested(state) {
      state.isSaving = true;
    },
    saveFinished(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.isSaving = false;
      state.hasSaveFailed = action.payload.hasFailed;
    },
    unreadableDataFound(state) {
      state.hasUnreadableData = true;
    },
    unreadableDataAcknowledged(state) {
      state.hasUnreadableData = false;
    },
  },
});

export const { saveRequested, saveFinished, unreadableDataFound, unreadableDataAcknowledged } =
  persistenceSlice.actions;
