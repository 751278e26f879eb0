import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  onDiscard(): void;
  onKeepEditing(): void;
}

export function DiscardDialog({ onDiscard, onKeepEditing }: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('general.unsavedChanges.title')}
      message={t('general.unsavedChanges.message')}
      confirmLabel={t('general.discard')}
      cancelLabel={t('general.unsavedChanges.keepEditing')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
