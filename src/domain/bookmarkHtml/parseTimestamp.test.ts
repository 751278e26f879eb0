import { parseTimestamp } from './parseTimestamp';

test.each([
  ['seconds', '1700000000', 1_700_000_000_000],
  ['fractional seconds', '1700000000.5', 1_700_000_000_500],
  ['milliseconds', '1700000000123', 1_700_000_000_123],
  ['microseconds', '1700000000123456', 1_700_000_000_123],
  ['an ISO 8601 date', '2023-11-14T22:13:20Z', 1_700_000_000_000],
])('converts %s to epoch milliseconds', (_name, text, expectedTimestamp) => {
  expect(parseTimestamp(text)).toBe(expectedTimestamp);
});

test.each(['', '0', '-5', 'yesterday', '2023-13-45', '9'.repeat(30)])('returns undefined for %j', text => {
  expect(parseTimestamp(text)).toBeUndefined();
});
