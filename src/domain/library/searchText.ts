/** Letters that Unicode does not decompose, and the spelling that people type for them. */
const LETTER_REPLACEMENTS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '\u0671': '\u0627', // Alef wasla to alef.
  '\u0649': '\u064A', // Alef maksura to yeh.
  '\u0629': '\u0647', // Teh marbuta to heh.
};

/** Latin, Greek and Cyrillic accents, Arabic diacritics and tatweel, and the emoji variation selector. */
const IGNORED_MARKS = '\u0300-\u036F\u0610-\u061A\u0640\u064B-\u065F\u0670\u06D6-\u06ED\uFE0F';

const NON_ASCII_CHARACTER = /[\u0080-\uFFFF]/;
const REPLACED_CHARACTERS = new RegExp(`[${IGNORED_MARKS}${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Returns `text` without the differences that search ignores: case, accents, diacritics and character width. */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(REPLACED_CHARACTERS, character => LETTER_REPLACEMENTS[character] ?? '');
}

/** Returns the normalized words of `query`. Only white space separates words, so `c++` is one. */
export function splitQuery(query: string): string[] {
  return normalizeSearchText(query)
    .split(/\s+/)
    .filter(word => word !== '');
}

export function containsAllWords(normalizedText: string, words: readonly string[]): boolean {
  return words.every(word => normalizedText.includes(word));
}

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Returns the sorted, disjoint ranges of the original `text` that match one of the normalized `words`. */
export function findMatchRanges(text: string, words: readonly string[]): TextRange[] {
  const characters = Array.from(text);
  const normalizedCharacters = characters.map(normalizeSearchText);
  const normalizedText = normalizedCharacters.join('');
  const isMatched = new Array<boolean>(normalizedText.length).fill(false);
  for (const word of words) {
    for (let index = normalizedText.indexOf(word); index >= 0; index = normalizedText.indexOf(word, index + 1)) {
      isMatched.fill(true, index, index + word.length);
    }
  }

  const ranges: TextRange[] = [];
  let offset = 0;
  let normalizedOffset = 0;
  characters.forEach((character, index) => {
    const { length } = normalizedCharacters[index];
    const isMatch = isMatched.slice(normalizedOffset, normalizedOffset + length).includes(true);
    const lastRange = ranges.at(-1);
    // An ignored mark has length 0, and stays with the letter before it.
    if (lastRange?.end === offset && (isMatch || length === 0)) {
      lastRange.end += character.length;
    } else if (isMatch) {
      ranges.push({ start: offset, end: offset + character.length });
    }
    offset += character.length;
    normalizedOffset += length;
  });
  return ranges;
}
