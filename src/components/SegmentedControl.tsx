import { StyleSheet, View } from 'react-native';
import type { Theme } from '../theme/theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SIZE } from '../theme/tokens';
import { useStyles } from '../theme/useStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'text' : 'textMuted'}
                isCentered
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    track: {
      flexDirection: 'row',
      paddingHorizontal: 4,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.neutralContainer,
    },
    segment: { flexGrow: 1, flexShrink: 1, minHeight: SIZE.touchTarget, paddingVertical: 4 },
    pill: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 5, borderRadius: RADIUS.pill },
    selectedPill: { backgroundColor: colors.raisedSurface, ...shadows.card },
    label: { fontSize: 14 },
  });
}
