import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { getNextUpdatedAt } from '../../domain/getNextUpdatedAt';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../../domain/settings';
import { addTimestamp } from '../addTimestamp';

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
  reducers: create => ({
    settingsLoaded: create.reducer((_state, action: PayloadAction<SettingsState>) => action.payload),
    changeSettings: create.preparedReducer(addTimestamp<Partial<Settings>>, (state, { payload: values, meta }) => {
      Object.assign(state.values, values);
      for (const name of Object.keys(values)) {
        state.updatedAt[name] = getNextUpdatedAt(state.updatedAt[name], meta.now);
      }
    }),
  }),
  selectors: {
    selectSettings: state => state.values,
  },
});

export const { settingsLoaded, changeSettings } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
