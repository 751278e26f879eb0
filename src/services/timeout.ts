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
