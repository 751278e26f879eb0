import { createAction, createSlice } from '@reduxjs/toolkit';

export const privacySlice = createSlice({
  name: 'privacy',
  initialState: { isCoverShown: false },
  reducers: {
    showPrivacyCover(state) {
      state.isCoverShown = true;
    },
    hidePrivacyCover(state) {
      state.isCoverShown = false;
    },
  },
  selectors: {
    selectIsPrivacyCoverShown: state => state.isCoverShown,
  },
});

/** Restarts the idle timer. It changes no state, so it renders nothing however often it is dispatched. */
export const recordActivity = createAction('privacy/recordActivity');

export const { showPrivacyCover, hidePrivacyCover } = privacySlice.actions;
export const { selectIsPrivacyCoverShown } = privacySlice.selectors;
