import type { FileLink } from '../bookmarkHtml/bookmarkFile';
import type { Change } from '../library/change';
import type { Bookmark, Profile, Source } from '../library/records';
import type { WebAddressFailure } from '../url';

/** An existing record, or the name of one that the import creates. */
export type RecordChoice = { readonly id: string } | { readonly newName: string };

export interface ImportTarget {
  readonly source: RecordChoice;
  readonly profile: RecordChoice;
}

export type ImportMode = 'add' | 'replace';

export interface ImportOptions {
  readonly target: ImportTarget;
  readonly mode: ImportMode;
  readonly includesDuplicates: boolean;
}

export interface PlannedLink {
  readonly link: FileLink;
  readonly status: 'added' | 'duplicate' | 'skipped';
  /** The date in the file, or else the time of the import. */
  readonly addedAt: number;
  /** Where the URL occurs first, if not at this link. It is also set on a duplicate that is added. */
  readonly duplicateOrigin?: 'profile' | 'file';
  readonly skipReason?: WebAddressFailure;
}

export interface RemovedBookmark {
  readonly bookmark: Bookmark;
  readonly isInFile: boolean;
}

/** What the preview shows, and the `change` that Confirm commits. */
export interface ImportPlan {
  readonly change: Change;
  readonly source: Source;
  readonly profile: Profile;
  /** Every link, in file order. */
  readonly links: readonly PlannedLink[];
  readonly added: readonly PlannedLink[];
  /** With `includesDuplicates`, these are also in `added`. */
  readonly duplicates: readonly PlannedLink[];
  readonly skipped: readonly PlannedLink[];
  /** The first `notInFileCount` are the ones that the file does not bring back. */
  readonly removed: readonly RemovedBookmark[];
  readonly notInFileCount: number;
  readonly addedFolderCount: number;
  readonly removedFolderCount: number;
}

/** Returns whether `plan` adds or removes any bookmark or folder. */
export function hasItemChanges({ change }: ImportPlan): boolean {
  return change.records.bookmarks.length > 0 || change.records.folders.length > 0;
}
