import { z } from 'zod';
import { stepSchema } from './step';
import type { Workflow } from './workflow';

/** The number of ended runs that each workflow keeps. */
export const MAX_RUN_COUNT = 50;

const userDecisionSchema = z.enum(['cancelled', 'approvalDenied', 'redirectDenied', 'consentDenied']);

const stepFailureSchema = z.enum([
  'stepTimeout',
  'invalidUrl',
  'routedExternally',
  'noExternalBrowser',
  'tabLimit',
  'tabNotFound',
  'noPage',
  'pageChanged',
  'pageTimeout',
  'loadFailed',
  'emptyPage',
  'invalidSelector',
  'noMatch',
  'folderDeleted',
  'outputNotSaved',
  'interrupted',
  'unexpectedError',
]);

const modelFailureSchema = z.enum([
  'noText',
  'tooLong',
  'deviceUnavailable',
  'deviceRefused',
  'cloudNotConfigured',
  'cloudRefused',
  'quotaExceeded',
  'timeout',
  'unreachable',
  'failed',
]);

const stopReasonSchema = z.union([userDecisionSchema, stepFailureSchema, modelFailureSchema]);

/** What a step did. It holds no sentence, so that the log reads in the current language. */
const stepOutcomeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['pageLoaded', 'tabOpened', 'tabAlreadyOpen', 'openedExternally']), url: z.string() }),
  z.object({ kind: z.enum(['bookmarkAdded', 'bookmarkExists']), url: z.string(), folderName: z.string() }),
  z.object({ kind: z.literal('textSaved'), characterCount: z.int(), isTruncated: z.boolean() }),
  z.object({ kind: z.literal('waited'), seconds: z.int() }),
]);

export const runSchema = z.object({
  id: z.string(),
  workflowId: z.string(),
  workflowName: z.string(),
  workflowVersion: z.int(),
  /** The steps of `workflowVersion`. Editing or deleting the workflow does not change them. */
  steps: z.array(stepSchema),
  /** `pending`: the approval prompt has no answer yet. */
  state: z.enum(['pending', 'running', 'succeeded', 'failed', 'cancelled']),
  startedAt: z.number(),
  endedAt: z.number().nullable(),
  /** One entry for each step that succeeded, so its length is the index of the current step. */
  log: z.array(z.object({ outcome: stepOutcomeSchema, durationMs: z.number() })),
  /** When the latest step started. `null` if no step did. */
  stepStartedAt: z.number().nullable(),
  stopReason: stopReasonSchema.nullable(),
  /** The tab that the run opened for its own use, and must close. */
  temporaryTabId: z.string().nullable(),
});

export type Run = z.infer<typeof runSchema>;
export type StopReason = z.infer<typeof stopReasonSchema>;
export type StepOutcome = z.infer<typeof stepOutcomeSchema>;
type StepState = Run['state'] | 'skipped';

export function createRun(id: string, workflow: Workflow, now: number): Run {
  return {
    id,
    workflowId: workflow.id,
    workflowName: workflow.name,
    workflowVersion: workflow.version,
    steps: workflow.steps,
    state: 'pending',
    startedAt: now,
    endedAt: null,
    log: [],
    stepStartedAt: null,
    stopReason: null,
    temporaryTabId: null,
  };
}

export function getEndState(stopReason: StopReason | null): Run['state'] {
  if (stopReason === null) {
    return 'succeeded';
  }
  return userDecisionSchema.safeParse(stopReason).success ? 'cancelled' : 'failed';
}

export function isModelFailure(reason: StopReason): reason is z.infer<typeof modelFailureSchema> {
  return modelFailureSchema.safeParse(reason).success;
}

export function isActiveRun(run: Run): boolean {
  return run.endedAt === null;
}

export function getStepState(run: Run, index: number): StepState {
  if (index < run.log.length) {
    return 'succeeded';
  }
  if (index === run.log.length && run.stepStartedAt !== null) {
    return run.state;
  }
  return isActiveRun(run) ? 'pending' : 'skipped';
}

/** Returns the URLs at which opening `url` ended in `runs`. They differ from `url` if the site redirects. */
export function listLoadedUrls(runs: readonly Run[], url: string): string[] {
  return runs.flatMap(({ steps, log }) =>
    log.flatMap(({ outcome }, index) => {
      const step = steps[index];
      return step.type === 'openUrl' && step.url === url && 'url' in outcome ? [outcome.url] : [];
    }),
  );
}
