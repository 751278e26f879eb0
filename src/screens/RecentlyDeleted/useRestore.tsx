import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { DeletedEntry } from '../../domain/library/deletions';
import { listRestorableIds } from '../../domain/library/remainingEntries';
import { previewRestore, type RestorePreview } from '../../domain/library/restorePreview';
import { runTaskInSlices } from '../../domain/task';
import { useChangeFeedback } from '../../hooks/useChangeFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { runWithBusyDialog } from '../../redux/busy/busyThunks';
import { restoreRecords } from '../../redux/library/itemThunks';
import { selectLibrary } from '../../redux/library/librarySelectors';
import { DuplicatesDialog } from './components/DuplicatesDialog';
import { RestoreProgressDialog } from './components/RestoreProgressDialog';

/** A shorter check shows no dialog, which would only flicker. */
const PROGRESS_DELAY_MS = 300;

type RestoreState =
  | { status: 'idle' }
  | { status: 'checking'; progress: number }
  | { status: 'confirming'; recordIds: readonly string[]; preview: RestorePreview };

/** `restoreEntries` restores as one change. If that would create duplicates, `restoreDialog` asks first. */
export function useRestore(): { restoreEntries(entries: readonly DeletedEntry[]): void; restoreDialog: ReactNode } {
  const dispatch = useAppDispatch();
  const library = useAppSelector(selectLibrary);
  const { showResult } = useChangeFeedback();
  const [state, setState] = useState<RestoreState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelRestore() {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  function commitRestore(recordIds: readonly string[], preview: RestorePreview) {
    const bookmarkCount = preview.duplicateCount + preview.missingBookmarkIds.length;
    setState({ status: 'idle' });
    dispatch(runWithBusyDialog(bookmarkCount, () => showResult(dispatch(restoreRecords(recordIds)))));
  }

  async function checkAndRestore(recordIds: readonly string[]) {
    cancelRestore();
    const controller = new AbortController();
    controllerRef.current = controller;
    const startTime = Date.now();
    const preview = await runTaskInSlices(previewRestore(library, recordIds), {
      isCancelled: () => controller.signal.aborted,
      onProgress(progress) {
        if (Date.now() - startTime >= PROGRESS_DELAY_MS) {
          setState({ status: 'checking', progress });
        }
      },
    });
    if (preview?.duplicateCount === 0) {
      commitRestore(recordIds, preview);
    } else if (preview) {
      setState({ status: 'confirming', recordIds, preview });
    }
  }

  return {
    restoreEntries: entries => checkAndRestore(listRestorableIds(library, entries)),
    restoreDialog: (
      <>
        {state.status === 'checking' && <RestoreProgressDialog progress={state.progress} onCancel={cancelRestore} />}
        {state.status === 'confirming' && (
          <DuplicatesDialog
            preview={state.preview}
            // Sync can add bookmarks while the dialog is open, so the missing ones are checked again.
            onRestoreMissing={() => checkAndRestore(state.preview.missingBookmarkIds)}
            onRestoreAll={() => commitRestore(state.recordIds, state.preview)}
            onCancel={cancelRestore}
          />
        )}
      </>
    ),
  };
}
