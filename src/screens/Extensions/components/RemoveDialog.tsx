import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { Extension } from '../../../domain/extensions/extension';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { extensionRemoved } from '../../../redux/extensions/extensionsSlice';
import { selectIsConfigSyncOn } from '../../../redux/sync/syncSelectors';
import { showToast } from '../../../redux/toast/toastSlice';

export function RemoveDialog({ extension: { id, name }, onClose }: { extension: Extension; onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSynced = useAppSelector(selectIsConfigSyncOn);

  function removeExtension() {
    dispatch(extensionRemoved(id));
    dispatch(showToast({ message: t('extensions.remove.done', { name }) }));
  }

  return (
    <ConfirmDialog
      title={t('extensions.remove.question', { name })}
      message={t(isSynced ? 'extensions.remove.syncedMessage' : 'extensions.remove.message')}
      confirmLabel={t('extensions.remove.confirm')}
      isDestructive
      onConfirm={removeExtension}
      onCancel={onClose}
    />
  );
}
