import { z } from 'zod';
import { cleanTitle } from '../library/titles';
import { truncateText } from '../unicode';
import { isSensitiveStep, stepSchema } from './step';

export const MAX_WORKFLOW_NAME_LENGTH = 60;
export const MAX_STEP_COUNT = 20;

const approvalSchema = z.object({ workflowVersion: z.int(), grantedAt: z.number() });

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
