import { createLibraryOutline, createProfileOutline } from '../../domain/bookmarkHtml/exportOutline';
import { createExportFileName } from '../../domain/bookmarkHtml/exportFileName';
import { serializeBookmarkFile } from '../../domain/bookmarkHtml/serializeBookmarkFile';
import { runTaskInSlices, type TaskObserver } from '../../domain/task';
import { selectLibrary } from '../library/librarySelectors';
import type { AppThunk } from '../types';

export interface ExportRequest {
  /** `undefined` exports all profiles. */
  readonly profileId: string | undefined;
  /** Returns the name that the user sees, since a recovered profile has no stored name. */
  getProfileName(profileId: string): string;
}

/** Android also reports `cancelled` for some apps that did receive the file. */
export type ExportOutcome = 'shared' | 'cancelled' | 'failed';

/** Writes a bookmark HTML file and opens the share sheet. */
export function exportBookmarks(request: ExportRequest, observer: TaskObserver): AppThunk<Promise<ExportOutcome>> {
  return async (_dispatch, getState, { files, crashReporter }) => {
    const { profileId, getProfileName } = request;
    const library = selectLibrary(getState());
    try {
      const outline = profileId
        ? createProfileOutline(library, profileId)
        : createLibraryOutline(library, getProfileName);
      const text = await runTaskInSlices(serializeBookmarkFile(outline), observer);
      if (text === undefined) {
        return 'cancelled';
      }
      observer.onProgress(1);
      const name = createExportFileName(profileId && getProfileName(profileId), Date.now());
      return (await files.shareFile({ name, mimeType: 'text/html', text })) ? 'shared' : 'cancelled';
    } catch (error) {
      crashReporter.reportError(error);
      return 'failed';
    }
  };
}
