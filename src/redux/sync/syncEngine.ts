import { shallowEqual } from 'react-redux';
import { UnknownSchemaError } from '../../services/sync/readLogBatch';
import { ConnectionError, type SyncSession } from '../../services/sync/syncSession';
import { NETWORK_TIMEOUT_MS, TimeoutError } from '../../services/timeout';
import { selectAccount } from '../account/accountSlice';
import { syncStopped } from '../library/librarySlice';
import type { RootState } from '../rootReducer';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import { watchState } from '../watchState';
import { SyncConnection } from './SyncConnection';
import { selectIsAccountChoicePending, selectReplica } from './syncSelectors';
import { connectionChanged, networkChanged } from './syncSlice';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
const MAX_LISTENER_TIMEOUT_MS = 600_000;

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(finishDelay, delayMs);
    signal.addEventListener('abort', finishDelay);
    function finishDelay(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishDelay);
      resolve();
    }
  });
}

function selectTransferPosition(state: RootState) {
  const { cursor, partialUpload } = selectReplica(state).sync;
  return { cursor, partialUpload };
}

/** Connects again after each failure, with exponential backoff, until `session` is aborted or needs a newer app. */
function runSession(session: SyncSession): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let failureCount = 0;
    while (!session.signal.aborted) {
      const startPosition = selectTransferPosition(getState());
      // A listener delivers nothing until it has every entry, so a fixed timeout would never let a long log through.
      const listenerTimeoutMs = Math.min(NETWORK_TIMEOUT_MS * 2 ** failureCount, MAX_LISTENER_TIMEOUT_MS);
      try {
        await new SyncConnection(session, { dispatch, getState }, listenerTimeoutMs).syncUntilFailure();
      } catch (error) {
        if (session.signal.aborted) {
          return;
        }
        if (error instanceof UnknownSchemaError) {
          dispatch(connectionChanged('needsUpdate'));
          return;
        }
        if (!(error instanceof ConnectionError || error instanceof TimeoutError)) {
          session.crashReporter.reportError(error);
        }
      }
      const hasProgressed = !shallowEqual(selectTransferPosition(getState()), startPosition);
      failureCount = hasProgressed ? 1 : failureCount + 1;
      dispatch(connectionChanged('serverUnreachable'));
      await waitForDelay(Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS), session.signal);
    }
  };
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
