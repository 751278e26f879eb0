import { sumBookmarkCounts, type DeletedEntry } from './deletions';
import { isRestorable } from './erasure';
import type { Library } from './library';
import type { AnyRecord, LibraryRecord, RecordKind } from './records';
import { findRecord } from './recordTable';

// Restoring a nested record also restores its ancestors, and `listDeletions` then lists its siblings at the top level.
// These functions keep the structure of an entry from before such a restore, so that a user can go on browsing it.

function getRecordKind(record: AnyRecord): RecordKind {
  if ('profileId' in record) {
    return 'url' in record ? 'bookmarks' : 'folders';
  }
  return 'sourceId' in record ? 'profiles' : 'sources';
}

function isStillDeleted(library: Library, record: AnyRecord): boolean {
  const current = findRecord<LibraryRecord>(library[getRecordKind(record)], record.id);
  return current !== undefined && isRestorable(current);
}

/** Returns `entry` without the branches that are completely restored or erased, or `undefined` if all of it is. */
export function getRemainingEntry(library: Library, entry: DeletedEntry): DeletedEntry | undefined {
  const children = entry.children.flatMap(child => getRemainingEntry(library, child) ?? []);
  if (children.length === 0 && !isStillDeleted(library, entry.record)) {
    return undefined;
  }
  return entry.children.length === 0 ? entry : { ...entry, children, bookmarkCount: sumBookmarkCounts(children) };
}

/** Returns the ids of the outermost records in `entries` that are still deleted. */
export function listRestorableIds(library: Library, entries: readonly DeletedEntry[]): string[] {
  return entries.flatMap(({ record, children }) =>
    isStillDeleted(library, record) ? record.id : listRestorableIds(library, children),
  );
}

/** Returns `root` and its descendants along `recordIds`, as far as they exist and have children. */
export function resolveEntryPath(root: DeletedEntry, [nextId, ...otherIds]: readonly string[]): DeletedEntry[] {
  const next = root.children.find(child => child.record.id === nextId && child.children.length > 0);
  return next ? [root, ...resolveEntryPath(next, otherIds)] : [root];
}
