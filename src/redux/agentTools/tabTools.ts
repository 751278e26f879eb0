import { z } from 'zod';
import { MAX_AGENT_TAB_COUNT } from '../../domain/agent/limits';
import { formatPage } from '../../domain/agent/toolOutput';
import { hasSameOrigin } from '../../domain/page/navigationPolicy';
import { createFailure, createSuccess } from '../../domain/result';
import { i18n } from '../../i18n/i18n';
import { getTabTitle } from '../../i18n/tabNames';
import { selectPage } from '../pages/pageSelectors';
import { closeTabsWithUndo } from '../tabs/closeTabsWithUndo';
import { selectActiveTab, selectTabs, tabActivated, tabRestricted } from '../tabs/tabsSlice';
import {
  defineTool,
  DESTRUCTIVE,
  idSchema,
  NON_DESTRUCTIVE,
  pagingFields,
  planOutput,
  READ_ONLY,
  urlSchema,
} from './agentTool';
import { announceChange } from './announceChange';
import { openPage, PAGE_STATUS_DESCRIPTION, planOpening } from './pageOpening';
import { formatTab, planTabCall } from './tabAccess';

const tabInputSchema = z.strictObject({ tabId: idSchema.describe('An id from list_tabs.') });

export const listTabsTool = defineTool({
  scope: 'tabs',
  annotations: READ_ONLY,
  description:
    'Lists the open tabs in display order. A blank tab has an empty url. ' +
    'status is loaded, loading, failed, or idle until the page is shown or reloaded.',
  inputSchema: z.strictObject(pagingFields),
  planCall: (state, paging) =>
    planOutput(
      formatPage(selectTabs(state), paging, tab => ({
        ...formatTab(state, tab),
        status: selectPage(state, tab.id).status,
      })),
    ),
});

export const openTabTool = defineTool({
  scope: 'tabs',
  annotations: NON_DESTRUCTIVE,
  description:
    'Opens url in a new tab, and returns the tab and the status of its page. ' +
    'The user must approve a host that no tab shows yet. ' +
    PAGE_STATUS_DESCRIPTION,
  inputSchema: z.strictObject({
    url: urlSchema,
    background: z.boolean().default(false).describe('Whether the current tab stays active.'),
  }),
  planCall: (state, { url: address, background }) =>
    planOpening(state, address, url => {
      const tabs = selectTabs(state);
      if (tabs.length >= MAX_AGENT_TAB_COUNT) {
        return createFailure('tooManyTabs');
      }
      return createSuccess({
        createAction: () => ({ type: background ? 'openBackgroundTab' : 'openTab', url }),
        isSensitive: !tabs.some(tab => hasSameOrigin(url, tab.url)),
        run: openPage(url, background ? 'backgroundTab' : 'childTab', state),
      });
    }),
});

export const activateTabTool = defineTool({
  scope: 'tabs',
  annotations: NON_DESTRUCTIVE,
  description: 'Makes a tab the active one.',
  inputSchema: tabInputSchema,
  planCall: (state, { tabId }) =>
    planTabCall(state, tabId, tab =>
      createSuccess({
        createAction: () => ({ type: 'activateTab', tab }),
        run(dispatch) {
          const page = selectPage(state, tabId);
          const message = i18n.t('agent.changes.activated', { title: getTabTitle(page) });
          const previousTabId = selectActiveTab(state).id;
          if (page.status === 'idle') {
            // Showing the tab loads its page.
            dispatch(tabRestricted(tabId));
          }
          dispatch(tabActivated(tabId));
          dispatch(announceChange(message, () => dispatch(tabActivated(previousTabId))));
          return createSuccess({ activeTabId: tabId });
        },
      }),
    ),
});

export const closeTabTool = defineTool({
  scope: 'tabs',
  annotations: DESTRUCTIVE,
  description: 'Closes a tab once the user approves. Closing the only tab leaves a blank one.',
  inputSchema: tabInputSchema,
  planCall: (state, { tabId }) =>
    planTabCall(state, tabId, tab =>
      createSuccess({
        createAction: () => ({ type: 'closeTab', tab }),
        isSensitive: true,
        run(dispatch, getState) {
          dispatch(closeTabsWithUndo([tabId]));
          return createSuccess({ activeTabId: selectActiveTab(getState()).id });
        },
      }),
    ),
});
