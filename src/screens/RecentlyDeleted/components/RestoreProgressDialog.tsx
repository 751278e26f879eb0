import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { ProgressBar } from '../../../components/ProgressBar';

export function RestoreProgressDialog({ progress, onCancel }: { progress: number; onCancel(): void }) {
  const { t } = useTranslation();
  const title = t('recentlyDeleted.checking');
  return (
    <Dialog
      title={title}
      actions={<Button label={t('general.cancel')} variant="outline" onPress={onCancel} />}
      onClose={onCancel}
    >
      <ProgressBar label={title} progress={progress} />
    </Dialog>
  );
}
