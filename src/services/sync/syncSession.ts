import type { ParsedRecordSet } from '../../domain/library/recordParsing';
import { runTaskInSlices, type Task } from '../../domain/task';
import type { CloudServices, CrashReporter } from '../Services';
import { applyTimeout } from '../timeout';

/** Sync with one account, from going online until `signal` aborts. */
export interface AccountSession extends CloudServices {
  readonly uid: string;
  readonly signal: AbortSignal;
  readonly crashReporter: CrashReporter;
}

/** A session of library sync. */
export interface SyncSession extends AccountSession {
  /** Parts that are read but not yet merged, by path. Sessions share it, so that a download resumes. */
  readonly partCache: Map<string, ParsedRecordSet>;
}

/** An expected failure to reach the server. The outcome of the request is unknown, and it may be repeated. */
export class ConnectionError extends Error {
  constructor(cause: unknown) {
    super(`A sync request failed: ${cause}`);
    this.name = 'ConnectionError';
  }
}

export function assertActive({ signal }: AccountSession): void {
  if (signal.aborted) {
    throw new ConnectionError('the session was aborted');
  }
}

/** Rejects with `ConnectionError` if `request` fails or reaches the network timeout. */
export async function sendRequest<Value>(session: AccountSession, request: () => Promise<Value>): Promise<Value> {
  assertActive(session);
  try {
    return await applyTimeout(request());
  } catch (error) {
    throw new ConnectionError(error);
  }
}

/** Runs `task` in time slices, and abandons it if `session` is aborted. */
export async function runSessionTask<Value extends object>(session: SyncSession, task: Task<Value>): Promise<Value> {
  const value = await runTaskInSlices(task, { onProgress() {}, isCancelled: () => session.signal.aborted });
  if (value === undefined) {
    throw new ConnectionError('the session was aborted');
  }
  return value;
}
