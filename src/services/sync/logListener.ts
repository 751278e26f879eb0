import type { LogPosition } from '../../domain/sync/replica';
import type { LogEntry } from './LibraryTransport';
import { assertActive, ConnectionError, type SyncSession } from './syncSession';

export interface LogListener {
  /** Returns whether every entry up to `sequence` has arrived. Throws if one has not and the listener has failed. */
  hasReached(sequence: number): boolean;
  /** Returns the consecutive entries that have arrived since the last call. */
  takeEntries(): LogEntry[];
  close(): void;
}

/** The log does not hold the entry that this phone merged last, so it may lack earlier ones too. */
export class CursorMismatchError extends Error {
  constructor(cursor: number) {
    super(`The log does not hold the expected entry at sequence ${cursor}`);
    this.name = 'CursorMismatchError';
  }
}

/**
 * Verifies the entry at `cursor`, and buffers those after it. Calls `onUpdate` when entries arrive or the listener
 * fails. A `cursor` that was stored without `cursorChangeId` cannot be verified, and counts as a mismatch.
 */
export function openLogListener(
  session: SyncSession,
  { cursor, cursorChangeId }: LogPosition,
  onUpdate: () => void,
): LogListener {
  const entries: LogEntry[] = [];
  let lastSequence = Math.max(0, cursor - 1);
  let failure: Error | undefined;

  function handleEntry(entry: LogEntry): void {
    if (entry.sequence === cursor && entry.changeId !== cursorChangeId) {
      failure ??= new CursorMismatchError(cursor);
    } else if (entry.sequence > lastSequence + 1) {
      failure ??= new Error(`The log skips from sequence ${lastSequence} to ${entry.sequence}`);
    } else {
      entries.push(entry);
      lastSequence = entry.sequence;
    }
  }

  function handleEntries(newEntries: LogEntry[]): void {
    newEntries.forEach(handleEntry);
    onUpdate();
  }

  function handleError(error: unknown): void {
    failure ??= new ConnectionError(error);
    onUpdate();
  }

  assertActive(session);
  return {
    hasReached(sequence) {
      if (lastSequence < sequence && failure) {
        throw failure;
      }
      return lastSequence >= sequence;
    },
    takeEntries: () => entries.splice(0).filter(entry => entry.sequence > cursor),
    close: session.libraryTransport.watchLog(session.uid, lastSequence, handleEntries, handleError),
  };
}
