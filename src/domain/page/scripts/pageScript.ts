import { BACKGROUND_LINK_SCRIPT } from './backgroundLinkScript';
import { DIALOG_SCRIPT } from './dialogScripts';
import { FRAME_SCRIPT } from './frameScript';
import { MEDIA_LISTENER_SCRIPT } from './mediaScripts';
import { wrapInScope } from './scriptScope';
import { SELECTION_SCRIPT } from './selectionScript';
import { TYPED_TEXT_SCRIPT } from './typedTextScript';

/**
 * Posted when a document appears or its title changes, for which react-native-webview has no event. It carries no
 * data: the app reads the URL and title that the platform attaches to each message, which a page cannot forge.
 */
export const DOCUMENT_SIGNAL = 'peekmark:document';

const KEY_REPORT_INTERVAL_MS = 1_000;
const TITLE_POLL_INTERVAL_MS = 1_000;

const DOCUMENT_SIGNAL_SCRIPT = `
  let reportedTitle;

  function reportDocument() {
    reportedTitle = document.title;
    window.ReactNativeWebView.postMessage('${DOCUMENT_SIGNAL}');
  }

  reportDocument();
  addEventListener('pageshow', event => event.persisted && reportDocument());
  setInterval(() => document.title !== reportedTitle && reportDocument(), ${TITLE_POLL_INTERVAL_MS});
`;

/** Touches need no script, because React Native sees them. */
const KEY_ACTIVITY_SCRIPT = `
  let keyReportedAt = -Infinity;

  function reportKey(event) {
    if (!event.isTrusted || performance.now() - keyReportedAt < ${KEY_REPORT_INTERVAL_MS}) return;
    keyReportedAt = performance.now();
    sendMessage({ type: 'keyPressed' });
  }

  addInputListener('keydown', reportKey);
  addInputListener('input', reportKey);
`;

/** Android discards the download of a `blob:` or `data:` URL without an event. */
const GENERATED_FILE_SCRIPT = `
  window.navigation?.addEventListener?.('navigate', ({ downloadRequest, destination }) => {
    if (downloadRequest !== null && /^(blob|data):/.test(destination.url)) sendMessage({ type: 'fileGenerated' });
  });
`;

/** Returns the script that every document gets. A second run does nothing, and a subframe only listens for a pause. */
export function createPageScript(channelId: string): string {
  return wrapInScope(
    channelId,
    `
    const installedKey = Symbol.for('peekmark.installed');
    if (window[installedKey]) return;
    window[installedKey] = true;
    ${MEDIA_LISTENER_SCRIPT}
    // iOS, the only platform that injects into subframes, defines the bridge in the top frame only.
    if (!window.ReactNativeWebView?.postMessage) return;
    ${DOCUMENT_SIGNAL_SCRIPT}
    ${FRAME_SCRIPT}
    ${KEY_ACTIVITY_SCRIPT}
    ${TYPED_TEXT_SCRIPT}
    ${DIALOG_SCRIPT}
    ${GENERATED_FILE_SCRIPT}
    ${BACKGROUND_LINK_SCRIPT}
    ${SELECTION_SCRIPT}
    `,
  );
}
