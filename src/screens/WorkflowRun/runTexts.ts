import { formatHost } from '../../components/workflows/stepTexts';
import { isModelFailure, type Run, type StepOutcome, type StopReason } from '../../domain/workflows/run';
import { STEP_TIMEOUT_MS } from '../../domain/workflows/step';
import { i18n } from '../../i18n/i18n';

export function describeProgress(run: Run): string {
  const total = run.steps.length;
  const position = { number: Math.min(run.log.length + 1, total), total };
  switch (run.state) {
    case 'pending':
      return i18n.t('workflowRuns.awaitingApproval');
    case 'running':
      return i18n.t('workflowRuns.progress', position);
    case 'succeeded':
      return i18n.t('workflowRuns.finished');
    default:
      return run.stepStartedAt === null
        ? i18n.t('workflowRuns.notStarted')
        : i18n.t(`workflowRuns.${run.state}At`, position);
  }
}

export function describeStopReason(reason: StopReason): string {
  return isModelFailure(reason)
    ? i18n.t(`ai.failures.${reason}`)
    : i18n.t(`workflowRuns.stopReasons.${reason}`, { seconds: STEP_TIMEOUT_MS / 1_000 });
}

export function describeOutcome(outcome: StepOutcome): string {
  switch (outcome.kind) {
    case 'waited':
      return i18n.t('workflows.details.seconds', { count: outcome.seconds });
    case 'textSaved':
      return i18n.t('ai.characterCount', { count: outcome.characterCount });
    default:
      return i18n.t(`workflowRuns.outcomes.${outcome.kind}`, { ...outcome, host: formatHost(outcome.url) });
  }
}
