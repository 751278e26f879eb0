import { createFailure, createSuccess } from '../../result';
import { completeWebAddress } from '../../url';
import { PEEKMARK_SOURCE_ID } from '../builtInSources';
import { createChange, type PlanContext } from '../change';
import { getFolderPath } from '../folderTree';
import type { Library } from '../library';
import { MAX_FOLDER_DEPTH } from '../limits';
import { getNextOrder } from '../ordering';
import type { PlanResult } from '../planResult';
import { getRootLocation, hasLocation } from '../profiles';
import { partitionItems, type FolderLocation, type Item, type Profile } from '../records';
import { summarizeItems } from '../selection';
import { cleanTitle } from '../titles';
import { listChildren } from '../tree';
import { createProfile } from './planProfiles';

/** An existing location, or the root of a profile that the same change creates. */
export type AddDestination = FolderLocation | { readonly newProfileName: string };

function resolveDestination(
  destination: AddDestination,
  context: PlanContext,
): { location: FolderLocation; newProfiles: Profile[] } {
  if ('newProfileName' in destination) {
    const profile = createProfile(PEEKMARK_SOURCE_ID, destination.newProfileName, context);
    return { location: getRootLocation(profile.id), newProfiles: [profile] };
  }
  return { location: destination, newProfiles: [] };
}

/** Appends a bookmark if `url` is given, and otherwise a folder. */
function planAddItem(
  library: Library,
  { destination, title, url }: { destination: AddDestination; title: string; url?: string },
  context: PlanContext,
): PlanResult {
  const { location, newProfiles } = resolveDestination(destination, context);
  if (newProfiles.length === 0 && !hasLocation(library, location)) {
    return createFailure('notFound');
  }
  const fields = {
    id: context.createRecordId(),
    profileId: location.profileId,
    title: cleanTitle(title),
    order: getNextOrder(listChildren(library, location)),
    addedAt: context.now,
    updatedAt: context.now,
    deleted: false,
  };
  const item: Item = url ? { ...fields, folderId: location.folderId, url } : { ...fields, parentId: location.folderId };
  return createSuccess(
    createChange(context, summarizeItems('add', [item]), { profiles: newProfiles, ...partitionItems([item]) }),
  );
}

export function planAddBookmark(
  library: Library,
  input: { destination: AddDestination; title: string; url: string },
  context: PlanContext,
): PlanResult {
  const url = completeWebAddress(input.url);
  return url.ok ? planAddItem(library, { ...input, url: url.value }, context) : url;
}

export function planAddFolder(
  library: Library,
  { destination, title }: { destination: AddDestination; title: string },
  context: PlanContext,
): PlanResult {
  if (cleanTitle(title) === '') {
    return createFailure('emptyName');
  }
  if ('folderId' in destination && getFolderPath(library, destination.folderId).length >= MAX_FOLDER_DEPTH) {
    return createFailure('tooDeep');
  }
  return planAddItem(library, { destination, title }, context);
}
