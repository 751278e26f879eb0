import { listNewerEntries } from '../../domain/configSync/configEntry';
import { selectIsPro } from '../entitlement/entitlementSlice';
import { changeSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import { showUpgrade } from '../upgrade/upgradeSlice';
import { CONFIG_SECTIONS, type ConfigSection } from './configSections';
import { documentsReceived, type DocumentsByName } from './configSyncSlice';

/** On the free tier it also shows the Upgrade sheet. Sync then starts with the purchase. */
export function setConfigSyncEnabled(syncConfig: boolean): AppThunk {
  return (dispatch, getState) => {
    dispatch(changeSettings({ syncConfig }));
    if (syncConfig && !selectIsPro(getState())) {
      dispatch(showUpgrade({ reason: 'configSync' }));
    }
  };
}

/** Applies the entries of `documents` that belong to `section` and outrank this phone's. */
export function mergeSection(section: ConfigSection, documents: DocumentsByName): AppThunk {
  return (dispatch, getState) => {
    const serverEntries = Object.entries(documents).flatMap(
      ([name, document]) => document?.entries.filter(entry => section.getDocumentName(entry.id) === name) ?? [],
    );
    const newerEntries = listNewerEntries(serverEntries, section.selectEntries(getState()));
    if (newerEntries.length > 0) {
      dispatch(section.applyEntries(newerEntries));
    }
  };
}

export function receiveDocuments(documents: DocumentsByName): AppThunk {
  return dispatch => {
    dispatch(documentsReceived(documents));
    CONFIG_SECTIONS.forEach(section => dispatch(mergeSection(section, documents)));
  };
}

export function resetConfiguration(): AppThunk {
  return dispatch => CONFIG_SECTIONS.forEach(section => dispatch(section.resetState()));
}
