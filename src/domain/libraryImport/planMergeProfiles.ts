import type { FileEntry, FileFolder } from '../bookmarkHtml/bookmarkFile';
import { groupBy } from '../groupBy';
import { createChange, type PlanContext } from '../library/change';
import { getContentLocation } from '../library/folderTree';
import type { Library } from '../library/library';
import { planDeleteProfile, planDeleteSource } from '../library/planners/planDelete';
import type { PlanResult } from '../library/planResult';
import { findProfile, getRootLocation, listProfiles } from '../library/profiles';
import { concatRecordSets, isBookmark, type FolderLocation, type Profile } from '../library/records';
import { findRecord } from '../library/recordTable';
import { findSource } from '../library/sources';
import { listChildren } from '../library/tree';
import { createFailure, createSuccess } from '../result';
import { runTask } from '../task';
import type { ImportOptions } from './importPlan';
import { planImport } from './planImport';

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

function listFileEntries(library: Library, location: FolderLocation, parent: FileFolder | null): FileEntry[] {
  return listChildren(library, location).flatMap<FileEntry>(item => {
    const fields = { parent, title: item.title, addedAt: item.addedAt };
    if (isBookmark(item)) {
      return { ...fields, kind: 'link', url: item.url };
    }
    const folder: FileFolder = { ...fields, kind: 'folder', depth: (parent?.depth ?? 0) + 1 };
    return [folder, ...listFileEntries(library, getContentLocation(item), folder)];
  });
}

/** Deletes `profile`, and its custom source if that has no other profile. */
function planRemoval(library: Library, profile: Profile, context: PlanContext): PlanResult {
  const hasSibling = listProfiles(library).some(other => other !== profile && other.sourceId === profile.sourceId);
  return findSource(library, profile.sourceId)?.isCustom && !hasSibling
    ? planDeleteSource(library, profile.sourceId, context)
    : planDeleteProfile(library, profile.id, context);
}

/** Imports one profile into another by the rules of Add, and deletes it in the same change. */
export function planMergeProfiles(library: Library, merge: ProfileMerge, context: PlanContext): PlanResult {
  const keptProfile = findProfile(library, merge.keptProfileId);
  const removedProfile = findProfile(library, merge.removedProfileId);
  if (!keptProfile || !removedProfile || keptProfile === removedProfile) {
    return createFailure('notFound');
  }
  const entries = listFileEntries(library, getRootLocation(removedProfile.id), null);
  const options: ImportOptions = {
    target: { source: { id: keptProfile.sourceId }, profile: { id: keptProfile.id } },
    mode: 'add',
    includesDuplicates: false,
  };
  const addition = runTask(planImport(library, { entries }, options, context));
  const removal = planRemoval(library, removedProfile, context);
  if (!addition.ok || !removal.ok) {
    return createFailure('notFound');
  }
  const records = concatRecordSets([addition.value.change.records, removal.value.records]);
  return createSuccess(createChange(context, { operation: 'merge', subject: 'profile', count: 2 }, records));
}
