import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ProgressBar } from '../../../components/ProgressBar';
import { hasItemChanges, type ImportMode } from '../../../domain/libraryImport/importPlan';
import type { PreviewState } from '../../../redux/libraryImport/importSlice';

interface PreviewFooterProps {
  preview: PreviewState;
  mode: ImportMode;
  hasUndecodableText: boolean;
  onCancel(): void;
  onConfirm(): void;
}

export function PreviewFooter({ preview, mode, hasUndecodableText, onCancel, onConfirm }: PreviewFooterProps) {
  const { t } = useTranslation();
  const canConfirm = preview.status === 'ready' && hasItemChanges(preview.plan);
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  // The preview's own notice can be below the visible area.
  const canDamageTitles = mode === 'replace' && hasUndecodableText;

  function acceptWarning() {
    setIsWarningOpen(false);
    onConfirm();
  }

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
        <Button
          label={t(`importExport.preview.confirm.${mode}`)}
          isDisabled={!canConfirm}
          onPress={canDamageTitles ? () => setIsWarningOpen(true) : onConfirm}
        />
      </ButtonRow>
      {isWarningOpen && (
        <ConfirmDialog
          icon={TriangleAlert}
          title={t('importExport.preview.undecodableReplace.title')}
          message={t('importExport.preview.undecodableNotice')}
          confirmLabel={t('importExport.preview.undecodableReplace.confirm')}
          isDestructive
          onConfirm={acceptWarning}
          onCancel={() => setIsWarningOpen(false)}
        />
      )}
    </>
  );
}
