import { groupBy } from '../groupBy';
import { memoizeByIdentity } from '../memoizeByIdentity';
import { isBuiltInSourceId, PEEKMARK_SOURCE_ID } from './builtInSources';
import { isErased } from './erasure';
import { getLiveFolderIdsByProfileId } from './folderTree';
import { findFolder, type Library } from './library';
import type { FolderLocation, Profile } from './records';
import { findRecord, listRecords } from './recordTable';
import { numberRepeatedNames } from './repeatedNames';

/** A missing profile gets an empty name, and a profile whose source is missing or erased is listed under Peekmark. */
function resolveProfile(library: Library, id: string): Profile {
  const profile = findRecord(library.profiles, id);
  if (!profile) {
    return { id, sourceId: PEEKMARK_SOURCE_ID, name: '', createdAt: 0, updatedAt: 0, deleted: false };
  }
  const source = findRecord(library.sources, profile.sourceId);
  const hasSource = isBuiltInSourceId(profile.sourceId) || (source && !isErased(source));
  return hasSource ? profile : { ...profile, sourceId: PEEKMARK_SOURCE_ID };
}

function compareProfiles(first: Profile, second: Profile): number {
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}

/**
 * Returns the profiles to show, oldest first: the live ones, and any other that still has a live item. Their names are
 * unique within each source.
 */
export const listProfiles = memoizeByIdentity((library: Library): readonly Profile[] => {
  const liveProfiles = listRecords(library.profiles).filter(profile => !profile.deleted);
  const profileIds = new Set(liveProfiles.map(profile => profile.id));
  getLiveFolderIdsByProfileId(library).forEach((_folderIds, profileId) => profileIds.add(profileId));
  library.bookmarkGroups.forEach((_groups, profileId) => profileIds.add(profileId));
  const profiles = Array.from(profileIds, id => resolveProfile(library, id)).sort(compareProfiles);
  const profilesBySourceId = groupBy(profiles, profile => profile.sourceId);
  return Array.from(profilesBySourceId.values()).flatMap(numberRepeatedNames).sort(compareProfiles);
});

export function findProfile(library: Library, id: string): Profile | undefined {
  return listProfiles(library).find(profile => profile.id === id);
}

export function getRootLocation(profileId: string): FolderLocation {
  return { profileId, folderId: null };
}

export function hasLocation(library: Library, { profileId, folderId }: FolderLocation): boolean {
  return folderId === null
    ? findProfile(library, profileId) !== undefined
    : findFolder(library, folderId)?.profileId === profileId;
}
