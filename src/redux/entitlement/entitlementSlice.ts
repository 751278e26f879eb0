import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Tier } from '../../domain/tier';

const initialState: { tier: Tier } = { tier: 'free' };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementChanged: (_state, action: PayloadAction<{ tier: Tier }>) => action.payload,
  },
  selectors: {
    selectTier: state => state.tier,
    selectIsPro: state => state.tier === 'pro',
  },
});

export const { entitlementChanged } = entitlementSlice.actions;
export const { selectTier, selectIsPro } = entitlementSlice.selectors;
