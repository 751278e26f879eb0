import type { BookmarkFile } from '../../domain/bookmarkHtml/bookmarkFile';
import type { ImportOptions, ImportPlan } from '../../domain/libraryImport/importPlan';
import { selectLibrary } from '../library/librarySelectors';
import type { RootState } from '../rootReducer';
import type { FileState, PreviewState } from './importSlice';

export function selectImportFile(state: RootState): FileState {
  return state.libraryImport.file;
}

export function selectParsedFile(state: RootState): BookmarkFile | undefined {
  const file = selectImportFile(state);
  return file.status === 'ready' ? file.content : undefined;
}

export function selectImportOptions(state: RootState): ImportOptions | undefined {
  return state.libraryImport.options;
}

export function selectImportPreview(state: RootState): PreviewState {
  return state.libraryImport.preview;
}

/** Returns the current plan, or the previous one while it is being recomputed. */
export function selectDisplayedPlan(state: RootState): ImportPlan | undefined {
  const preview = selectImportPreview(state);
  if (preview.status === 'pending') {
    return preview.previousPlan;
  }
  return preview.status === 'ready' ? preview.plan : undefined;
}

/** Returns whether the library has changed since the plan was made. */
export function selectIsPreviewStale(state: RootState): boolean {
  const preview = selectImportPreview(state);
  return preview.status === 'ready' && preview.library !== selectLibrary(state);
}
