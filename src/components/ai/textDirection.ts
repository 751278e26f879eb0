const RIGHT_TO_LEFT_CHARACTERS = /[\u0590-\u08FF]/g;
/** Leaves room for the spaces, numbers and Latin names in a right-to-left sentence. */
const MIN_RIGHT_TO_LEFT_RATIO = 0.25;

/** Judges by the share of Arabic or Hebrew letters, since the first word is often a name in another script. */
export function detectTextDirection(text: string): 'ltr' | 'rtl' {
  const rightToLeftCount = text.match(RIGHT_TO_LEFT_CHARACTERS)?.length ?? 0;
  return rightToLeftCount > text.length * MIN_RIGHT_TO_LEFT_RATIO ? 'rtl' : 'ltr';
}
