import { listAllCombos, parseCombo } from './keyCombo';
import { assignShortcut, DEFAULT_SHORTCUTS, listShortcutActions, resolveShortcuts } from './shortcuts';

test.each(['android', 'ios'])('no default of %s is reserved or used twice', platform => {
  expect(resolveShortcuts({}, platform)).toEqual(DEFAULT_SHORTCUTS[platform]);
});

test('iOS has no Hide shortcut', () => {
  expect(listShortcutActions('ios')).not.toContain('hide');
});

test('every combo that can be recorded is canonical', () => {
  expect(listAllCombos().filter(combo => !parseCombo(combo))).toEqual([]);
});

test.each([
  ['android', 'Ctrl+KeyK'],
  ['android', 'F5'],
  ['android', 'Ctrl+PageDown'],
  ['ios', 'Alt+Meta+ArrowRight'],
])('%s accepts %s', (platform, combo) => {
  expect(assignShortcut({}, platform, 'reload', combo).value).toEqual({ reload: combo });
});

test.each([
  ['android', 'KeyK', 'typing'],
  ['android', 'Shift+Digit1', 'typing'],
  ['ios', 'Alt+KeyS', 'typing'],
  ['android', 'Ctrl+KeyC', 'textEditing'],
  ['android', 'Ctrl+Shift+KeyV', 'textEditing'],
  ['android', 'Ctrl+ArrowLeft', 'textEditing'],
  ['ios', 'Meta+KeyV', 'textEditing'],
  ['ios', 'Shift+Meta+KeyZ', 'textEditing'],
  ['android', 'Meta+KeyK', 'system'],
  ['ios', 'Meta+Tab', 'system'],
])('%s refuses %s, which is for %s', (platform, combo, reason) => {
  expect(assignShortcut({}, platform, 'reload', combo).error).toEqual({ reason });
});

test('a combo that another action has is refused with that action', () => {
  const result = assignShortcut({}, 'android', 'reload', 'Ctrl+KeyT');

  expect(result.error).toEqual({ reason: 'conflict', action: 'newTab' });
});

test('assigning the default removes the override', () => {
  expect(assignShortcut({ reload: 'F5' }, 'android', 'reload', 'Ctrl+KeyR').value).toEqual({});
});

test('a reset is refused while another action has the default', () => {
  const overrides = { reload: 'F5', library: 'Ctrl+KeyR' };

  const result = assignShortcut(overrides, 'android', 'reload', 'Ctrl+KeyR');

  expect(result.error).toEqual({ reason: 'conflict', action: 'library' });
});

test.each(['Meta+KeyK', 'KeyK', 'Shift+Ctrl+KeyK', 'Ctrl+Enter'])('Android ignores the synced override %s', combo => {
  expect(resolveShortcuts({ reload: combo }, 'android')).toEqual(DEFAULT_SHORTCUTS.android);
});

test('a synced override takes its combo from the action whose default it is', () => {
  const shortcuts = resolveShortcuts({ reload: 'Ctrl+KeyT' }, 'android');

  expect([shortcuts.reload, shortcuts.newTab]).toEqual(['Ctrl+KeyT', undefined]);
});
