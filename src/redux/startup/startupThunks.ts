import { EMPTY_REPLICA, stopSync, type Replica } from '../../domain/sync/replica';
import { createId } from '../../services/createId';
import { createDocumentStore, type DocumentStore, type Documents } from '../../services/storage/documentStore';
import { diffReplicaDocuments, parseReplicaDocuments } from '../../services/storage/replicaDocuments';
import { hasNewerFormat } from '../../services/storage/storageFormat';
import { replicaLoaded } from '../library/librarySlice';
import { startAutosave } from '../persistence/autosave';
import { PERSISTED_VALUES } from '../persistence/persistedValues';
import { unreadableDataFound } from '../persistence/persistenceSlice';
import type { AppThunk } from '../types';
import { endInterruptedRuns } from '../workflowRuns/historyThunks';
import { startupStatusChanged } from './startupSlice';

function createRemovals(names: readonly string[]): Documents {
  return new Map(names.map(name => [name, undefined]));
}

/** Keeps a copy of the unreadable documents, then writes `replacements` and removes the rest of them. */
function replaceUnreadableDocuments(
  documentStore: DocumentStore,
  names: readonly string[],
  replacements: Documents = new Map(),
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    services.crashReporter.reportError(new Error(`Stored documents are unreadable: ${names.join(', ')}`));
    await documentStore.backUpDocuments(names, createId());
    await documentStore.writeDocuments(new Map([...createRemovals(names), ...replacements]));
    dispatch(unreadableDataFound());
  };
}

function loadPersistedValues(documentStore: DocumentStore, documents: Documents): AppThunk<Promise<void>> {
  return async dispatch => {
    for (const { documentName, createLoadAction } of PERSISTED_VALUES) {
      const action = createLoadAction(documents.get(documentName));
      if (action) {
        dispatch(action);
      } else if (documents.has(documentName)) {
        await dispatch(replaceUnreadableDocuments(documentStore, [documentName]));
      }
    }
  };
}

function readReplica(documentStore: DocumentStore, documents: Documents): AppThunk<Promise<Replica>> {
  return async dispatch => {
    const { replica, unreadableNames, obsoleteNames } = parseReplicaDocuments(documents);
    await documentStore.writeDocuments(createRemovals(obsoleteNames));
    if (unreadableNames.length === 0) {
      return replica;
    }
    // When sync starts again it reads the whole log, which restores the unreadable records.
    const readableReplica = stopSync(replica);
    const replacements = diffReplicaDocuments(EMPTY_REPLICA, readableReplica);
    await dispatch(replaceUnreadableDocuments(documentStore, unreadableNames, replacements));
    return readableReplica;
  };
}

/** Loads everything that is stored. Saving starts only after that succeeds, so a failed read overwrites nothing. */
export function loadStoredState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    dispatch(startupStatusChanged('loading'));
    try {
      const documentStore = createDocumentStore(services.storage, services.crashReporter);
      const documents = await documentStore.readDocuments();
      if (hasNewerFormat(documents)) {
        dispatch(startupStatusChanged('newerFormat'));
        return;
      }
      await dispatch(loadPersistedValues(documentStore, documents));
      dispatch(replicaLoaded(await dispatch(readReplica(documentStore, documents))));
      dispatch(startAutosave(documentStore));
      dispatch(endInterruptedRuns());
      dispatch(startupStatusChanged('ready'));
    } catch (error) {
      services.crashReporter.reportError(error);
      dispatch(startupStatusChanged('readFailed'));
    }
  };
}
