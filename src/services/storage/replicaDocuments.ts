import { z } from 'zod';
import { CHANGE_OPERATIONS, CHANGE_SUBJECTS, type Change } from '../../domain/library/change';
import { EMPTY_LIBRARY, mergeRecords } from '../../domain/library/library';
import { parseRecordSet } from '../../domain/library/recordParsing';
import { concatRecordSets, EMPTY_RECORD_SET, RECORD_KINDS, type RecordSet } from '../../domain/library/records';
import { EMPTY_REPLICA, listPendingChanges, type Replica, type SyncState } from '../../domain/sync/replica';
import type { Documents } from './documentStore';

const MANIFEST_NAME = 'library/manifest';
const BUCKET_NAME_PREFIX = 'library/buckets/';
const CHANGE_NAME_PREFIX = 'library/changes/';

const syncStateSchema: z.ZodType<SyncState> = z.object({
  phase: z.enum(['stopped', 'active']),
  accountId: z.string().nullable(),
  cursor: z.int().nonnegative(),
  cursorChangeId: z.string().nullable().default(null),
  unsentChangeCount: z.int().nonnegative(),
  partialUpload: z
    .object({ changeId: z.string(), acknowledgedPartCount: z.int().nonnegative() })
    .nullable()
    .default(null),
});

const manifestSchema = z.object({
  sync: syncStateSchema,
  queuedChangeIds: z.array(z.string()),
  heldChangeIds: z.array(z.string()),
});

const changeSchema = z.object({
  id: z.string(),
  summary: z.object({ operation: z.enum(CHANGE_OPERATIONS), subject: z.enum(CHANGE_SUBJECTS), count: z.int() }),
  records: z.unknown(),
});

/** Returns the documents to write so that storage which holds `stored` holds `replica`. */
export function diffReplicaDocuments(stored: Replica, replica: Replica): Documents {
  const documents: Documents = new Map();
  if (replica === stored) {
    return documents;
  }
  documents.set(MANIFEST_NAME, {
    sync: replica.sync,
    queuedChangeIds: replica.queue.map(change => change.id),
    heldChangeIds: replica.heldChanges.map(change => change.id),
  });
  for (const kind of RECORD_KINDS) {
    replica.syncedLibrary[kind].forEach((bucket, index) => {
      if (bucket !== stored.syncedLibrary[kind][index]) {
        documents.set(`${BUCKET_NAME_PREFIX}${kind}/${index}`, { ...EMPTY_RECORD_SET, [kind]: [...bucket.values()] });
      }
    });
  }
  const obsoleteChangeIds = new Set(listPendingChanges(stored).map(change => change.id));
  for (const change of listPendingChanges(replica)) {
    const isStored = obsoleteChangeIds.delete(change.id);
    if (!isStored) {
      documents.set(CHANGE_NAME_PREFIX + change.id, change);
    }
  }
  obsoleteChangeIds.forEach(id => documents.set(CHANGE_NAME_PREFIX + id, undefined));
  return documents;
}

export interface ParsedReplica {
  readonly replica: Replica;
  /** The documents that `replica` omits, wholly or in part. */
  readonly unreadableNames: readonly string[];
  /** The changes that left the queue, but whose removal was interrupted. */
  readonly obsoleteNames: readonly string[];
}

export function parseReplicaDocuments(documents: Documents): ParsedReplica {
  const names = Array.from(documents.keys());
  const storedChangeIds = names
    .filter(name => name.startsWith(CHANGE_NAME_PREFIX))
    .map(name => name.slice(CHANGE_NAME_PREFIX.length));
  const unreadableNames: string[] = [];

  function parseRecords(name: string, value: unknown): RecordSet {
    const parsed = parseRecordSet(value);
    if (!parsed || parsed.invalidCount > 0) {
      unreadableNames.push(name);
    }
    return parsed?.records ?? EMPTY_RECORD_SET;
  }

  function parseChanges(ids: readonly string[]): Change[] {
    return ids.flatMap(id => {
      const name = CHANGE_NAME_PREFIX + id;
      const change = changeSchema.safeParse(documents.get(name)).data;
      const records = parseRecords(name, change?.records);
      return change ? [{ ...change, records }] : [];
    });
  }

  function parseManifest(): z.infer<typeof manifestSchema> {
    const manifest = manifestSchema.safeParse(documents.get(MANIFEST_NAME)).data;
    if (manifest) {
      return manifest;
    }
    if (documents.has(MANIFEST_NAME)) {
      unreadableNames.push(MANIFEST_NAME);
    }
    return { sync: EMPTY_REPLICA.sync, queuedChangeIds: storedChangeIds, heldChangeIds: [] };
  }

  const { sync, queuedChangeIds, heldChangeIds } = parseManifest();
  const queue = parseChanges(queuedChangeIds);
  const heldChanges = parseChanges(heldChangeIds);
  const bucketNames = names.filter(name => name.startsWith(BUCKET_NAME_PREFIX));
  const syncedRecords = concatRecordSets(bucketNames.map(name => parseRecords(name, documents.get(name))));
  const syncedLibrary = mergeRecords(EMPTY_LIBRARY, syncedRecords);
  const library = mergeRecords(syncedLibrary, concatRecordSets(queue.map(change => change.records)));
  const pendingIds = new Set([...queuedChangeIds, ...heldChangeIds]);
  const obsoleteNames = storedChangeIds.filter(id => !pendingIds.has(id)).map(id => CHANGE_NAME_PREFIX + id);
  return { replica: { library, syncedLibrary, queue, heldChanges, sync }, unreadableNames, obsoleteNames };
}
