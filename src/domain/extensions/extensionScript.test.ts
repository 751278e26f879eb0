import { URL } from 'node:url';
import { createContext, runInContext } from 'node:vm';
import { createExtensionPackage } from '../../../tests/support/extensionArchives';
import { buildExtensionScript } from './extensionScript';

// Styles, run_at and Content Security Policies need a browser: see tests/e2e/extensions.spec.ts.

function createExtension(overrides, isEnabled = true) {
  return { ...createExtensionPackage(overrides), isEnabled };
}

function createWindow(url = 'https://example.com/') {
  const window = createContext({
    location: new URL(url),
    document: { readyState: 'complete' },
    console: { error: jest.fn() },
    setTimeout: callback => callback(),
  });
  return Object.assign(window, { window });
}

function injectExtensions(extensions, window = createWindow()) {
  runInContext(buildExtensionScript(extensions), window);
  return window;
}

test.each([
  ['<all_urls>', 'http://any.example:8080/a?b', true],
  ['*://*.example.com/*', 'https://example.com/', true],
  ['*://*.example.com/*', 'http://a.b.example.com./page', true],
  ['*://*.example.com/*', 'https://notexample.com/', false],
  ['*://*.example.com/*', 'https://example.com.other.org/', false],
  ['*://*.example.com/*', 'https://other.org/a.example.com:443/', false],
  ['https://example.com/*', 'https://example.com@other.org/', false],
  ['https://example.com/*', 'https://www.example.com/', false],
  ['https://example.com/*', 'http://example.com/', false],
  ['https://example.com/*', 'https://example.com:8443/', true],
  ['https://example.com:443/*', 'https://example.com/', true],
  ['http://localhost:3000/*', 'http://localhost:4000/', false],
  ['http://[::1]/*', 'http://[::1]:3000/', true],
  ['https://bücher.example/*', 'https://bücher.example/', true],
  ['https://example.com/docs', 'https://example.com/docs#part', true],
  ['https://example.com/docs', 'https://example.com/docs/more', false],
  ['https://example.com/watch?v=*', 'https://example.com/watch?v=1', true],
  ['https://example.com/|*', 'https://other.org/', false],
])('the pattern %s on %s runs the script: %s', (pattern, url, isExpectedToRun) => {
  const extension = createExtension({ contentScript: { matches: [pattern] } });

  expect('hasRun' in injectExtensions([extension], createWindow(url))).toBe(isExpectedToRun);
});

test.each([
  [{ exclude_matches: ['*://*/news/*'] }, false],
  [{ exclude_matches: ['*://*/admin/*'] }, true],
  [{ include_globs: ['*/ne??/*'] }, true],
  [{ include_globs: ['*/admin/*'] }, false],
  [{ exclude_globs: ['*today'] }, false],
])('%j on /news/today runs the script: %s', (contentScript, isExpectedToRun) => {
  const window = injectExtensions([createExtension({ contentScript })], createWindow('https://example.com/news/today'));

  expect('hasRun' in window).toBe(isExpectedToRun);
});

test('an extension that is switched off adds nothing to the page', () => {
  expect(buildExtensionScript([createExtension({}, false)])).toBe('');
});

test('an exception in one extension does not stop the next', () => {
  const failing = createExtension({ files: { 'content.js': 'throw new Error("failure") // no line break' } });

  expect(injectExtensions([failing, createExtension()]).hasRun).toBe(true);
});

test('the files of a content script share variables that the page does not see', () => {
  const files = { 'first.js': 'var greeting = "hello"', 'second.js': '(window.result = greeting)' };

  const window = injectExtensions([createExtension({ contentScript: { js: Object.keys(files) }, files })]);

  expect([window.result, window.greeting]).toEqual(['hello', undefined]);
});

test('a second injection into a document runs nothing again', () => {
  const extension = createExtension({ files: { 'content.js': 'window.runCount = (window.runCount ?? 0) + 1' } });
  const window = injectExtensions([extension]);

  injectExtensions([extension], window);

  expect(window.runCount).toBe(1);
});
