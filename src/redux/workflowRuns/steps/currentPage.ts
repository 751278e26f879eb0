import { createFailure, type Result } from '../../../domain/result';
import type { StopReason } from '../../../domain/workflows/run';
import type { ReadTextFailure } from '../../pages/readPageText';
import type { LoadedPage } from '../../pages/waitForPageLoad';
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
export function verifyPageResult<Value extends LoadedPage>(
  state: RootState,
  page: RunVariables['page'],
  result: Result<Value, ReadTextFailure>,
): Result<Value, StopReason> {
  if (!result.ok) {
    return createFailure(getPageStopReason(state, page.tabId, result.error));
  }
  const isRunPage = selectTab(state, page.tabId)?.background || result.value.url === page.url;
  return isRunPage ? result : createFailure('pageChanged');
}
