import type { BriefOptions } from '../../domain/ai/briefOptions';
import { createId } from '../../services/createId';
import { generateText } from '../ai/modelThunks';
import { readPageText } from '../pages/readPageText';
import { selectActiveTab } from '../tabs/tabsSlice';
import type { AppThunk } from '../types';
import { watchState } from '../watchState';
import {
  deviceModelChecked,
  requestEnded,
  requestProgressed,
  requestStarted,
  selectBriefOptions,
  setBriefOptions,
  type BriefStatus,
} from './pageBriefSlice';

/** Briefs the active tab, after applying `optionChanges`. Cancelling, closing or changing an option aborts it. */
export function generateBrief(optionChanges: Partial<BriefOptions> = {}): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(setBriefOptions(optionChanges));
    dispatch(requestStarted(createId()));
    const controller = new AbortController();
    const stopWatching = dispatch(
      watchState(
        state => state.pageBrief.requestId,
        () => controller.abort(),
      ),
    );
    const status = await dispatch(runRequest(controller.signal)).finally(stopWatching);
    if (!controller.signal.aborted) {
      dispatch(requestEnded(status));
    }
  };
}

function runRequest(signal: AbortSignal): AppThunk<Promise<BriefStatus>> {
  return async (dispatch, getState) => {
    const { mode, scope, backend } = selectBriefOptions(getState());
    const tabId = selectActiveTab(getState()).id;
    const page = await dispatch(readPageText(tabId, { source: scope === 'page' ? 'main' : 'selection' }, signal));
    if (!page.ok) {
      const { error } = page;
      const hasOwnMessage = error === 'noPage' || error === 'noText' || error === 'noSelection';
      return { state: 'error', failure: hasOwnMessage ? error : 'unreadablePage' };
    }

    const { text, isTruncated } = page.value;
    const onProgress = (progress?: number) => {
      if (!signal.aborted) {
        dispatch(requestProgressed(progress));
      }
    };
    const answer = await dispatch(
      generateText({ task: mode, text, isTruncated, source: scope, backend, onStart: onProgress, onProgress }, signal),
    );
    if (answer.ok) {
      return { state: 'done', result: answer.value, isTruncated };
    }
    switch (answer.error) {
      case 'deviceUnavailable':
        dispatch(deviceModelChecked(false));
        return { state: 'idle' };
      case 'consentDenied':
        return { state: 'idle' };
      case 'cancelled':
        return { state: 'cancelled' };
      default:
        return { state: 'error', failure: answer.error };
    }
  };
}
