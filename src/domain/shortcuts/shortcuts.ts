import { createFailure, createSuccess, type Result } from '../result';
import type { Settings } from '../settings';
import { FUNCTION_KEYS, parseCombo } from './keyCombo';

const SHORTCUT_ACTIONS = [
  'newTab',
  'closeTab',
  'nextTab',
  'previousTab',
  'addressBar',
  'reload',
  'bookmark',
  'pageBrief',
  'library',
  'hide',
] as const;

export type ShortcutAction = (typeof SHORTCUT_ACTIONS)[number];
export type ShortcutPlatform = 'android' | 'ios';

/** The combo of each action that has one. */
export type Shortcuts = Partial<Record<ShortcutAction, string>>;

type Overrides = Settings['shortcuts'];
type ReservedUse = 'typing' | 'textEditing' | 'system';

export type ShortcutFailure = { reason: ReservedUse } | { reason: 'conflict'; action: ShortcutAction };

/** Those of Chrome and Safari, where they have the action. An iOS app cannot hide itself. */
export const DEFAULT_SHORTCUTS: Record<ShortcutPlatform, Shortcuts> = {
  android: {
    newTab: 'Ctrl+KeyT',
    closeTab: 'Ctrl+KeyW',
    nextTab: 'Ctrl+Tab',
    previousTab: 'Ctrl+Shift+Tab',
    addressBar: 'Ctrl+KeyL',
    reload: 'Ctrl+KeyR',
    bookmark: 'Ctrl+KeyD',
    pageBrief: 'Ctrl+Shift+KeyS',
    library: 'Ctrl+Shift+KeyO',
    hide: 'Ctrl+Shift+KeyH',
  },
  ios: {
    newTab: 'Meta+KeyT',
    closeTab: 'Meta+KeyW',
    nextTab: 'Ctrl+Tab',
    previousTab: 'Ctrl+Shift+Tab',
    addressBar: 'Meta+KeyL',
    reload: 'Meta+KeyR',
    bookmark: 'Meta+KeyD',
    pageBrief: 'Shift+Meta+KeyS',
    library: 'Alt+Meta+KeyB',
  },
};

/** Select all, copy, paste, cut, redo, undo, and moving the cursor. */
const TEXT_EDITING_PATTERN = /^(?:Shift\+)?(?:Ctrl|Meta)\+(?:Shift\+)?(?:Key[ACVXYZ]|Arrow\w+)$/;

const SYSTEM_PATTERNS: Record<ShortcutPlatform, RegExp> = {
  android: /Meta/,
  // The app switcher, Home, Minimize, Quit and screenshots.
  ios: /^(?:Meta\+(?:Tab|Key[HMQ])|Shift\+Meta\+(?:Tab|Digit[34]))$/,
};

/** Returns why no shortcut can have `comboText`, or `undefined` if one can. */
function findReservedUse(comboText: string, platform: ShortcutPlatform): ReservedUse | undefined {
  const combo = parseCombo(comboText);
  if (!combo || SYSTEM_PATTERNS[platform].test(comboText)) {
    return 'system';
  }
  // Alt types characters too, such as ç and ß.
  const hasCommandModifier = combo.modifiers.includes('Ctrl') || combo.modifiers.includes('Meta');
  if (!hasCommandModifier && !FUNCTION_KEYS.includes(combo.key)) {
    return 'typing';
  }
  return TEXT_EDITING_PATTERN.test(comboText) ? 'textEditing' : undefined;
}

export function listShortcutActions(platform: ShortcutPlatform): ShortcutAction[] {
  return SHORTCUT_ACTIONS.filter(action => action in DEFAULT_SHORTCUTS[platform]);
}

export function findShortcutAction(shortcuts: Shortcuts, combo: string): ShortcutAction | undefined {
  return SHORTCUT_ACTIONS.find(action => shortcuts[action] === combo);
}

/**
 * Returns the shortcuts in effect, no two of which share a combo. `overrides` can come from a phone of the other
 * platform: a reserved one is ignored, and an action whose default an override has taken gets no combo.
 */
export function resolveShortcuts(overrides: Overrides, platform: ShortcutPlatform): Shortcuts {
  const shortcuts: Shortcuts = {};
  for (const source of [overrides, DEFAULT_SHORTCUTS[platform]]) {
    for (const action of listShortcutActions(platform)) {
      const combo = source[action];
      if (combo && !findReservedUse(combo, platform) && !findShortcutAction(shortcuts, combo)) {
        shortcuts[action] ??= combo;
      }
    }
  }
  return shortcuts;
}

/** Returns the overrides in which `action` has `combo`. Assigning the default is how an action is reset. */
export function assignShortcut(
  overrides: Overrides,
  platform: ShortcutPlatform,
  action: ShortcutAction,
  combo: string,
): Result<Overrides, ShortcutFailure> {
  const reservedUse = findReservedUse(combo, platform);
  if (reservedUse) {
    return createFailure({ reason: reservedUse });
  }
  const currentAction = findShortcutAction(resolveShortcuts(overrides, platform), combo);
  if (currentAction && currentAction !== action) {
    return createFailure({ reason: 'conflict', action: currentAction });
  }
  const nextOverrides = { ...overrides, [action]: combo };
  if (combo === DEFAULT_SHORTCUTS[platform][action]) {
    delete nextOverrides[action];
  }
  return createSuccess(nextOverrides);
}
