import type { NetworkFailure } from '../../domain/page/pageLoad';
import { parseWebUrl } from '../../domain/url';
import { createDetailsEvent, type EventTranslator, type NativeError, type TranslatorHost } from './webViewEvents';

/** By the `ERROR_` constants of `WebViewClient`. */
const FAILURES_BY_CODE = new Map<number, NetworkFailure>([
  [-2, 'hostNotFound'],
  [-8, 'timeout'],
  [-11, 'certificate'],
]);

function classifyError({ code, description }: NativeError): NetworkFailure {
  if (description.startsWith('SSL error')) {
    return 'certificate';
  }
  return description === 'net::ERR_INTERNET_DISCONNECTED' ? 'offline' : FAILURES_BY_CODE.get(code) ?? 'network';
}

/**
 * On Android, `onLoadStart` is the commit, and only its URL can be trusted. `onLoad` is unused: it also fires for a
 * navigation that failed or was abandoned, with a URL that the view never displayed.
 */
export function createAndroidTranslator({ canLoad, emitEvent, goBack }: TranslatorHost): EventTranslator {
  let allowedUrl: string | undefined;
  let refusedUrl: string | undefined;

  function reportError(error: NativeError): void {
    emitEvent({ type: 'failed', failure: classifyError(error), url: error.url });
  }

  return {
    onAppRequest() {
      refusedUrl = undefined;
    },
    onShouldStartLoad({ url }) {
      // Android does not name the frame, but it asks about an http or https URL for the top frame only.
      const isTopFrame = parseWebUrl(url) !== undefined;
      const isAllowed = canLoad({ url, isTopFrame });
      refusedUrl = isAllowed ? undefined : url;
      if (isAllowed && isTopFrame) {
        allowedUrl = url;
        emitEvent({ type: 'started', url });
      }
      return isAllowed;
    },
    onLoadStart(event) {
      // The load goes ahead if JavaScript has not answered within 250 ms.
      const wasRefused = event.url === refusedUrl;
      refusedUrl = undefined;
      emitEvent({ type: 'committed', url: event.url });
      emitEvent(createDetailsEvent(event));
      if (!event.loading) {
        emitEvent({ type: 'progressed', progress: 1 });
      }
      if (wasRefused) {
        goBack();
      }
    },
    onLoadProgress(event) {
      emitEvent(createDetailsEvent(event));
      // A 32-bit float turns 10% into slightly more than 0.1, which would count as a response.
      emitEvent({ type: 'progressed', progress: Math.round(event.progress * 100) / 100 });
    },
    onError: reportError,
    onSubResourceError(error) {
      // A bad certificate behind a link or a redirect is reported as a subresource's.
      if (error.url === allowedUrl) {
        reportError(error);
      }
    },
    onDocumentSignal: event => emitEvent(createDetailsEvent(event)),
  };
}
