import type { BookmarkFile, FileEntry, FileLink } from '../bookmarkHtml/bookmarkFile';
import { createChange, type PlanContext } from '../library/change';
import { EMPTY_LIBRARY, type Library } from '../library/library';
import { getRootLocation } from '../library/profiles';
import { partitionItems, type Bookmark } from '../library/records';
import { deleteRecord } from '../library/recordVersions';
import { listDescendants } from '../library/tree';
import { createFailure, createSuccess, type Result } from '../result';
import { visitInBatches, type Task } from '../task';
import { createDuplicateIndex, type DuplicateIndex } from './duplicateIndex';
import type { ImportOptions, ImportPlan, PlannedLink, RemovedBookmark } from './importPlan';
import { resolveTarget } from './importTarget';
import { createRecordBuilder } from './recordBuilder';

function planLink(link: FileLink, duplicateIndex: DuplicateIndex, options: ImportOptions, now: number): PlannedLink {
  const addedAt = link.addedAt ?? now;
  const origin = duplicateIndex.addFileUrl(link.url);
  if (!origin.ok) {
    return { link, status: 'skipped', addedAt, skipReason: origin.error };
  }
  const status = origin.value === undefined || options.includesDuplicates ? 'added' : 'duplicate';
  return { link, status, addedAt, duplicateOrigin: origin.value };
}

/** Requires that `duplicateIndex` holds every URL of the file. */
function* planRemoval(
  bookmarks: readonly Bookmark[],
  duplicateIndex: DuplicateIndex,
  now: number,
  startProgress: number,
): Task<{ deletedBookmarks: Bookmark[]; removed: RemovedBookmark[]; notInFileCount: number }> {
  const deletedBookmarks: Bookmark[] = [];
  const inFile: RemovedBookmark[] = [];
  const notInFile: RemovedBookmark[] = [];
  function removeBookmark(bookmark: Bookmark): void {
    const isInFile = duplicateIndex.hasFileUrl(bookmark.url);
    (isInFile ? inFile : notInFile).push({ bookmark, isInFile });
    deletedBookmarks.push(deleteRecord(bookmark, now));
  }
  yield* visitInBatches(bookmarks, removeBookmark, startProgress);
  return { deletedBookmarks, removed: notInFile.concat(inFile), notInFileCount: notInFile.length };
}

/** Plans the import of `entries` as one change, which includes the target's source and profile if they are new. */
export function* planImport(
  library: Library,
  { entries }: BookmarkFile,
  options: ImportOptions,
  context: PlanContext,
): Task<Result<ImportPlan, 'targetUnavailable'>> {
  const target = resolveTarget(library, options.target, context);
  if (!target) {
    return createFailure('targetUnavailable');
  }
  const isReplacing = options.mode === 'replace';
  const existingItems = listDescendants(library, getRootLocation(target.profile.id));
  const kept = partitionItems(isReplacing ? [] : existingItems);
  const replaced = partitionItems(isReplacing ? existingItems : []);

  const duplicateIndex = createDuplicateIndex();
  const builder = createRecordBuilder(isReplacing ? EMPTY_LIBRARY : library, target.profile.id, context);
  const links: PlannedLink[] = [];
  function planEntry(entry: FileEntry): void {
    if (entry.kind === 'folder') {
      builder.addFolder(entry);
      return;
    }
    const plannedLink = planLink(entry, duplicateIndex, options, context.now);
    links.push(plannedLink);
    if (plannedLink.status === 'added') {
      builder.addBookmark(entry, plannedLink.addedAt);
    }
  }

  const stepCount = kept.bookmarks.length + entries.length + replaced.bookmarks.length;
  const fileStartProgress = kept.bookmarks.length / stepCount;
  const fileEndProgress = 1 - replaced.bookmarks.length / stepCount;
  yield* visitInBatches(kept.bookmarks, bookmark => duplicateIndex.addProfileUrl(bookmark.url), 0, fileStartProgress);
  yield* visitInBatches(entries, planEntry, fileStartProgress, fileEndProgress);
  const removal = yield* planRemoval(replaced.bookmarks, duplicateIndex, context.now, fileEndProgress);

  const summary = { operation: 'import', subject: 'bookmark', count: builder.bookmarks.length } as const;
  return createSuccess({
    ...target,
    change: createChange(context, summary, {
      sources: 'newName' in options.target.source ? [target.source] : [],
      profiles: 'newName' in options.target.profile ? [target.profile] : [],
      folders: replaced.folders.map(folder => deleteRecord(folder, context.now)).concat(builder.folders),
      bookmarks: removal.deletedBookmarks.concat(builder.bookmarks),
    }),
    links,
    added: links.filter(link => link.status === 'added'),
    duplicates: links.filter(link => link.duplicateOrigin !== undefined),
    skipped: links.filter(link => link.status === 'skipped'),
    removed: removal.removed,
    notInFileCount: removal.notInFileCount,
    addedFolderCount: builder.folders.length,
    removedFolderCount: replaced.folders.length,
  });
}
