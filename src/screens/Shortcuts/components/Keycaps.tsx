import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { isolateLeftToRight } from '../../../i18n/bidi';
import type { Theme } from '../../../theme/theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS } from '../../../theme/tokens';
import { useStyles } from '../../../theme/useStyles';
import { listKeyLabels } from '../keyLabels';

export function Keycaps({ combo, isLarge }: { combo: string; isLarge?: boolean }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      {listKeyLabels(combo).map(label => (
        <View key={label} style={[styles.keycap, isLarge && styles.large]}>
          <AppText variant={isLarge ? 'label' : 'caption'} isCentered maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {isolateLeftToRight(label)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function createStyles({ colors, isRtl }: Theme) {
  return StyleSheet.create({
    // A combo reads left to right in every language.
    row: { flexDirection: isRtl ? 'row-reverse' : 'row', justifyContent: 'center', gap: 4 },
    keycap: {
      minWidth: 28,
      paddingVertical: 3,
      paddingHorizontal: 6,
      borderRadius: 8,
      borderWidth: 1,
      borderBottomWidth: 3,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    large: { minWidth: 44, paddingVertical: 8, paddingHorizontal: 10, borderRadius: RADIUS.tile },
  });
}
