import { prepareModelInput } from './modelInput';

test.each([
  [20_000, false],
  [20_001, true],
])('a text of %i characters has isTruncated %s', (length, isTruncated) => {
  expect(prepareModelInput('a'.repeat(length))).toEqual({ text: 'a'.repeat(20_000), isTruncated });
});

test.each([
  ['control characters', '\0\x1B'],
  ['directional overrides', '\u202E'],
  ['tag characters', '\u{E0068}\u{E0069}'],
  ['zero-width characters', '\u200B\u2060\uFEFF'],
  ['a sequence of variation selectors', '\uFE00\uFE01\u{E0158}'],
])('removes %s, which the consent sheet could not show', (_kind, characters) => {
  expect(prepareModelInput(`Night${characters} trains`).text).toBe('Night trains');
});

test('collapses blank lines, which could push text out of view', () => {
  expect(prepareModelInput(`Night${' \n'.repeat(500)}trains`).text).toBe('Night \n\ntrains');
});

test.each([
  ['tabs and line breaks', 'Fare\t€29\nBerth'],
  ['the ZWNJ of Persian', 'می\u200Cرود'],
  ['the ZWJ of Devanagari', 'क्\u200Dष'],
  ['the variation selector and ZWJ of an emoji', '❤\uFE0F\u200D🔥'],
])('keeps %s', (_kind, text) => {
  expect(prepareModelInput(text).text).toBe(text);
});

test.each([
  ['further joiners', '\u200C\u200C\u200D'],
  ['a directional mark', '\u200F\u200C'],
])('keeps only the ZWNJ of a sequence with %s', (_kind, sequence) => {
  expect(prepareModelInput(`می${sequence}رود`).text).toBe('می\u200Cرود');
});
