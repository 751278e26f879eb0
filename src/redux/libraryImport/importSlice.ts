import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { BookmarkFile, BookmarkFileFailure } from '../../domain/bookmarkHtml/bookmarkFile';
import type { Library } from '../../domain/library/library';
import type { ImportOptions, ImportPlan } from '../../domain/libraryImport/importPlan';

export type ImportFileFailure = BookmarkFileFailure | 'unreadable';

/** A running task. The task stops as soon as the state no longer holds its `taskId`. */
interface PendingState {
  readonly status: 'pending';
  readonly taskId: string;
  readonly progress: number;
}

export type FileState =
  | { readonly status: 'none' }
  | (PendingState & { readonly name: string })
  | { readonly status: 'failed'; readonly failure: ImportFileFailure }
  | { readonly status: 'ready'; readonly name: string; readonly content: BookmarkFile };

export type PreviewState =
  | { readonly status: 'none' }
  /** `previousPlan` stays on the screen, but cannot be confirmed. */
  | (PendingState & { readonly previousPlan: ImportPlan | undefined })
  | { readonly status: 'failed'; readonly failure: 'targetUnavailable' | 'unexpected' }
  /** `plan` is valid only while `library` is the current library. */
  | { readonly status: 'ready'; readonly plan: ImportPlan; readonly library: Library };

export interface ImportState {
  readonly file: FileState;
  readonly options: ImportOptions | undefined;
  readonly preview: PreviewState;
}

const initialState: ImportState = { file: { status: 'none' }, options: undefined, preview: { status: 'none' } };

export const fileStateChanged = createAction<FileState>('libraryImport/fileStateChanged');
export const optionsChanged = createAction<ImportOptions>('libraryImport/optionsChanged');
export const previewStateChanged = createAction<PreviewState>('libraryImport/previewStateChanged');
/** Cancels any running task and releases the file and the plan. */
export const resetImport = createAction('libraryImport/reset');

/** A plain reducer, because Immer would freeze every entry of a large file. */
export function importReducer(state = initialState, action: UnknownAction): ImportState {
  if (fileStateChanged.match(action)) {
    return { ...initialState, file: action.payload };
  }
  if (optionsChanged.match(action)) {
    return { ...state, options: action.payload };
  }
  if (previewStateChanged.match(action)) {
    return { ...state, preview: action.payload };
  }
  return resetImport.match(action) ? initialState : state;
}
