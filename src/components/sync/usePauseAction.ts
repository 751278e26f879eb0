import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import { accountChoiceReopened } from '../../redux/account/accountSlice';
import type { PauseReason, SyncStatus } from '../../redux/sync/syncSelectors';
import { retrySyncNow } from '../../redux/sync/syncThunks';
import type { Action } from '../action';

/** Returns the action that can end a pause for `reason`, or `undefined` if the app has none. */
export function useResumeAction(reason: PauseReason | 'rejected' | undefined): Action | undefined {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (reason === undefined || reason === 'needsUpdate') {
    return undefined;
  }
  return reason === 'otherAccount'
    ? { label: t('sync.accountChoice.open'), onPress: () => dispatch(accountChoiceReopened()) }
    : { label: t('general.retry'), onPress: () => dispatch(retrySyncNow()) };
}

/** Returns the resume action for the library's `status`. */
export function usePauseAction(status: SyncStatus): Action | undefined {
  return useResumeAction(status.kind === 'paused' ? status.reason : undefined);
}
