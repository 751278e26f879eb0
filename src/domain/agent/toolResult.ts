import { MAX_FOLDER_DEPTH } from '../library/limits';
import type { Result } from '../result';
import { APPROVAL_TIMEOUT_MS, DENIAL_WINDOW_MS, MAX_AGENT_TAB_COUNT, MAX_UNAPPROVED_PROMPT_COUNT } from './limits';
import type { RequestResult } from './requestLog';

/** For each failure, how the log records it, and what the agent is told to do next. */
export const TOOL_FAILURES = {
  scopeOff: {
    logResult: 'scopeOff',
    message: 'The scope of this tool is off. Ask the user to turn it on under Settings > Agent access.',
  },
  userDenied: {
    logResult: 'userDenied',
    message: 'The user denied this action, and nothing changed. Do not repeat it unless the user asks you to.',
  },
  redirectDenied: {
    logResult: 'userDenied',
    message:
      'The page redirects to another host, which the user denied. Its tab stays open without the page. Do not repeat the call unless the user asks you to.',
  },
  approvalTimeout: {
    logResult: 'approvalTimeout',
    message: `The prompt got no answer in ${APPROVAL_TIMEOUT_MS} ms, so it counts as denied. Ask the user to open Peekmark, then call again.`,
  },
  cancelled: {
    logResult: 'cancelled',
    message: 'The call was cancelled before its action ran. Ask the user whether agent access is still on.',
  },
  tooManyPrompts: {
    logResult: 'tooManyPrompts',
    message: `${MAX_UNAPPROVED_PROMPT_COUNT} prompts are pending or were just denied. Wait for your pending calls, or for ${DENIAL_WINDOW_MS} ms after a denial.`,
  },
  targetChanged: {
    logResult: 'targetChanged',
    message: 'The target changed while the user decided, so nothing was done. Read it again, then repeat the call.',
  },
  tabNotFound: {
    logResult: 'notFound',
    message: 'No permitted tab has this tabId. Call list_tabs for the current ids.',
  },
  profileNotFound: {
    logResult: 'notFound',
    message: 'No permitted profile has this profileId. Call list_profiles for the current ids.',
  },
  folderNotFound: {
    logResult: 'notFound',
    message: 'No permitted folder has this folderId. Call list_bookmarks for the current ids.',
  },
  itemNotFound: {
    logResult: 'notFound',
    message:
      'An id matches no permitted bookmark or folder, so nothing changed. Call list_bookmarks or search_bookmarks for the current ids.',
  },
  locationRequired: {
    logResult: 'invalidCall',
    message:
      'Pass a folderId from list_bookmarks, or a profileId from list_profiles. If that lists none, ask the user to permit or create a profile.',
  },
  invalidUrl: {
    logResult: 'invalidCall',
    message: 'url is not a web address. Pass an http or https URL, such as https://example.com/.',
  },
  emptyName: {
    logResult: 'invalidCall',
    message: 'A folder needs a name. Pass a title that is not blank.',
  },
  folderHasNoUrl: {
    logResult: 'invalidCall',
    message: 'id is a folder, which has no URL. Pass only a title.',
  },
  folderIntoItself: {
    logResult: 'invalidCall',
    message: 'The destination is inside a folder that is being moved. Choose another folderId.',
  },
  tooDeep: {
    logResult: 'invalidCall',
    message: `Folders nest at most ${MAX_FOLDER_DEPTH} levels deep. Choose a folderId nearer to the root.`,
  },
  blankTab: {
    logResult: 'invalidCall',
    message: 'The tab has no page. Call navigate_tab to load one.',
  },
  tooManyTabs: {
    logResult: 'failed',
    message: `${MAX_AGENT_TAB_COUNT} or more tabs are open. Call close_tab first, or reuse a tab with navigate_tab.`,
  },
  noExternalBrowser: {
    logResult: 'failed',
    message: 'A routing rule sends url to another browser, but none opened it. Ask the user to check the rule.',
  },
  internalError: {
    logResult: 'failed',
    message: 'Peekmark failed unexpectedly. Check whether the action took effect before you repeat it.',
  },
} satisfies Record<string, { logResult: RequestResult; message: string }>;

export type ToolFailure = keyof typeof TOOL_FAILURES;
export type ToolOutput = Record<string, unknown>;
export type ToolResult = Result<ToolOutput, ToolFailure>;
