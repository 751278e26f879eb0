import { Platform } from 'react-native';
import { getKeySymbol, splitCombo, type Modifier } from '../../domain/shortcuts/keyCombo';
import type { KeyboardService } from '../platform/KeyboardService';
import NativeKeyboard, { type KeyBinding } from './specs/NativeKeyboard';

interface KeyEncoding {
  readonly modifierMasks: Readonly<Record<Modifier, number>>;
  /** The keys whose native name `encodeSymbol` cannot derive. */
  readonly specialKeys: Readonly<Record<string, string | undefined>>;
  /** `symbol` is a result of `getKeySymbol`. */
  encodeSymbol(symbol: string): string;
}

const ANDROID_ENCODING: KeyEncoding = {
  modifierMasks: { Shift: 0x1, Alt: 0x2, Ctrl: 0x1000, Meta: 0x10000 },
  specialKeys: {
    Comma: 'KEYCODE_COMMA',
    Period: 'KEYCODE_PERIOD',
    Slash: 'KEYCODE_SLASH',
    Minus: 'KEYCODE_MINUS',
    Equal: 'KEYCODE_EQUALS',
    BracketLeft: 'KEYCODE_LEFT_BRACKET',
    BracketRight: 'KEYCODE_RIGHT_BRACKET',
    Tab: 'KEYCODE_TAB',
    Enter: 'KEYCODE_ENTER',
    NumpadEnter: 'KEYCODE_NUMPAD_ENTER',
    Space: 'KEYCODE_SPACE',
    PageUp: 'KEYCODE_PAGE_UP',
    PageDown: 'KEYCODE_PAGE_DOWN',
    ArrowLeft: 'KEYCODE_DPAD_LEFT',
    ArrowRight: 'KEYCODE_DPAD_RIGHT',
    ArrowUp: 'KEYCODE_DPAD_UP',
    ArrowDown: 'KEYCODE_DPAD_DOWN',
  },
  encodeSymbol: symbol => `KEYCODE_${symbol}`,
};

const IOS_ENCODING: KeyEncoding = {
  modifierMasks: { Shift: 0x20000, Ctrl: 0x40000, Alt: 0x80000, Meta: 0x100000 },
  specialKeys: {
    Tab: '\t',
    Enter: '\r',
    NumpadEnter: '\x03',
    Space: ' ',
    PageUp: 'UIKeyInputPageUp',
    PageDown: 'UIKeyInputPageDown',
    ArrowLeft: 'UIKeyInputLeftArrow',
    ArrowRight: 'UIKeyInputRightArrow',
    ArrowUp: 'UIKeyInputUpArrow',
    ArrowDown: 'UIKeyInputDownArrow',
  },
  encodeSymbol: symbol => (symbol.length === 1 ? symbol.toLowerCase() : `UIKeyInput${symbol}`),
};

function encodeCombo(combo: string, { modifierMasks, specialKeys, encodeSymbol }: KeyEncoding): KeyBinding {
  const { key, modifiers } = splitCombo(combo);
  return {
    combo,
    key: specialKeys[key] ?? encodeSymbol(getKeySymbol(key)),
    modifierMask: modifiers.reduce((mask, modifier) => mask + modifierMasks[modifier], 0),
  };
}

export function createDeviceKeyboard(): KeyboardService {
  const encoding = Platform.OS === 'android' ? ANDROID_ENCODING : IOS_ENCODING;
  return {
    bindCombos: combos => NativeKeyboard.setKeyBindings(combos.map(combo => encodeCombo(combo, encoding))),
    watchCombos(listener) {
      const subscription = NativeKeyboard.onCombo(listener);
      return () => subscription.remove();
    },
    watchKeyActivity(listener) {
      const subscription = NativeKeyboard.onKeyActivity(listener);
      return () => subscription.remove();
    },
  };
}
