import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';
import { MAX_DOCUMENT_BYTE_COUNT } from '../configSync/configDocument';
import { createFailure, createSuccess, type Result } from '../result';
import { truncateText } from '../unicode';
import { openArchive, type Archive } from './archive';
import { MAX_CODE_BYTE_COUNT, type ContentScript, type ExtensionPackage } from './extension';
import { inspectScript } from './inspectScript';
import {
  createTranslator,
  hasBackgroundCode,
  listApiPermissions,
  readManifest,
  type ContentScriptDeclaration,
  type Manifest,
} from './manifest';
import { RefusalError, type Refusal } from './refusal';

const ID_LENGTH = 32;
const MAX_NAME_LENGTH = 75;
const MAX_VERSION_LENGTH = 30;
const MAX_DESCRIPTION_LENGTH = 300;
/** Reading a file scans the archive's whole directory, so empty files are not free. */
const MAX_CODE_FILE_COUNT = 500;

function assertCompatible(needsBackground: boolean, apiNames: readonly string[]): void {
  if (needsBackground || apiNames.length > 0) {
    throw new RefusalError({ reason: 'incompatible', needsBackground, apiNames: Array.from(new Set(apiNames)) });
  }
}

function assertCodeSize(archive: Archive, declarations: readonly ContentScriptDeclaration[]): void {
  const paths = declarations.flatMap(({ js, css }) => [...js, ...css]);
  if (paths.length === 0) {
    throw new RefusalError({ reason: 'noContentScripts' });
  }
  const byteCount = paths.reduce((sum, path) => sum + archive.getByteCount(path), 0);
  if (byteCount > MAX_CODE_BYTE_COUNT || paths.length > MAX_CODE_FILE_COUNT) {
    throw new RefusalError({ reason: 'codeTooLarge' });
  }
}

/** JSON escapes can make code that is within the limit too large for its sync document. */
function assertSyncable(contentScripts: readonly ContentScript[]): void {
  if (strToU8(JSON.stringify(contentScripts)).length > MAX_DOCUMENT_BYTE_COUNT) {
    throw new RefusalError({ reason: 'codeTooLarge' });
  }
}

/** Joins the files at `paths` into one program, because they share their top-level variables. */
function readProgram(archive: Archive, paths: readonly string[]): string {
  // The semicolon ends the previous file's last statement, and keeps a 'use strict' from applying to later files.
  const texts = paths.map(path => `;${archive.readText(path)}\n`);
  const program = texts.join('');
  const inspection = inspectScript(program);
  if (!inspection.ok) {
    let endOffset = 0;
    const fileIndex = texts.findIndex(text => (endOffset += text.length) >= inspection.error.offset);
    throw new RefusalError({ reason: 'syntaxError', path: paths[fileIndex] });
  }
  assertCompatible(false, inspection.value);
  return program;
}

function readContentScript(archive: Archive, declaration: ContentScriptDeclaration): ContentScript {
  return {
    matches: declaration.matches,
    excludeMatches: declaration.exclude_matches,
    includeGlobs: declaration.include_globs,
    excludeGlobs: declaration.exclude_globs,
    runAt: declaration.run_at,
    js: readProgram(archive, declaration.js),
    css: declaration.css.map(archive.readText),
  };
}

function readMetadata(archive: Archive, manifest: Manifest, language: string) {
  const { name, version, description, default_locale: defaultLocale = 'en' } = manifest;
  const translate = createTranslator(archive, [defaultLocale, language]);
  const geckoId = (manifest.browser_specific_settings ?? manifest.applications)?.gecko?.id;
  const identity = geckoId ?? createTranslator(archive, [defaultLocale])(truncateText(name, MAX_NAME_LENGTH));
  const formatText = (text: string, maxLength: number) =>
    truncateText(translate(truncateText(text, maxLength)).replace(/\s+/g, ' '), maxLength);
  return {
    id: bytesToHex(sha256(strToU8(identity))).slice(0, ID_LENGTH),
    name: formatText(name, MAX_NAME_LENGTH),
    version: formatText(version, MAX_VERSION_LENGTH),
    description: formatText(description, MAX_DESCRIPTION_LENGTH),
  };
}

/** Reads a ZIP, XPI or CRX file. The name and description are in `language` if the extension has that translation. */
export function readExtensionPackage(bytes: Uint8Array, language: string): Result<ExtensionPackage, Refusal> {
  try {
    const archive = openArchive(bytes);
    const manifest = readManifest(archive);
    assertCompatible(hasBackgroundCode(manifest), listApiPermissions(manifest));
    const declarations = manifest.content_scripts.filter(
      ({ matches, js, css }) => matches.length > 0 && js.length + css.length > 0,
    );
    assertCodeSize(archive, declarations);
    const contentScripts = declarations.map(declaration => readContentScript(archive, declaration));
    assertSyncable(contentScripts);
    return createSuccess({ ...readMetadata(archive, manifest, language), contentScripts });
  } catch (error) {
    if (error instanceof RefusalError) {
      return createFailure(error.refusal);
    }
    throw error;
  }
}
