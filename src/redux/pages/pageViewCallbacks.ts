import { cleanTitle } from '../../domain/library/titles';
import { canLoadInPage, parsePageUrl, type NavigationRequest } from '../../domain/page/navigationPolicy';
import { parsePageMessage } from '../../domain/page/pageMessage';
import type { PageViewEvent } from '../../services/browser/PageView';
import { createId } from '../../services/createId';
import { recordActivity } from '../privacy/privacySlice';
import { selectRoutingRules } from '../routing/routingSlice';
import type { AppThunk } from '../types';
import type { OutgoingLink } from './outgoingLinks';
import { selectIsTabShown, selectPageLoad } from './pageSelectors';
import {
  gestureChanged,
  loadEventReceived,
  pageDiscarded,
  selectLivePage,
  textReplyReceived,
  typedTextChanged,
  viewCrashed,
} from './pagesSlice';

interface PageViewContext {
  readonly tabId: string;
  readonly viewId: string;
  /** Receives each link unchecked: it must call `authorizeLink`. */
  onOutgoingLink(link: OutgoingLink): void;
}

/** Returns whether the view may load `request`. */
export function handleNavigationRequest(context: PageViewContext, request: NavigationRequest): AppThunk<boolean> {
  return (_dispatch, getState) => {
    // iOS also asks about the app's own requests. A rule that was added later must not empty an open tab.
    const isOwnUrl = request.url === selectPageLoad(getState(), context.tabId)?.url;
    if (isOwnUrl || canLoadInPage(request, selectRoutingRules(getState()))) {
      return true;
    }
    context.onOutgoingLink({ url: request.url, source: 'navigation' });
    return false;
  };
}

export function handlePageViewEvent(context: PageViewContext, event: PageViewEvent): AppThunk {
  return (dispatch, getState) => {
    const { tabId, viewId } = context;
    if (selectLivePage(getState(), tabId)?.viewId !== viewId) {
      return;
    }
    switch (event.type) {
      case 'touched':
        dispatch(gestureChanged({ tabId, gesture: 'touch' }));
        dispatch(recordActivity());
        break;
      case 'crashed':
        // The system ends renderers to free memory, so a page that is not shown waits until it is.
        dispatch(
          selectIsTabShown(getState(), tabId) ? viewCrashed({ tabId, viewId: createId() }) : pageDiscarded(tabId),
        );
        break;
      case 'windowRequested':
        context.onOutgoingLink({ url: event.url, source: 'newWindow' });
        break;
      case 'messageReceived':
        dispatch(handleMessage(context, event.data));
        break;
      default:
        dispatch(loadEventReceived({ tabId, event }));
    }
  };
}

function handleMessage({ tabId, viewId, onOutgoingLink }: PageViewContext, data: string): AppThunk {
  return (dispatch, getState) => {
    const message = parsePageMessage(data, viewId);
    switch (message?.type) {
      case 'keyPressed':
        if (selectIsTabShown(getState(), tabId)) {
          dispatch(recordActivity());
        }
        break;
      case 'typedTextChanged':
        dispatch(typedTextChanged({ tabId, hasTypedText: message.hasTypedText }));
        break;
      case 'backgroundLink':
        if (parsePageUrl(message.url)) {
          onOutgoingLink({ url: message.url, title: cleanTitle(message.title), source: 'backgroundLink' });
        }
        break;
      case 'textRead':
      case 'textFailed':
        dispatch(textReplyReceived({ tabId, reply: message }));
    }
  };
}
