import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { HttpsError, type CallableRequest } from 'firebase-functions/v2/https';
import { z } from 'zod';

const ENDED_SESSION_CODES = ['auth/user-not-found', 'auth/user-disabled', 'auth/id-token-revoked'];

/**
 * Returns the caller's uid. `onCall` checks only the ID token's signature and expiry, so this also refuses an anonymous
 * user and an account that was deleted or disabled after the token was issued.
 */
export async function requireAccount({ auth }: CallableRequest<unknown>): Promise<string> {
  if (!auth || auth.token.firebase.sign_in_provider === 'anonymous') {
    throw new HttpsError('unauthenticated', 'The request needs the ID token of a non-anonymous account');
  }
  try {
    const checkRevoked = true;
    await getAuth().verifyIdToken(auth.rawToken, checkRevoked);
    return auth.uid;
  } catch (error) {
    if (error instanceof FirebaseAuthError && ENDED_SESSION_CODES.includes(error.code)) {
      throw new HttpsError('unauthenticated', `The session of uid ${auth.uid} has ended: ${error.code}`);
    }
    throw error;
  }
}

export function parseRequestData<Data>(request: CallableRequest<unknown>, schema: z.ZodType<Data>): Data {
  const parsed = schema.safeParse(request.data);
  if (!parsed.success) {
    throw new HttpsError('invalid-argument', z.prettifyError(parsed.error));
  }
  return parsed.data;
}
