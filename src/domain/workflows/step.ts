import { parse as parseSelector } from 'css-what';
import { z } from 'zod';
import { MODEL_BACKENDS, type ModelBackend } from '../ai/modelInput';
import type { FolderLocation } from '../library/records';
import { cleanTitle } from '../library/titles';
import { createFailure, createSuccess, type Result } from '../result';
import { completeWebAddress } from '../url';
import { parseWholeNumber } from '../wholeNumber';

export const STEP_TYPES = ['openUrl', 'extractText', 'summarize', 'addBookmark', 'wait'] as const;
export const STEP_TIMEOUT_MS = 30_000;
/** A wait step runs without a timeout, so this keeps it below `STEP_TIMEOUT_MS`. */
export const MAX_WAIT_SECONDS = 25;
/** The approval prompt shows each URL in full. */
export const MAX_STEP_URL_LENGTH = 2_000;
export const MAX_SELECTOR_LENGTH = 500;
export const MAX_STEP_TITLE_LENGTH = 300;

function isCssSelector(text: string): boolean {
  try {
    return parseSelector(text).length > 0;
  } catch {
    return false;
  }
}

const urlSchema = z
  .string()
  .transform((input, context) => {
    const address = completeWebAddress(input);
    if (!address.ok) {
      context.addIssue(address.error);
      return z.NEVER;
    }
    return address.value;
  })
  // The limit includes an added scheme, so that a saved step parses again.
  .pipe(z.string().max(MAX_STEP_URL_LENGTH));

const baseSchema = z.object({ id: z.string() });

/** Validates a step from a form, from storage or from a model. */
export const stepSchema = z.discriminatedUnion('type', [
  baseSchema.extend({ type: z.literal('openUrl'), url: urlSchema }),
  baseSchema.extend({
    type: z.literal('extractText'),
    /** `null` extracts the main text of the page. */
    selector: z.string().trim().max(MAX_SELECTOR_LENGTH).refine(isCssSelector).nullable(),
  }),
  baseSchema.extend({ type: z.literal('summarize'), backend: z.enum(MODEL_BACKENDS) }),
  baseSchema.extend({
    type: z.literal('addBookmark'),
    /** `null` bookmarks the current page. */
    url: urlSchema.nullable(),
    /** If empty, the bookmark takes the title of the page. */
    title: z.string().max(MAX_STEP_TITLE_LENGTH).transform(cleanTitle),
    /** `null` is the profile that Peekmark creates for its first bookmark. */
    location: z.object({ profileId: z.string(), folderId: z.string().nullable() }).nullable(),
  }),
  baseSchema.extend({
    type: z.literal('wait'),
    seconds: z.union([z.number(), z.string().transform(parseWholeNumber)]).pipe(z.int().min(1).max(MAX_WAIT_SECONDS)),
  }),
]);

export type StepType = (typeof STEP_TYPES)[number];
export type Step<Type extends StepType = StepType> = Extract<z.output<typeof stepSchema>, { type: Type }>;
/** A step as the user typed it. */
export type StepInput<Type extends StepType = StepType> = Extract<z.input<typeof stepSchema>, { type: Type }>;

export type StepFailure = 'tooLong' | 'invalid';

/** The values of a new step that depend on this phone. */
export interface StepDefaults {
  readonly backend: ModelBackend;
  readonly location: FolderLocation | null;
}

export function createStepInput(id: string, type: StepType, { backend, location }: StepDefaults): StepInput {
  switch (type) {
    case 'openUrl':
      return { id, type, url: '' };
    case 'extractText':
      return { id, type, selector: null };
    case 'summarize':
      return { id, type, backend };
    case 'addBookmark':
      return { id, type, url: null, title: '', location };
    case 'wait':
      return { id, type, seconds: 2 };
  }
}

export function parseStep(input: unknown): Result<Step, StepFailure> {
  const { data, error } = stepSchema.safeParse(input);
  if (data) {
    return createSuccess(data);
  }
  const isTooLong = error.issues.some(issue => issue.code === 'too_big' && issue.origin === 'string');
  return createFailure(isTooLong ? 'tooLong' : 'invalid');
}

/** Whether the step needs approval. This is never stored, so neither a model nor stale data can change it. */
export function isSensitiveStep(step: Step): boolean {
  return step.type === 'openUrl' || step.type === 'addBookmark' || isCloudStep(step);
}

export function isCloudStep(step: Step): boolean {
  return step.type === 'summarize' && step.backend === 'cloud';
}
