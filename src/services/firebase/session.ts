import { AuthErrorCodes, signOut, type Auth, type User } from 'firebase/auth';
import type { Account } from '../auth/AuthService';
import { hasErrorCode } from './errorCodes';

const REVOKED_SESSION_CODES = [
  AuthErrorCodes.TOKEN_EXPIRED,
  AuthErrorCodes.USER_DELETED,
  AuthErrorCodes.USER_DISABLED,
  'auth/invalid-refresh-token',
];

/** Returns `null` for an anonymous `user`, which has no e-mail address and counts as signed out. */
export function getAccount(user: User | null): Account | null {
  return user?.email ? { uid: user.uid, email: user.email } : null;
}

/** Implements `AuthService.refreshSession`. */
export async function refreshSession(auth: Auth): Promise<boolean> {
  const user = auth.currentUser;
  if (user === null || getAccount(user) === null) {
    return false;
  }
  try {
    await user.getIdToken(true);
    return true;
  } catch (error) {
    if (!hasErrorCode(error, REVOKED_SESSION_CODES)) {
      throw error;
    }
    // Another account may have signed in during the request.
    if (auth.currentUser === user) {
      await signOut(auth);
    }
    return false;
  }
}
