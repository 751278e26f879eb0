import { shallowEqual } from 'react-redux';
import type { DocumentStore, Documents } from '../../services/storage/documentStore';
import { diffReplicaDocuments } from '../../services/storage/replicaDocuments';
import { FORMAT_DOCUMENT_NAME, FORMAT_VERSION } from '../../services/storage/storageFormat';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';
import { watchState } from '../watchState';
import { PERSISTED_VALUES } from './persistedValues';
import { saveFinished, saveRequested } from './persistenceSlice';

function selectStoredValues(state: RootState): unknown[] {
  return [state.library.replica, ...PERSISTED_VALUES.map(({ selectValue }) => selectValue(state))];
}

function diffDocuments(storedState: RootState, state: RootState): Documents {
  const documents = diffReplicaDocuments(storedState.library.replica, state.library.replica);
  for (const { documentName, selectValue } of PERSISTED_VALUES) {
    if (selectValue(state) !== selectValue(storedState)) {
      documents.set(documentName, selectValue(state));
    }
  }
  return documents.set(FORMAT_DOCUMENT_NAME, FORMAT_VERSION);
}

/**
 * Writes each later change of the state to `documentStore`, one atomic batch at a time. A batch holds everything that
 * differs from the last successful one, so a failed write loses nothing while the app runs.
 */
export function startAutosave(documentStore: DocumentStore): AppThunk {
  return (dispatch, getState, services) => {
    let storedState = getState();

    async function saveChanges(): Promise<void> {
      try {
        while (!shallowEqual(selectStoredValues(getState()), selectStoredValues(storedState))) {
          const state = getState();
          await documentStore.writeDocuments(diffDocuments(storedState, state));
          storedState = state;
        }
        dispatch(saveFinished({ hasFailed: false }));
      } catch (error) {
        services.crashReporter.reportError(error);
        dispatch(saveFinished({ hasFailed: true }));
      }
    }

    dispatch(watchState(selectStoredValues, () => dispatch(saveRequested()), shallowEqual));
    dispatch(
      watchState(
        state => state.persistence.isSaving,
        isSaving => isSaving && saveChanges(),
      ),
    );
  };
}
