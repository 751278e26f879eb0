export const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Right-to-left scripts, and the control characters that change direction. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u200F\u202A-\u202E\u2066-\u2069]/;
const ISOLATE_CONTROLS_PATTERN = /[\u2066-\u2069]/g;

/** Removes the terminators that `text` did not open and appends the missing ones, so it cannot leave an isolate. */
function balanceIsolates(text: string): string {
  let depth = 0;
  const withoutStrayTerminators = text.replace(ISOLATE_CONTROLS_PATTERN, control => {
    if (control === POP_DIRECTIONAL_ISOLATE && depth === 0) {
      return '';
    }
    depth += control === POP_DIRECTIONAL_ISOLATE ? -1 : 1;
    return control;
  });
  return withoutStrayTerminators + POP_DIRECTIONAL_ISOLATE.repeat(depth);
}

/**
 * Wraps `text` so that it cannot reorder a surrounding sentence written in `direction`.
 * Left-to-right text in a left-to-right sentence is returned unchanged.
 */
export function isolateInDirection(text: string, direction: 'ltr' | 'rtl', initiator = FIRST_STRONG_ISOLATE): string {
  if (direction === 'ltr' && !RIGHT_TO_LEFT_PATTERN.test(text)) {
    return text;
  }
  return initiator + balanceIsolates(text) + POP_DIRECTIONAL_ISOLATE;
}
