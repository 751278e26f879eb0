import { createFailure, createSuccess, type Result } from '../domain/result';

export const NETWORK_TIMEOUT_MS = 15_000;

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The operation did not settle within timeoutMs ${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

/** Rejects with `TimeoutError` if `promise` is still pending after `timeoutMs`. The operation itself continues. */
export function applyTimeout<Value>(promise: Promise<Value>, timeoutMs = NETWORK_TIMEOUT_MS): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

type AbortReason = 'timeout' | 'cancelled';

export type AbortableResult<Value> = Result<Value, AbortReason>;

/** Replaces the pending timeout. `null` leaves none. */
type SetTimeoutMs = (timeoutMs: number | null) => void;

/**
 * Resolves to the value of `operation`. Fails without waiting for it if `callerSignal` aborts, or if the timeout that
 * `operation` sets elapses. The `signal` of `operation` aborts in every case, so that it can release its resources.
 */
export function runAbortable<Value>(
  operation: (signal: AbortSignal, setTimeoutMs: SetTimeoutMs) => Promise<Value>,
  callerSignal?: AbortSignal,
): Promise<AbortableResult<Value>> {
  if (callerSignal?.aborted) {
    return Promise.resolve(createFailure('cancelled'));
  }
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const cancelOperation = () => abortOperation('cancelled');
    let timer: ReturnType<typeof setTimeout> | undefined;

    function setTimeoutMs(timeoutMs: number | null): void {
      clearTimeout(timer);
      timer = timeoutMs === null ? undefined : setTimeout(() => abortOperation('timeout'), timeoutMs);
    }

    function abortOperation(reason: AbortReason): void {
      resolve(createFailure(reason));
      releaseResources();
    }

    function releaseResources(): void {
      clearTimeout(timer);
      callerSignal?.removeEventListener('abort', cancelOperation);
      controller.abort();
    }

    callerSignal?.addEventListener('abort', cancelOperation);
    operation(controller.signal, setTimeoutMs)
      .finally(releaseResources)
      .then(value => resolve(createSuccess(value)), reject);
  });
}

/** Like `runAbortable`, with a timeout that starts immediately. */
export function runWithTimeout<Value>(
  operation: (signal: AbortSignal) => Promise<Value>,
  timeoutMs: number,
  callerSignal?: AbortSignal,
): Promise<AbortableResult<Value>> {
  return runAbortable((signal, setTimeoutMs) => {
    setTimeoutMs(timeoutMs);
    return operation(signal);
  }, callerSignal);
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export async function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  const waitForever = () => new Promise<never>(() => {});
  await runWithTimeout(waitForever, delayMs, signal);
}
