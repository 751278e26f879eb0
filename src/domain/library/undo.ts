import type { Change, ChangeSummary } from './change';
import { filterNewerRecords, findCurrentRecords, type Library } from './library';
import { countRecords, type LibraryRecord, type RecordSet } from './records';
import { findRecord, type RecordTable } from './recordTable';
import { deleteRecord, hasSameContent, updateRecord } from './recordVersions';

export const MAX_UNDO_ENTRY_COUNT = 50;

export interface UndoEntry {
  /** The id of the change that the entry reverts. */
  readonly id: string;
  readonly summary: ChangeSummary;
  /** The previous versions of the records in `after`. A record that the change created has none. */
  readonly before: RecordSet;
  readonly after: RecordSet;
}

/** Returns `undoStack` plus an entry for `change`, which is about to be merged into `library`. */
export function pushUndoEntry(undoStack: readonly UndoEntry[], library: Library, change: Change): UndoEntry[] {
  const after = filterNewerRecords(library, change.records);
  const entry = { id: change.id, summary: change.summary, before: findCurrentRecords(library, after), after };
  return [...undoStack, entry].slice(-MAX_UNDO_ENTRY_COUNT);
}

/** Returns whether `after` is what `renumberItem` makes of `before`. */
function wasOnlyRenumbered(before: LibraryRecord, after: LibraryRecord): boolean {
  if (!('order' in after) || after.updatedAt !== before.updatedAt + 1) {
    return false;
  }
  const renumbered = { ...before, order: after.order };
  return hasSameContent(renumbered, after);
}

function revertRecords<Value extends LibraryRecord>(
  table: RecordTable<Value>,
  beforeRecords: readonly Value[],
  afterRecords: readonly Value[],
  now: number,
): Value[] {
  const beforeById = new Map(beforeRecords.map(record => [record.id, record]));
  function revertRecord(after: Value): Value | undefined {
    const current = findRecord(table, after.id);
    // Undoing a later entry restores this content under a new `updatedAt`, so only the content is compared.
    if (!current || !hasSameContent(current, after)) {
      return undefined;
    }
    const before = beforeById.get(after.id);
    if (!before) {
      return deleteRecord(current, now);
    }
    return wasOnlyRenumbered(before, after)
      ? { ...before, updatedAt: current.updatedAt + 1 }
      : updateRecord({ ...before, updatedAt: current.updatedAt }, {}, now);
  }
  return afterRecords.map(revertRecord).filter(record => record !== undefined);
}

export interface UndoPlan {
  /** `undefined` if every record was skipped. */
  readonly change: Change | undefined;
  /** The number of records that stay as they are because another phone has changed them since. */
  readonly skippedCount: number;
}

/** A change is undone at most once, so the result is unique. It lets sync pair a change with its undo. */
export function getUndoChangeId(changeId: string): string {
  return `${changeId}-undo`;
}

/** Plans the inverse of `entry` as a new change, so that it is stored and synced like any other. */
export function planUndo(library: Library, { id, summary, before, after }: UndoEntry, now: number): UndoPlan {
  const records = {
    sources: revertRecords(library.sources, before.sources, after.sources, now),
    profiles: revertRecords(library.profiles, before.profiles, after.profiles, now),
    folders: revertRecords(library.folders, before.folders, after.folders, now),
    bookmarks: revertRecords(library.bookmarks, before.bookmarks, after.bookmarks, now),
  };
  const change: Change = { id: getUndoChangeId(id), summary: { ...summary, operation: 'undo' }, records };
  const revertedCount = countRecords(records);
  return { change: revertedCount > 0 ? change : undefined, skippedCount: countRecords(after) - revertedCount };
}
