import { AuthErrorCodes } from 'firebase/auth';
import { z } from 'zod';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { NETWORK_TIMEOUT_MS, runWithTimeout } from '../timeout';
import { hasErrorCode } from './errorCodes';
import type { FirebaseClient } from './firebaseClient';
import { refreshSession } from './session';

export type FunctionFailure = 'cancelled' | 'timeout' | 'unauthenticated' | 'unavailable' | 'unreachable';

export interface FunctionCall<Value> {
  readonly name: string;
  readonly data: object;
  readonly resultSchema: z.ZodType<Value>;
  readonly signal?: AbortSignal;
  /** Defaults to the ID token of the signed-in account. */
  readonly getIdToken?: () => Promise<string>;
}

type FunctionClient = Pick<FirebaseClient, 'auth' | 'functionsUrl'>;

const FAILURES_BY_STATUS: Partial<Record<string, FunctionFailure>> = {
  DEADLINE_EXCEEDED: 'timeout',
  UNAUTHENTICATED: 'unauthenticated',
  UNAVAILABLE: 'unavailable',
};

const replySchema = z.object({
  result: z.unknown().optional(),
  error: z.object({ status: z.string(), message: z.string() }).optional(),
});

/**
 * Calls a callable Cloud Function. Unlike `httpsCallable`, it closes the connection when
 * `signal` aborts or the network timeout passes. Rejects for an error that is not a `FunctionFailure`.
 */
export async function callFunction<Value>(
  client: FunctionClient,
  call: FunctionCall<Value>,
): Promise<Result<Value, FunctionFailure>> {
  try {
    const reply = await runWithTimeout(
      signal => sendRequest(client, { ...call, signal }),
      NETWORK_TIMEOUT_MS,
      call.signal,
    );
    return reply.ok ? reply.value : reply;
  } catch (error) {
    if (hasErrorCode(error, [AuthErrorCodes.NETWORK_REQUEST_FAILED])) {
      return createFailure('unreachable');
    }
    throw error;
  }
}

async function sendRequest<Value>(
  { auth, functionsUrl }: FunctionClient,
  { name, data, resultSchema, signal, getIdToken }: FunctionCall<Value>,
): Promise<Result<Value, FunctionFailure>> {
  const idToken = await (getIdToken ? getIdToken() : auth.currentUser?.getIdToken());
  if (idToken === undefined) {
    return createFailure('unauthenticated');
  }
  const headers = { Authorization: `Bearer ${idToken}`, 'Content-Type': 'application/json' };
  const body = JSON.stringify({ data });
  let reply: unknown;
  try {
    const response = await fetch(`${functionsUrl}/${name}`, { method: 'POST', headers, body, signal });
    reply = await response.json();
  } catch {
    // A body that is not JSON comes from a proxy or a load balancer, not from the function.
    return createFailure('unreachable');
  }
  const { result, error } = replySchema.parse(reply);
  if (!error) {
    return createSuccess(resultSchema.parse(result));
  }
  const failure = FAILURES_BY_STATUS[error.status];
  if (!failure) {
    throw new Error(`The function ${name} failed with status ${error.status}: ${error.message}`);
  }
  if (failure === 'unauthenticated') {
    // Ends the local session too if the account is deleted or disabled.
    await refreshSession(auth);
  }
  return createFailure(failure);
}
