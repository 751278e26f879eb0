import { isRoutedExternally } from '../../domain/browser/routing';
import { parseIncomingLink } from '../../domain/quickAccess/incomingLink';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { parseWebUrl } from '../../domain/url';
import type { IncomingLink } from '../../services/platform/LinkService';
import { selectRoutingRules } from '../routing/routingSlice';
import type { AppThunk } from '../types';
import { linkForwarded, selectLastForwardedLink } from './quickAccessSlice';

/** A forwarded link that arrives again within this time was sent back, for example by a link-routing app. */
export const LINK_LOOP_INTERVAL_MS = 3_000;

/** Carries out a toggle and returns `null`, or returns the URL in `link` for the caller to pass to `openUrl`. */
export function receiveLink(link: IncomingLink): AppThunk<Result<string | null, 'noUrl' | 'routingLoop'>> {
  return (dispatch, getState, { window }) => {
    const request = parseIncomingLink(link.text);
    if (request.kind === 'toggle') {
      // A window that was not visible is already being shown.
      if (link.wasVisible) {
        window.controls?.hide();
      }
      return createSuccess(null);
    }
    const url = request.kind === 'open' ? parseWebUrl(request.url) : undefined;
    if (url === undefined) {
      return createFailure('noUrl');
    }
    if (isRoutedExternally(selectRoutingRules(getState()), url)) {
      const lastLink = selectLastForwardedLink(getState());
      if (lastLink?.url === url.href && Date.now() - lastLink.forwardedAt < LINK_LOOP_INTERVAL_MS) {
        return createFailure('routingLoop');
      }
      dispatch(linkForwarded({ url: url.href, forwardedAt: Date.now() }));
    }
    return createSuccess(url.href);
  };
}
