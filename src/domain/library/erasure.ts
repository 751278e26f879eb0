import type { AnyRecord, LibraryRecord } from './records';

/**
 * The `deletedAt` that marks a permanently deleted record; version 0.1.0 of the app would skip a record with a new field.
 * As text it is greater than any other timestamp, so the erased version wins the tie-break of `isNewerVersion`.
 */
const ERASED_DELETED_AT = 999_999_999_999;

/** Record validation requires a web address. The domain `invalid` is reserved and never resolves. */
const ERASED_URL = 'https://deleted.invalid/';

export function isErased(record: LibraryRecord): boolean {
  return record.deletedAt === ERASED_DELETED_AT;
}

export function isRestorable(record: LibraryRecord): boolean {
  return record.deleted && !isErased(record);
}

/**
 * Returns the deleted `record` without its name, title and URL. It keeps its `updatedAt`, so it replaces that deletion
 * and loses to every version that outranks the deletion, such as another phone's restore or edit.
 */
export function eraseRecord<Value extends AnyRecord>(record: Value): Value {
  const erased = { ...record, deletedAt: ERASED_DELETED_AT };
  if ('name' in record) {
    return { ...erased, name: '' };
  }
  return 'url' in record ? { ...erased, title: '', url: ERASED_URL } : { ...erased, title: '' };
}
