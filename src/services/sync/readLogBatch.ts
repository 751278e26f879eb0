import { z } from 'zod';
import { parseRecordSet, type ParsedRecordSet } from '../../domain/library/recordParsing';
import { concatRecordSets, type RecordSet } from '../../domain/library/records';
import type { LogBatch } from '../../domain/sync/logMerge';
import { listPendingChanges, type Replica } from '../../domain/sync/replica';
import type { Task } from '../../domain/task';
import { LOG_SCHEMA_VERSION, type LogEntry } from './LibraryTransport';
import { runSessionTask, sendRequest, type SyncSession } from './syncSession';

const versionSchema = z.object({ schemaVersion: z.number() });
const headerSchema = versionSchema.extend({ partCount: z.int().nonnegative() });

export class UnknownSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`The log has schemaVersion ${schemaVersion}; this app reads ${LOG_SCHEMA_VERSION}`);
    this.name = 'UnknownSchemaError';
  }
}

interface ParsedEntry {
  readonly changeId: string;
  /** The number of parts to download. */
  readonly partCount: number;
  /** `undefined` if the entry is malformed. */
  readonly content: ParsedRecordSet | undefined;
}

function* parseEntries(entries: readonly LogEntry[], replica: Replica): Task<ParsedEntry[]> {
  const ownRecordsById = new Map(listPendingChanges(replica).map(change => [change.id, change.records]));

  function parseEntry({ changeId, data }: LogEntry): ParsedEntry {
    const records = ownRecordsById.get(changeId);
    if (records) {
      return { changeId, partCount: 0, content: { records, invalidCount: 0 } };
    }
    const schemaVersion = versionSchema.safeParse(data).data?.schemaVersion;
    if (schemaVersion !== undefined && schemaVersion !== LOG_SCHEMA_VERSION) {
      throw new UnknownSchemaError(schemaVersion);
    }
    const header = headerSchema.safeParse(data).data;
    return { changeId, partCount: header?.partCount ?? 0, content: header && parseRecordSet(data) };
  }

  const parsedEntries: ParsedEntry[] = [];
  for (const entry of entries) {
    yield parsedEntries.length / entries.length;
    parsedEntries.push(parseEntry(entry));
  }
  return parsedEntries;
}

/** Returns `undefined` if the part is missing or malformed. */
async function readPart(
  session: SyncSession,
  changeId: string,
  partIndex: number,
): Promise<ParsedRecordSet | undefined> {
  const { uid, libraryTransport, partCache } = session;
  const path = `${uid}/${changeId}/${partIndex}`;
  const part =
    partCache.get(path) ??
    parseRecordSet(await sendRequest(session, () => libraryTransport.readPart(uid, changeId, partIndex)));
  if (part) {
    partCache.set(path, part);
  }
  return part;
}

/** A change that lacks a part is skipped whole: half of a Replace would delete bookmarks without adding the new ones. */
async function readRecordSets(
  session: SyncSession,
  entry: ParsedEntry,
  onPartRequest: () => void,
): Promise<RecordSet[]> {
  const { changeId, partCount, content } = entry;
  if (!content) {
    session.crashReporter.reportError(new Error(`Skipped change ${changeId}: its entry is malformed`));
    return [];
  }
  const contents = [content];
  for (let partIndex = 0; partIndex < partCount; partIndex++) {
    onPartRequest();
    const part = await readPart(session, changeId, partIndex);
    if (!part) {
      session.crashReporter.reportError(new Error(`Skipped change ${changeId}: part ${partIndex} is unreadable`));
      return [];
    }
    contents.push(part);
  }
  const invalidCount = contents.reduce((count, parsed) => count + parsed.invalidCount, 0);
  if (invalidCount > 0) {
    session.crashReporter.reportError(new Error(`Skipped ${invalidCount} malformed records of change ${changeId}`));
  }
  return contents.map(parsed => parsed.records);
}

/**
 * Validates `entries`, which follow the cursor of `replica`, and downloads their parts. The replica's own changes need
 * no download. Malformed data is reported and skipped. Rejects with `UnknownSchemaError` for an entry of a newer app.
 */
export async function readLogBatch(
  session: SyncSession,
  replica: Replica,
  entries: readonly LogEntry[],
  onProgress: (progress: number) => void,
): Promise<LogBatch> {
  const parsedEntries = await runSessionTask(session, parseEntries(entries, replica));
  const totalPartCount = parsedEntries.reduce((count, entry) => count + entry.partCount, 0);
  let requestedPartCount = 0;
  const recordSets: RecordSet[] = [];
  for (const entry of parsedEntries) {
    recordSets.push(...(await readRecordSets(session, entry, () => onProgress(requestedPartCount++ / totalPartCount))));
  }
  const { cursor, cursorChangeId } = replica.sync;
  const lastEntry = entries.at(-1);
  return {
    records: concatRecordSets(recordSets),
    changeIds: new Set(entries.map(entry => entry.changeId)),
    endPosition: { cursor: lastEntry?.sequence ?? cursor, cursorChangeId: lastEntry?.changeId ?? cursorChangeId },
  };
}
