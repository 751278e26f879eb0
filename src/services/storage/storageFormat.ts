import type { Documents } from './documentStore';

export const FORMAT_DOCUMENT_NAME = 'formatVersion';

/** Raise this, and add a migration, when stored documents change in a way that their schemas cannot default. */
export const FORMAT_VERSION = 1;

export function hasNewerFormat(documents: Documents): boolean {
  return Number(documents.get(FORMAT_DOCUMENT_NAME)) > FORMAT_VERSION;
}
