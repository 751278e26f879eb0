import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { extensionSchema, type Extension, type ExtensionPackage } from '../../domain/extensions/extension';
import { buildExtensionScript } from '../../domain/extensions/extensionScript';
import {
  appendItem,
  createListSchema,
  findItem,
  removeItem,
  updateItem,
  type ItemContent,
  type VersionedList,
} from '../../domain/versionedList';
import { addTimestamp } from '../addTimestamp';

export const extensionsStateSchema = createListSchema(extensionSchema);

const initialState: VersionedList<Extension> = { items: [], tombstones: [] };

export const extensionsSlice = createSlice({
  name: 'extensions',
  initialState,
  reducers: create => ({
    extensionsLoaded: create.reducer((_state, action: PayloadAction<VersionedList<Extension>>) => action.payload),
    /** Replaces an installed version of the same extension, which keeps its position and its switch. */
    extensionInstalled: create.preparedReducer(addTimestamp<ExtensionPackage>, (state, { payload, meta }) =>
      findItem(state.items, payload.id)
        ? updateItem(state, payload.id, payload, meta.now)
        : appendItem<ItemContent<Extension>>(state, { ...payload, isEnabled: true }, meta.now),
    ),
    extensionSwitched: create.preparedReducer(
      addTimestamp<Pick<Extension, 'id' | 'isEnabled'>>,
      (state, { payload, meta }) => updateItem(state, payload.id, payload, meta.now),
    ),
    extensionRemoved: create.preparedReducer(addTimestamp<string>, (state, { payload: extensionId, meta }) =>
      removeItem(state, extensionId, meta.now),
    ),
  }),
  selectors: {
    selectExtensions: state => state.items,
    selectExtension: (state, extensionId: string) => findItem(state.items, extensionId),
    selectExtensionScript: createSelector((state: VersionedList<Extension>) => state.items, buildExtensionScript),
  },
});

export const { extensionsLoaded, extensionInstalled, extensionSwitched, extensionRemoved } = extensionsSlice.actions;
export const { selectExtensions, selectExtension, selectExtensionScript } = extensionsSlice.selectors;
