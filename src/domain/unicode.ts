// Babel rewrites the `u` flag into a pattern that also consumes the character before a lone low surrogate.
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]?|[\uDC00-\uDFFF]/g;
const ANY_SURROGATE = /[\uD800-\uDFFF]/;

/** Replaces each lone surrogate, which UTF-8 storage and Firestore cannot hold, with U+FFFD. */
export function replaceLoneSurrogates(text: string): string {
  return ANY_SURROGATE.test(text) ? text.replace(SURROGATES, match => (match.length === 2 ? match : '\uFFFD')) : text;
}

/** Returns at most `maxLength` UTF-16 code units of `text`, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  const splitsPair = (text.codePointAt(maxLength - 1) ?? 0) > 0xffff;
  return text.slice(0, splitsPair ? maxLength - 1 : maxLength);
}

/** Truncates `text` to `maxLength`, and marks the cut with an ellipsis. */
export function shortenText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${truncateText(text, maxLength)}…` : text;
}
