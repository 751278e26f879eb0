import type { Change } from '../library/change';
import { isErased } from '../library/erasure';
import type { Library } from '../library/library';
import { getOwnerId, RECORD_KINDS, type AnyRecord } from '../library/records';
import { findRecord, type RecordTable } from '../library/recordTable';
import { hasSameContent } from '../library/recordVersions';

const TEXT_FIELDS = ['name', 'title', 'url'];
const PLACEMENT_FIELDS = ['profileId', 'parentId', 'folderId', 'order'];

/** Returns what the write that turned `base` into `record` makes of `current`, or `undefined` if it has no effect. */
function rebaseRecord<Value extends AnyRecord>(
  record: Value,
  base: AnyRecord,
  current: Value | undefined,
): Value | undefined {
  // A write must not create, delete or restore a record in place of the discarded change.
  const inheritsDeletedState = record.deleted === base.deleted && record.deleted !== current?.deleted;
  if (!current || isErased(current) || inheritsDeletedState) {
    return undefined;
  }
  if (isErased(record)) {
    return record;
  }
  const isMove = getOwnerId(record) !== getOwnerId(base);
  const followsDiscardedMove = getOwnerId(base) !== getOwnerId(current);
  const keptFields = Object.entries(current).filter(([field]) => {
    const isUnchanged = Reflect.get(record, field) === Reflect.get(base, field);
    return PLACEMENT_FIELDS.includes(field)
      ? !isMove && (isUnchanged || followsDiscardedMove)
      : TEXT_FIELDS.includes(field) && isUnchanged;
  });
  const rebased = { ...record, ...Object.fromEntries(keptFields) };
  return hasSameContent(rebased, current) ? undefined : rebased;
}

function listChangeRecords({ records }: Change): AnyRecord[] {
  return RECORD_KINDS.flatMap<AnyRecord>(kind => records[kind]);
}

/**
 * A change holds whole records, so one that was made after `discardedChange` can carry its content. Returns a function
 * that removes that content. Call it for each later change in order, with the library that the change is applied to.
 */
export function createChangeRebaser(discardedChange: Change): (change: Change, library: Library) => Change {
  const basesById = new Map(listChangeRecords(discardedChange).map(record => [record.id, record]));

  function rebaseRecords<Value extends AnyRecord>(records: readonly Value[], table: RecordTable<Value>): Value[] {
    return records.flatMap(record => {
      const base = basesById.get(record.id);
      if (!base) {
        return record;
      }
      basesById.set(record.id, record);
      return rebaseRecord(record, base, findRecord(table, record.id)) ?? [];
    });
  }

  return (change, library) => {
    if (!listChangeRecords(change).some(record => basesById.has(record.id))) {
      return change;
    }
    const records = {
      sources: rebaseRecords(change.records.sources, library.sources),
      profiles: rebaseRecords(change.records.profiles, library.profiles),
      folders: rebaseRecords(change.records.folders, library.folders),
      bookmarks: rebaseRecords(change.records.bookmarks, library.bookmarks),
    };
    // Storage and the server never rewrite a change whose id they have.
    return { ...change, id: `rebased-${change.id}`, records };
  };
}
