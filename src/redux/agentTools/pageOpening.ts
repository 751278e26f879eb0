import { PAGE_WAIT_TIMEOUT_MS, REDIRECT_WAIT_TIMEOUT_MS } from '../../domain/agent/limits';
import type { ToolResult } from '../../domain/agent/toolResult';
import { isRoutedExternally } from '../../domain/browser/routing';
import { createFailure, createSuccess } from '../../domain/result';
import { completeWebAddress, getDisplayHost, parseWebUrl } from '../../domain/url';
import { i18n } from '../../i18n/i18n';
import { runWithTimeout } from '../../services/timeout';
import { selectPage, selectPageLoad } from '../pages/pageSelectors';
import { waitForPageLoad } from '../pages/waitForPageLoad';
import type { RootState } from '../rootReducer';
import { selectRoutingRules } from '../routing/routingSlice';
import { openUrl, type OpenTarget } from '../tabs/openUrl';
import { navigationRequested, selectActiveTab, selectTab, tabActivated } from '../tabs/tabsSlice';
import { closeTab } from '../tabs/tabThunks';
import type { AppThunk } from '../types';
import { waitForState } from '../waitForAction';
import type { BlockedRedirect, ToolPlanResult } from './agentTool';
import { announceChange } from './announceChange';
import { createTabSnapshot, findPermittedTab, formatTab } from './tabAccess';

export const PAGE_STATUS_DESCRIPTION =
  `status is loaded, loading (still, after ${PAGE_WAIT_TIMEOUT_MS} ms), failed (see failure) or openedInAnotherBrowser. ` +
  'The user must approve a redirect to another host.';

type PageThunk = AppThunk<Promise<ToolResult | BlockedRedirect>>;

function waitForFinalPage(tabId: string, signal: AbortSignal): AppThunk<Promise<void>> {
  return async dispatch => {
    const load = await dispatch(waitForPageLoad(tabId, signal));
    const isRedirecting = (state: RootState) => selectPage(state, tabId).status !== 'loaded';
    if (load.ok && (await dispatch(waitForState(isRedirecting, REDIRECT_WAIT_TIMEOUT_MS, signal)))) {
      await dispatch(waitForFinalPage(tabId, signal));
    }
  };
}

/**
 * Waits up to `PAGE_WAIT_TIMEOUT_MS` for the page of a restricted tab. The output describes the tab only with the `tabs`
 * scope. `previousState` is the state before the call.
 */
export function reportPageLoad(tabId: string, previousState: RootState): PageThunk {
  return async (dispatch, getState) => {
    await runWithTimeout(signal => dispatch(waitForFinalPage(tabId, signal)), PAGE_WAIT_TIMEOUT_MS);
    const load = selectPageLoad(getState(), tabId);
    if (load?.redirectUrl) {
      return { planRedirect: state => planRedirect(state, tabId, previousState) };
    }
    const tab = findPermittedTab(getState(), tabId);
    return createSuccess({
      status: selectPage(getState(), tabId).status,
      failure: load?.failure ?? undefined,
      tab: tab && formatTab(getState(), tab),
    });
  };
}

/** The agent is not told the target before the user approves it, because a redirect can carry a credential. */
function planRedirect(state: RootState, tabId: string, previousState: RootState): ToolPlanResult {
  const tab = selectTab(state, tabId);
  const redirectUrl = selectPageLoad(state, tabId)?.redirectUrl;
  if (!tab || !redirectUrl) {
    return createFailure('targetChanged');
  }
  return planOpening(state, redirectUrl, url =>
    createSuccess({
      createAction: () => ({ type: 'followRedirect', tab: createTabSnapshot(state, tab), url }),
      isSensitive: true,
      run: openPage(url, { tabId }, previousState),
    }),
  );
}

/** Gives the tab the page that it had in `previousState`, or closes it if it did not exist then. */
function revertTab(tabId: string, previousState: RootState): AppThunk {
  return dispatch => {
    if (selectTab(previousState, tabId)) {
      const { url, title } = selectPage(previousState, tabId);
      dispatch(navigationRequested({ tabId, url, title }));
    } else {
      dispatch(tabActivated(selectActiveTab(previousState).id));
      dispatch(closeTab(tabId));
    }
  };
}

/** Undo returns the tab to `previousState`. */
export function openPage(url: string, target: OpenTarget, previousState: RootState): PageThunk {
  return async dispatch => {
    const result = await dispatch(openUrl(url, target, { isRestricted: true }));
    if (!result.ok) {
      return createFailure(result.error === 'tabLimit' ? 'tooManyTabs' : result.error);
    }
    const { tabId } = result.value;
    if (tabId === null) {
      return createSuccess({ status: 'openedInAnotherBrowser' });
    }
    const message = i18n.t('agent.changes.opened', { host: getDisplayHost(url) });
    dispatch(announceChange(message, () => dispatch(revertTab(tabId, previousState))));
    return dispatch(reportPageLoad(tabId, previousState));
  };
}

/** Validates `address` and passes its URL to `planInApp`, unless a routing rule sends it to another browser. */
export function planOpening(
  state: RootState,
  address: string,
  planInApp: (url: string) => ToolPlanResult,
): ToolPlanResult {
  const completedAddress = completeWebAddress(address);
  const url = completedAddress.ok ? parseWebUrl(completedAddress.value) : undefined;
  if (!url) {
    return createFailure('invalidUrl');
  }
  if (!isRoutedExternally(selectRoutingRules(state), url)) {
    return planInApp(url.href);
  }
  return createSuccess({
    createAction: () => ({ type: 'openExternally', url: url.href }),
    isSensitive: true,
    run: openPage(url.href, 'backgroundTab', state),
  });
}
