// With the `u` flag a surrogate pair is one code point, so this range matches only unpaired halves.
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;

/** Replaces each lone surrogate, which UTF-8 storage and Firestore cannot hold, with U+FFFD. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(LONE_SURROGATES, '\uFFFD');
}

/** Returns at most `maxLength` UTF-16 code units of `text`, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  const splitsPair = (text.codePointAt(maxLength - 1) ?? 0) > 0xffff;
  return text.slice(0, splitsPair ? maxLength - 1 : maxLength);
}
