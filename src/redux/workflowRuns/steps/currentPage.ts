import { hasPermittedHost } from '../../../domain/page/navigationPolicy';
import { createFailure, type Result } from '../../../domain/result';
import type { StopReason } from '../../../domain/workflows/run';
import { selectPage, selectPageLoad } from '../../pages/pageSelectors';
import type { ReadTextFailure } from '../../pages/readPageText';
import type { RootState } from '../../rootReducer';
import { selectIsTabRestricted, selectTab } from '../../tabs/tabsSlice';
import type { AppThunk } from '../../types';
import { followRedirect } from './followRedirect';
import type { RunVariables, StepContext } from './stepContext';

/** Ends a redirect loop between approved sites. */
const MAX_REDIRECT_COUNT = 5;

const STOP_REASONS: Record<ReadTextFailure, StopReason> = {
  cancelled: 'cancelled',
  timeout: 'pageTimeout',
  noPage: 'noPage',
  loadFailed: 'loadFailed',
  redirectBlocked: 'loadFailed',
  noText: 'emptyPage',
  noSelection: 'emptyPage',
  invalidSelector: 'invalidSelector',
  noMatch: 'noMatch',
};

/** A page may move within its site until the user touches it. After that, a new URL can be the user's own browsing. */
function hasPageChanged(state: RootState, page: RunVariables['page']): boolean {
  const { url } = selectPage(state, page.tabId);
  return url !== page.url && !(selectIsTabRestricted(state, page.tabId) && hasPermittedHost(url, page.url));
}

/** Dispatches `query`, and again after each approved redirect. Accepts only a result that comes from the run's page. */
export function queryCurrentPage<Value>(
  query: AppThunk<Promise<Result<Value, ReadTextFailure>>>,
  context: StepContext,
  redirectCount = 0,
): AppThunk<Promise<Result<Value, StopReason>>> {
  return async (dispatch, getState) => {
    const { tabId } = context.page;
    const result = await dispatch(query);
    if (context.signal.aborted) {
      return createFailure('cancelled');
    }
    if (!selectTab(getState(), tabId)) {
      return createFailure('tabNotFound');
    }
    if (hasPageChanged(getState(), context.page)) {
      return createFailure('pageChanged');
    }
    const redirectUrl = selectPageLoad(getState(), tabId)?.redirectUrl;
    if (!redirectUrl || redirectCount === MAX_REDIRECT_COUNT) {
      return result.ok ? result : createFailure(STOP_REASONS[result.error]);
    }
    const redirect = await dispatch(followRedirect(redirectUrl, context));
    const page = { tabId, url: redirectUrl };
    return redirect.ok ? dispatch(queryCurrentPage(query, { ...context, page }, redirectCount + 1)) : redirect;
  };
}
