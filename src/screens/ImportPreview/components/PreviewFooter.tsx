import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { hasItemChanges, type ImportMode } from '../../../domain/libraryImport/importPlan';
import type { PreviewState } from '../../../redux/libraryImport/importSlice';

interface PreviewFooterProps {
  preview: PreviewState;
  mode: ImportMode;
  onCancel(): void;
  onConfirm(): void;
}

export function PreviewFooter({ preview, mode, onCancel, onConfirm }: PreviewFooterProps) {
  const { t } = useTranslation();
  const canConfirm = preview.status === 'ready' && hasItemChanges(preview.plan);
  return (
    <>
      {preview.status === 'pending' ? (
        <ProgressBar label={t('importExport.preview.comparing')} progress={preview.progress} />
      ) : (
        <AppText variant="secondary" color="textMuted" isCentered>
          {t(canConfirm ? 'importExport.preview.undoHint' : 'importExport.preview.nothingNewNotice')}
        </AppText>
      )}
      <ButtonRow>
        <Button label={t('general.cancel')} variant="outline" onPress={onCancel} />
        <Button label={t(`importExport.preview.confirm.${mode}`)} isDisabled={!canConfirm} onPress={onConfirm} />
      </ButtonRow>
    </>
  );
}
