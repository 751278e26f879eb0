import { NETWORK_TIMEOUT_MS } from '../../services/timeout';
import type { AppThunk } from '../types';
import { accountChanged, sessionRestoreTimedOut } from './accountSlice';

/** Keeps `selectAccount` equal to the auth service's session. Returns the unsubscribe function. */
export function watchAccountSession(): AppThunk<() => void> {
  return (dispatch, _getState, { cloud }) => {
    if (cloud === null) {
      dispatch(accountChanged(null));
      return () => {};
    }
    // Restoring a stored session takes a network request, which can stall like any other sign-in.
    const timer = setTimeout(() => dispatch(sessionRestoreTimedOut()), NETWORK_TIMEOUT_MS);
    const unsubscribe = cloud.auth.watchAccount(account => {
      clearTimeout(timer);
      dispatch(accountChanged(account));
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  };
}
