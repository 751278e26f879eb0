import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { RADIUS } from '../../../theme/tokens';

const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

interface CodeBlockProps {
  code: string;
  isInset?: boolean;
  trailing?: ReactNode;
}

/** Shows `code` left to right in every language. */
export function CodeBlock({ code, isInset, trailing }: CodeBlockProps) {
  return (
    <Card isInset={isInset} style={styles.card}>
      <View testID="codeBlock" style={[styles.row, LEFT_TO_RIGHT]}>
        <AppText variant="secondary" style={styles.code}>
          {code}
        </AppText>
        {trailing}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.banner },
  row: { flexDirection: 'row', alignItems: 'center' },
  code: {
    flex: 1,
    minWidth: 0,
    padding: 14,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 12,
    writingDirection: 'ltr',
  },
});
