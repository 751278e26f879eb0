import { createFailure, createSuccess } from '../../result';
import { createChange, type PlanContext } from '../change';
import { findRestoreParent } from '../deletions';
import { resolveDeletedSelection } from '../deletionSelection';
import { isRestorable } from '../erasure';
import { getContentLocation, getFolderPath, listChildFolders } from '../folderTree';
import { mergeRecords, type Library } from '../library';
import { MAX_FOLDER_DEPTH } from '../limits';
import type { PlanResult } from '../planResult';
import { getRootLocation, listProfiles } from '../profiles';
import {
  EMPTY_RECORD_SET,
  isBookmark,
  partitionItems,
  setStoredLocation,
  type Folder,
  type FolderLocation,
  type Item,
  type Profile,
  type Source,
} from '../records';
import { listRecords, type RecordTable } from '../recordTable';
import { restoreRecord } from '../recordVersions';
import { listSources } from '../sources';
import { createUniqueName } from './uniqueName';

/** Returns live versions of `items`, and of the deleted folders that they need as ancestors. */
function restoreItems(library: Library, items: readonly Item[], now: number): Item[] {
  const requestedItems = new Set(items);
  const restoredItems: Item[] = [];
  const contentLocations = new Map<string, FolderLocation>();

  function resolveParentLocation(item: Item): FolderLocation {
    const parent = findRestoreParent(library, item);
    if (!parent) {
      return getRootLocation(item.profileId);
    }
    return parent.deleted ? restoreFolder(parent) : getContentLocation(parent);
  }

  /** Returns the location for the content of `folder`. */
  function restoreFolder(folder: Folder): FolderLocation {
    const knownLocation = contentLocations.get(folder.id);
    if (knownLocation) {
      return knownLocation;
    }
    // If the ancestors form a cycle, the recursion ends on this value.
    contentLocations.set(folder.id, getRootLocation(folder.profileId));
    const location = resolveParentLocation(folder);
    // After a Replace the same path usually exists again. A folder that is only needed as an ancestor is not duplicated.
    let liveFolder = requestedItems.has(folder)
      ? undefined
      : listChildFolders(library, location).find(sibling => sibling.title === folder.title);
    if (!liveFolder) {
      liveFolder = restoreRecord(setStoredLocation(folder, location), now);
      restoredItems.push(liveFolder);
    }
    contentLocations.set(folder.id, getContentLocation(liveFolder));
    return getContentLocation(liveFolder);
  }

  items.forEach(item => {
    if (isBookmark(item)) {
      const location = resolveParentLocation(item);
      restoredItems.push(restoreRecord(setStoredLocation(item, location), now));
    } else {
      restoreFolder(item);
    }
  });
  return restoredItems;
}

/** A parent can have moved to a deeper level since `folders` were deleted. */
function exceedsMaxDepth(library: Library, folders: readonly Folder[]): boolean {
  const restoredLibrary = mergeRecords(library, { ...EMPTY_RECORD_SET, folders });
  return folders.some(folder => getFolderPath(restoredLibrary, folder.id).length > MAX_FOLDER_DEPTH);
}

/** Returns live versions of the deleted records in `ids`. A name that a sibling has taken since gets a number. */
function restoreNamedRecords<Value extends Profile | Source>(
  table: RecordTable<Value>,
  ids: readonly string[],
  listSiblings: (record: Value) => readonly Value[],
  now: number,
): Value[] {
  const idSet = new Set(ids);
  return listRecords(table)
    .filter(record => isRestorable(record) && idSet.has(record.id))
    .map(record => {
      const others = listSiblings(record).filter(sibling => sibling.id !== record.id);
      return restoreRecord({ ...record, name: createUniqueName(record.name, others) }, now);
    });
}

/** Restores the records, what was deleted with them, and the folders, profile and source that contain them. */
export function planRestore(library: Library, recordIds: readonly string[], context: PlanContext): PlanResult {
  const { records, subject, count } = resolveDeletedSelection(library, recordIds);
  if (count === 0) {
    return createFailure('notFound');
  }
  const ownerIds = records.filter(record => 'name' in record).map(record => record.id);
  const requestedItems = records.filter(record => 'profileId' in record);

  const items = restoreItems(library, requestedItems, context.now);
  const { folders, bookmarks } = partitionItems(items);
  if (exceedsMaxDepth(library, folders)) {
    return createFailure('tooDeep');
  }
  const profiles = restoreNamedRecords(
    library.profiles,
    ownerIds.concat(items.map(item => item.profileId)),
    ({ sourceId }) => listProfiles(library).filter(profile => profile.sourceId === sourceId),
    context.now,
  );
  const sources = restoreNamedRecords(
    library.sources,
    ownerIds.concat(profiles.map(profile => profile.sourceId)),
    () => listSources(library),
    context.now,
  );
  const summary = { operation: 'restore', subject, count } as const;
  return createSuccess(createChange(context, summary, { sources, profiles, folders, bookmarks }));
}
