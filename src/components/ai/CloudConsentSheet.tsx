import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CloudConsent } from '../../domain/ai/modelInput';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { useIsInputDelayed } from '../prompts/useIsInputDelayed';
import { LongText } from './LongText';
import { TruncationNotice } from './TruncationNotice';

interface CloudConsentSheetProps extends CloudConsent {
  onAnswer(isAllowed: boolean): void;
}

/** Shows the whole text of one cloud request. Closing the sheet in any way denies it. */
export function CloudConsentSheet({ task, text, source, isTruncated, onAnswer }: CloudConsentSheetProps) {
  const { t } = useTranslation();
  const isInputDelayed = useIsInputDelayed();
  return (
    <BottomSheet
      title={t('ai.consent.title')}
      onClose={() => onAnswer(false)}
      footer={
        <ButtonRow>
          <Button label={t('ai.consent.deny')} variant="outline" onPress={() => onAnswer(false)} />
          <Button label={t('ai.consent.allow')} isDisabled={isInputDelayed} onPress={() => onAnswer(true)} />
        </ButtonRow>
      }
    >
      <AppText color="textMuted">{t(`ai.consent.purposes.${task}`)}</AppText>
      {isTruncated && <TruncationNotice />}
      <Card isPadded>
        <View style={styles.header}>
          <AppText variant="bodyStrong" style={styles.source}>
            {t(`ai.consent.sources.${source}`)}
          </AppText>
          <Chip tone="neutral" label={t('ai.characterCount', { count: text.length })} />
        </View>
        <LongText text={text} />
      </Card>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  source: { flex: 1 },
});
