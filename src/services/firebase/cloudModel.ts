import { AuthErrorCodes, signInAnonymously } from 'firebase/auth';
import { z } from 'zod';
import { RELAY_FAILURES } from '../../../functions/src/ai/modelRequest';
import { createFailure } from '../../domain/result';
import type { LanguageModel, ModelFailure } from '../ai/LanguageModel';
import { callFunction, type FunctionFailure } from './callFunction';
import { hasErrorCode } from './errorCodes';
import type { FirebaseClient } from './firebaseClient';

const ANONYMOUS_SIGN_IN_DISABLED_CODES = [AuthErrorCodes.ADMIN_ONLY_OPERATION, AuthErrorCodes.OPERATION_NOT_ALLOWED];

const MODEL_FAILURES: Partial<Record<FunctionFailure, ModelFailure>> = {
  cancelled: 'cancelled',
  timeout: 'timeout',
  unreachable: 'unreachable',
};

const relayResultSchema = z.discriminatedUnion('ok', [
  z.object({ ok: z.literal(true), value: z.string() }),
  z.object({ ok: z.literal(false), error: z.enum(RELAY_FAILURES) }),
]);

/** Returns the model behind the `generateText` Cloud Function. It uses the network only when it gets a request. */
export function createCloudModel(client: FirebaseClient): LanguageModel {
  return {
    async generateText(request, signal) {
      try {
        const reply = await callFunction(client, {
          name: 'generateText',
          data: request,
          resultSchema: relayResultSchema,
          signal,
          getIdToken: () => getCallerIdToken(client),
        });
        return reply.ok ? reply.value : createFailure(MODEL_FAILURES[reply.error] ?? 'failed');
      } catch (error) {
        if (hasErrorCode(error, ANONYMOUS_SIGN_IN_DISABLED_CODES)) {
          return createFailure('cloudNotConfigured');
        }
        throw error;
      }
    },
  };
}

/** Returns the ID token of the signed-in account, or else of this phone's anonymous user, created on first use. */
async function getCallerIdToken({ auth, getAnonymousAuth }: FirebaseClient): Promise<string> {
  await auth.authStateReady();
  if (auth.currentUser) {
    return auth.currentUser.getIdToken();
  }
  const anonymousAuth = getAnonymousAuth();
  await anonymousAuth.authStateReady();
  const user = anonymousAuth.currentUser ?? (await signInAnonymously(anonymousAuth)).user;
  return user.getIdToken();
}
