// Prints, as JSON, the plan that the app makes for importing a file into an empty profile.
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { getEntryPath, MAX_FILE_BYTE_COUNT, type BookmarkFile } from '../../src/domain/bookmarkHtml/bookmarkFile';
import { parseBookmarkFile } from '../../src/domain/bookmarkHtml/parseBookmarkFile';
import { PEEKMARK_SOURCE_ID } from '../../src/domain/library/builtInSources';
import { createPlanContext } from '../../src/domain/library/change';
import { EMPTY_LIBRARY } from '../../src/domain/library/library';
import type { ImportOptions } from '../../src/domain/libraryImport/importPlan';
import { planImport } from '../../src/domain/libraryImport/planImport';
import { createFailure, createSuccess, type Result } from '../../src/domain/result';
import { runTask } from '../../src/domain/task';
import { i18n } from '../../src/i18n/i18n';
import type { ImportFileFailure } from '../../src/redux/libraryImport/importSlice';
import { describeFileFailure } from '../../src/screens/Import/describeFileFailure';

const OPTIONS: ImportOptions = {
  target: { source: { id: PEEKMARK_SOURCE_ID }, profile: { newName: 'Inspection' } },
  mode: 'add',
  includesDuplicates: false,
};

function readFileBytes(path: string): Result<Uint8Array, ImportFileFailure> {
  try {
    return statSync(path).size > MAX_FILE_BYTE_COUNT
      ? createFailure('fileTooLarge')
      : createSuccess(readFileSync(path));
  } catch (error) {
    console.error(String(error));
    return createFailure('unreadable');
  }
}

/** Prints the preview's warnings about a damaged file to standard error. */
function printWarnings(file: BookmarkFile): void {
  if (file.isTruncated) {
    console.error(i18n.t('importExport.preview.truncatedNotice'));
  }
  if (file.undecodableCount > 0) {
    console.error(i18n.t('importExport.preview.undecodableTitle', { total: file.undecodableCount }));
    console.error(i18n.t('importExport.preview.undecodableNotice'));
  }
}

function printPlan(file: BookmarkFile): void {
  const plan = runTask(planImport(EMPTY_LIBRARY, file, OPTIONS, createPlanContext('inspection', Date.now())));
  if (!plan.ok) {
    throw new Error(`planImport failed for an empty library with "${plan.error}"`);
  }
  const { added, duplicates, skipped, links } = plan.value;
  const items = links.map(({ link, addedAt, status }) => ({
    url: link.url,
    title: link.title,
    folderPath: getEntryPath(link),
    addedAt,
    status,
  }));
  const report = { added: added.length, duplicates: duplicates.length, skipped: skipped.length, items };
  console.log(JSON.stringify(report, null, 2));
}

/** Returns the exit code. */
function inspectImport(paths: readonly string[]): number {
  if (paths.length !== 1) {
    console.error('Usage: npm run -s inspect-import -- FILE');
    return 2;
  }
  // npm runs a script in the project's root, and passes the caller's directory as INIT_CWD.
  const bytes = readFileBytes(resolve(process.env.INIT_CWD ?? '', paths[0]));
  const file = bytes.ok ? runTask(parseBookmarkFile(bytes.value)) : bytes;
  if (!file.ok) {
    const { title, message } = describeFileFailure(i18n.t, file.error);
    console.error(`${title}. ${message}`);
    return 1;
  }
  printWarnings(file.value);
  printPlan(file.value);
  return 0;
}

process.exitCode = inspectImport(process.argv.slice(2));
