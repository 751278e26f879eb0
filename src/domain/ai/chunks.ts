/** Where a chunk may end, best first: after a line, a sentence or a word. Each pattern matches up to the last one. */
const BOUNDARY_PATTERNS = [/^[^]*\n/, /^[^]*(?:[.!?؟।]\s|[。！？])/, /^[^]*\s/];
const ASCII_WORD_CHARACTER = /[A-Za-z ]/;

/** Errs high: English averages about four characters a token, and an emoji can take a token for each UTF-8 byte. */
function estimateCharacterTokens(character: string): number {
  if (ASCII_WORD_CHARACTER.test(character)) {
    return 1 / 3;
  }
  return character.length === 1 ? 1 : 4;
}

/** Returns the longest prefix of `text` that is estimated at `maxTokens` or less. */
function takeTokens(text: string, maxTokens: number): string {
  let tokenCount = 0;
  let length = 0;
  for (const character of text) {
    tokenCount += estimateCharacterTokens(character);
    if (tokenCount > maxTokens) {
      break;
    }
    length += character.length;
  }
  return text.slice(0, length);
}

/** Shortens `text` to its best boundary, unless that would drop more than half of it. */
function trimToBoundary(text: string): string {
  const candidates = BOUNDARY_PATTERNS.map(pattern => pattern.exec(text)?.[0] ?? '');
  return candidates.find(candidate => candidate.length > text.length / 2) ?? text;
}

/** Splits `text` into chunks of at most `maxTokens` (4 or more) estimated tokens. Joined, they equal `text`. */
export function splitIntoChunks(text: string, maxTokens: number): string[] {
  const chunks: string[] = [];
  let remainder = text;
  while (remainder !== '') {
    const prefix = takeTokens(remainder, maxTokens);
    const chunk = prefix === remainder ? prefix : trimToBoundary(prefix);
    chunks.push(chunk);
    remainder = remainder.slice(chunk.length);
  }
  return chunks;
}
