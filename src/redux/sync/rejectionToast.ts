import { i18n } from '../../i18n/i18n';
import { showToast } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import { watchState } from '../watchState';
import { selectRejection } from './syncSelectors';

/**
 * Reports a rejected change on whichever screen is open, and so replaces the toast that announced the change.
 * Returns the unsubscribe function.
 */
export function watchRejections(): AppThunk<() => void> {
  return dispatch =>
    dispatch(
      watchState(
        state => selectRejection(state) !== undefined,
        isRejected => isRejected && dispatch(showToast({ message: i18n.t('sync.rejection.toast') })),
      ),
    );
}
