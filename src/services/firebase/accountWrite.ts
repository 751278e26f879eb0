import type { Auth } from 'firebase/auth';
import { createFailure, createSuccess } from '../../domain/result';
import type { WriteResult } from '../sync/LibraryTransport';
import { hasErrorCode } from './errorCodes';
import { getAccount, refreshSession } from './session';

const REJECTION_CODES = ['permission-denied', 'invalid-argument'];

/**
 * Runs `write`, which must be idempotent, as the account `uid`.
 *
 * Firestore also answers `permission-denied` after a sign-out, an account switch or the account's deletion, for a
 * stale ID token, and when an earlier attempt has just created the document. A write therefore counts as rejected only
 * if it fails again with a new ID token in the same session. If the session has ended, the promise rejects.
 */
export async function runAccountWrite(auth: Auth, uid: string, write: () => Promise<void>): Promise<WriteResult> {
  // Each sign-in creates a new `User` object, so its identity also detects a sign-out and sign-in with the same uid.
  const user = auth.currentUser;

  function assertSameSession(): void {
    if (auth.currentUser !== user || getAccount(user)?.uid !== uid) {
      throw new Error(`The session of uid ${uid} has ended`);
    }
  }

  async function attemptWrite(): Promise<WriteResult> {
    assertSameSession();
    try {
      await write();
      return createSuccess(undefined);
    } catch (error) {
      if (!hasErrorCode(error, REJECTION_CODES)) {
        throw error;
      }
      assertSameSession();
      return createFailure('rejected');
    }
  }

  const result = await attemptWrite();
  if (result.ok) {
    return result;
  }
  await refreshSession(auth);
  return attemptWrite();
}
