import { getNextUpdatedAt } from '../getNextUpdatedAt';
import type { Change, ChangeSummary } from './change';
import type { Library } from './library';
import { countRecords, type Bookmark, type Folder, type LibraryRecord, type Profile, type Source } from './records';
import { findRecord, type RecordTable } from './recordTable';
import { deleteRecord, hasSameContent, isNewerVersion } from './recordVersions';

export const MAX_UNDO_ENTRY_COUNT = 50;

interface RecordWrite<Value> {
  /** `undefined` if the change created the record. */
  readonly before: Value | undefined;
  readonly after: Value;
}

export interface UndoEntry {
  /** The id of the change that the entry reverts. */
  readonly id: string;
  readonly summary: ChangeSummary;
  readonly writes: {
    readonly sources: readonly RecordWrite<Source>[];
    readonly profiles: readonly RecordWrite<Profile>[];
    readonly folders: readonly RecordWrite<Folder>[];
    readonly bookmarks: readonly RecordWrite<Bookmark>[];
  };
}

function listWrites<Value extends LibraryRecord>(
  table: RecordTable<Value>,
  records: readonly Value[],
): RecordWrite<Value>[] {
  return records
    .map(after => ({ before: findRecord(table, after.id), after }))
    .filter(({ before, after }) => isNewerVersion(after, before));
}

/** Returns `undoStack` plus an entry for a change that is about to be merged into `library`. */
export function pushUndoEntry(
  undoStack: readonly UndoEntry[],
  library: Library,
  { id, summary, records }: Change,
): UndoEntry[] {
  const writes = {
    sources: listWrites(library.sources, records.sources),
    profiles: listWrites(library.profiles, records.profiles),
    folders: listWrites(library.folders, records.folders),
    bookmarks: listWrites(library.bookmarks, records.bookmarks),
  };
  return [...undoStack, { id, summary, writes }].slice(-MAX_UNDO_ENTRY_COUNT);
}

function revertWrites<Value extends LibraryRecord>(
  table: RecordTable<Value>,
  writes: readonly RecordWrite<Value>[],
  now: number,
): Value[] {
  function revertWrite({ before, after }: RecordWrite<Value>): Value | undefined {
    const current = findRecord(table, after.id);
    // Undoing a later entry restores this content under a new `updatedAt`, so only the content is compared.
    if (!current || !hasSameContent(current, after)) {
      return undefined;
    }
    if (!before) {
      return deleteRecord(current, now);
    }
    // The inverse of a write that could not outrank another phone's edit must not outrank it either.
    const wasAdjustment = after.updatedAt <= before.updatedAt + 1;
    return { ...before, updatedAt: wasAdjustment ? current.updatedAt + 1 : getNextUpdatedAt(current.updatedAt, now) };
  }
  return writes.map(revertWrite).filter(record => record !== undefined);
}

interface UndoPlan {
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
export function planUndo(library: Library, { id, summary, writes }: UndoEntry, now: number): UndoPlan {
  const records = {
    sources: revertWrites(library.sources, writes.sources, now),
    profiles: revertWrites(library.profiles, writes.profiles, now),
    folders: revertWrites(library.folders, writes.folders, now),
    bookmarks: revertWrites(library.bookmarks, writes.bookmarks, now),
  };
  const change: Change = { id: getUndoChangeId(id), summary: { ...summary, operation: 'undo' }, records };
  const revertedCount = countRecords(records);
  return { change: revertedCount > 0 ? change : undefined, skippedCount: countRecords(writes) - revertedCount };
}
