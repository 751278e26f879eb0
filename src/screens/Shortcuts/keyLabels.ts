import { getKeySymbol } from '../../domain/shortcuts/keyCombo';
import type { ShortcutPlatform } from '../../domain/shortcuts/shortcuts';
import { getShortcutPlatform } from '../../redux/shortcuts/shortcutSelectors';

const SHARED_LABELS = {
  PageUp: 'PgUp',
  PageDown: 'PgDn',
  ArrowLeft: '←',
  ArrowRight: '→',
  ArrowUp: '↑',
  ArrowDown: '↓',
};

const KEY_LABELS: Record<ShortcutPlatform, Partial<Record<string, string>>> = {
  android: SHARED_LABELS,
  ios: { ...SHARED_LABELS, Ctrl: '⌃', Alt: '⌥', Shift: '⇧', Meta: '⌘' },
};

/** Returns what is printed on the key or modifier `name`. */
export function getKeyLabel(name: string): string {
  return KEY_LABELS[getShortcutPlatform()][name] ?? getKeySymbol(name);
}

export function listKeyLabels(combo: string): string[] {
  return combo.split('+').map(getKeyLabel);
}
