import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Whether a large library change is about to block the JavaScript thread. */
export const busySlice = createSlice({
  name: 'busy',
  initialState: false,
  reducers: {
    busyChanged: (_state, action: PayloadAction<boolean>) => action.payload,
  },
  selectors: {
    selectIsBusy: state => state,
  },
});

export const { busyChanged } = busySlice.actions;
export const { selectIsBusy } = busySlice.selectors;
