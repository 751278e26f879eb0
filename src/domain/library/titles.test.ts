import { cleanTitle } from './titles';

test('white space is trimmed and collapsed', () => {
  expect(cleanTitle('  Night\ttrains \r\n in\nEurope ')).toBe('Night trains in Europe');
});

test('a title is cut at 4,096 code units', () => {
  expect(cleanTitle('a'.repeat(5_000))).toHaveLength(4_096);
});

test('the cut does not split a surrogate pair', () => {
  expect(cleanTitle(`${'a'.repeat(4_095)}🚀`)).toBe('a'.repeat(4_095));
});

test('a lone surrogate becomes the replacement character', () => {
  expect(cleanTitle('🚀 \ud83d a\ude80')).toBe('🚀 \ufffd a\ufffd');
});
