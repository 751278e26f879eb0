import { AuthErrorCodes } from 'firebase/auth';
import { z } from 'zod';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { applyTimeout, TimeoutError } from '../timeout';
import { hasErrorCode } from './errorCodes';
import type { FirebaseClient } from './firebaseClient';
import { refreshSession } from './session';

/** The `HttpsError` codes that a function throws on purpose. */
type FunctionRefusal = 'failedPrecondition' | 'resourceExhausted' | 'unauthenticated' | 'unavailable';

export type FunctionFailure = FunctionRefusal | 'cancelled' | 'timeout' | 'unreachable';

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
  FAILED_PRECONDITION: 'failedPrecondition',
  RESOURCE_EXHAUSTED: 'resourceExhausted',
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
  if (call.signal?.aborted) {
    return createFailure('cancelled');
  }
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  // Fetching the ID token cannot be aborted, so a cancellation must not wait for the request.
  const cancellation = new Promise<Result<never, 'cancelled'>>(resolve => {
    controller.signal.addEventListener('abort', () => resolve(createFailure('cancelled')));
  });
  call.signal?.addEventListener('abort', abortRequest);
  try {
    const request = sendRequest(client, { ...call, signal: controller.signal });
    return await applyTimeout(Promise.race([request, cancellation]));
  } catch (error) {
    if (error instanceof TimeoutError) {
      return createFailure('timeout');
    }
    if (hasErrorCode(error, [AuthErrorCodes.NETWORK_REQUEST_FAILED])) {
      return createFailure('unreachable');
    }
    throw error;
  } finally {
    call.signal?.removeEventListener('abort', abortRequest);
    abortRequest();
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
