import type { ChangeSummary } from './change';
import { listDeletions, type DeletedEntry } from './deletions';
import type { Library } from './library';
import type { AnyRecord } from './records';

export interface DeletedSelection extends Omit<ChangeSummary, 'operation'> {
  /** Each selected record, followed by what the same change deleted under it. */
  readonly records: readonly AnyRecord[];
}

/** Returns the outermost entries whose record is in `ids`. */
function findEntries(entries: readonly DeletedEntry[], ids: ReadonlySet<string>): DeletedEntry[] {
  return entries.flatMap(entry => (ids.has(entry.record.id) ? [entry] : findEntries(entry.children, ids)));
}

function flattenEntry(entry: DeletedEntry): AnyRecord[] {
  return [entry.record].concat(entry.children.flatMap(flattenEntry));
}

function getSubject(record: AnyRecord): ChangeSummary['subject'] {
  if ('profileId' in record) {
    return 'url' in record ? 'bookmark' : 'folder';
  }
  return 'sourceId' in record ? 'profile' : 'source';
}

/** Resolves those of `recordIds` that Recently deleted lists. A record under another selected one is not counted. */
export function resolveDeletedSelection(library: Library, recordIds: readonly string[]): DeletedSelection {
  const allEntries = listDeletions(library).flatMap(deletion => deletion.entries);
  const entries = findEntries(allEntries, new Set(recordIds));
  const subjects = Array.from(new Set(entries.map(entry => getSubject(entry.record))));
  return {
    records: entries.flatMap(flattenEntry),
    subject: subjects.length === 1 ? subjects[0] : 'item',
    count: entries.length,
  };
}
