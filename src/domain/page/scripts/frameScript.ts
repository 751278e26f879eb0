/** A frame that loads or rewrites its document loses its listeners without an event. */
const FOCUS_POLL_INTERVAL_MS = 1_000;

/**
 * Defines `addInputListener(type, listener)`, which listens in this document and in each same-origin iframe from the
 * time that it has the focus. Events do not cross frames, and Android injects scripts into the top frame only.
 */
export const FRAME_SCRIPT = `
  const inputListeners = [];

  function addInputListener(type, listener) {
    inputListeners.push({ type, listener });
    attachToFocusedFrames();
  }

  function attachToFocusedFrames() {
    for (let root = document; root; root = root.activeElement?.contentDocument ?? root.activeElement?.shadowRoot) {
      // Adding a listener again has no effect.
      inputListeners.forEach(({ type, listener }) => root.defaultView?.addEventListener(type, listener, true));
    }
  }

  // The next frame becomes the active element only after the blur event.
  addInputListener('blur', () => setTimeout(attachToFocusedFrames));
  setInterval(attachToFocusedFrames, ${FOCUS_POLL_INTERVAL_MS});
`;
