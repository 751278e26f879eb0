import { FirebaseError } from 'firebase/app';
import {
  AuthErrorCodes,
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';
import { createFailure, createSuccess } from '../../domain/result';
import type { AuthFailure, AuthResult, AuthService } from '../auth/AuthService';
import { hasErrorCode } from './errorCodes';
import { getAccount, refreshSession } from './session';

const FAILURES_BY_CODE: Partial<Record<string, AuthFailure>> = {
  [AuthErrorCodes.INVALID_EMAIL]: 'invalidEmail',
  'auth/missing-email': 'invalidEmail',
  [AuthErrorCodes.INVALID_LOGIN_CREDENTIALS]: 'invalidCredentials',
  [AuthErrorCodes.INVALID_PASSWORD]: 'invalidCredentials',
  [AuthErrorCodes.USER_DELETED]: 'invalidCredentials',
  [AuthErrorCodes.USER_MISMATCH]: 'invalidCredentials',
  'auth/missing-password': 'invalidCredentials',
  [AuthErrorCodes.EMAIL_EXISTS]: 'emailInUse',
  [AuthErrorCodes.WEAK_PASSWORD]: 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  [AuthErrorCodes.USER_DISABLED]: 'accountDisabled',
  [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER]: 'tooManyAttempts',
  [AuthErrorCodes.NETWORK_REQUEST_FAILED]: 'unreachable',
};

export function createFirebaseAuthService(auth: Auth): AuthService {
  return {
    watchAccount: listener => onAuthStateChanged(auth, user => listener(getAccount(user))),
    createAccount: (email, password) => convertToResult(createUserWithEmailAndPassword(auth, email, password)),
    signIn: (email, password) => convertToResult(signInWithEmailAndPassword(auth, email, password)),
    sendPasswordReset: email => convertToResult(sendPasswordReset(auth, email)),
    signOut: () => signOut(auth),
    deleteAccount: password => convertToResult(deleteAccount(auth, password)),
    refreshSession: () => refreshSession(auth),
  };
}

async function convertToResult(request: Promise<unknown>): Promise<AuthResult> {
  try {
    await request;
    return createSuccess(undefined);
  } catch (error) {
    const failure = error instanceof FirebaseError ? FAILURES_BY_CODE[error.code] : undefined;
    if (failure === undefined) {
      throw error;
    }
    return createFailure(failure);
  }
}

/** Succeeds for an unknown `email` too, so that the result does not reveal which addresses have an account. */
async function sendPasswordReset(auth: Auth, email: string): Promise<void> {
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (!hasErrorCode(error, [AuthErrorCodes.USER_DELETED])) {
      throw error;
    }
  }
}

async function deleteAccount(auth: Auth, password: string): Promise<void> {
  const user = auth.currentUser;
  if (!user?.email) {
    throw new Error('deleteAccount requires a signed-in account');
  }
  await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password));
  await deleteUser(user);
}
