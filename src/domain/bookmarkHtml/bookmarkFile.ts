import type { BuiltInSourceId } from '../library/builtInSources';

export const MAX_FILE_SIZE_MB = 64;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_SIZE_MB * 1024 * 1024;
export const MAX_LINK_COUNT = 100_000;
export const MAX_FOLDER_COUNT = 100_000;

interface EntryFields {
  /** `null` at the top level of the file. */
  readonly parent: FileFolder | null;
  readonly title: string;
  /** Epoch milliseconds, or `undefined` if the file has no readable date. */
  readonly addedAt: number | undefined;
}

export interface FileFolder extends EntryFields {
  readonly kind: 'folder';
  /** 1 at the top level of the file. */
  readonly depth: number;
}

export interface FileLink extends EntryFields {
  readonly kind: 'link';
  /** As written in the file, and not validated. */
  readonly url: string;
}

export type FileEntry = FileFolder | FileLink;

export interface BookmarkFile {
  /** In file order, so each folder precedes its content. */
  readonly entries: readonly FileEntry[];
  readonly linkCount: number;
  readonly folderCount: number;
  readonly hasTagsOrNotes: boolean;
  /** The file ends inside a list, as an interrupted download does. */
  readonly isTruncated: boolean;
  /** The number of entries whose title or URL has U+FFFD, which replaces bytes that are invalid in the encoding. */
  readonly undecodableCount: number;
  /** The browser that wrote the file, if its header is distinctive. */
  readonly sourceId: BuiltInSourceId | undefined;
}

export type FileLimitFailure = 'fileTooLarge' | 'tooManyLinks' | 'tooManyFolders' | 'tooDeep';

export type UnrecognizedFileFailure = 'emptyFile' | 'webPage' | 'zipArchive' | 'jsonBackup' | 'unknownFormat';

export type BookmarkFileFailure = FileLimitFailure | UnrecognizedFileFailure;

/** Returns the titles of the folders that contain `entry`, outermost first. */
export function getEntryPath({ parent }: FileEntry): string[] {
  return parent === null ? [] : [...getEntryPath(parent), parent.title];
}
