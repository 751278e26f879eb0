import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  customEmulationSchema,
  PRESET_EMULATIONS,
  type CustomEmulation,
  type Emulation,
} from '../../domain/browser/emulation';
import {
  appendItem,
  createListSchema,
  removeItem,
  updateItem,
  type ItemContent,
  type VersionedList,
} from '../../domain/versionedList';
import { addTimestamp } from '../addTimestamp';

export const emulationsStateSchema = createListSchema(customEmulationSchema);

const initialState: VersionedList<CustomEmulation> = { items: [], tombstones: [] };

export const emulationsSlice = createSlice({
  name: 'emulations',
  initialState,
  reducers: create => ({
    emulationsLoaded: create.reducer((_state, action: PayloadAction<VersionedList<CustomEmulation>>) => action.payload),
    emulationAdded: create.preparedReducer(addTimestamp<ItemContent<CustomEmulation>>, (state, { payload, meta }) =>
      appendItem(state, payload, meta.now),
    ),
    emulationUpdated: create.preparedReducer(addTimestamp<ItemContent<CustomEmulation>>, (state, { payload, meta }) =>
      updateItem(state, payload.id, payload, meta.now),
    ),
    emulationRemoved: create.preparedReducer(addTimestamp<string>, (state, { payload: emulationId, meta }) =>
      removeItem(state, emulationId, meta.now),
    ),
  }),
  selectors: {
    selectCustomEmulations: state => state.items,
    /** Returns `undefined`, which means no emulation, for `null` and for an id that another phone has deleted. */
    selectEmulation: (state, emulationId: string | null): Emulation | undefined =>
      [...PRESET_EMULATIONS, ...state.items].find(emulation => emulation.id === emulationId),
  },
});

export const { emulationsLoaded, emulationAdded, emulationUpdated, emulationRemoved } = emulationsSlice.actions;
export const { selectCustomEmulations, selectEmulation } = emulationsSlice.selectors;
