import { hasSameOrigin } from '../../domain/page/navigationPolicy';
import type { NetworkFailure } from '../../domain/page/pageLoad';
import { createDetailsEvent, type EventTranslator, type NativeState, type TranslatorHost } from './webViewEvents';

/** By the codes of `NSURLErrorDomain`. */
const FAILURES_BY_CODE = new Map<number, NetworkFailure>([
  [-1001, 'timeout'],
  [-1003, 'hostNotFound'],
  [-1006, 'hostNotFound'],
  [-1009, 'offline'],
  [-1200, 'certificate'],
  [-1201, 'certificate'],
  [-1202, 'certificate'],
  [-1203, 'certificate'],
  [-1204, 'certificate'],
]);

/**
 * iOS has no commit event, and while `loading` is true an event's URL may be that of a navigation that never commits.
 * So a commit is a document signal from the requested origin, or the URL of a view that is no longer loading.
 */
export function createIosTranslator({ canLoad, emitEvent }: TranslatorHost): EventTranslator {
  let pendingUrl: string | undefined;
  let committedUrl = '';

  function reportCommit(url: string): void {
    committedUrl = url;
    emitEvent({ type: 'committed', url });
  }

  function reportIdleState(event: NativeState): void {
    if (event.url === pendingUrl) {
      pendingUrl = undefined;
      reportCommit(event.url);
    } else if (event.url !== committedUrl) {
      reportCommit(event.url);
    }
    emitEvent(createDetailsEvent(event));
    emitEvent({ type: 'progressed', progress: 1 });
  }

  return {
    onShouldStartLoad({ url, isTopFrame, navigationType }) {
      // As on Android, a routing rule does not apply to a page that is already in the history.
      const isAllowed = navigationType === 'backforward' || canLoad({ url, isTopFrame });
      if (isAllowed && isTopFrame) {
        pendingUrl = url;
        // `started` arms the response timeout. A form's upload can take minutes, and the library takes an iframe
        // with the page's own URL for the top frame.
        if (navigationType !== 'formsubmit' && url !== committedUrl) {
          emitEvent({ type: 'started', url });
        }
      }
      return isAllowed;
    },
    onLoadProgress(event) {
      if (event.progress === 1 && !event.loading) {
        // A cancelled load has no other event.
        reportIdleState(event);
      } else if (event.progress < 1 || pendingUrl === undefined) {
        // Before a commit, a progress of 1 may be that of the load that this one interrupted.
        emitEvent(createDetailsEvent(event));
        emitEvent({ type: 'progressed', progress: event.progress });
      }
    },
    onLoad(event) {
      // A page triggers this event at will, through `history.replaceState`.
      if (!event.loading) {
        reportIdleState(event);
      }
    },
    onError({ code }) {
      // The event's URL is that of the previous document.
      emitEvent({ type: 'failed', failure: FAILURES_BY_CODE.get(code) ?? 'network', url: pendingUrl });
      pendingUrl = undefined;
    },
    onDocumentSignal(event) {
      // The URL of a message is that of the frame that sent it.
      const isPreviousDocument = event.url === committedUrl && event.url !== pendingUrl;
      if (!isPreviousDocument && hasSameOrigin(event.url, pendingUrl ?? null)) {
        pendingUrl = undefined;
        reportCommit(event.url);
      }
      emitEvent(createDetailsEvent(event));
    },
  };
}
