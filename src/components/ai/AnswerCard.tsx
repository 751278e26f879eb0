import { StyleSheet, View } from 'react-native';
import { RIGHT_TO_LEFT_MARK } from '../../i18n/bidi';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { detectTextDirection } from './textDirection';
import { TextSharingButtons } from './TextSharingButtons';

/** The prompt asks for "•", but a model may answer with Markdown's markers. */
const LIST_MARKER = /^[•*-] +/;

export function AnswerCard({ answer }: { answer: string }) {
  return (
    <Card isPadded>
      {answer.split(/\n\s*/).map((line, index) => (
        <Paragraph key={index} line={line} />
      ))}
      <TextSharingButtons text={answer} />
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
});
