import { createFailure, createSuccess } from '../../../domain/result';
import { STEP_TIMEOUT_MS, type Step } from '../../../domain/workflows/step';
import { runAbortable, waitForDelay } from '../../../services/timeout';
import { stepStarted } from '../workflowRunsSlice';
import { executeAddBookmark } from './addBookmarkStep';
import { executeOpenUrl } from './openUrlStep';
import type { StepContext, StepThunk } from './stepContext';
import { executeExtractText, executeSummarize } from './textSteps';

/** Executes the step at `context.index`, and aborts it after `STEP_TIMEOUT_MS` or when `context.signal` aborts. */
export function executeStep(context: Omit<StepContext, 'startTimeout' | 'stopTimeout'>): StepThunk {
  return async dispatch => {
    const { run, index } = context;
    const result = await runAbortable((signal, setTimeoutMs) => {
      const stopTimeout = () => setTimeoutMs(null);
      function startTimeout(): void {
        dispatch(stepStarted({ runId: run.id }));
        setTimeoutMs(STEP_TIMEOUT_MS);
      }
      startTimeout();
      return dispatch(createStepThunk(run.steps[index], { ...context, signal, startTimeout, stopTimeout }));
    }, context.signal);
    return result.ok ? result.value : createFailure(result.error === 'timeout' ? 'stepTimeout' : 'cancelled');
  };
}

function createStepThunk(step: Step, context: StepContext): StepThunk {
  switch (step.type) {
    case 'openUrl':
      return executeOpenUrl(step, context);
    case 'extractText':
      return executeExtractText(step, context);
    case 'summarize':
      return executeSummarize(step, context);
    case 'addBookmark':
      return executeAddBookmark(step, context);
    case 'wait':
      return executeWait(step, context);
  }
}

function executeWait({ seconds }: Step<'wait'>, { signal, stopTimeout }: StepContext): StepThunk {
  return async () => {
    // After the app was suspended, the timeout would be due together with the delay, and could fire first.
    stopTimeout();
    await waitForDelay(seconds * 1_000, signal);
    return signal.aborted ? createFailure('cancelled') : createSuccess({ outcome: { kind: 'waited', seconds } });
  };
}
