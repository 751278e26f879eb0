import { getFolderPath } from '../domain/library/folderTree';
import type { Library } from '../domain/library/library';
import { findProfile } from '../domain/library/profiles';
import { isBookmark, type FolderLocation, type Item, type Profile } from '../domain/library/records';
import { findRecord } from '../domain/library/recordTable';
import { findSource } from '../domain/library/sources';
import { getDisplayHost } from '../domain/url';
import { joinDetails, joinPath } from './bidi';
import { i18n } from './i18n';

const MAX_PATH_NAME_COUNT = 4;

/** Returns the title of `item`. If that is empty, returns the bookmark's host or "Untitled folder". */
export function getItemTitle(item: Item): string {
  return item.title || (isBookmark(item) ? getDisplayHost(item.url) : i18n.t('general.untitledFolder'));
}

/** Names in the current language, never empty. Deleted profiles and sources keep their names. */
export interface LibraryNames {
  /** "Work" */
  getProfileName(profileId: string): string;
  /** "Chrome" */
  getProfileSourceName(profileId: string): string;
  /** "Chrome · Work" */
  getProfileLabel(profileId: string): string;
  /** "Running", or "Work" for the root of that profile. */
  getLocationName(location: FolderLocation): string;
  /** "Chrome · Work › … › Running › Plans". The source is named because profiles of two sources can share a name. */
  getLocationPath(location: FolderLocation): string;
}

export function createLibraryNames(library: Library): LibraryNames {
  function findShownOrDeletedProfile(profileId: string): Profile | undefined {
    return findProfile(library, profileId) ?? findRecord(library.profiles, profileId);
  }

  function getProfileName(profileId: string): string {
    return findShownOrDeletedProfile(profileId)?.name || i18n.t('profiles.recoveredName');
  }

  function getProfileSourceName(profileId: string): string {
    const sourceId = findShownOrDeletedProfile(profileId)?.sourceId ?? '';
    const source = findSource(library, sourceId) ?? findRecord(library.sources, sourceId);
    return source?.name || i18n.t('general.appName');
  }

  function listPathNames({ profileId, folderId }: FolderLocation): string[] {
    return [getProfileName(profileId), ...getFolderPath(library, folderId).map(getItemTitle)];
  }

  function getLocationName(location: FolderLocation): string {
    const pathNames = listPathNames(location);
    return pathNames[pathNames.length - 1];
  }

  function getLocationPath(location: FolderLocation): string {
    const pathNames = listPathNames(location);
    const isTooLong = pathNames.length > MAX_PATH_NAME_COUNT;
    const path = joinPath(isTooLong ? [pathNames[0], '…', ...pathNames.slice(-2)] : pathNames);
    return joinDetails([getProfileSourceName(location.profileId), path]);
  }

  return {
    getProfileName,
    getProfileSourceName,
    getProfileLabel: profileId => joinDetails([getProfileSourceName(profileId), getProfileName(profileId)]),
    getLocationName,
    getLocationPath,
  };
}
