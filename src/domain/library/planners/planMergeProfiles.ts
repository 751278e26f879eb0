import { groupBy } from '../../groupBy';
import { createFailure, createSuccess } from '../../result';
import { createChange, type PlanContext } from '../change';
import { getContentLocation } from '../folderTree';
import type { Library } from '../library';
import { getNextOrder, ORDER_GAP } from '../ordering';
import type { PlanResult } from '../planResult';
import { findProfile, getRootLocation, listProfiles } from '../profiles';
import {
  concatRecordSets,
  isFolder,
  partitionItems,
  setStoredLocation,
  type FolderLocation,
  type Item,
  type Profile,
} from '../records';
import { findRecord } from '../recordTable';
import { findSource } from '../sources';
import { listChildren } from '../tree';
import { planDeleteProfile, planDeleteSource } from './planDelete';

export interface ProfileMerge {
  readonly keptProfileId: string;
  readonly removedProfileId: string;
}

/** Returns the merge of two profiles whose stored names, and whose sources' stored names, are the same. */
export function findSameNamedProfiles(library: Library): ProfileMerge | undefined {
  const profilesByNames = groupBy(listProfiles(library), ({ id, sourceId }) => {
    const names = [findRecord(library.sources, sourceId)?.name ?? sourceId, findRecord(library.profiles, id)?.name];
    return JSON.stringify(names).toLowerCase();
  });
  const profiles = Array.from(profilesByNames.values()).find(group => group.length > 1);
  return profiles && { keptProfileId: profiles[0].id, removedProfileId: profiles[1].id };
}

/** Folders match by title, and bookmarks by title and URL. No title contains a line break. */
function getMatchKey(item: Item): string {
  return isFolder(item) ? item.title : `${item.title}\n${item.url}`;
}

/**
 * Returns a copy in the kept profile of each item that has no match at the same path there. An existing item matches
 * only once, so same-named folders stay apart and a repeated bookmark stays repeated.
 */
function copyUnmatchedItems(library: Library, merge: ProfileMerge, context: PlanContext): Item[] {
  const copies: Item[] = [];
  function mergeFolder(origin: FolderLocation, destination: FolderLocation): void {
    const existingItems = listChildren(library, destination);
    const unmatchedItemsByKey = groupBy(existingItems, getMatchKey);
    const firstOrder = getNextOrder(existingItems);
    listChildren(library, origin).forEach((item, index) => {
      const match = unmatchedItemsByKey.get(getMatchKey(item))?.shift();
      const id = match?.id ?? context.createRecordId();
      if (!match) {
        const order = firstOrder + index * ORDER_GAP;
        copies.push({ ...setStoredLocation(item, destination), id, order, updatedAt: context.now });
      }
      if (isFolder(item)) {
        mergeFolder(getContentLocation(item), { profileId: destination.profileId, folderId: id });
      }
    });
  }
  mergeFolder(getRootLocation(merge.removedProfileId), getRootLocation(merge.keptProfileId));
  return copies;
}

/** Deletes `profile`, and its custom source if that has no other profile. */
function planRemoval(library: Library, profile: Profile, context: PlanContext): PlanResult {
  const hasSibling = listProfiles(library).some(other => other !== profile && other.sourceId === profile.sourceId);
  return findSource(library, profile.sourceId)?.isCustom && !hasSibling
    ? planDeleteSource(library, profile.sourceId, context)
    : planDeleteProfile(library, profile.id, context);
}

/** The items are copied, not moved, so that the removed profile stays whole in Recently deleted. */
export function planMergeProfiles(library: Library, merge: ProfileMerge, context: PlanContext): PlanResult {
  const keptProfile = findProfile(library, merge.keptProfileId);
  const removedProfile = findProfile(library, merge.removedProfileId);
  if (!keptProfile || !removedProfile || keptProfile === removedProfile) {
    return createFailure('notFound');
  }
  const removal = planRemoval(library, removedProfile, context);
  if (!removal.ok) {
    return removal;
  }
  const copies = partitionItems(copyUnmatchedItems(library, merge, context));
  const records = concatRecordSets([copies, removal.value.records]);
  return createSuccess(createChange(context, { operation: 'merge', subject: 'profile', count: 2 }, records));
}
