import type { UnknownAction } from '@reduxjs/toolkit';
import { MAX_PAGE_TEXT_LENGTH, type TextQuery, type TextReply } from '../../domain/page/pageMessage';
import { createReadTextScript } from '../../domain/page/scripts/readTextScript';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { replaceLoneSurrogates, truncateText } from '../../domain/unicode';
import { createId } from '../../services/createId';
import type { AppThunk } from '../types';
import { waitForAction } from '../waitForAction';
import { selectPage } from './pageSelectors';
import { selectLivePage, textReplyReceived } from './pagesSlice';
import { waitForPageLoad, type LoadedPage, type PageLoadFailure } from './waitForPageLoad';

export const READ_TEXT_TIMEOUT_MS = 5_000;

export type ReadTextFailure = PageLoadFailure | 'noText' | 'noSelection' | 'invalidSelector' | 'noMatch';

export interface PageText extends LoadedPage {
  /** Not empty. The page chooses it, so it is untrusted. */
  readonly text: string;
  /** The text was longer than `MAX_PAGE_TEXT_LENGTH`. */
  readonly isTruncated: boolean;
}

/**
 * Reads the text that the tab displays now, or loads its page first if it displays none. Form fields, hidden content
 * and editable content are never read.
 */
export function readPageText(
  tabId: string,
  query: TextQuery,
  signal?: AbortSignal,
): AppThunk<Promise<Result<PageText, ReadTextFailure>>> {
  return async (dispatch, getState) => {
    if (!selectPage(getState(), tabId).isCommitted) {
      const load = await dispatch(waitForPageLoad(tabId, signal));
      if (!load.ok) {
        return load;
      }
    }
    const reply = await dispatch(requestText(tabId, query, signal));
    if (!reply.ok) {
      return reply;
    }
    if (reply.value.type === 'textFailed') {
      return createFailure(reply.value.failure);
    }
    const { text } = reply.value;
    if (text.trim() === '') {
      return createFailure('source' in query && query.source === 'selection' ? 'noSelection' : 'noText');
    }
    const { url, title } = selectPage(getState(), tabId);
    return createSuccess({
      url,
      title,
      text: replaceLoneSurrogates(truncateText(text, MAX_PAGE_TEXT_LENGTH)),
      isTruncated: text.length > MAX_PAGE_TEXT_LENGTH,
    });
  };
}

function requestText(
  tabId: string,
  query: TextQuery,
  signal?: AbortSignal,
): AppThunk<Promise<Result<TextReply, 'timeout' | 'cancelled'>>> {
  return (dispatch, getState) => {
    const requestId = createId();
    function findReply(action: UnknownAction): TextReply | undefined {
      const isReply =
        textReplyReceived.match(action) &&
        action.payload.tabId === tabId &&
        action.payload.reply.requestId === requestId;
      return isReply ? action.payload.reply : undefined;
    }
    const reply = dispatch(waitForAction(findReply, READ_TEXT_TIMEOUT_MS, signal));
    const page = selectLivePage(getState(), tabId);
    page?.view?.injectScript(createReadTextScript(page.viewId, requestId, query));
    return reply;
  };
}
