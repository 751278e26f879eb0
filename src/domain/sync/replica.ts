import type { Change } from '../library/change';
import { EMPTY_LIBRARY, mergeRecords, type Library } from '../library/library';

export interface SyncState {
  /** `merging`: the log is being read from its start. Changes are queued only while `active`. */
  readonly phase: 'stopped' | 'merging' | 'active';
  /** The account that this phone last synced with. */
  readonly accountId: string | null;
  /** The `sequence` of the last log entry that was merged. */
  readonly cursor: number;
  /** The number of changes that are in `syncedLibrary` but were never sent. */
  readonly unsentChangeCount: number;
}

/** This phone's copy of the library. All of it is stored in one atomic batch. */
export interface Replica {
  /** What the user sees: `syncedLibrary` with `queue` merged in. */
  readonly library: Library;
  /** What no rejection can take away. */
  readonly syncedLibrary: Library;
  readonly queue: readonly Change[];
  /** A rejected change, followed by the changes that were queued behind it. */
  readonly heldChanges: readonly Change[];
  readonly sync: SyncState;
}

export const EMPTY_REPLICA: Replica = {
  library: EMPTY_LIBRARY,
  syncedLibrary: EMPTY_LIBRARY,
  queue: [],
  heldChanges: [],
  sync: { phase: 'stopped', accountId: null, cursor: 0, unsentChangeCount: 0 },
};

export function applyLocalChange(replica: Replica, change: Change): Replica {
  const library = mergeRecords(replica.library, change.records);
  if (replica.sync.phase === 'active') {
    return { ...replica, library, queue: [...replica.queue, change] };
  }
  const sync = { ...replica.sync, unsentChangeCount: replica.sync.unsentChangeCount + 1 };
  return { ...replica, library, syncedLibrary: library, sync };
}

/** Keeps the library, unsent changes included. The next start reads the log from its beginning. */
export function stopSync(replica: Replica): Replica {
  const unsentChangeCount = replica.sync.unsentChangeCount + replica.queue.length;
  return {
    ...replica,
    syncedLibrary: replica.library,
    queue: [],
    sync: { ...replica.sync, phase: 'stopped', cursor: 0, unsentChangeCount },
  };
}
