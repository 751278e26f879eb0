import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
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

function IconView({ icon: Glyph, size = 20, color = 'text' }: IconProps) {
  const { colors, isRtl } = useTheme();
  const isMirrored = isRtl && DIRECTIONAL_NAME_PATTERN.test(Glyph.displayName ?? '');
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

/** A decorative icon: the control around it carries the label. Memoized, because each SVG shape is a component. */
export const Icon = memo(IconView);

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
