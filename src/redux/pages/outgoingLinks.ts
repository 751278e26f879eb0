import { isExternalAppUrl, parsePageUrl } from '../../domain/page/navigationPolicy';
import { getDisplayHost } from '../../domain/url';
import { requestPermission } from '../prompts/requestPermission';
import type { AppThunk } from '../types';
import { watchState } from '../watchState';
import { selectIsTabShown, selectPage } from './pageSelectors';
import { gestureChanged, selectLivePage } from './pagesSlice';

/** A link that a page requests to open outside its view: in a new tab, another browser or another app. */
export interface OutgoingLink {
  readonly url: string;
  readonly title?: string;
  readonly source: 'navigation' | 'newWindow' | 'backgroundLink';
}

/** The user may still open a `blocked` link. An `unsupported` one was touched, but nothing may open its URL. */
type LinkDecision = 'allowed' | 'blocked' | 'unsupported' | 'ignored';

/**
 * Decides whether the page may open `link`. One touch allows one link, and a load that the app requested allows one
 * redirect, so a page cannot flood tabs, prompts or other apps.
 */
export function authorizeLink(tabId: string, link: OutgoingLink): AppThunk<LinkDecision> {
  return (dispatch, getState) => {
    if (!selectIsTabShown(getState(), tabId)) {
      return 'ignored';
    }
    const gesture = selectLivePage(getState(), tabId)?.gesture;
    if (parsePageUrl(link.url) === undefined && !isExternalAppUrl(link.url)) {
      return gesture === 'touch' ? 'unsupported' : 'ignored';
    }
    if (gesture === 'touch' || (gesture === 'loadRequest' && link.source === 'navigation')) {
      dispatch(gestureChanged({ tabId, gesture: null }));
      return 'allowed';
    }
    return 'blocked';
  };
}

/** Asks the user, and then passes `url` to the app that handles it. Leaving the tab withdraws the prompt. */
export function openExternalApp(tabId: string, url: string): AppThunk<Promise<'opened' | 'denied' | 'noApp'>> {
  return async (dispatch, getState, { links }) => {
    const controller = new AbortController();
    const unsubscribe = dispatch(
      watchState(
        state => selectIsTabShown(state, tabId),
        () => controller.abort(),
      ),
    );
    const pageHost = getDisplayHost(selectPage(getState(), tabId).url);
    const isAllowed = await dispatch(requestPermission({ kind: 'externalApp', url, pageHost }, controller.signal));
    unsubscribe();
    if (!isAllowed) {
      return 'denied';
    }
    return (await links.openInApp(url)) ? 'opened' : 'noApp';
  };
}
