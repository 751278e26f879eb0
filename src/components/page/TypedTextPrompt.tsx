import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../ConfirmDialog';

export function TypedTextPrompt({ pageTitle, onAnswer }: { pageTitle: string; onAnswer(isAllowed: boolean): void }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('page.typedText.title')}
      message={t('page.typedText.message', { title: pageTitle })}
      confirmLabel={t('general.discard')}
      cancelLabel={t('general.unsavedChanges.keepEditing')}
      isDestructive
      onConfirm={() => onAnswer(true)}
      onCancel={() => onAnswer(false)}
    />
  );
}
