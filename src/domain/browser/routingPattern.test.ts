import fc from 'fast-check';
import { parseWebUrl } from '../url';
import { findRoutingRule } from './routing';
import { formatHostPattern, getPatternKind, includeSubdomains, parseHostPattern } from './routingPattern';

test.each([
  ['  Example.COM ', 'example.com'],
  ['mail. example. com', 'mail.example.com'],
  ['\u200Fexample.com\u200E', 'example.com'],
  ['example.com.', 'example.com'],
  ['example.com:8443', 'example.com'],
  ['HTTPS://Mail.Example.com/inbox?to=a@b.test,c#top', 'mail.example.com'],
  ['https://example.com/my file.pdf', 'example.com'],
  ['https://a.example.com@evil.test/', 'evil.test'],
  ['*://*.example.com/*', '*.example.com'],
  ['.example.com', '*.example.com'],
  ['*.Bücher.de', '*.xn--bcher-kva.de'],
  ['مثال.مصر', 'xn--mgbh0fb.xn--wgbh1c'],
  ['*.مثال.مصر', '*.xn--mgbh0fb.xn--wgbh1c'],
  ['*', '*'],
  ['*bank*', '*bank*'],
  ['localhost:3000', 'localhost'],
  ['http://nas:5000', 'nas'],
  ['192.168.1.1', '192.168.1.1'],
  ['192.168.*', '192.168.*'],
  ['[::1]:80', '[::1]'],
])('%j is stored as %s', (input, expectedPattern) => {
  expect(parseHostPattern(input)).toEqual({ ok: true, value: expectedPattern });
});

test.each([
  [' ', 'empty'],
  ['ftp://example.com', 'unsupportedScheme'],
  ['a.example b.example', 'severalHosts'],
  ['a.example,b.example', 'severalHosts'],
  ['https://a.example/ https://b.example/', 'severalHosts'],
  ['youtube', 'missingTopLevelDomain'],
  ['bü*.de', 'wildcardInInternationalLabel'],
  ['me@example.com', 'invalidHost'],
  ['example..com', 'invalidHost'],
  ['https://', 'invalidHost'],
  ['(a|b).com', 'invalidHost'],
  ['192.168', 'invalidHost'],
])('%j is refused as %s', (input, expectedFailure) => {
  expect(parseHostPattern(input)).toEqual({ ok: false, error: expectedFailure });
});

test.each([254, 100_000])('a host of %i characters is refused', length => {
  expect(parseHostPattern('.com'.padStart(length, 'a'))).toEqual({ ok: false, error: 'invalidHost' });
});

test('an international pattern matches a link that is written in the same script', () => {
  const rule = { pattern: parseHostPattern('*.مثال.مصر').value };

  expect(findRoutingRule([rule], parseWebUrl('https://بريد.مثال.مصر/'))).toBe(rule);
});

test.each([
  ['*.xn--mgbh0fb.xn--wgbh1c', '*.مثال.مصر'],
  ['nas', 'http://nas'],
  ['xn--9.example', 'xn--9.example'],
])('%s is shown as %s', (pattern, expectedText) => {
  expect(formatHostPattern(pattern)).toBe(expectedText);
});

test('the text shown for a pattern parses to the same pattern', () => {
  const part = fc.constantFrom('*', '.', '.', 'a', 'B', 'ü', 'مصر', '1', 'xn--', 'http://', ':80', '/', ' ', '%41');

  fc.assert(
    fc.property(fc.array(part, { maxLength: 6 }), parts => {
      const result = parseHostPattern(parts.join(''));
      fc.pre(result.ok);
      expect(parseHostPattern(formatHostPattern(result.value))).toEqual(result);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['*', 'everyHost'],
  ['example.com', 'exactHost'],
  ['10.0.0.1', 'ipAddress'],
  ['*.example.com', 'withSubdomains'],
  ['*.example.*', 'wildcard'],
])('%s is of the kind %s', (pattern, expectedKind) => {
  expect(getPatternKind(pattern)).toBe(expectedKind);
});

test.each([
  ['example.com', '*.example.com'],
  ['www.example.com', '*.example.com'],
  ['www.com', '*.www.com'],
])('%s with its subdomains is %s', (pattern, expectedPattern) => {
  expect(includeSubdomains(pattern)).toBe(expectedPattern);
});
