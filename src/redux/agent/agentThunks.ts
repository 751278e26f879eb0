import { createToken, hashToken } from '../../domain/agent/token';
import { selectIsPro } from '../entitlement/entitlementSlice';
import { notificationPermissionChecked } from '../quickAccess/quickAccessSlice';
import type { AppThunk } from '../types';
import { showUpgrade } from '../upgrade/upgradeSlice';
import {
  changeAgentSettings,
  keychainAccessFinished,
  keychainAccessStarted,
  selectAgentSettings,
  selectIsKeychainBusy,
  serverFailed,
  tokenCreated,
  tokenHashLoaded,
  tokenRevoked,
} from './agentSlice';

const TOKEN_HASH_SECRET_NAME = 'app.peekmark.agentTokenHash';

/** On the free tier, shows the Upgrade sheet instead of turning access on. */
export function setAgentAccessEnabled(isEnabled: boolean): AppThunk {
  return (dispatch, getState, { notifications, crashReporter }) => {
    if (isEnabled && !selectIsPro(getState())) {
      dispatch(showUpgrade({ reason: 'agent' }));
      return;
    }
    dispatch(changeAgentSettings({ isEnabled }));
    if (isEnabled) {
      notifications.requestPermission().then(
        isGranted => dispatch(notificationPermissionChecked(isGranted)),
        error => crashReporter.reportError(error),
      );
    }
  };
}

/** Runs `operation` unless another one is running, and resolves to whether it succeeded. A failure stops the server. */
function accessKeychain(operation: AppThunk<Promise<void>>): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { crashReporter }) => {
    if (selectIsKeychainBusy(getState())) {
      return false;
    }
    dispatch(keychainAccessStarted());
    try {
      await dispatch(operation);
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      dispatch(serverFailed('keychainFailed'));
      return false;
    } finally {
      dispatch(keychainAccessFinished());
    }
  };
}

function storeNewToken(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keychain, getRandomBytes }) => {
    dispatch(tokenRevoked());
    const token = createToken(getRandomBytes);
    const tokenHash = hashToken(token);
    await keychain.writeSecret(TOKEN_HASH_SECRET_NAME, tokenHash);
    dispatch(tokenCreated({ token, tokenHash }));
  };
}

/** Revokes the token at once, even if its successor cannot be stored. Resolves to whether there is a new token. */
export function rotateToken(): AppThunk<Promise<boolean>> {
  return accessKeychain(storeNewToken());
}

/** Loads the hash of the token, or creates a token if there is none. */
export function loadToken(): AppThunk<Promise<boolean>> {
  return accessKeychain(async (dispatch, getState, { keychain }) => {
    // The keychain can hold a revoked hash, or on iOS that of an earlier installation.
    const hasToken = selectAgentSettings(getState()).tokenCreatedAt !== null;
    const tokenHash = hasToken ? await keychain.readSecret(TOKEN_HASH_SECRET_NAME) : null;
    if (tokenHash === null) {
      await dispatch(storeNewToken());
    } else {
      dispatch(tokenHashLoaded(tokenHash));
    }
  });
}
