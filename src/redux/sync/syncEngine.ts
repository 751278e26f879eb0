import { shallowEqual } from 'react-redux';
import { keepConnected } from '../../services/sync/keepConnected';
import { UnknownSchemaError } from '../../services/sync/readLogBatch';
import type { SyncSession } from '../../services/sync/syncSession';
import { selectAccount } from '../account/accountSlice';
import { syncStopped } from '../library/librarySlice';
import type { RootState } from '../rootReducer';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import { watchState } from '../watchState';
import { SyncConnection } from './SyncConnection';
import { selectIsAccountChoicePending, selectReplica } from './syncSelectors';
import { connectionChanged, networkChanged } from './syncSlice';

function selectProgressKey(state: RootState): string {
  const { cursor, partialUpload } = selectReplica(state).sync;
  return JSON.stringify([cursor, partialUpload]);
}

/** Syncs until `session` is aborted or needs a newer app. */
function runSession(session: SyncSession): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    keepConnected(session, {
      async runConnection(listenerTimeoutMs) {
        try {
          await new SyncConnection(session, { dispatch, getState }, listenerTimeoutMs).syncUntilFailure();
        } catch (error) {
          if (session.signal.aborted || !(error instanceof UnknownSchemaError)) {
            throw error;
          }
          dispatch(connectionChanged('needsUpdate'));
        }
      },
      getProgressKey: () => selectProgressKey(getState()),
      onFailure: () => dispatch(connectionChanged('serverUnreachable')),
    });
}

/** A change in any of these values ends the running session. */
function selectSessionInputs(state: RootState) {
  const account = selectAccount(state);
  return {
    // An account that is not known yet is not a sign-out: the queue and the cursor must survive a launch.
    isStopped: account === null || !selectSettings(state).syncLibrary || selectIsAccountChoicePending(state),
    uid: account?.uid,
    isOnline: state.sync.isOnline,
    reconnectRequestCount: state.sync.reconnectRequestCount,
  };
}

/**
 * Syncs the library whenever the account, the sync switch and the network allow it. Requires that the stored state is
 * loaded. Returns the function that shuts the engine down, which leaves the replica as it is.
 */
export function startLibrarySync(): AppThunk<() => void> {
  return (dispatch, getState, { cloud, network, crashReporter }) => {
    const partCache: SyncSession['partCache'] = new Map();
    let controller = new AbortController();

    function restartSession(): void {
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;
      const { isStopped, uid, isOnline } = selectSessionInputs(getState());
      dispatch(connectionChanged('connecting'));
      if (isStopped) {
        partCache.clear();
        dispatch(syncStopped());
      } else if (cloud && uid !== undefined && isOnline) {
        dispatch(runSession({ ...cloud, uid, signal, crashReporter, partCache }));
      }
    }

    const stopWatchingNetwork = network.watchConnection(isOnline => dispatch(networkChanged({ isOnline })));
    const stopWatchingInputs = dispatch(watchState(selectSessionInputs, restartSession, shallowEqual));
    restartSession();
    return () => {
      stopWatchingNetwork();
      stopWatchingInputs();
      controller.abort();
    };
  };
}
