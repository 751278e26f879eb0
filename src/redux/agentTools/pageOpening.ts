import { PAGE_WAIT_TIMEOUT_MS } from '../../domain/agent/limits';
import type { ToolResult } from '../../domain/agent/toolResult';
import { isRoutedExternally } from '../../domain/browser/routing';
import { createFailure, createSuccess } from '../../domain/result';
import { completeWebAddress, getDisplayHost, parseWebUrl } from '../../domain/url';
import { i18n } from '../../i18n/i18n';
import { runWithTimeout } from '../../services/timeout';
import { selectPage } from '../pages/pageSelectors';
import { waitForPageLoad } from '../pages/waitForPageLoad';
import type { RootState } from '../rootReducer';
import { selectRoutingRules } from '../routing/routingSlice';
import { openUrl, type OpenTarget } from '../tabs/openUrl';
import { navigationRequested, selectActiveTab, selectTab, tabActivated } from '../tabs/tabsSlice';
import { closeTab } from '../tabs/tabThunks';
import type { AppThunk } from '../types';
import type { ToolPlanResult } from './agentTool';
import { announceChange } from './announceChange';
import { findPermittedTab, formatTab } from './tabAccess';

/** Waits up to `PAGE_WAIT_TIMEOUT_MS` for the tab's page. The output describes the tab only with the `tabs` scope. */
export function reportPageLoad(tabId: string): AppThunk<Promise<ToolResult>> {
  return async (dispatch, getState) => {
    await runWithTimeout(signal => dispatch(waitForPageLoad(tabId, signal)), PAGE_WAIT_TIMEOUT_MS);
    const tab = findPermittedTab(getState(), tabId);
    return createSuccess({ status: selectPage(getState(), tabId).status, tab: tab && formatTab(getState(), tab) });
  };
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

export function openPage(url: string, target: OpenTarget): AppThunk<Promise<ToolResult>> {
  return async (dispatch, getState) => {
    const previousState = getState();
    const result = await dispatch(openUrl(url, target));
    if (!result.ok) {
      return createFailure(result.error === 'tabLimit' ? 'tooManyTabs' : result.error);
    }
    const { tabId } = result.value;
    if (tabId === null) {
      return createSuccess({ status: 'openedInAnotherBrowser' });
    }
    const message = i18n.t('agent.changes.opened', { host: getDisplayHost(url) });
    dispatch(announceChange(message, () => dispatch(revertTab(tabId, previousState))));
    return dispatch(reportPageLoad(tabId));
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
    action: { type: 'openExternally', url: url.href },
    isSensitive: true,
    run: openPage(url.href, 'backgroundTab'),
  });
}
