import { libraryLocationSchema, openLocation } from '../libraryLocation/libraryLocationSlice';
import { settingsLoaded, settingsStateSchema } from '../settings/settingsSlice';
import { definePersistedValue, type PersistedValue } from './persistedValue';

/** Everything that survives a restart, apart from the library. */
export const PERSISTED_VALUES: readonly PersistedValue[] = [
  definePersistedValue('settings', settingsStateSchema, state => state.settings, settingsLoaded),
  definePersistedValue(
    'libraryLocation',
    libraryLocationSchema,
    state => state.libraryLocation ?? undefined,
    openLocation,
  ),
];
