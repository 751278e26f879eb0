import { createSelector } from '@reduxjs/toolkit';
import { EMPTY_DOCUMENT, hasNewerSchema, listUnsentEntries } from '../../domain/configSync/configDocument';
import { groupBy } from '../../domain/groupBy';
import { selectIsPro } from '../entitlement/entitlementSlice';
import type { RootState } from '../rootReducer';
import { selectSettings } from '../settings/settingsSlice';
import { selectIsAccountChoicePending } from '../sync/syncSelectors';
import { CONFIG_SECTIONS } from './configSections';
import { selectServerDocuments } from './configSyncSlice';

type ConfigSyncStatus =
  | 'needsPro'
  | 'off'
  | 'otherAccount'
  | 'offline'
  | 'serverUnreachable'
  | 'rejected'
  | 'needsUpdate'
  | 'syncing'
  | 'synced';

/** Returns this phone's entries by the name of their document. */
export const selectLocalEntries = createSelector(
  CONFIG_SECTIONS.map(section => section.selectEntries),
  (...entriesBySection) =>
    new Map(
      CONFIG_SECTIONS.flatMap((section, index) => [
        ...groupBy(entriesBySection[index], entry => section.getDocumentName(entry.id)),
      ]),
    ),
);

/** Returns a new array whenever this phone's entries or the server's documents change. */
export const selectUnsentDocumentNames = createSelector(
  [selectLocalEntries, (state: RootState) => selectServerDocuments(state)],
  (entriesByName, documents) =>
    Array.from(entriesByName)
      .filter(([name, entries]) => listUnsentEntries(documents?.[name] ?? EMPTY_DOCUMENT, entries).length > 0)
      .map(([name]) => name),
);

export function selectConfigSyncStatus(state: RootState): ConfigSyncStatus {
  const { documents, failure } = state.configSync;
  if (!selectIsPro(state)) {
    return 'needsPro';
  }
  if (!selectSettings(state).syncConfig) {
    return 'off';
  }
  if (selectIsAccountChoicePending(state)) {
    return 'otherAccount';
  }
  if (!state.sync.isOnline) {
    return 'offline';
  }
  if (failure) {
    return failure;
  }
  if (!documents || selectUnsentDocumentNames(state).length > 0) {
    return 'syncing';
  }
  return Object.values(documents).some(document => document && hasNewerSchema(document)) ? 'needsUpdate' : 'synced';
}
