import type { Change } from '../library/change';
import { EMPTY_LIBRARY, mergeRecords, type Library } from '../library/library';
import { parseRecordSet } from '../library/recordParsing';
import { countRecords, type RecordSet } from '../library/records';

export interface PartialUpload {
  readonly changeId: string;
  readonly acknowledgedPartCount: number;
}

export interface SyncState {
  /** `active` once the whole log has been merged. Changes are queued only while `active`. */
  readonly phase: 'stopped' | 'active';
  /** The account that this phone last synced with. */
  readonly accountId: string | null;
  /** The `sequence` of the last log entry that was merged. */
  readonly cursor: number;
  /** The id of that entry. Another id at `cursor` means that the log was restored from a backup and has grown again. */
  readonly cursorChangeId: string | null;
  /** The number of changes that are in `syncedLibrary` but not in the log. The initial upload sends their records. */
  readonly unsentChangeCount: number;
  /** Where the upload of the last large change resumes. */
  readonly partialUpload: PartialUpload | null;
}

export type LogPosition = Pick<SyncState, 'cursor' | 'cursorChangeId'>;

/** This phone's copy of the library. All of it is stored in one atomic batch. */
export interface Replica {
  /** What the user sees: `syncedLibrary` with `queue` merged in. */
  readonly library: Library;
  /** What no rejection can take away. */
  readonly syncedLibrary: Library;
  readonly queue: readonly Change[];
  /** A rejected change, followed by the changes that were queued behind it or rejected later. */
  readonly heldChanges: readonly Change[];
  readonly sync: SyncState;
}

/** What happens to this phone's library when another account signs in. */
export type AccountChoice = 'add' | 'replace';

export const EMPTY_REPLICA: Replica = {
  library: EMPTY_LIBRARY,
  syncedLibrary: EMPTY_LIBRARY,
  queue: [],
  heldChanges: [],
  sync: {
    phase: 'stopped',
    accountId: null,
    cursor: 0,
    cursorChangeId: null,
    unsentChangeCount: 0,
    partialUpload: null,
  },
};

export function createUpload(id: string, records: RecordSet): Change {
  return { id, summary: { operation: 'upload', subject: 'item', count: countRecords(records) }, records };
}

export function isUpload(change: Change): boolean {
  return change.summary.operation === 'upload';
}

function listUserChanges(changes: readonly Change[]): Change[] {
  return changes.filter(change => !isUpload(change));
}

export function listPendingChanges(replica: Replica): Change[] {
  return [...replica.queue, ...replica.heldChanges];
}

/** Counts the user's changes that are neither in the log nor held. */
export function countWaitingChanges(replica: Replica): number {
  return replica.sync.unsentChangeCount + listUserChanges(replica.queue).length;
}

/** Counts the user's changes that are not in the log, held ones included. */
export function countUnsentChanges(replica: Replica): number {
  return countWaitingChanges(replica) + listUserChanges(replica.heldChanges).length;
}

/** Throws if `change` has a record that other phones, and this one at its next launch, would skip as malformed. */
export function applyLocalChange(replica: Replica, change: Change): Replica {
  if (parseRecordSet(change.records)?.invalidCount !== 0) {
    throw new TypeError(`Change ${change.id} with operation ${change.summary.operation} has a malformed record`);
  }
  const library = mergeRecords(replica.library, change.records);
  if (replica.sync.phase === 'active') {
    return { ...replica, library, queue: [...replica.queue, change] };
  }
  const sync = { ...replica.sync, unsentChangeCount: replica.sync.unsentChangeCount + 1 };
  return { ...replica, library, syncedLibrary: library, sync };
}

/** Keeps the library, unsent changes included. The next start reads the whole log and plans a new initial upload. */
export function stopSync(replica: Replica): Replica {
  return {
    library: replica.library,
    syncedLibrary: replica.library,
    queue: [],
    heldChanges: listUserChanges(replica.heldChanges),
    sync: { ...EMPTY_REPLICA.sync, accountId: replica.sync.accountId, unsentChangeCount: countWaitingChanges(replica) },
  };
}

/** Queues `upload`, the local records that the log lacks, unless it is empty. */
export function startSync(replica: Replica, accountId: string, upload: Change): Replica {
  const queue = upload.summary.count > 0 ? [upload] : [];
  const unsentChangeCount = queue.length > 0 ? Math.max(1, replica.sync.unsentChangeCount) : 0;
  return { ...replica, queue, sync: { ...replica.sync, phase: 'active', accountId, unsentChangeCount } };
}

/** Applies and queues `upload`, whose records the user did not write and no rejection rolls back. */
export function applyRepair(replica: Replica, upload: Change): Replica {
  return {
    ...replica,
    library: mergeRecords(replica.library, upload.records),
    syncedLibrary: mergeRecords(replica.syncedLibrary, upload.records),
    queue: [...replica.queue, upload],
  };
}

export function setPartialUpload(replica: Replica, partialUpload: PartialUpload): Replica {
  return { ...replica, sync: { ...replica.sync, partialUpload } };
}

export function switchAccount(replica: Replica, accountId: string, choice: AccountChoice): Replica {
  const kept = choice === 'add' ? stopSync(replica) : EMPTY_REPLICA;
  return { ...kept, sync: { ...kept.sync, accountId } };
}
