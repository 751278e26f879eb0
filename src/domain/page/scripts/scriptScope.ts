// The scripts in this directory are strings because Hermes keeps no function source.

/**
 * Wraps `body` in a scope that defines `sendMessage(message)` and hides `channelId`. The script evaluates to `true`,
 * because iOS warns about a result that it cannot serialize.
 */
export function wrapInScope(channelId: string, body: string): string {
  return `(() => {
    function sendMessage(message) {
      window.ReactNativeWebView.postMessage(JSON.stringify({ channelId: ${JSON.stringify(channelId)}, message }));
    }
    ${body}
  })(); true;`;
}
