import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { RADIUS, SIZE } from '../theme/tokens';
import { TONE_COLOR_NAMES, type Tone } from '../theme/tones';
import { Icon } from './Icon';

const ICON_SIZES = { regular: 20, large: 38 };

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
}

export function IconTile({ icon, tone = 'accent', size = 'regular' }: IconTileProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLOR_NAMES[tone];
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={ICON_SIZES[size]} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: SIZE.tile, height: SIZE.tile, borderRadius: RADIUS.tile },
  large: { width: 84, height: 84, borderRadius: RADIUS.sheet },
});
