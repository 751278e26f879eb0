import { createFailure, createSuccess } from '../../../domain/result';
import { STEP_TIMEOUT_MS, type Step } from '../../../domain/workflows/step';
import { runAbortable, waitForDelay } from '../../../services/timeout';
import { stepStarted } from '../workflowRunsSlice';
import { executeAddBookmark } from './addBookmarkStep';
import { executeOpenUrl } from './openUrlStep';
import type { StepContext, StepThunk } from './stepContext';
import { executeExtractText, executeSummarize } from './textSteps';

/** Executes the step at `context.index`, and aborts it after `STEP_TIMEOUT_MS` or when `context.signal` aborts. */
export function executeStep(context: StepContext): StepThunk {
  return async dispatch => {
    const { run, index } = context;
    const step = run.steps[index];
    const result = await runAbortable((signal, startTimeout) => {
      function startTimedStep(): void {
        dispatch(stepStarted({ runId: run.id }));
        startTimeout(STEP_TIMEOUT_MS);
      }
      if (step.type === 'summarize') {
        // Its timeout starts with the model, so that a consent prompt does not count.
        dispatch(stepStarted({ runId: run.id }));
      } else {
        startTimedStep();
      }
      return dispatch(createStepThunk(step, { ...context, signal }, startTimedStep));
    }, context.signal);
    return result.ok ? result.value : createFailure(result.error === 'timeout' ? 'stepTimeout' : 'cancelled');
  };
}

function createStepThunk(step: Step, context: StepContext, onModelStart: () => void): StepThunk {
  switch (step.type) {
    case 'openUrl':
      return executeOpenUrl(step, context);
    case 'extractText':
      return executeExtractText(step, context);
    case 'summarize':
      return executeSummarize(step, context, onModelStart);
    case 'addBookmark':
      return executeAddBookmark(step, context);
    case 'wait':
      return executeWait(step, context);
  }
}

function executeWait({ seconds }: Step<'wait'>, { signal }: StepContext): StepThunk {
  return async () => {
    await waitForDelay(seconds * 1_000, signal);
    return signal.aborted ? createFailure('cancelled') : createSuccess({ outcome: { kind: 'waited', seconds } });
  };
}
