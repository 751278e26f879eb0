import type { RequestReport, TimedRequestReport } from '../../domain/agent/requestLog';
import { AGENT_TOOLS } from '../agentTools/callTool';
import type { AppThunk } from '../types';
import { requestsLogged } from './agentLogSlice';

export const READ_LOG_DELAY_MS = 250;

function isAllowedRead({ method, result }: RequestReport): boolean {
  const isToolCall = method !== null && method !== 'initialize';
  return result === 'allowed' && isToolCall && AGENT_TOOLS[method].annotations.readOnlyHint === true;
}

/**
 * Returns the function that logs a request. Storing the log costs more than most reads, so allowed reads are batched
 * for `READ_LOG_DELAY_MS`. Any other request is logged at once, after the reads that preceded it.
 */
export function createRequestLogger(): AppThunk<(report: RequestReport) => void> {
  return dispatch => {
    const pendingReports: TimedRequestReport[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;

    function flushReports(): void {
      clearTimeout(timer);
      dispatch(requestsLogged(pendingReports.splice(0)));
    }

    return report => {
      pendingReports.push({ ...report, at: Date.now() });
      if (!isAllowedRead(report)) {
        flushReports();
      } else if (pendingReports.length === 1) {
        timer = setTimeout(flushReports, READ_LOG_DELAY_MS);
      }
    };
  };
}
