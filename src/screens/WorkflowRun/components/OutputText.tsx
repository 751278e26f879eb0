import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { LongText } from '../../../components/ai/LongText';
import { AppText } from '../../../components/AppText';
import { useTheme } from '../../../theme/ThemeContext';

/** Shows the result of `useOutput`. */
export function OutputText({ text }: { text: string | null | undefined }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (text === undefined) {
    return <ActivityIndicator aria-label={t('workflowRuns.output.loading')} color={colors.accent} />;
  }
  return text === null ? <AppText color="error">{t('workflowRuns.output.missing')}</AppText> : <LongText text={text} />;
}
