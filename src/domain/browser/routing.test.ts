import { parseWebUrl } from '../url';
import { findRoutingRule } from './routing';

test.each([
  ['example.com', 'https://example.com/path', true],
  ['example.com', 'https://EXAMPLE.com.:8443/', true],
  ['example.com', 'https://news.example.com/', false],
  ['*.example.com', 'https://example.com/', true],
  ['*.example.com', 'https://a.b.example.com/', true],
  ['*.example.com', 'https://notexample.com/', false],
  ['*.example.com', 'https://example.com.evil.test/', false],
  ['*.example.com', 'https://evil.test/?x=@a.example.com', false],
  ['*.example.com', 'https://a.example.com@evil.test/', false],
  ['mail.*.example.*', 'https://mail.eu.example.org/', true],
  ['ab*ba', 'https://aba/', false],
  ['*', 'http://192.168.0.1/', true],
  [`${'*a'.repeat(40)}*b`, `https://${'a'.repeat(60)}.test/`, false],
])('pattern %s against %s matches: %s', (pattern, url, isMatch) => {
  expect(findRoutingRule([{ pattern }], parseWebUrl(url)) !== undefined).toBe(isMatch);
});

test('the first matching rule wins', () => {
  const rules = [{ pattern: 'other.test' }, { pattern: 'docs.example.com' }, { pattern: '*.example.com' }];

  expect(findRoutingRule(rules, parseWebUrl('https://docs.example.com/'))).toBe(rules[1]);
});
