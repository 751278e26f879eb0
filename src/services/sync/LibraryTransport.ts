import type { RecordSet } from '../../domain/library/records';
import type { Result } from '../../domain/result';

export const LOG_SCHEMA_VERSION = 1;

/** One document of the change log. `data` is its whole content, not validated. */
export interface LogEntry {
  readonly changeId: string;
  readonly sequence: number;
  readonly data: unknown;
}

/** `rejected`: the server refused the write while `uid` was still signed in. */
export type WriteResult = Result<void, 'rejected'>;

/**
 * An account's append-only change log. A rejected promise means that the outcome is unknown, and the call may be
 * repeated. Methods apply no timeout.
 */
export interface LibraryTransport {
  /** Returns the server's highest `sequence`, or 0 for an empty log. Never answers from a cache. */
  readHeadSequence(uid: string): Promise<number>;
  /** Succeeds without writing if the part exists. */
  uploadPart(uid: string, changeId: string, partIndex: number, records: RecordSet): Promise<WriteResult>;
  /**
   * Appends the change, made of `records` plus `partCount` uploaded parts, to the log.
   * Succeeds without writing if `changeId` is already there.
   */
  publishChange(uid: string, changeId: string, partCount: number, records: RecordSet): Promise<WriteResult>;
  /** Returns the part's content, not validated, or `undefined` if the part does not exist. */
  readPart(uid: string, changeId: string, partIndex: number): Promise<unknown>;
  /**
   * Calls `onEntries` with each new batch of entries whose `sequence` is above `cursor`, in ascending order.
   * `onError` ends the subscription, and is also called when the log loses a delivered entry.
   * Returns the unsubscribe function.
   */
  watchLog(
    uid: string,
    cursor: number,
    onEntries: (entries: LogEntry[]) => void,
    onError: (error: unknown) => void,
  ): () => void;
}
