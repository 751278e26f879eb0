/* eslint-env browser */
/* eslint-disable no-eval -- The preview cannot inject a script into a cross-origin iframe in any other way. */

// Gives a sample site what a WebView provides. Its counterpart is dev/preview/services/IframeNavigator.ts.
(() => {
  if (!window.name.startsWith('{')) {
    return;
  }
  const { startScript, endScript, userAgent } = JSON.parse(window.name);
  const sendMessage = message => parent.postMessage(message, '*');
  const sendEvent = event => sendMessage({ type: 'viewEvent', event });

  if (userAgent) {
    Object.defineProperty(navigator, 'userAgent', { value: userAgent });
  }
  window.ReactNativeWebView = { postMessage: data => sendEvent({ type: 'messageReceived', data }) };
  window.open = url => sendEvent({ type: 'windowRequested', url: new URL(url, location.href).href });

  addEventListener('message', event => event.source === parent && window.eval(event.data.script));
  addEventListener('pointerdown', event => event.isTrusted && sendEvent({ type: 'touched' }), true);
  addEventListener('click', event => {
    const link = event.target.closest('a[href]:not([href^="#"])');
    if (!link || event.defaultPrevented) {
      return;
    }
    event.preventDefault();
    if (link.target === '_blank') {
      window.open(link.href);
    } else {
      sendMessage({ type: 'navigationRequested', url: link.href });
    }
  });
  // A script or a meta refresh navigates without a click.
  window.navigation?.addEventListener('navigate', event => {
    if (!event.destination.sameDocument) {
      event.preventDefault();
      sendMessage({ type: 'navigationRequested', url: event.destination.url });
    }
  });
  addEventListener('load', () => {
    window.eval(endScript);
    sendMessage({ type: 'documentLoaded', title: document.title });
  });

  sendMessage({ type: 'documentStarted', url: location.href });
  window.eval(startScript);
})();
