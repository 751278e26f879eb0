import { z } from 'zod';
import { hasSameOrigin } from '../../domain/page/navigationPolicy';
import { createFailure, createSuccess } from '../../domain/result';
import { getDisplayHost } from '../../domain/url';
import { i18n } from '../../i18n/i18n';
import { selectPage } from '../pages/pageSelectors';
import { reloadTab } from '../pages/pageThunks';
import { tabRestricted } from '../tabs/tabsSlice';
import { defineTool, DESTRUCTIVE, idSchema, NON_DESTRUCTIVE, urlSchema } from './agentTool';
import { announceChange } from './announceChange';
import { openPage, PAGE_STATUS_DESCRIPTION, planOpening, reportPageLoad } from './pageOpening';
import { planTabCall } from './tabAccess';

const tabIdSchema = idSchema.optional().describe('An id from list_tabs. Omit it for the active tab.');

export const navigateTabTool = defineTool({
  scope: 'navigation',
  annotations: DESTRUCTIVE,
  description:
    'Loads url in a tab in place of its page, and returns the status of the new page. ' +
    'The user must approve a host other than the one that the tab shows. ' +
    PAGE_STATUS_DESCRIPTION,
  inputSchema: z.strictObject({ url: urlSchema, tabId: tabIdSchema }),
  planCall: (state, input) =>
    planTabCall(state, input.tabId, tab =>
      planOpening(state, input.url, url =>
        createSuccess({
          createAction: () => ({ type: 'navigateTab', tab, url }),
          isSensitive: !hasSameOrigin(url, tab.url) || selectPage(state, tab.id).hasTypedText,
          run: openPage(url, { tabId: tab.id }, state),
        }),
      ),
    ),
});

export const reloadTabTool = defineTool({
  scope: 'navigation',
  annotations: NON_DESTRUCTIVE,
  description: `Reloads the page of a tab, and returns its status. ${PAGE_STATUS_DESCRIPTION}`,
  inputSchema: z.strictObject({ tabId: tabIdSchema }),
  planCall: (state, { tabId }) =>
    planTabCall(state, tabId, tab => {
      if (tab.url === '') {
        return createFailure('blankTab');
      }
      return createSuccess({
        createAction: () => ({ type: 'reloadTab', tab }),
        isSensitive: selectPage(state, tab.id).hasTypedText,
        run(dispatch) {
          dispatch(tabRestricted(tab.id));
          dispatch(reloadTab(tab.id));
          dispatch(announceChange(i18n.t('agent.changes.reloaded', { host: getDisplayHost(tab.url) })));
          return dispatch(reportPageLoad(tab.id, state));
        },
      });
    }),
});
