import { useEffect } from 'react';
import { i18n } from '../../i18n/i18n';
import { showToast } from '../../redux/toast/toastSlice';
import { useAppDispatch, useAppSelector } from '../useStore';

/** Reports a failed save on whichever screen is open. `StorageBanner` keeps reporting it, and offers Retry. */
export function useSaveFailureToast(): void {
  const dispatch = useAppDispatch();
  const hasSaveFailed = useAppSelector(state => state.persistence.hasSaveFailed);
  useEffect(() => {
    if (hasSaveFailed) {
      dispatch(showToast({ message: i18n.t('general.storage.saveFailedToast') }));
    }
  }, [dispatch, hasSaveFailed]);
}
