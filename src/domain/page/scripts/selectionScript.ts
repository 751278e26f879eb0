/** The blur event can arrive after the selectionchange event that it causes. */
const BLUR_DELAY_MS = 300;

/** An expression for the last selected `Range`, which both the page script and the text script use. */
export const SAVED_RANGE = `window[Symbol.for('peekmark.savedRange')]`;

/** Saves the selection, because a WebView clears it when the app's menu takes the focus. */
export const SELECTION_SCRIPT = `
  let discardTimer;

  function updateSavedRange() {
    clearTimeout(discardTimer);
    const selection = getSelection();
    if (!selection.isCollapsed) {
      ${SAVED_RANGE} = selection.getRangeAt(0).cloneRange();
      return;
    }
    discardTimer = setTimeout(() => {
      if (document.hasFocus()) ${SAVED_RANGE} = null;
    }, ${BLUR_DELAY_MS});
  }

  document.addEventListener('selectionchange', updateSavedRange);
  addEventListener('focus', updateSavedRange);
`;
