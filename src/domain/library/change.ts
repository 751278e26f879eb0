import { EMPTY_RECORD_SET, type RecordSet } from './records';

/** Sync makes an `upload` of the local records that the account lacks; the user makes all other operations. */
export const CHANGE_OPERATIONS = [
  'add',
  'edit',
  'delete',
  'move',
  'copy',
  'reorder',
  'import',
  'merge',
  'restore',
  'erase',
  'undo',
  'upload',
] as const;

/** `item` stands for a mix of bookmarks and folders. */
export const CHANGE_SUBJECTS = ['bookmark', 'folder', 'item', 'profile', 'source'] as const;

/** The values that a toast or banner needs to name a change, as in "Deleted 3 bookmarks". */
export interface ChangeSummary {
  readonly operation: (typeof CHANGE_OPERATIONS)[number];
  readonly subject: (typeof CHANGE_SUBJECTS)[number];
  readonly count: number;
}

/** The unit of undo, storage and sync: the whole records that one operation writes. */
export interface Change {
  readonly id: string;
  readonly summary: ChangeSummary;
  readonly records: RecordSet;
}

/** The clock and ids for planning one change. Passing them in keeps the planners deterministic. */
export interface PlanContext {
  readonly changeId: string;
  readonly now: number;
  createRecordId(): string;
}

/** Record ids are `changeId` plus a counter, so an import of any size generates one UUID. */
export function createPlanContext(changeId: string, now: number): PlanContext {
  let recordCount = 0;
  return { changeId, now, createRecordId: () => `${changeId}-${(recordCount++).toString(36)}` };
}

export function createChange(context: PlanContext, summary: ChangeSummary, records: Partial<RecordSet>): Change {
  return { id: context.changeId, summary, records: { ...EMPTY_RECORD_SET, ...records } };
}
