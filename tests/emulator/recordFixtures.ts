import { EMPTY_RECORD_SET, type Bookmark, type RecordSet } from '../../src/domain/library/records';
import { createBookmarkRecord } from '../support/libraryFixtures';

/** Returns a record set that holds one bookmark with `fields`. */
export function createRecordSet(fields: Partial<Bookmark> = {}): RecordSet {
  return { ...EMPTY_RECORD_SET, bookmarks: [createBookmarkRecord('bookmark-1', fields)] };
}
