import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../../domain/settings';

export const settingsStateSchema = z.object({
  values: settingsSchema,
  /** When each setting last changed. A setting that still has its default has no entry. */
  updatedAt: z.record(z.string(), z.number()),
});

type SettingsState = z.infer<typeof settingsStateSchema>;

const initialState: SettingsState = { values: DEFAULT_SETTINGS, updatedAt: {} };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsLoaded: (_state, action: PayloadAction<SettingsState>) => action.payload,
    changeSettings: {
      prepare: (values: Partial<Settings>) => ({ payload: { values, now: Date.now() } }),
      reducer(state, { payload }: PayloadAction<{ values: Partial<Settings>; now: number }>) {
        Object.assign(state.values, payload.values);
        for (const name of Object.keys(payload.values)) {
          state.updatedAt[name] = Math.max(payload.now, (state.updatedAt[name] ?? 0) + 1);
        }
      },
    },
  },
  selectors: {
    selectSettings: state => state.values,
  },
});

export const { settingsLoaded, changeSettings } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
