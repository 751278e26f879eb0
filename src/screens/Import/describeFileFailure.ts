import type { TFunction } from 'i18next';
import { MAX_FILE_SIZE_MB, MAX_FOLDER_COUNT, MAX_LINK_COUNT } from '../../domain/bookmarkHtml/bookmarkFile';
import { MAX_FOLDER_DEPTH } from '../../domain/library/limits';
import type { ImportFileFailure } from '../../redux/libraryImport/importSlice';

const TITLE_KEYS: Record<ImportFileFailure, 'notRecognized' | 'notImported'> = {
  emptyFile: 'notRecognized',
  webPage: 'notRecognized',
  zipArchive: 'notRecognized',
  jsonBackup: 'notRecognized',
  unknownFormat: 'notRecognized',
  fileTooLarge: 'notImported',
  tooManyLinks: 'notImported',
  tooManyFolders: 'notImported',
  tooDeep: 'notImported',
  unreadable: 'notImported',
};

const LIMITS = {
  maxFileSizeMb: MAX_FILE_SIZE_MB,
  maxLinkCount: MAX_LINK_COUNT,
  maxFolderCount: MAX_FOLDER_COUNT,
  maxFolderDepth: MAX_FOLDER_DEPTH,
};

export function describeFileFailure(t: TFunction, failure: ImportFileFailure): { title: string; message: string } {
  return {
    title: t(`importExport.fileFailure.${TITLE_KEYS[failure]}`),
    message: t(`importExport.fileFailure.${failure}`, LIMITS),
  };
}
