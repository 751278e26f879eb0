import { TextDecoder } from '@exodus/bytes/encoding.js';
import { strFromU8, unzipSync, type UnzipFileFilter, type UnzipFileInfo } from 'fflate';
import JSON5 from 'json5';
import { RefusalError } from './refusal';

export const MANIFEST_PATH = 'manifest.json';

const MAX_JSON_BYTE_COUNT = 256 * 1024;
const CRX_SIGNATURE = 'Cr24';
const CRX2_PREFIX_BYTE_COUNT = 16;
const CRX3_PREFIX_BYTE_COUNT = 12;

/** The files of an extension, by their path from the manifest's directory. Each method can throw `RefusalError`. */
export interface Archive {
  hasFile(path: string): boolean;
  /** Returns the unpacked size without inflating the file. `readText` never inflates more than this. */
  getByteCount(path: string): number;
  readText(path: string): string;
  /** Accepts comments, as browsers do in an extension's JSON files. */
  readJson(path: string): unknown;
}

/** A CRX file is a ZIP file behind a signature header. */
function removeCrxHeader(bytes: Uint8Array): Uint8Array {
  if (strFromU8(bytes.subarray(0, CRX_SIGNATURE.length), true) !== CRX_SIGNATURE) {
    return bytes;
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const [version, firstLength, secondLength] = [4, 8, 12].map(offset => view.getUint32(offset, true));
  return bytes.subarray(
    version === 2 ? CRX2_PREFIX_BYTE_COUNT + firstLength + secondLength : CRX3_PREFIX_BYTE_COUNT + firstLength,
  );
}

function unzipFiles(bytes: Uint8Array, filter: UnzipFileFilter) {
  try {
    return unzipSync(removeCrxHeader(bytes), { filter });
  } catch {
    throw new RefusalError({ reason: 'notAnExtension' });
  }
}

/** Accepts `/a.js`, `./a.js` and the backslashes that some Windows archivers write. */
function splitPath(path: string): string[] {
  return path.split(/[/\\]/).filter(segment => segment !== '' && segment !== '.');
}

function listFiles(bytes: Uint8Array): Map<string, UnzipFileInfo> {
  const filesByPath = new Map<string, UnzipFileInfo>();
  unzipFiles(bytes, file => {
    filesByPath.set(splitPath(file.name).join('/'), file);
    return false;
  });
  return filesByPath;
}

/** Returns the directory of the outermost manifest, which a zipped directory or repository has below its top level. */
function findRootDirectory(paths: readonly string[]): string[] {
  const manifestPath = paths
    .map(splitPath)
    .filter(segments => segments.at(-1) === MANIFEST_PATH && !segments.includes('__MACOSX'))
    .sort((first, second) => first.length - second.length)
    .at(0);
  if (!manifestPath) {
    throw new RefusalError({ reason: 'notAnExtension' });
  }
  return manifestPath.slice(0, -1);
}

/** Opens a ZIP, XPI or CRX file. Only the files that are read get inflated. */
export function openArchive(bytes: Uint8Array): Archive {
  const filesByPath = listFiles(bytes);
  const rootDirectory = findRootDirectory(Array.from(filesByPath.keys()));

  function findFile(path: string): UnzipFileInfo | undefined {
    return filesByPath.get([...rootDirectory, ...splitPath(path)].join('/'));
  }

  function getFile(path: string): UnzipFileInfo {
    const file = findFile(path);
    if (!file) {
      throw new RefusalError({ reason: 'missingFile', path });
    }
    return file;
  }

  function getByteCount(path: string): number {
    const { compression, size, originalSize } = getFile(path);
    return compression === 0 ? size : originalSize;
  }

  function parseFile<Value>(path: string, parseText: (text: string) => Value): Value {
    const { name, size, originalSize } = getFile(path);
    // An archive can repeat a name, with a size other than the one that was checked.
    const files = unzipFiles(
      bytes,
      file => file.name === name && file.size === size && file.originalSize === originalSize,
    );
    try {
      // The decoder also removes a byte order mark.
      return parseText(new TextDecoder('utf-8', { fatal: true }).decode(files[name]));
    } catch {
      throw new RefusalError({ reason: 'invalidFile', path });
    }
  }

  return {
    hasFile: path => findFile(path) !== undefined,
    getByteCount,
    readText: path => parseFile(path, text => text),
    readJson(path) {
      if (getByteCount(path) > MAX_JSON_BYTE_COUNT) {
        throw new RefusalError({ reason: 'invalidFile', path });
      }
      return parseFile(path, JSON5.parse);
    },
  };
}
