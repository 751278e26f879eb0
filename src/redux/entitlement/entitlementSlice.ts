import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { applyExpiry, entitlementSchema } from '../../domain/tier';
import { accountChanged } from '../account/accountSlice';
import { addTimestamp } from '../addTimestamp';

export const entitlementStateSchema = z.object({
  /** The last entitlement document that the server confirmed, with its expiry applied. `null` if there is none. */
  current: entitlementSchema.extend({ uid: z.string() }).nullable(),
  /** The account that last bought or restored on this phone. No other account is given the phone's receipt unasked. */
  purchaserUid: z.string().nullable(),
});

type EntitlementState = z.infer<typeof entitlementStateSchema>;

const initialState: EntitlementState = { current: null, purchaserUid: null };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: create => ({
    entitlementLoaded: create.preparedReducer(addTimestamp<EntitlementState>, (_state, { payload, meta }) => ({
      ...payload,
      current: payload.current && applyExpiry(payload.current, meta.now),
    })),
    entitlementChanged: create.preparedReducer(
      addTimestamp<EntitlementState['current']>,
      (state, { payload, meta }) => {
        state.current = payload && applyExpiry(payload, meta.now);
      },
    ),
    entitlementExpired: create.reducer(state => {
      if (state.current) {
        state.current.tier = 'free';
      }
    }),
    purchaserChanged: create.reducer((state, { payload: uid }: PayloadAction<string>) => {
      state.purchaserUid = uid;
    }),
  }),
  extraReducers: builder =>
    builder.addCase(accountChanged, (state, { payload: account }) => {
      if (state.current?.uid !== account?.uid) {
        state.current = null;
      }
    }),
  selectors: {
    selectEntitlement: state => state.current,
    selectPurchaserUid: state => state.purchaserUid,
    selectTier: state => state.current?.tier ?? 'free',
    selectIsPro: state => state.current?.tier === 'pro',
    /** Pro has expired, but the store has not confirmed its end: after that, the server clears `expiresAt`. */
    selectIsRenewalPending: state => state.current?.tier === 'free' && state.current.expiresAt !== null,
  },
});

export const { entitlementLoaded, entitlementChanged, entitlementExpired, purchaserChanged } = entitlementSlice.actions;
export const { selectEntitlement, selectPurchaserUid, selectTier, selectIsPro, selectIsRenewalPending } =
  entitlementSlice.selectors;
