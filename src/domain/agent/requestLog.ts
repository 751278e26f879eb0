import { z } from 'zod';

export const MAX_LOGGED_REQUEST_COUNT = 200;

export const TOOL_NAMES = [
  'list_tabs',
  'open_tab',
  'activate_tab',
  'close_tab',
  'navigate_tab',
  'reload_tab',
  'list_profiles',
  'list_bookmarks',
  'search_bookmarks',
  'add_bookmark',
  'update_bookmark',
  'move_bookmarks',
  'create_folder',
  'delete_bookmarks',
] as const;
export type ToolName = (typeof TOOL_NAMES)[number];

/** The request was valid, but did not get the user's permission. */
const DENIALS = ['scopeOff', 'userDenied', 'approvalTimeout', 'cancelled', 'tooManyPrompts', 'targetChanged'] as const;
/** The request itself could not be served. */
const REJECTIONS = [
  'missingToken',
  'wrongToken',
  'webPage',
  'foreignHost',
  'malformed',
  'tooLarge',
  'stalled',
  'tooManyConnections',
  'invalidCall',
  'notFound',
  'failed',
] as const;

/** Holds no text of the request, so a token can never reach the log. */
const agentRequestSchema = z.object({
  id: z.number(),
  /** In epoch milliseconds. */
  at: z.number(),
  /** `null` if the request was refused before it named a known method. */
  method: z.enum([...TOOL_NAMES, 'initialize']).nullable(),
  result: z.enum(['allowed', ...DENIALS, ...REJECTIONS]),
  /** The number of consecutive requests that this entry stands for. */
  count: z.number(),
});
export const requestLogSchema = z.array(agentRequestSchema);

export type AgentRequest = z.infer<typeof agentRequestSchema>;
export type RequestResult = AgentRequest['result'];
export type RequestReport = Pick<AgentRequest, 'method' | 'result'>;
export type TimedRequestReport = RequestReport & Pick<AgentRequest, 'at'>;
export type RequestOutcome = 'allowed' | 'denied' | 'rejected';

export function getOutcome(result: RequestResult): RequestOutcome {
  if (result === 'allowed') {
    return 'allowed';
  }
  return DENIALS.some(denial => denial === result) ? 'denied' : 'rejected';
}

/** Returns `log` with `report` first. A repeated rejection is counted, so a client that retries evicts no history. */
export function prependRequest(log: readonly AgentRequest[], report: TimedRequestReport): AgentRequest[] {
  const latest = log.at(0);
  if (latest?.method === report.method && latest.result === report.result && getOutcome(report.result) === 'rejected') {
    return [{ ...latest, at: report.at, count: latest.count + 1 }, ...log.slice(1)];
  }
  return [{ ...report, id: (latest?.id ?? 0) + 1, count: 1 }, ...log.slice(0, MAX_LOGGED_REQUEST_COUNT - 1)];
}
