import { isRoutedExternally } from '../../../domain/browser/routing';
import type { Tab } from '../../../domain/browser/tab';
import { createFailure, createSuccess } from '../../../domain/result';
import { parseWebUrl } from '../../../domain/url';
import { listLoadedUrls } from '../../../domain/workflows/run';
import type { Step } from '../../../domain/workflows/step';
import { isPageUsedLater } from '../../../domain/workflows/stepOrder';
import { waitForPageLoad } from '../../pages/waitForPageLoad';
import type { RootState } from '../../rootReducer';
import { selectRoutingRules } from '../../routing/routingSlice';
import { openUrl } from '../../tabs/openUrl';
import { selectTabs } from '../../tabs/tabsSlice';
import { closeTemporaryTab } from '../endRun';
import { selectActiveRuns, selectWorkflowRuns, temporaryTabChanged } from '../workflowRunsSlice';
import { queryCurrentPage } from './currentPage';
import type { StepContext, StepThunk } from './stepContext';

/**
 * A page that a later step uses gets a temporary tab. Any other page is opened for the user: its tab stays, and later
 * runs do not open a second one.
 */
export function executeOpenUrl(step: Step<'openUrl'>, context: StepContext): StepThunk {
  return async (dispatch, getState) => {
    const { run, index } = context;
    dispatch(closeTemporaryTab(run.id));
    const url = parseWebUrl(step.url);
    if (!url) {
      return createFailure('invalidUrl');
    }
    const isTemporary = isPageUsedLater(run.steps, index);
    const isExternal = isRoutedExternally(selectRoutingRules(getState()), url);
    if (isTemporary && isExternal) {
      return createFailure('routedExternally');
    }
    const loadedUrls = listLoadedUrls(selectWorkflowRuns(getState(), run.workflowId), step.url);
    const openTab = findUserTab(getState(), [url.href, ...loadedUrls]);
    if (openTab && !isTemporary && !isExternal) {
      return createSuccess({ outcome: { kind: 'tabAlreadyOpen', url: openTab.url } });
    }
    return dispatch(loadPage(url.href, isTemporary, context));
  };
}

/** Returns a tab at one of `urls`, other than one that another run is about to close. */
function findUserTab(state: RootState, urls: readonly string[]): Tab | undefined {
  const temporaryTabIds = selectActiveRuns(state).map(run => run.temporaryTabId);
  return selectTabs(state).find(tab => urls.includes(tab.url) && !temporaryTabIds.includes(tab.id));
}

function loadPage(url: string, isTemporary: boolean, context: StepContext): StepThunk {
  return async dispatch => {
    const { run, signal } = context;
    const opened = await dispatch(openUrl(url, 'backgroundTab', { isRestricted: true }));
    if (!opened.ok) {
      return opened;
    }
    const { tabId } = opened.value;
    if (tabId === null) {
      return createSuccess({ outcome: { kind: 'openedExternally', url } });
    }
    // Every tab is temporary until it has loaded, so that a failed or cancelled load leaves none behind.
    dispatch(temporaryTabChanged({ runId: run.id, tabId }));
    const load = await dispatch(queryCurrentPage(waitForPageLoad(tabId, signal), { ...context, page: { tabId, url } }));
    if (!load.ok) {
      return load;
    }
    if (!isTemporary) {
      dispatch(temporaryTabChanged({ runId: run.id, tabId: null }));
    }
    const page = { tabId, url: load.value.url };
    return createSuccess({ page, outcome: { kind: isTemporary ? 'pageLoaded' : 'tabOpened', url: page.url } });
  };
}
