import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTextSharing } from '../../hooks/useTextSharing';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';

export function ResultCard({ result }: { result: string }) {
  const { t } = useTranslation();
  const { copyText, shareText } = useTextSharing({
    copied: t('pageBrief.copied'),
    shareFailed: t('pageBrief.shareFailed'),
  });
  useAnnouncement(t('pageBrief.ready'));
  return (
    <Card isPadded>
      <AppText selectable style={styles.result}>
        {result}
      </AppText>
      <View style={styles.actions}>
        <Button label={t('pageBrief.copy')} icon={Copy} variant="text" onPress={() => copyText(result)} />
        <Button label={t('pageBrief.share')} icon={Share} variant="text" onPress={() => shareText(result)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  result: { fontSize: 16, lineHeight: 24 },
  // The margins offset the buttons' padding, so that their icons align with the text.
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginHorizontal: -10, marginVertical: -8 },
});
