import type { Result } from '../../../domain/result';
import type { Run, StepOutcome, StopReason } from '../../../domain/workflows/run';
import type { AppThunk } from '../../types';

/** What a step passes to the later ones. */
export interface RunVariables {
  /** The page that a step opened last. Before that, the page that was active when the run started. */
  readonly page: { readonly tabId: string; readonly url: string };
  readonly extraction: { readonly text: string; readonly isTruncated: boolean };
}

export interface StepContext extends RunVariables {
  readonly run: Run;
  readonly index: number;
  readonly signal: AbortSignal;
  /** A step stops its timeout before a prompt, and starts it again after the answer. */
  stopTimeout(): void;
  startTimeout(): void;
}

export type StepResult = Result<{ readonly outcome: StepOutcome } & Partial<RunVariables>, StopReason>;
export type StepThunk = AppThunk<Promise<StepResult>>;
