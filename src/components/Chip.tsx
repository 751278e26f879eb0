import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { COMPACT_MAX_FONT_SCALE, RADIUS } from '../theme/tokens';
import { TONE_COLOR_NAMES, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Chip({ label, tone = 'accent', icon }: ChipProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLOR_NAMES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <AppText
        variant="caption"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
