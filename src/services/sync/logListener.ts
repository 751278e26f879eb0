import type { LogEntry } from './LibraryTransport';
import { assertActive, ConnectionError, type SyncSession } from './syncSession';

export interface LogListener {
  /** Returns whether every entry up to `sequence` has arrived. Throws if one has not and the listener has failed. */
  hasReached(sequence: number): boolean;
  /** Returns the consecutive entries that have arrived since the last call. */
  takeEntries(): LogEntry[];
  close(): void;
}

/** Buffers the entries after `cursor`. Calls `onUpdate` when entries arrive or the listener fails. */
export function openLogListener(session: SyncSession, cursor: number, onUpdate: () => void): LogListener {
  const entries: LogEntry[] = [];
  let lastSequence = cursor;
  let failure: Error | undefined;

  function handleEntries(newEntries: LogEntry[]): void {
    for (const entry of newEntries) {
      if (entry.sequence === lastSequence + 1) {
        entries.push(entry);
        lastSequence = entry.sequence;
      } else if (entry.sequence > lastSequence) {
        failure ??= new Error(`The log skips from sequence ${lastSequence} to ${entry.sequence}`);
      }
    }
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
    takeEntries: () => entries.splice(0),
    close: session.libraryTransport.watchLog(session.uid, cursor, handleEntries, handleError),
  };
}
