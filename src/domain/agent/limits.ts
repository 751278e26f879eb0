/** One prompt and `PAGE_WAIT_TIMEOUT_MS` stay below the 60 s after which MCP clients usually abandon a call. */
export const APPROVAL_TIMEOUT_MS = 50_000;
export const PAGE_WAIT_TIMEOUT_MS = 8_000;
/** A meta refresh or a script redirects just after its page has loaded. */
export const REDIRECT_WAIT_TIMEOUT_MS = 250;

export const MAX_UNAPPROVED_PROMPT_COUNT = 5;
export const DENIAL_WINDOW_MS = 60_000;

/** An agent opens no tab beyond this, although the paid tier has no limit. */
export const MAX_AGENT_TAB_COUNT = 100;
/** Bounds a page of results, and the ids of one call. */
export const MAX_BATCH_SIZE = 100;
/** A longer title or URL is refused as an argument, and truncated in a result. */
export const MAX_AGENT_TITLE_LENGTH = 300;
export const MAX_AGENT_URL_LENGTH = 2_048;

/**
 * Pending prompts and recently denied ones share one limit. An agent that keeps asking therefore leaves the user time
 * to reach the switch.
 */
export function canQueuePrompt(pendingCount: number, denialTimes: readonly number[], now: number): boolean {
  const recentDenialCount = denialTimes.filter(time => now - time < DENIAL_WINDOW_MS).length;
  return pendingCount + recentDenialCount < MAX_UNAPPROVED_PROMPT_COUNT;
}
