import type { Change } from '../library/change';
import { mergeRecords, type Library } from '../library/library';
import { countRecords, type RecordSet } from '../library/records';
import type { Task } from '../task';
import { releaseAllHeldChanges, type UndoableReplica } from './heldChanges';
import { listChangedRecords } from './libraryDiff';
import { sliceRecordSet } from './parts';
import { isUpload, listPendingChanges, type LogPosition, type Replica } from './replica';

const MIN_MERGE_STEP_RECORD_COUNT = 2_000;
/** Each step can copy every bucket of the library, so only a bounded number of steps keeps a merge linear. */
const MAX_MERGE_STEP_COUNT = 25;

/** The validated content of consecutive log entries. */
export interface LogBatch {
  readonly records: RecordSet;
  readonly changeIds: ReadonlySet<string>;
  readonly endPosition: LogPosition;
}

type Libraries = Pick<Replica, 'library' | 'syncedLibrary'>;

/** A `LogBatch` whose records were merged into the libraries of `base`, which gave those of `merged`. */
export interface LogMerge extends Omit<LogBatch, 'records'> {
  readonly base: Libraries;
  readonly merged: Libraries;
}

function* mergeInSteps(library: Library, records: RecordSet): Task<Library> {
  const recordCount = countRecords(records);
  const stepRecordCount = Math.max(MIN_MERGE_STEP_RECORD_COUNT, Math.ceil(recordCount / MAX_MERGE_STEP_COUNT));
  let merged = library;
  for (let index = 0; index < recordCount; index += stepRecordCount) {
    yield index / recordCount;
    merged = mergeRecords(merged, sliceRecordSet(records, index, index + stepRecordCount));
  }
  return merged;
}

/** Does the slow part of a merge outside the store, so that the user can keep working meanwhile. */
export function* planLogMerge(replica: Replica, { records, changeIds, endPosition }: LogBatch): Task<LogMerge> {
  const library = yield* mergeInSteps(replica.library, records);
  const emptiesQueue = replica.queue.every(change => changeIds.has(change.id));
  const syncedLibrary = emptiesQueue ? library : yield* mergeInSteps(replica.syncedLibrary, records);
  return { base: replica, merged: { library, syncedLibrary }, changeIds, endPosition };
}

/**
 * Applies `merge` together with the local changes made since it was planned; no rollback may have happened since then.
 * The changes that it contains leave the queue and the held changes. If it contains the rejected change, an earlier
 * attempt to send that had succeeded, so the changes behind it are released.
 */
export function applyLogMerge({ replica, undoStack }: UndoableReplica, merge: LogMerge): UndoableReplica {
  function rebaseLibrary(name: keyof Libraries): Library {
    return mergeRecords(merge.merged[name], listChangedRecords(merge.base[name], replica[name]));
  }
  function isInLog(change: Change): boolean {
    return merge.changeIds.has(change.id);
  }
  const isUploadInLog = listPendingChanges(replica).filter(isUpload).some(isInLog);
  const unsentChangeCount = isUploadInLog ? 0 : replica.sync.unsentChangeCount;
  const mergedReplica = {
    library: rebaseLibrary('library'),
    syncedLibrary: rebaseLibrary('syncedLibrary'),
    queue: replica.queue.filter(change => !isInLog(change)),
    heldChanges: replica.heldChanges.filter(change => !isInLog(change)),
    sync: { ...replica.sync, ...merge.endPosition, unsentChangeCount },
  };
  const state = { replica: mergedReplica, undoStack };
  const rejectedChange = replica.heldChanges.at(0);
  return rejectedChange && isInLog(rejectedChange) ? releaseAllHeldChanges(state) : state;
}
