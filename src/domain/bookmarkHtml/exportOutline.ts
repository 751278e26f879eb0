import { getContentLocation, getFolderHeight } from '../library/folderTree';
import type { Library } from '../library/library';
import { MAX_FOLDER_DEPTH } from '../library/limits';
import { getRootLocation, listProfiles } from '../library/profiles';
import { isFolder, type Item } from '../library/records';
import { listSources } from '../library/sources';
import { listChildren } from '../library/tree';
import type { OutlineEntry } from './serializeBookmarkFile';

const SOURCE_DEPTH = 1;
const PROFILE_DEPTH = 2;

function appendItem(outline: OutlineEntry[], library: Library, item: Item, depth: number): void {
  const { title, addedAt } = item;
  if (isFolder(item)) {
    // Moves on two phones can combine to a depth that the importer refuses.
    const folderDepth = Math.min(depth, MAX_FOLDER_DEPTH);
    outline.push({ depth: folderDepth, title, addedAt });
    listChildren(library, getContentLocation(item)).forEach(child =>
      appendItem(outline, library, child, folderDepth + 1),
    );
  } else {
    outline.push({ depth, title, addedAt, url: item.url });
  }
}

/** Returns the content of one profile, with no folder around it. */
export function createProfileOutline(library: Library, profileId: string): OutlineEntry[] {
  const outline: OutlineEntry[] = [];
  listChildren(library, getRootLocation(profileId)).forEach(item => appendItem(outline, library, item, 1));
  return outline;
}

/**
 * Returns a folder for each source, containing a folder for each of its profiles. A folder that these two levels would
 * push past `MAX_FOLDER_DEPTH` goes to the top level as "Source / Profile / Title", so that the file can be imported.
 */
export function createLibraryOutline(library: Library, getProfileName: (profileId: string) => string): OutlineEntry[] {
  const outline: OutlineEntry[] = [];
  const hoistedOutline: OutlineEntry[] = [];
  for (const source of listSources(library)) {
    const profiles = listProfiles(library).filter(profile => profile.sourceId === source.id);
    if (profiles.length > 0) {
      outline.push({ depth: SOURCE_DEPTH, title: source.name });
    }
    for (const profile of profiles) {
      outline.push({ depth: PROFILE_DEPTH, title: getProfileName(profile.id), addedAt: profile.createdAt });
      for (const item of listChildren(library, getRootLocation(profile.id))) {
        if (isFolder(item) && PROFILE_DEPTH + getFolderHeight(library, item) > MAX_FOLDER_DEPTH) {
          const title = [source.name, getProfileName(profile.id), item.title].join(' / ');
          appendItem(hoistedOutline, library, { ...item, title }, 1);
        } else {
          appendItem(outline, library, item, PROFILE_DEPTH + 1);
        }
      }
    }
  }
  return outline.concat(hoistedOutline);
}
