import { nanoid } from '@reduxjs/toolkit';
import type { Credentials } from '../../domain/account/credentials';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { isolateLeftToRight } from '../../i18n/bidi';
import { i18n } from '../../i18n/i18n';
import type { AuthFailure, AuthResult, AuthService } from '../../services/auth/AuthService';
import { applyTimeout, TimeoutError } from '../../services/timeout';
import { showToast } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import { signInRequested, signInUnreachable } from './accountSlice';

export type AccountFailure = AuthFailure | 'unexpected';

export type AccountThunk = AppThunk<Promise<Result<void, AccountFailure>>>;

export function createAccount(credentials: Credentials): AccountThunk {
  return startSession('createAccount', credentials);
}

export function signIn(credentials: Credentials): AccountThunk {
  return startSession('signIn', credentials);
}

export function sendPasswordReset(email: string): AccountThunk {
  return runAuthRequest(auth => auth.sendPasswordReset(email));
}

export function signOut(): AccountThunk {
  return runAuthRequest(auth => auth.signOut().then(createSuccess), i18n.t('account.signOut.done'));
}

export function deleteAccount(password: string): AccountThunk {
  return runAuthRequest(auth => auth.deleteAccount(password), i18n.t('account.deleteAccount.done'));
}

/** A timeout or a newer request cancels this one, so that its late response starts no session. */
function startSession(method: 'createAccount' | 'signIn', { email, password }: Credentials): AccountThunk {
  return async (dispatch, getState) => {
    const requestId = nanoid();
    const isCancelled = () => getState().account.signInRequestId !== requestId;
    const successMessage = i18n.t('account.signIn.done', { email: isolateLeftToRight(email) });
    dispatch(signInRequested(requestId));
    const result = await dispatch(runAuthRequest(auth => auth[method](email, password, isCancelled), successMessage));
    if (!result.ok && result.error === 'unreachable') {
      dispatch(signInUnreachable(requestId));
    }
    return result;
  };
}

/** Resolves to `unreachable` at the network timeout. A success shows `successMessage`, even if it comes after that. */
function runAuthRequest(
  sendRequest: (auth: AuthService) => Promise<AuthResult>,
  successMessage?: string,
): AccountThunk {
  return async (dispatch, _getState, { cloud, crashReporter }) => {
    if (cloud === null) {
      throw new Error('An auth request requires services.cloud, which is null');
    }

    function announceSuccess(result: AuthResult): AuthResult {
      if (result.ok && successMessage) {
        dispatch(showToast({ message: successMessage }));
      }
      return result;
    }

    try {
      return await applyTimeout(sendRequest(cloud.auth).then(announceSuccess));
    } catch (error) {
      if (error instanceof TimeoutError) {
        return createFailure('unreachable');
      }
      crashReporter.reportError(error);
      return createFailure('unexpected');
    }
  };
}
