import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { getChangeName } from '../../i18n/describeChange';
import { selectRejection, type Rejection } from '../../redux/sync/syncSelectors';
import { discardRejectedChange, retryRejectedChange } from '../../redux/sync/syncThunks';
import { showToast } from '../../redux/toast/toastSlice';
import { Banner } from '../Banner';
import { ConfirmDialog } from '../ConfirmDialog';
import { STATUS_APPEARANCES } from './describeSyncStatus';

export function RejectionBanner() {
  const rejection = useAppSelector(selectRejection);
  return rejection && <OpenRejectionBanner {...rejection} />;
}

/** Unmounts with its rejection, so that an open Discard dialog cannot return for the next one. */
function OpenRejectionBanner({ summary, canDiscard, otherHeldCount }: Rejection) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const name = getChangeName(summary);
  const outcome = t(canDiscard ? 'sync.rejection.rolledBack' : 'sync.rejection.uploadKept');
  const retryAction = { label: t('general.retry'), onPress: () => dispatch(retryRejectedChange()) };
  const discardAction = { label: t('general.discard'), onPress: () => setIsConfirmingDiscard(true) };

  function discardChange() {
    setIsConfirmingDiscard(false);
    dispatch(discardRejectedChange());
    dispatch(showToast({ message: t('sync.rejection.discarded', { name }) }));
  }

  return (
    <>
      <Banner
        {...STATUS_APPEARANCES.rejected}
        title={t('sync.rejection.title', { name })}
        message={
          otherHeldCount > 0 ? `${outcome} ${t('sync.rejection.othersHeld', { count: otherHeldCount })}` : outcome
        }
        actions={canDiscard ? [discardAction, retryAction] : [retryAction]}
      />
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t('sync.rejection.discardQuestion', { name })}
          message={t('sync.rejection.discardMessage')}
          confirmLabel={t('general.discard')}
          isDestructive
          onConfirm={discardChange}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
