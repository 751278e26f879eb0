import fc from 'fast-check';
import { MAX_URL_LENGTH } from './library/limits';
import { completeWebAddress, getDisplayHost, getDuplicateKey, parseWebUrl } from './url';

describe('parseWebUrl', () => {
  test('reads the host of a URL whose query contains an e-mail address', () => {
    expect(parseWebUrl('https://a.example:8443/?x=me@b.example')).toEqual({
      href: 'https://a.example:8443/?x=me@b.example',
      hostname: 'a.example',
      host: 'a.example:8443',
      isSecure: true,
    });
  });

  test.each(['example.com', '/path', 'ftp://example.com', 'https://', 'https://exa mple.com'])('rejects %s', text => {
    expect(parseWebUrl(text)).toBeUndefined();
  });

  test('rejects a host that is far longer than DNS allows', () => {
    expect(parseWebUrl(`https://${'東'.repeat(2_000)}.example/`)).toBeUndefined();
  });
});

describe('completeWebAddress', () => {
  test.each([
    ['  example.com ', 'https://example.com'],
    ['example.com:8443/Path?q=1', 'https://example.com:8443/Path?q=1'],
    ['//example.com/a', 'https://example.com/a'],
    ['medium.com/@author', 'https://medium.com/@author'],
    ['bücher.example', 'https://bücher.example'],
    ['localhost:3000/x', 'http://localhost:3000/x'],
    ['nas:5000', 'http://nas:5000'],
    ['192.168.1.1', 'http://192.168.1.1'],
    ['[::1]:8080', 'http://[::1]:8080'],
    ['HTTP://Example.com:80', 'HTTP://Example.com:80'],
  ])('completes %j as %s', (input, expectedUrl) => {
    expect(completeWebAddress(input)).toEqual({ ok: true, value: expectedUrl });
  });

  test.each([
    [' ', 'emptyUrl'],
    ['recipes', 'invalidUrl'],
    ['2027', 'invalidUrl'],
    ['3.14', 'invalidUrl'],
    ['two words.com', 'invalidUrl'],
    ['me@example.com', 'invalidUrl'],
    ['/docs/index.html', 'invalidUrl'],
    ['https://', 'invalidUrl'],
    ['https://example.com/\ud800', 'invalidUrl'],
    ['ht\ttps://example.com', 'invalidUrl'],
    ['data:text/html,hello', 'unsupportedScheme'],
    ['tel:112', 'unsupportedScheme'],
    ['ftp://example.com', 'unsupportedScheme'],
  ])('rejects %j with %s', (input, expectedError) => {
    expect(completeWebAddress(input)).toEqual({ ok: false, error: expectedError });
  });

  test('counts the added scheme toward the length limit', () => {
    const input = 'example.com/'.padEnd(MAX_URL_LENGTH, 'a');

    expect(completeWebAddress(input)).toEqual({ ok: false, error: 'urlTooLong' });
  });
});

describe('getDuplicateKey', () => {
  const getKey = text => getDuplicateKey(text).value;

  test.each([
    ['HTTPS://EXAMPLE.com/a', 'https://example.com/a'],
    ['https://example.com:443/a', 'https://example.com/a'],
    ['https://example.com', 'https://example.com/'],
    ['https://example.com/a/?q=1#b', 'https://example.com/a?q=1#b'],
  ])('is equal for %s and %s', (first, second) => {
    expect(getKey(first)).toBe(getKey(second));
  });

  test.each([
    ['http://example.com/a', 'https://example.com/a'],
    ['https://example.com/A', 'https://example.com/a'],
    ['https://example.com/a?q=b/', 'https://example.com/a?q=b'],
    ['https://example.com/a#/b/', 'https://example.com/a#/b'],
    ['https://example.com:8443/', 'https://example.com/'],
  ])('differs for %s and %s', (first, second) => {
    expect(getKey(first)).not.toBe(getKey(second));
  });

  test('rejects a plain URL above the length limit', () => {
    expect(getDuplicateKey(`https://example.com/${'a'.repeat(MAX_URL_LENGTH)}`).error).toBe('urlTooLong');
  });

  test('equals the fully parsed URL without its trailing slash', () => {
    const hostLabel = fc.constantFrom('a', 'example', 'A', '1', '0x7f', '-', 'ab--c', 'xn--a', '', 'a:80', 'a:99999');
    const origins = fc
      .array(hostLabel, { maxLength: 2 })
      .chain(labels =>
        fc.constantFrom(`http://${labels.join('.')}`, `https://${labels.join('.')}.example`, 'HTTP://a.example'),
      );
    const tails = fc.string({
      unit: fc.constantFrom(...'aZ0_~/.?=&#+,%:;@!$()*-', '/', '..', '%2e', '%2E', ' ', "'", 'é'),
    });
    const property = fc.property(origins, tails, (origin, tail) => {
      const address = `${origin}/${tail}`;

      expect(getKey(address)).toBe(parseWebUrl(address)?.href.replace(/^([^?#]*)\/(?=[?#]|$)/, '$1'));
    });

    fc.assert(property, { seed: 1, numRuns: 2_000 });
  });
});

describe('getDisplayHost', () => {
  test.each([
    ['https://WWW.Example.com/a', 'example.com'],
    ['http://localhost:3000/', 'localhost:3000'],
    ['place:sort=8', ''],
  ])('shows %s as %j', (url, expectedHost) => {
    expect(getDisplayHost(url)).toBe(expectedHost);
  });
});
