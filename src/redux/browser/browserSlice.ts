import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { tabRemoved } from '../tabs/tabsSlice';

interface BrowserState {
  isEditingAddress: boolean;
  /** `null` until the user changes the text of the address field. */
  typedAddress: string | null;
  /** For each tab, the tab that its first page was opened from. A tab that was blank is its own opener. */
  openerTabIds: Partial<Record<string, string>>;
}

const initialState: BrowserState = { isEditingAddress: false, typedAddress: null, openerTabIds: {} };

/** The state of the Browser screen that does not survive a restart. */
export const browserSlice = createSlice({
  name: 'browser',
  initialState,
  reducers: {
    startAddressEditing(state) {
      state.isEditingAddress = true;
    },
    addressTyped(state, { payload: text }: PayloadAction<string>) {
      state.typedAddress = text;
    },
    endAddressEditing(state) {
      state.isEditingAddress = false;
      state.typedAddress = null;
    },
    openerRecorded(state, { payload }: PayloadAction<{ tabId: string; openerTabId: string }>) {
      state.openerTabIds[payload.tabId] = payload.openerTabId;
    },
  },
  extraReducers: builder => {
    builder.addCase(tabRemoved, (state, { payload: tabId }) => {
      delete state.openerTabIds[tabId];
    });
  },
  selectors: {
    selectIsEditingAddress: state => state.isEditingAddress,
    selectTypedAddress: state => state.typedAddress,
    selectOpenerTabId: (state, tabId: string) => state.openerTabIds[tabId],
  },
});

export const { startAddressEditing, addressTyped, endAddressEditing, openerRecorded } = browserSlice.actions;
export const { selectIsEditingAddress, selectTypedAddress, selectOpenerTabId } = browserSlice.selectors;
