import { createFailure, createSuccess } from '../../result';
import { createChange, type PlanContext } from '../change';
import { getShownOwnerIds } from '../deletions';
import { resolveDeletedSelection } from '../deletionSelection';
import { eraseRecord } from '../erasure';
import type { Library } from '../library';
import type { PlanResult } from '../planResult';

/**
 * Permanently deletes the records in Recently deleted, and what was deleted with them. A profile or source that the
 * Library still shows keeps its name.
 */
export function planErase(library: Library, recordIds: readonly string[], context: PlanContext): PlanResult {
  const { records, subject, count } = resolveDeletedSelection(library, recordIds);
  if (count === 0) {
    return createFailure('unchanged');
  }
  const shownIds = getShownOwnerIds(library);
  const erasedRecords = records.filter(record => !shownIds.has(record.id)).map(eraseRecord);
  const recordSet = {
    sources: erasedRecords.filter(record => 'isCustom' in record),
    profiles: erasedRecords.filter(record => 'sourceId' in record),
    folders: erasedRecords.filter(record => 'parentId' in record),
    bookmarks: erasedRecords.filter(record => 'url' in record),
  };
  return createSuccess(createChange(context, { operation: 'erase', subject, count }, recordSet));
}
