import { MAX_FILE_BYTE_COUNT } from '../../domain/bookmarkHtml/bookmarkFile';
import { parseBookmarkFile } from '../../domain/bookmarkHtml/parseBookmarkFile';
import type { Change } from '../../domain/library/change';
import { getRootLocation } from '../../domain/library/profiles';
import { hasItemChanges, type ImportOptions } from '../../domain/libraryImport/importPlan';
import { planImport } from '../../domain/libraryImport/planImport';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { runTaskInSlices } from '../../domain/task';
import { createId } from '../../services/createId';
import type { PickedFile } from '../../services/Services';
import { commitChange, createCurrentPlanContext } from '../library/changeThunks';
import { selectLibrary } from '../library/librarySelectors';
import { openLocation } from '../libraryLocation/libraryLocationSlice';
import type { AppThunk } from '../types';
import { watchState } from '../watchState';
import {
  selectDisplayedPlan,
  selectImportFile,
  selectImportOptions,
  selectImportPreview,
  selectIsPreviewStale,
} from './importSelectors';
import {
  fileStateChanged,
  optionsChanged,
  previewStateChanged,
  resetImport,
  type FileState,
  type PreviewState,
} from './importSlice';

function isRunningTask(state: FileState | PreviewState, taskId: string): boolean {
  return state.status === 'pending' && state.taskId === taskId;
}

/** Lets the user pick a file, and parses it. If the user closes the picker, the previous file stays. */
export function pickImportFile(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { files, crashReporter }) => {
    try {
      const pickedFile = await files.pickFile();
      if (pickedFile) {
        await dispatch(readImportFile(pickedFile));
      }
    } catch (error) {
      crashReporter.reportError(error);
      dispatch(fileStateChanged({ status: 'failed', failure: 'unreadable' }));
    }
  };
}

function readImportFile(pickedFile: PickedFile): AppThunk<Promise<void>> {
  return async (dispatch, getState, { crashReporter }) => {
    if (pickedFile.byteCount > MAX_FILE_BYTE_COUNT) {
      dispatch(fileStateChanged({ status: 'failed', failure: 'fileTooLarge' }));
      return;
    }
    const { name } = pickedFile;
    const taskId = createId();
    const onProgress = (progress: number) => dispatch(fileStateChanged({ status: 'pending', taskId, progress, name }));
    const isCancelled = () => !isRunningTask(selectImportFile(getState()), taskId);

    onProgress(0);
    const result = await pickedFile
      .readBytes()
      .then(bytes => runTaskInSlices(parseBookmarkFile(bytes), { onProgress, isCancelled }))
      .catch(error => {
        crashReporter.reportError(error);
        return createFailure('unreadable');
      });
    if (!result || isCancelled()) {
      return;
    }
    dispatch(
      fileStateChanged(
        result.ok ? { status: 'ready', name, content: result.value } : { status: 'failed', failure: result.error },
      ),
    );
  };
}

/** Plans the import of the parsed file against the current library. It cancels an earlier call. */
export function previewImport(options: ImportOptions): AppThunk<Promise<void>> {
  return async (dispatch, getState, { crashReporter }) => {
    const file = selectImportFile(getState());
    if (file.status !== 'ready') {
      return;
    }
    const library = selectLibrary(getState());
    const previousPlan = selectDisplayedPlan(getState());
    const taskId = createId();
    const onProgress = (progress: number) =>
      dispatch(previewStateChanged({ status: 'pending', taskId, progress, previousPlan }));
    const isCancelled = () => !isRunningTask(selectImportPreview(getState()), taskId);

    dispatch(optionsChanged(options));
    onProgress(0);
    const task = planImport(library, file.content, options, createCurrentPlanContext());
    const result = await runTaskInSlices(task, { onProgress, isCancelled }).catch(error => {
      crashReporter.reportError(error);
      return createFailure('unexpected');
    });
    if (!result || isCancelled()) {
      return;
    }
    dispatch(
      previewStateChanged(
        result.ok ? { status: 'ready', plan: result.value, library } : { status: 'failed', failure: result.error },
      ),
    );
  };
}

/**
 * Plans the import with the stored options, now and after each change of the library. Returns a function that stops
 * this, cancels any running work and discards the plan.
 */
export function startImportPreview(): AppThunk<() => void> {
  return (dispatch, getState) => {
    async function refreshPreview(): Promise<void> {
      const options = selectImportOptions(getState());
      if (options) {
        await dispatch(previewImport(options));
      }
    }
    refreshPreview();
    const unsubscribe = dispatch(watchState(selectLibrary, refreshPreview));
    return () => {
      unsubscribe();
      dispatch(previewStateChanged({ status: 'none' }));
    };
  };
}

/** Commits the plan that the preview shows, and opens its profile in the Library. It never commits a stale plan. */
export function confirmImport(): AppThunk<Result<Change, 'stalePreview' | 'unchanged'>> {
  return (dispatch, getState) => {
    const preview = selectImportPreview(getState());
    if (preview.status !== 'ready' || selectIsPreviewStale(getState())) {
      return createFailure('stalePreview');
    }
    if (!hasItemChanges(preview.plan)) {
      return createFailure('unchanged');
    }
    dispatch(resetImport());
    dispatch(commitChange(preview.plan.change));
    dispatch(openLocation(getRootLocation(preview.plan.profile.id)));
    return createSuccess(preview.plan.change);
  };
}
