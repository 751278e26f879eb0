import type { TFunction } from 'i18next';
import { findRestoreParent, type DeletedEntry } from '../../domain/library/deletions';
import type { DeletedSelection } from '../../domain/library/deletionSelection';
import type { Library } from '../../domain/library/library';
import { getOwnerId, getStoredLocation, type AnyRecord, type Item } from '../../domain/library/records';
import { shortenText } from '../../domain/unicode';
import { getDisplayHost } from '../../domain/url';
import { isolateLeftToRight, joinDetails } from '../../i18n/bidi';
import { i18n } from '../../i18n/i18n';
import { createLibraryNames, getItemTitle } from '../../i18n/libraryNames';

const MAX_QUOTED_TITLE_LENGTH = 60;

export function getRecordTitle(library: Library, record: AnyRecord): string {
  if ('profileId' in record) {
    return getItemTitle(record);
  }
  return 'sourceId' in record ? createLibraryNames(library).getProfileName(record.id) : record.name;
}

/** Returns the title of the folder that `item` is restored into, or '' for the root of a profile. */
function getParentTitle(library: Library, item: Item): string {
  const parent = findRestoreParent(library, item);
  return parent ? getItemTitle(parent) : '';
}

/** Returns "example.com · News", "12 bookmarks" or "Profile · 12 bookmarks". */
export function describeEntry(
  library: Library,
  { record, bookmarkCount }: DeletedEntry,
  includesParent = false,
): string {
  const countText = i18n.t('general.bookmarkCount', { count: bookmarkCount });
  if (!('profileId' in record)) {
    return joinDetails([
      i18n.t('sourceId' in record ? 'recentlyDeleted.profile' : 'recentlyDeleted.source'),
      countText,
    ]);
  }
  const detail = 'url' in record ? isolateLeftToRight(getDisplayHost(record.url)) : countText;
  return joinDetails([detail, includesParent ? getParentTitle(library, record) : '']);
}

export function hasSeveralLocations(entries: readonly DeletedEntry[]): boolean {
  const firstOwnerId = getOwnerId(entries[0].record);
  return entries.some(({ record }) => getOwnerId(record) !== firstOwnerId);
}

/** Returns "From Chrome · Work › News", as far as the non-empty `entries` share it. A source has no origin. */
export function describeOrigin(library: Library, entries: readonly DeletedEntry[], t: TFunction): string {
  const names = createLibraryNames(library);
  const first = entries[0].record;
  if (!('profileId' in first)) {
    return 'sourceId' in first ? t('recentlyDeleted.origin', { name: names.getProfileSourceName(first.id) }) : '';
  }
  const { profileId } = first;
  if (entries.some(({ record }) => !('profileId' in record) || record.profileId !== profileId)) {
    return t('recentlyDeleted.severalOrigins');
  }
  const name = hasSeveralLocations(entries)
    ? names.getProfileLabel(profileId)
    : names.getLocationPath(getStoredLocation(first));
  return t('recentlyDeleted.origin', { name });
}

/** Names a single entry, and counts several. Also counts the bookmarks if some are nested. */
export function describeErasure(library: Library, { records, subject, count }: DeletedSelection): string {
  const name = shortenText(getRecordTitle(library, records[0]), MAX_QUOTED_TITLE_LENGTH);
  const sentences: string[] = [i18n.t('recentlyDeleted.erase.message', { count, name })];
  const bookmarkCount = records.filter(record => 'url' in record).length;
  if (subject !== 'bookmark' && bookmarkCount > 0) {
    const bookmarks = i18n.t('changes.subjects.bookmark', { count: bookmarkCount });
    sentences.push(i18n.t('recentlyDeleted.erase.content', { bookmarks }));
  }
  return [...sentences, i18n.t('recentlyDeleted.erase.undoLimit')].join(' ');
}
