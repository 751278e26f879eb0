import { NETWORK_TIMEOUT_MS, TimeoutError, waitForDelay } from '../timeout';
import { ConnectionError, type AccountSession } from './syncSession';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
const MAX_LISTENER_TIMEOUT_MS = 600_000;

interface ConnectionCallbacks {
  /** Syncs until it rejects. If it resolves, there is no further attempt. */
  runConnection(listenerTimeoutMs: number): Promise<void>;
  /** The backoff starts over after an attempt that has changed this value. */
  getProgressKey(): string | number;
  onFailure(): void;
}

/** Connects again after each failure, with exponential backoff, until `session` is aborted. */
export async function keepConnected(
  session: AccountSession,
  { runConnection, getProgressKey, onFailure }: ConnectionCallbacks,
): Promise<void> {
  let failureCount = 0;
  while (!session.signal.aborted) {
    const startKey = getProgressKey();
    try {
      // A listener delivers nothing until it has every document, so a fixed timeout could never let all of them through.
      return await runConnection(Math.min(NETWORK_TIMEOUT_MS * 2 ** failureCount, MAX_LISTENER_TIMEOUT_MS));
    } catch (error) {
      if (session.signal.aborted) {
        return;
      }
      if (!(error instanceof ConnectionError || error instanceof TimeoutError)) {
        session.crashReporter.reportError(error);
      }
    }
    failureCount = getProgressKey() === startKey ? failureCount + 1 : 1;
    onFailure();
    await waitForDelay(Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS), session.signal);
  }
}
