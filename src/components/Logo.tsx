import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { LOGO_COLORS } from '../theme/palette';

export function Logo({ size = 56 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={26} fill={LOGO_COLORS.background} />
      <Path d="M30 24a6 6 0 0 1 6-6h24a6 6 0 0 1 6 6v54L48 66 30 78z" fill={LOGO_COLORS.foreground} />
      <Circle cx={48} cy={41} r={10} fill={LOGO_COLORS.background} />
      <Circle cx={51.5} cy={38} r={3.5} fill={LOGO_COLORS.foreground} />
    </Svg>
  );
}
