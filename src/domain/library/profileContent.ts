import { listLiveFolders } from './folderTree';
import type { Library } from './library';
import { getRootLocation } from './profiles';
import type { Profile } from './records';
import { countBookmarks } from './tree';

/** Counts the live folders and bookmarks of `profiles`, at any depth. */
export function countProfileContent(
  library: Library,
  profiles: readonly Profile[],
): { folderCount: number; bookmarkCount: number } {
  const profileIds = new Set(profiles.map(profile => profile.id));
  return {
    folderCount: listLiveFolders(library).filter(folder => profileIds.has(folder.profileId)).length,
    bookmarkCount: profiles.reduce((sum, profile) => sum + countBookmarks(library, getRootLocation(profile.id)), 0),
  };
}
