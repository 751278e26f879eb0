import { createFailure, createSuccess } from '../../../domain/result';
import type { Step } from '../../../domain/workflows/step';
import { generateText } from '../../ai/modelThunks';
import { readPageText } from '../../pages/readPageText';
import { writeOutput } from '../outputStorage';
import { queryCurrentPage } from './currentPage';
import type { StepContext, StepThunk } from './stepContext';

export function executeExtractText({ selector }: Step<'extractText'>, context: StepContext): StepThunk {
  return async dispatch => {
    const { tabId } = context.page;
    const query = readPageText(tabId, selector === null ? { source: 'main' } : { selector }, context.signal);
    const pageText = await dispatch(queryCurrentPage(query, context));
    if (!pageText.ok) {
      return pageText;
    }
    const { url, text, isTruncated } = pageText.value;
    const saved = await dispatch(saveText(context, text, isTruncated));
    return saved.ok
      ? createSuccess({ ...saved.value, page: { tabId, url }, extraction: { text, isTruncated } })
      : saved;
  };
}

export function executeSummarize({ backend }: Step<'summarize'>, context: StepContext): StepThunk {
  return async dispatch => {
    const { extraction, signal, startTimeout: onStart } = context;
    context.stopTimeout();
    const summary = await dispatch(
      generateText({ task: 'summarize', source: 'extractedText', ...extraction, backend, onStart }, signal),
    );
    return summary.ok ? dispatch(saveText(context, summary.value)) : summary;
  };
}

function saveText({ run, index }: StepContext, text: string, isTruncated = false): StepThunk {
  return async dispatch =>
    (await dispatch(writeOutput(run.id, index, text)))
      ? createSuccess({ outcome: { kind: 'textSaved', characterCount: text.length, isTruncated } })
      : createFailure('outputNotSaved');
}
