import { createFailure, type Result } from '../../../domain/result';
import type { StopReason } from '../../../domain/workflows/run';
import { selectPage } from '../../pages/pageSelectors';
import type { ReadTextFailure } from '../../pages/readPageText';
import type { RootState } from '../../rootReducer';
import { selectTab } from '../../tabs/tabsSlice';
import type { RunVariables } from './stepContext';

export function getPageStopReason(state: RootState, tabId: string, failure: ReadTextFailure): StopReason {
  if (!selectTab(state, tabId)) {
    return 'tabNotFound';
  }
  switch (failure) {
    case 'timeout':
      return 'pageTimeout';
    case 'noText':
    case 'noSelection':
      return 'emptyPage';
    default:
      return failure;
  }
}

/**
 * Accepts `result` only if it comes from the run's `page`. A tab that the user has not viewed may redirect freely. In
 * any other tab a new URL can be the user's own browsing, which a step must neither read nor bookmark.
 */
export function verifyPageResult<Value>(
  state: RootState,
  page: RunVariables['page'],
  result: Result<Value, ReadTextFailure>,
): Result<Value, StopReason> {
  const tab = selectTab(state, page.tabId);
  if (tab && !tab.background && selectPage(state, tab.id).url !== page.url) {
    return createFailure('pageChanged');
  }
  return result.ok ? result : createFailure(getPageStopReason(state, page.tabId, result.error));
}
