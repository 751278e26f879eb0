import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Theme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { useStyles } from '../theme/useStyles';
import { DIVIDER_WIDTH } from './ListRow.styles';

interface CardProps {
  children: ReactNode;
  /** For content other than rows, which bring their own padding. */
  isPadded?: boolean;
  /** For a card on a surface, such as a dialog. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isPadded, isInset, style }: CardProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.card, isInset ? styles.inset : styles.raised, style]}>
      <View style={isPadded ? styles.padded : styles.rows}>{children}</View>
    </View>
  );
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    card: { borderRadius: RADIUS.card, overflow: 'hidden' },
    raised: { backgroundColor: colors.surface, ...shadows.card },
    inset: { backgroundColor: colors.background },
    padded: { padding: SPACING.cardPadding, gap: 12 },
    // Every row draws a divider above itself. The offset clips that of the first row.
    rows: { marginTop: -DIVIDER_WIDTH },
  });
}
