import { strToU8, zipSync } from 'fflate';
import { readExtensionPackage } from '../../src/domain/extensions/readExtensionPackage';

/** Each value of `contentsByPath` is text or bytes. */
export function createZip(contentsByPath) {
  const entries = Object.entries(contentsByPath).map(([path, content]) => [
    path,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return zipSync(Object.fromEntries(entries));
}

/** Returns the files of an extension with one content script. Each argument overrides a part of it. */
export function createExtensionFiles({ manifest = {}, contentScript = {}, files = {} } = {}) {
  return {
    'manifest.json': JSON.stringify({
      manifest_version: 3,
      name: 'Highlighter',
      version: '1.0',
      content_scripts: [{ matches: ['https://example.com/*'], js: ['content.js'], ...contentScript }],
      ...manifest,
    }),
    'content.js': 'window.hasRun = true;',
    ...files,
  };
}

export function createArchive(overrides?) {
  return createZip(createExtensionFiles(overrides));
}

export function createExtensionPackage(overrides?) {
  return readExtensionPackage(createArchive(overrides), 'en').value;
}
