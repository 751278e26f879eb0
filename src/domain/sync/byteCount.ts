const PRINTABLE_ASCII = /[ -~]+/g;

/** Returns an upper bound of the UTF-8 size of `text`. A UTF-16 code unit takes at most 3 bytes. */
export function estimateByteCount(text: string): number {
  return text.length + 2 * text.replace(PRINTABLE_ASCII, '').length;
}
