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
  ['a sequence of joiners', '\u200C\u200D\u200C'],
  ['a sequence of variation selectors', '\uFE0F\uFE01\u{E0158}'],
])('removes %s, which the consent sheet could not show', (_kind, characters) => {
  expect(prepareModelInput(`Night${characters} trains`).text).toBe('Night trains');
});

test('collapses blank lines, which could push text out of view', () => {
  expect(prepareModelInput(`Night${' \n'.repeat(500)}trains`).text).toBe('Night \n\ntrains');
});

test('keeps line breaks, tabs and the joiners of emoji and Persian', () => {
  const text = 'Fare\t€29\n👩‍✈️ می‌رود';

  expect(prepareModelInput(text).text).toBe(text);
});
