import { FirebaseError } from 'firebase/app';
import {
  AuthErrorCodes,
  beforeAuthStateChanged,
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
  'auth/login-blocked': 'unreachable',
};

export function createFirebaseAuthService(auth: Auth): AuthService {
  const pendingSignIns = new Set<{ email: string; isCancelled?: () => boolean }>();

  // The SDK cannot abort a request, but it starts no session if this callback throws.
  beforeAuthStateChanged(auth, user => {
    const requests = [...pendingSignIns].filter(request => request.email === user?.email);
    if (requests.length > 0 && requests.every(request => request.isCancelled?.())) {
      throw new Error(`Every pending sign-in of uid ${user?.uid} is cancelled`);
    }
  });

  function createSignInMethod(sendRequest: typeof signInWithEmailAndPassword): AuthService['signIn'] {
    return (email, password, isCancelled) => {
      const request = { email: email.toLowerCase(), isCancelled };
      pendingSignIns.add(request);
      return convertToResult(sendRequest(auth, email, password)).finally(() => pendingSignIns.delete(request));
    };
  }

  return {
    watchAccount: listener => onAuthStateChanged(auth, user => listener(getAccount(user))),
    createAccount: createSignInMethod(createUserWithEmailAndPassword),
    signIn: createSignInMethod(signInWithEmailAndPassword),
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
