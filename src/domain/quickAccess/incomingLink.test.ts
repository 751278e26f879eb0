import { parseIncomingLink, TOGGLE_URL } from './incomingLink';

test.each([TOGGLE_URL, 'peekmark://toggle/', 'PEEKMARK://Toggle?source=launcher'])('%s is the toggle', text => {
  expect(parseIncomingLink(text)).toEqual({ kind: 'toggle' });
});

test.each([
  ['a web URL', 'https://a.example/?q=1#top', 'https://a.example/?q=1#top'],
  ['a web URL that ends in punctuation', 'https://a.example/Jr.', 'https://a.example/Jr.'],
  ['a bare host', ' a.example/news\n', 'https://a.example/news'],
  ['an open URL', 'peekmark://open?url=https%3A%2F%2Fa.example%2F%3Fq%3Dx%2526y', 'https://a.example/?q=x%26y'],
  [
    'an open URL with other parameters',
    'peekmark://open/?curl=1&url=https://a.example/c++&x=2',
    'https://a.example/c++',
  ],
  ['a title and a URL', 'Night trains\nhttps://a.example/trains', 'https://a.example/trains'],
  ['a sentence with two URLs', 'Read https://a.example/one, then https://a.example/two.', 'https://a.example/one'],
  ['a URL in parentheses', 'The plan (https://a.example/plan).', 'https://a.example/plan'],
  ['a URL with parentheses', 'See https://a.example/Mercury_(planet)!', 'https://a.example/Mercury_(planet)'],
  ['a quoted URL', 'Open “https://a.example/” now', 'https://a.example/'],
  ['an Arabic sentence', 'هل قرأت https://a.example/مقال؟', 'https://a.example/مقال'],
  ['a URL between bidirectional isolates', 'اقرأ \u2066https://a.example/x\u2069', 'https://a.example/x'],
])('finds the URL in %s', (_, text, url) => {
  expect(parseIncomingLink(text)).toEqual({ kind: 'open', url });
});

test.each([
  ['empty text', ''],
  ['plain text', 'Buy oat milk'],
  ['another scheme', 'file:///notes.txt'],
  ['an open URL without a value', 'peekmark://open?url='],
  ['an open URL with malformed encoding', 'peekmark://open?url=https%3A%2F%2Fa.example%2'],
  ['an unknown command', 'peekmark://toggled?url=https://a.example/'],
])('finds no URL in %s', (_, text) => {
  expect(parseIncomingLink(text)).toEqual({ kind: 'noUrl' });
});
