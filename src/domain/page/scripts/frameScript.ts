/** A frame that loads or rewrites its document loses its listeners without an event. */
const FOCUS_POLL_INTERVAL_MS = 1_000;

/**
 * Defines `addTypingListener(type, listener)`, which listens in this document and in each same-origin iframe from the
 * time that it has the focus. Events do not cross frames, and Android injects scripts into the top frame only.
 */
export const FRAME_SCRIPT = `
  const typingListeners = [];

  function addTypingListener(type, listener) {
    typingListeners.push({ type, listener });
    attachToFocusedFrames();
  }

  function attachToFocusedFrames() {
    for (let root = document; root; root = root.activeElement?.contentDocument ?? root.activeElement?.shadowRoot) {
      // Adding a listener again has no effect.
      typingListeners.forEach(({ type, listener }) => root.defaultView?.addEventListener(type, listener, true));
    }
  }

  // The next frame becomes the active element only after the blur event.
  addTypingListener('blur', () => setTimeout(attachToFocusedFrames));
  setInterval(attachToFocusedFrames, ${FOCUS_POLL_INTERVAL_MS});
`;
