import { Platform } from 'react-native';
import { ACTIVATION_KEYS, KEYS } from '../../domain/shortcuts/keyCombo';
import { createDeviceKeyboard } from './deviceKeyboard';
import NativeKeyboard from './specs/NativeKeyboard';

jest.mock('./specs/NativeKeyboard', () => ({ setKeyBindings: jest.fn() }));

function bindCombos(platform, combos) {
  jest.replaceProperty(Platform, 'OS', platform);
  createDeviceKeyboard().bindCombos(combos);
  return NativeKeyboard.setKeyBindings.mock.lastCall[0];
}

test.each([
  ['android', 'Ctrl+Shift+KeyT', 'KEYCODE_T', 0x1001],
  ['android', 'Alt+ArrowLeft', 'KEYCODE_DPAD_LEFT', 0x2],
  ['android', 'Meta+Digit1', 'KEYCODE_1', 0x10000],
  ['android', 'F5', 'KEYCODE_F5', 0],
  ['ios', 'Shift+Meta+KeyT', 't', 0x120000],
  ['ios', 'Ctrl+Alt+BracketRight', ']', 0xc0000],
  ['ios', 'F5', 'UIKeyInputF5', 0],
])('on %s, %s is bound as %s', (platform, combo, key, modifierMask) => {
  expect(bindCombos(platform, [combo])).toEqual([{ combo, key, modifierMask }]);
});

test.each([
  ['android', /^KEYCODE_[A-Z\d_]+$/],
  ['ios', /^(.|UIKeyInput(F\d+|Page\w+|\w+Arrow))$/s],
])('on %s, every key has a native name', (platform, namePattern) => {
  expect(bindCombos(platform, [...KEYS, ...ACTIVATION_KEYS]).filter(({ key }) => !namePattern.test(key))).toEqual([]);
});
