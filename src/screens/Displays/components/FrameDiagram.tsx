import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { WindowFrame } from '../../../domain/quickAccess/windowFrame';
import { useTheme } from '../../../theme/ThemeContext';
import { SPACING } from '../../../theme/tokens';

const SCREEN_HEIGHT = 96;
const BEZEL_WIDTH = 6;
const OUTLINE_WIDTH = 2;
const FULL_SCREEN: WindowFrame = { left: 0, top: 0, right: 1, bottom: 1 };

/** Draws a display with the window on it, dashed if the system positions it. It does not mirror in Arabic. */
export function FrameDiagram({ aspectRatio, frame }: { aspectRatio: number; frame: WindowFrame | undefined }) {
  const { colors } = useTheme();
  const { left, top, right, bottom } = frame ?? FULL_SCREEN;
  const screenWidth = SCREEN_HEIGHT * aspectRatio;
  const width = screenWidth + 2 * BEZEL_WIDTH;
  const height = SCREEN_HEIGHT + 2 * BEZEL_WIDTH;
  return (
    <View aria-hidden style={styles.diagram}>
      <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`}>
        <Rect
          x={OUTLINE_WIDTH / 2}
          y={OUTLINE_WIDTH / 2}
          width={width - OUTLINE_WIDTH}
          height={height - OUTLINE_WIDTH}
          rx={11}
          fill={colors.background}
          stroke={colors.control}
          strokeWidth={OUTLINE_WIDTH}
        />
        <Rect
          x={BEZEL_WIDTH + left * screenWidth}
          y={BEZEL_WIDTH + top * SCREEN_HEIGHT}
          width={(right - left) * screenWidth}
          height={(bottom - top) * SCREEN_HEIGHT}
          rx={6}
          fill={colors.accentContainer}
          stroke={colors.accentBright}
          strokeWidth={OUTLINE_WIDTH}
          strokeDasharray={frame ? undefined : '4 4'}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { padding: SPACING.cardPadding },
});
