/** A dialog blocks the whole app, so an endless series would keep the user from closing the tab. */
export const MAX_CONSECUTIVE_DIALOG_COUNT = 10;

const ARE_DIALOGS_BLOCKED = `window[Symbol.for('peekmark.areDialogsBlocked')]`;

/** Answers `alert`, `confirm` and `prompt` as cancelled while they are blocked, or after too many without a click. */
export const DIALOG_SCRIPT = `
  let dialogCount = 0;

  for (const [name, cancelResult] of Object.entries({ alert: undefined, confirm: false, prompt: null })) {
    // On Android the page can run first, and may have a global variable of this name.
    if (typeof window[name] !== 'function') continue;
    const showDialog = window[name].bind(window);
    window[name] = (...args) => {
      if (${ARE_DIALOGS_BLOCKED} || dialogCount >= ${MAX_CONSECUTIVE_DIALOG_COUNT}) return cancelResult;
      dialogCount += 1;
      return showDialog(...args);
    };
  }

  function resetDialogCount(event) {
    if (event.isTrusted) dialogCount = 0;
  }

  addInputListener('click', resetDialogCount);
  addInputListener('keydown', resetDialogCount);
  // A document in the back-forward cache misses the script that would unblock it.
  addEventListener('pagehide', () => (${ARE_DIALOGS_BLOCKED} = false));
`;

/** The system shows a dialog above the app: over another tab's page, another screen and the privacy cover. */
export function createDialogBlockScript(isBlocked: boolean): string {
  return `${ARE_DIALOGS_BLOCKED} = ${isBlocked}; true;`;
}
