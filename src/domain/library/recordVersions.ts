import { getNextUpdatedAt } from '../getNextUpdatedAt';
import type { LibraryRecord } from './records';

export function updateRecord<Value extends LibraryRecord>(record: Value, fields: Partial<Value>, now: number): Value {
  return { ...record, ...fields, updatedAt: getNextUpdatedAt(record.updatedAt, now) };
}

/**
 * For a write that changes neither the content nor the folder of `record`. It raises `updatedAt` by only 1, so that it
 * cannot outrank another phone's edit, move or deletion.
 */
export function adjustRecord<Value extends LibraryRecord>(record: Value, fields: Partial<Value>): Value {
  return { ...record, ...fields, updatedAt: record.updatedAt + 1 };
}

export function deleteRecord<Value extends LibraryRecord>(record: Value, now: number): Value {
  // In V8, adding a field after a spread gives each record its own hidden class, which slows every later read.
  return Object.assign({}, record, {
    deleted: true,
    deletedAt: now,
    updatedAt: getNextUpdatedAt(record.updatedAt, now),
  });
}

export function restoreRecord<Value extends LibraryRecord>(record: Value, now: number): Value {
  const restored = { ...record, deleted: false, deletedAt: undefined };
  // Firestore refuses `undefined`, so the key itself must be absent.
  delete restored.deletedAt;
  return updateRecord<Value>(restored, {}, now);
}

/** Serializes every field but `updatedAt`, independently of key order. */
function serializeContent(record: LibraryRecord): string {
  const keys = Object.keys(record).filter(key => key !== 'updatedAt');
  return JSON.stringify(record, keys.sort());
}

/** Compares every field but `updatedAt`. */
export function hasSameContent(first: LibraryRecord, second: LibraryRecord): boolean {
  if (first === second) {
    return true;
  }
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every(key => key === 'updatedAt' || Reflect.get(first, key) === Reflect.get(second, key))
  );
}

/**
 * Returns whether `candidate` replaces `current`. The latest `updatedAt` wins. A tie goes to the deletion, which can be
 * restored, and then to the greater content, so that every phone picks the same version in any arrival order.
 */
export function isNewerVersion(candidate: LibraryRecord, current: LibraryRecord | undefined): boolean {
  if (!current) {
    return true;
  }
  if (candidate.updatedAt !== current.updatedAt) {
    return candidate.updatedAt > current.updatedAt;
  }
  if (candidate.deleted !== current.deleted) {
    return candidate.deleted;
  }
  return !hasSameContent(candidate, current) && serializeContent(candidate) > serializeContent(current);
}
