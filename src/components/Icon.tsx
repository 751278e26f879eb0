import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/palette';
import { useTheme } from '../theme/ThemeContext';

/** Matches the names of the Lucide icons that point along the reading direction. */
const DIRECTIONAL_NAME_PATTERN = /Left|Right|^(Undo|Redo|LogIn|LogOut|List|ExternalLink|Folder(Input|Output|Tree))/;

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps) {
  const { colors, isRtl } = useTheme();
  const isMirrored = isRtl && DIRECTIONAL_NAME_PATTERN.test(Glyph.displayName ?? '');
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
