import { resolveAddress } from './address';

test.each([
  [' example.com/a?b=1 ', 'https://example.com/a?b=1'],
  ['http://example.com', 'http://example.com'],
  ['localhost:3000', 'http://localhost:3000'],
  ['192.168.1.1', 'http://192.168.1.1'],
])('"%s" opens %s', (input, url) => {
  expect(resolveAddress(input, 'google')).toEqual({ kind: 'page', url });
});

test.each(['trains', 'node.js tutorial', '3.14', 'me@example.com', 'c++ & c#=100%?', 'قطار ليلي', 'file:///notes.txt'])(
  '"%s" reaches the search engine as text',
  input => {
    const { kind, url } = resolveAddress(input, 'google');

    expect(kind).toBe('search');
    expect([...new URL(url).searchParams]).toEqual([['q', input]]);
  },
);

test('a lone surrogate in a query is replaced', () => {
  expect(resolveAddress('a \uD83D', 'bing').url).toBe('https://www.bing.com/search?q=a%20%EF%BF%BD');
});

test('a malformed web address is not sent to the search engine', () => {
  expect(resolveAddress('https://intranet:99999/?token=1', 'google').kind).toBe('page');
});

test('blank input has no destination', () => {
  expect(resolveAddress('  ', 'google')).toBeUndefined();
});
