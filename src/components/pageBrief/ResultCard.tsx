import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTextSharing } from '../../hooks/useTextSharing';
import { RIGHT_TO_LEFT_MARK } from '../../i18n/bidi';
import { detectTextDirection } from '../ai/textDirection';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';

/** The prompt asks for "•", but a model may answer with Markdown's markers. */
const LIST_MARKER = /^[•*-] +/;

export function ResultCard({ result }: { result: string }) {
  const { t } = useTranslation();
  const { copyText, shareText } = useTextSharing({
    copied: t('pageBrief.copied'),
    shareFailed: t('pageBrief.shareFailed'),
  });
  useAnnouncement(t('pageBrief.ready'));
  return (
    <Card isPadded>
      {result.split(/\n\s*/).map((line, index) => (
        <Paragraph key={index} line={line} />
      ))}
      <View style={styles.actions}>
        <Button label={t('pageBrief.copy')} icon={Copy} variant="text" onPress={() => copyText(result)} />
        <Button label={t('pageBrief.share')} icon={Share} variant="text" onPress={() => shareText(result)} />
      </View>
    </Card>
  );
}

function Paragraph({ line }: { line: string }) {
  // Without the mark, an Arabic line that starts with a Latin name would read left to right.
  const prefix = detectTextDirection(line) === 'rtl' ? RIGHT_TO_LEFT_MARK : '';
  return (
    <View style={styles.paragraph}>
      {LIST_MARKER.test(line) && (
        <AppText aria-hidden variant="label" color="accent">
          •
        </AppText>
      )}
      <AppText selectable style={styles.text}>
        {prefix + line.replace(LIST_MARKER, '')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { flexDirection: 'row', gap: 10 },
  text: { flex: 1, fontSize: 16, lineHeight: 24 },
  // The margins offset the buttons' padding, so that their icons align with the text.
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginHorizontal: -10, marginVertical: -8 },
});
