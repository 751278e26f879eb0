/** In the order in which a combo lists them. `Meta` is the Command key on an Apple keyboard. */
export const MODIFIERS = ['Ctrl', 'Alt', 'Shift', 'Meta'] as const;

export type Modifier = (typeof MODIFIERS)[number];

export const FUNCTION_KEYS = Array.from({ length: 12 }, (_, index) => `F${index + 1}`);

/** The character of each punctuation key on a US layout. */
const PUNCTUATION_BY_KEY: Partial<Record<string, string>> = {
  Comma: ',',
  Period: '.',
  Slash: '/',
  Minus: '-',
  Equal: '=',
  BracketLeft: '[',
  BracketRight: ']',
};

/**
 * The keys that a shortcut can use, by their W3C `KeyboardEvent.code` names. A name does not depend on the character
 * that the key types, so a shortcut also works with an Arabic layout.
 */
export const KEYS: readonly string[] = [
  ...Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ', letter => `Key${letter}`),
  ...Array.from('1234567890', digit => `Digit${digit}`),
  ...Object.keys(PUNCTUATION_BY_KEY),
  ...['Tab', 'PageUp', 'PageDown', 'ArrowLeft', 'ArrowRight', 'ArrowUp', 'ArrowDown'],
  ...FUNCTION_KEYS,
];

/** These press the focused control. They can be bound, but no shortcut can use them. */
export const ACTIVATION_KEYS = ['Enter', 'NumpadEnter', 'Space'];

interface KeyCombo {
  readonly modifiers: readonly Modifier[];
  readonly key: string;
}

/** Returns the character of a letter, digit or punctuation key, and any other `key` unchanged. */
export function getKeySymbol(key: string): string {
  return PUNCTUATION_BY_KEY[key] ?? key.replace(/^(?:Key|Digit)/, '');
}

/** Returns the canonical string of a combo, such as `Ctrl+Shift+KeyT`. Combos are stored and compared in this form. */
export function formatCombo({ modifiers, key }: KeyCombo): string {
  return [...MODIFIERS.filter(modifier => modifiers.includes(modifier)), key].join('+');
}

/** Reverses `formatCombo`. */
export function splitCombo(combo: string): KeyCombo {
  const names = combo.split('+');
  return { modifiers: MODIFIERS.filter(modifier => names.includes(modifier)), key: names[names.length - 1] };
}

/** Returns `undefined` unless `text` is the canonical string of a combo whose key is in `KEYS`. */
export function parseCombo(text: string): KeyCombo | undefined {
  const combo = splitCombo(text);
  return KEYS.includes(combo.key) && formatCombo(combo) === text ? combo : undefined;
}

/** Returns each key of `KEYS` with every subset of `MODIFIERS`. */
export function listAllCombos(): string[] {
  let prefixes = [''];
  for (const modifier of MODIFIERS) {
    prefixes = prefixes.flatMap(prefix => [prefix, `${prefix}${modifier}+`]);
  }
  return prefixes.flatMap(prefix => KEYS.map(key => prefix + key));
}
