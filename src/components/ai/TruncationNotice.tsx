import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { MAX_INPUT_LENGTH } from '../../../functions/src/ai/modelRequest';
import { Banner } from '../Banner';

export function TruncationNotice() {
  const { t } = useTranslation();
  return <Banner tone="warning" icon={Scissors} message={t('ai.truncated', { limit: MAX_INPUT_LENGTH })} />;
}
