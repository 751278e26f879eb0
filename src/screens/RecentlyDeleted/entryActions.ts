import type { DeletedEntry } from '../../domain/library/deletions';

export interface EntryActions {
  onRestore(entries: readonly DeletedEntry[]): void;
  /** Asks before it deletes `entries` permanently. */
  onErase(entries: readonly DeletedEntry[]): void;
}
