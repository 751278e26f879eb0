import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import type { RestorePreview } from '../../../domain/library/restorePreview';
import { styles } from '../RecentlyDeletedScreen.styles';

interface DuplicatesDialogProps {
  preview: RestorePreview;
  onRestoreMissing(): void;
  onRestoreAll(): void;
  onCancel(): void;
}

export function DuplicatesDialog({ preview, onRestoreMissing, onRestoreAll, onCancel }: DuplicatesDialogProps) {
  const { t } = useTranslation();
  const { duplicateCount } = preview;
  const missingCount = preview.missingBookmarkIds.length;
  const restoreAllLabel =
    missingCount > 0
      ? t('recentlyDeleted.duplicates.restoreAll', { total: duplicateCount + missingCount })
      : t('recentlyDeleted.duplicates.restoreAnyway');
  return (
    <Dialog
      icon={Copy}
      tone="warning"
      title={t('recentlyDeleted.duplicates.title')}
      message={t('recentlyDeleted.duplicates.message', { count: duplicateCount })}
      actions={
        <>
          <Button label={t('general.cancel')} variant="outline" style={styles.stackedButton} onPress={onCancel} />
          <Button label={restoreAllLabel} variant="tonal" style={styles.stackedButton} onPress={onRestoreAll} />
          {missingCount > 0 && (
            <Button
              label={t('recentlyDeleted.duplicates.restoreMissing', { total: missingCount })}
              style={styles.stackedButton}
              onPress={onRestoreMissing}
            />
          )}
        </>
      }
      onClose={onCancel}
    />
  );
}
