import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import { createArchive, createExtensionFiles, createZip } from '../../../tests/support/extensionArchives';
import { listSites, MAX_CODE_BYTE_COUNT } from './extension';
import { readExtensionPackage } from './readExtensionPackage';

const FILES = createExtensionFiles();
const LOCALIZED = {
  manifest: { name: '__MSG_appName__', default_locale: 'de' },
  files: {
    '_locales/de/messages.json': '{ "APPNAME": { "message": "Textmarker" } }',
    '_locales/ar/messages.json': '{ "appName": { "message": "قلم التمييز" } }',
  },
};

function readArchive(overrides, language = 'en') {
  return readExtensionPackage(createArchive(overrides), language);
}

function prefixPaths(prefix, files = FILES) {
  return Object.fromEntries(Object.entries(files).map(([path, text]) => [prefix + path, text]));
}

function createCrx(version, headerLengths) {
  const numbers = Buffer.from(Uint32Array.of(version, ...headerLengths).buffer);
  const headers = headerLengths.map(length => Buffer.alloc(length, 'PK\x03\x04'));
  return Buffer.concat([Buffer.from('Cr24'), numbers, ...headers, createArchive()]);
}

describe('archives', () => {
  test.each([
    ['a ZIP or XPI file', createArchive()],
    ['manifest version 2', createArchive({ manifest: { manifest_version: 2 } })],
    ['a CRX2 file', createCrx(2, [162, 128])],
    ['a CRX3 file', createCrx(3, [581])],
    ['a top-level directory', createZip(prefixPaths('repository-main/src/'))],
    ['Windows path separators', createZip(prefixPaths('highlighter\\'))],
    ['a __MACOSX directory', createZip({ '__MACOSX/manifest.json': '\0\x05', ...prefixPaths('highlighter/') })],
    ['a second manifest further down', createZip({ 'demo/manifest.json': '{}', ...FILES })],
    ['a byte order mark', createZip({ ...FILES, 'manifest.json': `\uFEFF${FILES['manifest.json']}` })],
    ['comments in the manifest', createZip({ ...FILES, 'manifest.json': `// a\n/* b */${FILES['manifest.json']}` })],
    ['paths that start with / or ./', createArchive({ contentScript: { js: ['/content.js', './content.js'] } })],
    ['host permissions', createArchive({ manifest: { permissions: ['activeTab', '<all_urls>', '*://a.com/*'] } })],
    ['a large image', createArchive({ files: { 'icon.png': new Uint8Array(2 * MAX_CODE_BYTE_COUNT) } })],
    ['exactly 512 KB of code', createArchive({ files: { 'content.js': ' '.repeat(MAX_CODE_BYTE_COUNT) } })],
  ])('accepts %s', (_name, bytes) => {
    expect(readExtensionPackage(bytes, 'en')).toMatchObject({ value: { name: 'Highlighter', version: '1.0' } });
  });

  test.each([
    ['an empty file', new Uint8Array()],
    ['a web page', Buffer.from('<!doctype html><title>Download failed</title>')],
    ['a truncated archive', createArchive().subarray(0, 100)],
    ['a truncated CRX header', Buffer.from('Cr24\x03')],
    ['an archive without a manifest', createZip({ 'notes.txt': 'text' })],
  ])('does not recognize %s', (_name, bytes) => {
    expect(readExtensionPackage(bytes, 'en').error).toEqual({ reason: 'notAnExtension' });
  });

  test('a corrupted archive never throws', () => {
    const archive = createArchive();
    const property = fc.property(fc.nat(archive.length - 1), fc.nat(255), (offset, byte) => {
      const corrupted = archive.map((original, index) => (index === offset ? byte : original));

      expect(() => readExtensionPackage(corrupted, 'en')).not.toThrow();
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test('a file inflates to no more than its declared size', () => {
    const archive = Buffer.from(createArchive({ files: { 'content.js': ' '.repeat(4 * MAX_CODE_BYTE_COUNT) } }));
    const declaredSizeOffset = archive.lastIndexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(10, declaredSizeOffset);

    const [script] = readExtensionPackage(archive, 'en').value.contentScripts;

    expect(script.js).toBe(`;${' '.repeat(10)}\n`);
  });
});

describe('refusals', () => {
  test.each([
    [{ background: { service_worker: 'worker.js' } }, true, []],
    [{ background: { scripts: ['worker.js'] }, permissions: ['tabs'] }, true, ['tabs']],
    [{ permissions: ['storage', 'https://example.com/*', 'webRequest'] }, false, ['storage', 'webRequest']],
  ])('names what a manifest with %j needs', (manifest, needsBackground, apiNames) => {
    expect(readArchive({ manifest }).error).toEqual({ reason: 'incompatible', needsBackground, apiNames });
  });

  test.each([
    ['chrome.runtime.getURL("a"); chrome.runtime.id', ['runtime']],
    ['window.browser?.storage.local.get(); chrome.i18n', ['storage', 'i18n']],
    ['// chrome.storage\n"chrome.runtime"', undefined],
    ['browser.version; detected.browser.runtime', undefined],
  ])('the script %j needs the APIs %j', (source, expectedApiNames) => {
    expect(readArchive({ files: { 'content.js': source } }).error?.apiNames).toEqual(expectedApiNames);
  });

  test.each([
    'if (',
    '}], [{}, function () {',
    '/* open',
    'const text = `open',
    'import "a.js"',
    'return',
    'let shared',
  ])('names the file of the syntax error in %j', source => {
    const files = { 'first.js': 'let shared', 'second.js': source };

    const result = readArchive({ contentScript: { js: ['first.js', 'second.js'] }, files });

    expect(result.error).toEqual({ reason: 'syntaxError', path: 'second.js' });
  });

  test.each([
    [{ manifest: { manifest_version: 1 } }, { reason: 'invalidManifest', path: 'manifest_version' }],
    [{ contentScript: { run_at: 'never' } }, { reason: 'invalidManifest', path: 'content_scripts.0.run_at' }],
    [{ manifest: { content_scripts: [] } }, { reason: 'noContentScripts' }],
    [{ contentScript: { matches: ['file:///*'] } }, { reason: 'noContentScripts' }],
    [{ contentScript: { css: ['absent.css'] } }, { reason: 'missingFile', path: 'absent.css' }],
    [{ files: { 'manifest.json': '{' } }, { reason: 'invalidFile', path: 'manifest.json' }],
    [{ files: { 'content.js': Uint8Array.of(0xff) } }, { reason: 'invalidFile', path: 'content.js' }],
  ])('refuses %j with %j', (overrides, expectedRefusal) => {
    expect(readArchive(overrides).error).toEqual(expectedRefusal);
  });

  test.each(['example.com', 'https://example.com', 'https://example.*/*', 'https://a.com@b.com/*'])(
    'refuses the match pattern %s',
    pattern => {
      expect(readArchive({ contentScript: { matches: [pattern] } }).error.reason).toBe('invalidManifest');
    },
  );

  test('refuses scripts and styles over 512 KB together without reading them', () => {
    const undecodableBytes = new Uint8Array(MAX_CODE_BYTE_COUNT / 2 + 1).fill(0xff);
    const files = { 'content.js': undecodableBytes, 'style.css': undecodableBytes };

    expect(readArchive({ contentScript: { css: ['style.css'] }, files }).error).toEqual({ reason: 'codeTooLarge' });
  });

  test('refuses code whose JSON would not fit a sync document', () => {
    const files = { 'content.js': `/*${'\x01'.repeat(200_000)}*/` };

    expect(readArchive({ files }).error).toEqual({ reason: 'codeTooLarge' });
  });
});

describe('metadata', () => {
  test.each([
    ['ar', 'قلم التمييز'],
    ['en', 'Textmarker'],
  ])('in language %s, a localized name is %s', (language, expectedName) => {
    expect(readArchive(LOCALIZED, language).value.name).toBe(expectedName);
  });

  test('the id does not depend on the language', () => {
    expect(readArchive(LOCALIZED, 'ar').value.id).toBe(readArchive(LOCALIZED, 'en').value.id);
  });

  test('a declared add-on id identifies a renamed extension', () => {
    const manifest = { browser_specific_settings: { gecko: { id: 'highlighter@example.com' } } };

    const renamed = readArchive({ manifest: { ...manifest, name: 'Marker' } }).value;

    expect(renamed.id).toBe(readArchive({ manifest }).value.id);
  });

  test('lists each site once, with its widest access', () => {
    const matches = ['*://*.example.com/a', 'https://Example.com/b', 'https://bücher.example/*'];

    expect(listSites(readArchive({ contentScript: { matches } }).value)).toEqual([
      { hostname: 'example.com', includesSubdomains: true },
      { hostname: 'xn--bcher-kva.example', includesSubdomains: false },
    ]);
  });

  test.each(['<all_urls>', '*://*/*', 'https://*/login'])('%s counts as all sites', pattern => {
    expect(listSites(readArchive({ contentScript: { matches: ['https://a.com/*', pattern] } }).value)).toBe('allSites');
  });
});
