import { replaceLoneSurrogates } from '../unicode';
import { MAX_ID_LENGTH, MAX_TIMESTAMP_MS, MAX_TITLE_LENGTH, MAX_URL_LENGTH } from './limits';
import { countRecords, type Bookmark, type Folder, type Profile, type RecordSet, type Source } from './records';

// These checks run on every record at launch, without a JIT, so they are plain functions and not a schema library.

type Fields = Readonly<Record<string, unknown>>;

const WEB_SCHEME = /^https?:/i;

/** Returns whether `url` can be stored and synced. It does not parse `url`. */
export function isStorableUrl(url: string): boolean {
  return url.length <= MAX_URL_LENGTH && WEB_SCHEME.test(url) && replaceLoneSurrogates(url) === url;
}

function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null;
}

function isId(value: unknown): boolean {
  return typeof value === 'string' && value.length > 0 && value.length <= MAX_ID_LENGTH;
}

function isTitle(value: unknown): boolean {
  return typeof value === 'string' && value.length <= MAX_TITLE_LENGTH;
}

function isTimestamp(value: unknown): boolean {
  return typeof value === 'number' && value >= 0 && value <= MAX_TIMESTAMP_MS;
}

/** Checks the `LibraryRecord` fields, and that `fields` has exactly `ownFieldCount` others. */
function hasRecordFields(fields: Fields, ownFieldCount: number): boolean {
  const hasDeletedAt = 'deletedAt' in fields;
  return (
    isId(fields.id) &&
    isTimestamp(fields.updatedAt) &&
    typeof fields.deleted === 'boolean' &&
    (!hasDeletedAt || isTimestamp(fields.deletedAt)) &&
    Object.keys(fields).length === ownFieldCount + (hasDeletedAt ? 4 : 3)
  );
}

function hasItemFields(fields: Fields, parentId: unknown): boolean {
  return (
    isId(fields.profileId) &&
    (parentId === null || isId(parentId)) &&
    isTitle(fields.title) &&
    Number.isFinite(fields.order) &&
    isTimestamp(fields.addedAt)
  );
}

function isValidSource(value: unknown): value is Source {
  return isObject(value) && hasRecordFields(value, 2) && isTitle(value.name) && typeof value.isCustom === 'boolean';
}

function isValidProfile(value: unknown): value is Profile {
  return (
    isObject(value) &&
    hasRecordFields(value, 3) &&
    isId(value.sourceId) &&
    isTitle(value.name) &&
    isTimestamp(value.createdAt)
  );
}

function isValidFolder(value: unknown): value is Folder {
  return isObject(value) && hasRecordFields(value, 5) && hasItemFields(value, value.parentId);
}

function isValidBookmark(value: unknown): value is Bookmark {
  return (
    isObject(value) &&
    hasRecordFields(value, 6) &&
    hasItemFields(value, value.folderId) &&
    typeof value.url === 'string' &&
    isStorableUrl(value.url)
  );
}

export interface ParsedRecordSet {
  readonly records: RecordSet;
  /** The number of malformed records that `records` omits. */
  readonly invalidCount: number;
}

/** Returns the valid records of `value`, or `undefined` if `value` lacks one of the four record arrays. */
export function parseRecordSet(value: unknown): ParsedRecordSet | undefined {
  if (!isObject(value)) {
    return undefined;
  }
  const { sources, profiles, folders, bookmarks } = value;
  if (!Array.isArray(sources) || !Array.isArray(profiles) || !Array.isArray(folders) || !Array.isArray(bookmarks)) {
    return undefined;
  }
  const records = {
    sources: sources.filter(isValidSource),
    profiles: profiles.filter(isValidProfile),
    folders: folders.filter(isValidFolder),
    bookmarks: bookmarks.filter(isValidBookmark),
  };
  return { records, invalidCount: countRecords({ sources, profiles, folders, bookmarks }) - countRecords(records) };
}
