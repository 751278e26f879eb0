import { PEEKMARK_SOURCE_ID } from '../library/builtInSources';
import { getContentLocation } from '../library/folderTree';
import { findFolder, type Library } from '../library/library';
import { getRootLocation, hasLocation, listProfiles } from '../library/profiles';
import type { FolderLocation } from '../library/records';

/**
 * Returns where a step with `location` saves now: a folder is followed into another profile. Returns `undefined` if
 * `location` was deleted, or if it is `null` and Peekmark has not created its own profile yet.
 */
export function findBookmarkLocation(library: Library, location: FolderLocation | null): FolderLocation | undefined {
  if (location === null) {
    const profile = listProfiles(library).find(({ sourceId }) => sourceId === PEEKMARK_SOURCE_ID);
    return profile && getRootLocation(profile.id);
  }
  if (location.folderId === null) {
    return hasLocation(library, location) ? location : undefined;
  }
  const folder = findFolder(library, location.folderId);
  return folder && getContentLocation(folder);
}
