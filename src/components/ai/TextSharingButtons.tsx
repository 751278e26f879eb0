import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTextSharing } from '../../hooks/useTextSharing';
import { Button } from '../Button';

export function TextSharingButtons({ text }: { text: string }) {
  const { t } = useTranslation();
  const { copyText, shareText } = useTextSharing({ copied: t('ai.copied'), shareFailed: t('ai.shareFailed') });
  return (
    <View style={styles.row}>
      <Button label={t('ai.copy')} icon={Copy} variant="text" onPress={() => copyText(text)} />
      <Button label={t('ai.share')} icon={Share} variant="text" onPress={() => shareText(text)} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins offset the buttons' padding, so that their icons align with the text.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginHorizontal: -10, marginVertical: -8 },
});
