import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import { accountChoiceReopened } from '../../redux/account/accountSlice';
import type { SyncStatus } from '../../redux/sync/syncSelectors';
import { retrySyncNow } from '../../redux/sync/syncThunks';
import type { Action } from '../action';

/** Returns the action that can end the pause in `status`, or `undefined` if the app has none. */
export function usePauseAction(status: SyncStatus): Action | undefined {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (status.kind !== 'paused' || status.reason === 'needsUpdate') {
    return undefined;
  }
  return status.reason === 'otherAccount'
    ? { label: t('sync.accountChoice.open'), onPress: () => dispatch(accountChoiceReopened()) }
    : { label: t('general.retry'), onPress: () => dispatch(retrySyncNow()) };
}
