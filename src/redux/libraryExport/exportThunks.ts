import { createLibraryOutline, createProfileOutline } from '../../domain/bookmarkHtml/exportOutline';
import { createExportFileName } from '../../domain/bookmarkHtml/exportFileName';
import { serializeInParts } from '../../domain/bookmarkHtml/serializeInParts';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { runTaskInSlices, type TaskObserver } from '../../domain/task';
import { selectLibrary } from '../library/librarySelectors';
import type { AppThunk } from '../types';

interface ExportRequest {
  /** `undefined` exports all profiles. */
  readonly profileId: string | undefined;
  /** Returns the name that the user sees, since a recovered profile has no stored name. */
  getProfileName(profileId: string): string;
}

/** The number of shared files. Android also reports `cancelled` for some apps that did receive them. */
type ExportResult = Result<number, 'cancelled' | 'failed'>;

/** Writes bookmark HTML and opens the share sheet. */
export function exportBookmarks(request: ExportRequest, observer: TaskObserver): AppThunk<Promise<ExportResult>> {
  return async (_dispatch, getState, { files, crashReporter }) => {
    const { profileId, getProfileName } = request;
    const library = selectLibrary(getState());
    try {
      const outline = profileId
        ? createProfileOutline(library, profileId)
        : createLibraryOutline(library, getProfileName);
      const texts = await runTaskInSlices(serializeInParts(outline), observer);
      if (!texts) {
        return createFailure('cancelled');
      }
      observer.onProgress(1);
      const parts = texts.map((text, index) => ({
        name: createExportFileName(profileId && getProfileName(profileId), Date.now(), index, texts.length),
        text,
      }));
      return (await files.shareFiles(parts, 'text/html')) ? createSuccess(parts.length) : createFailure('cancelled');
    } catch (error) {
      crashReporter.reportError(error);
      return createFailure('failed');
    }
  };
}
