import { shallowEqual } from 'react-redux';
import { keepConnected } from '../../services/sync/keepConnected';
import type { AccountSession } from '../../services/sync/syncSession';
import { selectEntitlement } from '../entitlement/entitlementSlice';
import { selectOnlineUid } from '../entitlement/watchEntitlement';
import type { RootState } from '../rootReducer';
import { selectIsAccountChoicePending, selectIsConfigSyncOn } from '../sync/syncSelectors';
import type { AppThunk } from '../types';
import { watchStateImmediately } from '../watchState';
import { ConfigConnection } from './ConfigConnection';
import { configConnectionFailed, configSessionEnded } from './configSyncSlice';

/** A change in any of these values ends the running session. */
function selectSessionInputs(state: RootState) {
  const canSync = selectIsConfigSyncOn(state) && !selectIsAccountChoicePending(state);
  return {
    uid: canSync ? selectOnlineUid(state) : undefined,
    // After a renewal, the server accepts the writes that it rejected as expired.
    expiresAt: selectEntitlement(state)?.expiresAt,
    reconnectRequestCount: state.sync.reconnectRequestCount,
  };
}

function runSession(session: AccountSession): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    keepConnected(session, {
      runConnection: timeoutMs => new ConfigConnection(session, dispatch, getState).syncUntilFailure(timeoutMs),
      getProgressKey: () => getState().configSync.catchUpCount,
      onFailure: () => dispatch(configConnectionFailed()),
    });
}

/**
 * Syncs the configuration whenever the account, its tier, the switch and the network allow it. Requires a running
 * `startLibrarySync`, which tracks the network. Returns the function that shuts the engine down.
 */
export function startConfigSync(): AppThunk<() => void> {
  return (dispatch, getState, { cloud, crashReporter }) => {
    let controller: AbortController | undefined;

    function restartSession(): void {
      controller?.abort();
      dispatch(configSessionEnded());
      const { uid } = selectSessionInputs(getState());
      if (cloud && uid !== undefined) {
        controller = new AbortController();
        dispatch(runSession({ ...cloud, uid, signal: controller.signal, crashReporter }));
      }
    }

    const stopWatchingInputs = dispatch(watchStateImmediately(selectSessionInputs, restartSession, shallowEqual));
    return () => {
      stopWatchingInputs();
      controller?.abort();
    };
  };
}
