import type { LibraryRecord } from './records';

/** Returns the next version of `record`. It outranks the previous version even if the clock is behind. */
export function updateRecord<Value extends LibraryRecord>(record: Value, fields: Partial<Value>, now: number): Value {
  return { ...record, ...fields, updatedAt: Math.max(now, record.updatedAt + 1) };
}

export function deleteRecord<Value extends LibraryRecord>(record: Value, now: number): Value {
  return updateRecord({ ...record, deleted: true, deletedAt: now }, {}, now);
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

export function hasSameContent(first: LibraryRecord, second: LibraryRecord): boolean {
  return first === second || serializeContent(first) === serializeContent(second);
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
  return candidate !== current && serializeContent(candidate) > serializeContent(current);
}
