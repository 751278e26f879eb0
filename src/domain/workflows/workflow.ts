import { z } from 'zod';
import { cleanTitle } from '../library/titles';
import { hasPermittedHost } from '../page/navigationPolicy';
import { truncateText } from '../unicode';
import { isSensitiveStep, stepSchema, type Step } from './step';

export const MAX_WORKFLOW_NAME_LENGTH = 60;
export const MAX_STEP_COUNT = 20;

const approvalSchema = z.object({
  workflowVersion: z.int(),
  grantedAt: z.number(),
  /** The other sites to which the page of the `openUrl` step `stepId` may redirect. */
  redirects: z.array(z.object({ stepId: z.string(), origin: z.string() })).optional(),
});

export const workflowSchema = z.object({
  id: z.string(),
  name: z.string(),
  steps: z.array(stepSchema),
  version: z.int(),
  origin: z.enum(['manual', 'ai']),
  updatedAt: z.number(),
  /** The latest approval. It covers every sensitive step of that version. */
  approval: approvalSchema.nullable(),
});

export type Workflow = z.infer<typeof workflowSchema>;
/** The fields that the user edits. A draft has only these, so it has no id to run by. */
export type WorkflowContent = Pick<Workflow, 'name' | 'steps'>;

export function cleanWorkflowName(text: string): string {
  return truncateText(cleanTitle(text), MAX_WORKFLOW_NAME_LENGTH).trimEnd();
}

export function hasSameContent(first: WorkflowContent, second: WorkflowContent): boolean {
  return first.name === second.name && JSON.stringify(first.steps) === JSON.stringify(second.steps);
}

export function needsApproval({ steps, version, approval }: Workflow): boolean {
  return steps.some(isSensitiveStep) && approval?.workflowVersion !== version;
}

export function isApprovedRedirect(approval: Workflow['approval'], step: Step<'openUrl'>, url: string): boolean {
  const origins = approval?.redirects?.filter(({ stepId }) => stepId === step.id).map(({ origin }) => origin) ?? [];
  return [step.url, ...origins].some(permittedUrl => hasPermittedHost(url, permittedUrl));
}
