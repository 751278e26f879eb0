import { createSelector, type UnknownAction } from '@reduxjs/toolkit';
import type { z } from 'zod';
import { customEmulationSchema } from '../../domain/browser/emulation';
import { routingRuleSchema } from '../../domain/browser/routing';
import type { ConfigEntry } from '../../domain/configSync/configEntry';
import { applyListEntries, createListEntries } from '../../domain/configSync/listEntries';
import { applySettingEntry, createSettingEntries, resetSyncedSettings } from '../../domain/configSync/settingEntries';
import { applyTabEntries, createTabEntries } from '../../domain/configSync/tabEntries';
import { extensionSchema } from '../../domain/extensions/extension';
import { inspectScript } from '../../domain/extensions/inspectScript';
import { findItem, type ListItem, type VersionedList } from '../../domain/versionedList';
import { emulationsLoaded } from '../emulations/emulationsSlice';
import { extensionsLoaded } from '../extensions/extensionsSlice';
import type { RootState } from '../rootReducer';
import { rulesLoaded } from '../routing/routingSlice';
import { settingsLoaded } from '../settings/settingsSlice';
import { selectActiveTab, tabRemoved, tabsLoaded, tabsSlice } from '../tabs/tabsSlice';
import type { AppThunk } from '../types';

/** Connects one part of the state to configuration sync. */
export interface ConfigSection {
  getDocumentName(entryId: string): string;
  /** Returns the same array for as long as the section is unchanged. */
  selectEntries(state: RootState): readonly ConfigEntry[];
  /** Validates and applies `entries`, which have won the merge. */
  applyEntries(entries: readonly ConfigEntry[]): AppThunk;
  /** Returns the section to that of a new phone. It leaves no deletion to send. */
  resetState(): AppThunk;
}

function createListSection<Item extends ListItem>(
  getDocumentName: ConfigSection['getDocumentName'],
  itemSchema: z.ZodType<Item>,
  selectList: (state: RootState) => VersionedList<Item>,
  createLoadAction: (list: VersionedList<Item>) => UnknownAction,
): ConfigSection {
  return {
    getDocumentName,
    selectEntries: createSelector(selectList, list => createListEntries(list)),
    applyEntries: entries => (dispatch, getState) =>
      dispatch(createLoadAction(applyListEntries(selectList(getState()), entries, itemSchema))),
    resetState: () => dispatch => dispatch(createLoadAction({ items: [], tombstones: [] })),
  };
}

function replaceTabs(tabs: RootState['tabs']): AppThunk {
  return (dispatch, getState) => {
    const closedTabs = getState().tabs.list.items.filter(tab => !findItem(tabs.list.items, tab.id));
    dispatch(tabsLoaded(tabs));
    // The tabs are already gone from the list. Other slices release a tab's page on this action.
    closedTabs.forEach(tab => dispatch(tabRemoved(tab.id)));
  };
}

export const TABS_SECTION: ConfigSection = {
  getDocumentName: () => 'tabs',
  selectEntries: createSelector((state: RootState) => state.tabs.list, createTabEntries),
  applyEntries: entries => (dispatch, getState) => {
    const { tabs } = getState();
    const list = applyTabEntries(tabs.list, entries, selectActiveTab(getState()));
    if (list !== tabs.list) {
      dispatch(replaceTabs({ ...tabs, list }));
    }
  },
  resetState: () => replaceTabs(tabsSlice.getInitialState()),
};

const SETTINGS_SECTION: ConfigSection = {
  getDocumentName: () => 'settings',
  selectEntries: createSelector((state: RootState) => state.settings, createSettingEntries),
  applyEntries: entries => (dispatch, getState) =>
    dispatch(settingsLoaded(entries.reduce(applySettingEntry, getState().settings))),
  resetState: () => (dispatch, getState) => dispatch(settingsLoaded(resetSyncedSettings(getState().settings))),
};

/** Code from another phone is parsed like code from an archive, because it is injected in the same way. */
const syncedExtensionSchema = extensionSchema.refine(({ contentScripts }) =>
  contentScripts.every(script => inspectScript(script.js).ok),
);

/** In upload order: the large documents last. */
export const CONFIG_SECTIONS: readonly ConfigSection[] = [
  SETTINGS_SECTION,
  createListSection(
    () => 'routing',
    routingRuleSchema,
    state => state.routing,
    rulesLoaded,
  ),
  createListSection(
    () => 'emulations',
    customEmulationSchema,
    state => state.emulations,
    emulationsLoaded,
  ),
  TABS_SECTION,
  createListSection(
    id => `extension-${id}`,
    syncedExtensionSchema,
    state => state.extensions,
    extensionsLoaded,
  ),
];
