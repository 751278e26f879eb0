import { isRoutedExternally } from '../../../domain/browser/routing';
import { createFailure, type Result } from '../../../domain/result';
import { getScheme, parseWebUrl } from '../../../domain/url';
import type { StopReason } from '../../../domain/workflows/run';
import { findOpenStep } from '../../../domain/workflows/stepOrder';
import { isApprovedRedirect } from '../../../domain/workflows/workflow';
import { requestPermission } from '../../prompts/requestPermission';
import { selectRoutingRules } from '../../routing/routingSlice';
import { openUrl } from '../../tabs/openUrl';
import type { AppThunk } from '../../types';
import { redirectApproved, selectApproval } from '../../workflows/workflowsSlice';
import type { StepContext } from './stepContext';

/** Loads `redirectUrl` in the tab of `context.page`. Asks first, unless the workflow's approval covers that site. */
export function followRedirect(
  redirectUrl: string,
  context: StepContext,
): AppThunk<Promise<Result<unknown, StopReason>>> {
  return async (dispatch, getState) => {
    const { run, index, page, signal } = context;
    const openStep = findOpenStep(run.steps, index);
    const url = parseWebUrl(redirectUrl);
    // Without `openStep` the tab is the user's, which a run never navigates.
    if (!openStep || !url) {
      return createFailure('loadFailed');
    }
    if (isRoutedExternally(selectRoutingRules(getState()), url)) {
      return createFailure('routedExternally');
    }
    if (!isApprovedRedirect(selectApproval(getState(), run), openStep, redirectUrl)) {
      context.stopTimeout();
      if (!(await dispatch(requestPermission({ kind: 'workflowRedirect', run, redirectUrl: url.href }, signal)))) {
        return createFailure('redirectDenied');
      }
      context.startTimeout();
      dispatch(redirectApproved({ run, stepId: openStep.id, origin: `${getScheme(url.href)}://${url.host}` }));
    }
    return dispatch(openUrl(redirectUrl, { tabId: page.tabId }, { isRestricted: true }));
  };
}
