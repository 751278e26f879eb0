import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface UpgradeRequest {
  /** The limit or paid feature that the user ran into. */
  readonly reason: 'tabLimit' | 'pinLimit' | 'tabReorder' | 'configSync' | 'agent' | 'none';
  /** The URL that the tab limit kept from opening. */
  readonly url?: string;
}

const initialState: { request: UpgradeRequest | null } = { request: null };

export const upgradeSlice = createSlice({
  name: 'upgrade',
  initialState,
  reducers: {
    showUpgrade: (_state, action: PayloadAction<UpgradeRequest>) => ({ request: action.payload }),
    hideUpgrade: () => initialState,
  },
  selectors: {
    selectUpgradeRequest: state => state.request,
  },
});

export const { showUpgrade, hideUpgrade } = upgradeSlice.actions;
export const { selectUpgradeRequest } = upgradeSlice.selectors;
