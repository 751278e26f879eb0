import type { DeletedEntry } from '../../domain/library/deletions';
import { listRestorableIds } from '../../domain/library/remainingEntries';
import { useChangeFeedback } from '../../hooks/useChangeFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { restoreRecords } from '../../redux/library/itemThunks';
import { selectLibrary } from '../../redux/library/librarySelectors';

/** Returns a function that restores entries as one change, and shows the result. */
export function useRestoreEntries(): (entries: readonly DeletedEntry[]) => void {
  const dispatch = useAppDispatch();
  const library = useAppSelector(selectLibrary);
  const { showResult } = useChangeFeedback();
  return entries => showResult(dispatch(restoreRecords(listRestorableIds(library, entries))));
}
