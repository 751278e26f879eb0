import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useTextSharing } from '../../../hooks/useTextSharing';

export function OutputActions({ text }: { text: string }) {
  const { t } = useTranslation();
  const { copyText, shareText } = useTextSharing({
    copied: t('workflowRuns.output.copied'),
    shareFailed: t('workflowRuns.output.shareFailed'),
  });
  return (
    <ButtonRow>
      <Button label={t('pageBrief.copy')} icon={Copy} variant="tonal" onPress={() => copyText(text)} />
      <Button label={t('pageBrief.share')} icon={Share} variant="tonal" onPress={() => shareText(text)} />
    </ButtonRow>
  );
}
