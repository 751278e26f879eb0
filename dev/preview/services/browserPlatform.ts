import { formatCombo, MODIFIERS } from '../../../src/domain/shortcuts/keyCombo';
import { createMemoryKeyboard } from '../../standIns/memoryKeyboard';
import { createMemoryLinks } from '../../standIns/memoryLinks';
import { createMemoryNotifications } from '../../standIns/memoryNotifications';
import { createMemoryWindow } from '../../standIns/memoryWindow';

function getCombo({ code, ctrlKey, altKey, shiftKey, metaKey }: KeyboardEvent): string {
  const isPressed = { Ctrl: ctrlKey, Alt: altKey, Shift: shiftKey, Meta: metaKey };
  return formatCombo({ modifiers: MODIFIERS.filter(modifier => isPressed[modifier]), key: code });
}

/** Receives the document's key events. It sees neither the combos that the browser reserves nor keys in an iframe. */
function createBrowserKeyboard() {
  const keyboard = createMemoryKeyboard();
  function handleKeyDown(event: KeyboardEvent): void {
    if (!event.repeat && keyboard.press(getCombo(event))) {
      event.preventDefault();
      event.stopPropagation();
    }
  }
  window.addEventListener('keydown', handleKeyDown, { capture: true });
  return keyboard;
}

/** Hiding this window puts the app in the background: react-native-web's `AppState` reads `visibilityState`. */
function createBrowserWindow() {
  const appWindow = createMemoryWindow();
  Object.defineProperty(document, 'visibilityState', {
    get: () => (appWindow.getState().isVisible && !document.hidden ? 'visible' : 'hidden'),
    configurable: true,
  });
  appWindow.watchState(() => document.dispatchEvent(new Event('visibilitychange')));
  return appWindow;
}

async function openInNewWindow(url: string): Promise<boolean> {
  window.open(url, '_blank', 'noopener,noreferrer');
  return true;
}

/** The platform services in a browser. They have Android's capabilities, so the preview shows every setting. */
export function createBrowserPlatform() {
  return {
    links: createMemoryLinks({ openInExternalBrowser: openInNewWindow, openInApp: openInNewWindow }),
    window: createBrowserWindow(),
    keyboard: createBrowserKeyboard(),
    notifications: createMemoryNotifications(),
  };
}
