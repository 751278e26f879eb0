import { cleanTitle } from '../../domain/library/titles';
import { canLoadInPage, parsePageUrl, type NavigationRequest } from '../../domain/page/navigationPolicy';
import { isOnOtherHost, type LoadEvent } from '../../domain/page/pageLoad';
import { parsePageMessage } from '../../domain/page/pageMessage';
import type { PageViewEvent } from '../../services/browser/PageView';
import { createId } from '../../services/createId';
import { recordActivity } from '../privacy/privacySlice';
import type { RootState } from '../rootReducer';
import { selectRoutingRules } from '../routing/routingSlice';
import { restrictionRemoved, selectIsTabRestricted } from '../tabs/tabsSlice';
import type { AppThunk } from '../types';
import { offerExternalBrowser } from './externalBrowser';
import type { OutgoingLink } from './outgoingLinks';
import { selectIsTabShown, selectPageLoad } from './pageSelectors';
import {
  gestureChanged,
  loadEventReceived,
  pageDiscarded,
  redirectDetected,
  redirectRefused,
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

function violatesRestriction(state: RootState, tabId: string, url: string): boolean {
  const load = selectPageLoad(state, tabId);
  return selectIsTabRestricted(state, tabId) && load !== undefined && isOnOtherHost(load, url);
}

/** Returns whether the view may load `request`. */
export function handleNavigationRequest(context: PageViewContext, request: NavigationRequest): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (request.isTopFrame && violatesRestriction(getState(), context.tabId, request.url)) {
      dispatch(redirectRefused({ tabId: context.tabId, url: request.url }));
      return false;
    }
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
        dispatch(restrictionRemoved(tabId));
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
      case 'authenticationRequired':
        dispatch(offerExternalBrowser(tabId, 'authentication', event.url));
        break;
      case 'messageReceived':
        dispatch(handleMessage(context, event.data));
        break;
      default:
        dispatch(handleLoadEvent(tabId, event));
    }
  };
}

/** A view does not ask about a history entry. Android does not ask about a POST, and waits only 250 ms for an answer. */
function handleLoadEvent(tabId: string, event: LoadEvent): AppThunk {
  return (dispatch, getState) => {
    if ('url' in event && event.url && violatesRestriction(getState(), tabId, event.url)) {
      dispatch(redirectDetected({ tabId, url: event.url, viewId: createId() }));
    } else {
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
      case 'fileGenerated':
        dispatch(offerExternalBrowser(tabId, 'download'));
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
