import { useMemo } from 'react';
import { View } from 'react-native';
import { splitIntoChunks } from '../../domain/ai/chunks';
import { AppText } from '../AppText';
import { detectTextDirection } from './textDirection';

const MAX_BLOCK_TOKENS = 400;

/** Shows all of `text`, in blocks: one native text view is drawn into one bitmap, whose height is limited. */
export function LongText({ text }: { text: string }) {
  const blocks = useMemo(() => splitIntoChunks(text, MAX_BLOCK_TOKENS), [text]);
  return (
    <View testID="longText" style={{ direction: detectTextDirection(text) }}>
      {blocks.map((block, index) => (
        <AppText key={index} color="textMuted">
          {block.replace(/\n$/, '')}
        </AppText>
      ))}
    </View>
  );
}
