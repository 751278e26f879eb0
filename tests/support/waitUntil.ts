import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const DEFAULT_TIMEOUT_MS = 45_000;

/** Polls `condition` on real timers until it is true. */
export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`The condition was still false after timeoutMs ${timeoutMs}: ${condition}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
