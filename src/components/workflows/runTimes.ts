import type { Run } from '../../domain/workflows/run';
import { joinDetails } from '../../i18n/bidi';
import { formatDate, formatTime } from '../../i18n/formatting';
import { i18n } from '../../i18n/i18n';

export function formatStartTime({ startedAt }: Run): string {
  return joinDetails([formatDate(startedAt), formatTime(startedAt)]);
}

/** Returns "0.8 s". The result is at least 0.1 s. */
export function formatDuration(durationMs: number): string {
  return i18n.t('workflowRuns.duration', { seconds: Math.max(Math.round(durationMs / 100), 1) / 10 });
}
