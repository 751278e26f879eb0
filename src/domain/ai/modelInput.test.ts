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
])('removes %s, which the consent sheet could not show', (_kind, characters) => {
  expect(prepareModelInput(`Night${characters} trains`).text).toBe('Night trains');
});

test('keeps line breaks, tabs and the joiners of emoji and Persian', () => {
  const text = 'Fare\t€29\n👩‍✈️ می‌رود';

  expect(prepareModelInput(text).text).toBe(text);
});
