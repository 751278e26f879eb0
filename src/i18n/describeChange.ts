import type { ChangeSummary } from '../domain/library/change';
import { MAX_FOLDER_DEPTH, MAX_URL_LENGTH } from '../domain/library/limits';
import type { LibraryFailure } from '../domain/library/planResult';
import { i18n } from './i18n';

function formatChange(form: 'names' | 'completed', { operation, subject, count }: ChangeSummary): string {
  // Only a bookmark has more to edit than its name.
  const verb = operation === 'edit' && subject !== 'bookmark' ? 'rename' : operation;
  return i18n.t(`changes.${form}.${verb}`, { subject: i18n.t(`changes.subjects.${subject}`, { count }) });
}

/** Returns "Deleted 3 bookmarks". */
export function describeChange(summary: ChangeSummary): string {
  return formatChange('completed', summary);
}

/** Returns "Delete 3 bookmarks". */
export function getChangeName(summary: ChangeSummary): string {
  return formatChange('names', summary);
}

export function describeLibraryFailure(failure: LibraryFailure): string {
  return i18n.t(`changes.failures.${failure}`, { maxUrlLength: MAX_URL_LENGTH, maxDepth: MAX_FOLDER_DEPTH });
}
