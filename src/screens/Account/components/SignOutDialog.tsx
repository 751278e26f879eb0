import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { signOut } from '../../../redux/account/accountThunks';
import { selectUnsentChangeCount } from '../../../redux/sync/syncSelectors';
import { showToast } from '../../../redux/toast/toastSlice';

export function SignOutDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(selectUnsentChangeCount);

  async function confirmSignOut() {
    onClose();
    const result = await dispatch(signOut());
    if (!result.ok) {
      dispatch(showToast({ message: t('account.signOut.failed') }));
    }
  }

  return (
    <ConfirmDialog
      title={t('account.signOut.question')}
      message={t('account.signOut.message')}
      confirmLabel={t('account.signOut.title')}
      onConfirm={confirmSignOut}
      onCancel={onClose}
    >
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          title={t('account.signOut.unsent', { count: unsentCount })}
          message={t('account.signOut.unsentMessage')}
        />
      )}
    </ConfirmDialog>
  );
}
