import { createFailure, createSuccess } from '../../../domain/result';
import { STEP_TIMEOUT_MS, type Step } from '../../../domain/workflows/step';
import { stepStarted } from '../workflowRunsSlice';
import { executeAddBookmark } from './addBookmarkStep';
import { executeOpenUrl } from './openUrlStep';
import type { StepContext, StepResult, StepThunk } from './stepContext';
import { executeExtractText, executeSummarize } from './textSteps';

/** Executes the step at `context.index`, and aborts it after `STEP_TIMEOUT_MS` or when `context.signal` aborts. */
export function executeStep(context: StepContext): StepThunk {
  return async dispatch => {
    const { run, index, signal: runSignal } = context;
    if (runSignal.aborted) {
      return createFailure('cancelled');
    }
    const step = run.steps[index];
    const controller = new AbortController();
    const abortStep = () => controller.abort();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function startTimer(): void {
      dispatch(stepStarted({ runId: run.id }));
      timer = setTimeout(abortStep, STEP_TIMEOUT_MS);
    }

    const abortResult = new Promise<StepResult>(resolve =>
      controller.signal.addEventListener('abort', () =>
        resolve(createFailure(runSignal.aborted ? 'cancelled' : 'stepTimeout')),
      ),
    );
    runSignal.addEventListener('abort', abortStep);
    if (step.type === 'summarize') {
      // Its timer starts with the model, so that a consent prompt does not count.
      dispatch(stepStarted({ runId: run.id }));
    } else {
      startTimer();
    }
    try {
      const thunk = createStepThunk(step, { ...context, signal: controller.signal }, startTimer);
      return await Promise.race([abortResult, dispatch(thunk)]);
    } finally {
      clearTimeout(timer);
      runSignal.removeEventListener('abort', abortStep);
    }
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
  return () =>
    new Promise(resolve => {
      const timer = setTimeout(() => resolve(createSuccess({ outcome: { kind: 'waited', seconds } })), seconds * 1_000);
      signal.addEventListener('abort', () => {
        clearTimeout(timer);
        resolve(createFailure('cancelled'));
      });
    });
}
