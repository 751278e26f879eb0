import { useMemo } from 'react';
import type { Change } from '../domain/library/change';
import type { PlanResult } from '../domain/library/planResult';
import { describeChange, describeLibraryFailure, getChangeName } from '../i18n/describeChange';
import { i18n } from '../i18n/i18n';
import { undoIfLatest } from '../redux/library/undoThunks';
import { showToast } from '../redux/toast/toastSlice';
import { useAppDispatch } from './useStore';

export interface ChangeFeedback {
  /** Shows a toast that names the committed `change` and offers to undo it. */
  showChange(change: Change): void;
  /** Shows the change or the failure of a library thunk. Returns `result.ok`. */
  showResult(result: PlanResult): boolean;
}

export function useChangeFeedback(): ChangeFeedback {
  const dispatch = useAppDispatch();
  return useMemo(() => {
    function showChange({ id, summary }: Change): void {
      const onPress = () => dispatch(undoIfLatest(id, getChangeName(summary)));
      dispatch(showToast({ message: describeChange(summary), action: { label: i18n.t('general.undo'), onPress } }));
    }

    function showResult(result: PlanResult): boolean {
      if (result.ok) {
        showChange(result.value);
      } else {
        dispatch(showToast({ message: describeLibraryFailure(result.error) }));
      }
      return result.ok;
    }

    return { showChange, showResult };
  }, [dispatch]);
}
