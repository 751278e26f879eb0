import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { Theme } from '../theme/theme';
import { useTheme } from '../theme/ThemeContext';
import { RADIUS, TRANSITION_MS } from '../theme/tokens';
import { useStyles } from '../theme/useStyles';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps extends Pick<ListRowProps, 'subtitle' | 'icon' | 'isDisabled' | 'position'> {
  title: string;
  value: boolean;
  onValueChange(value: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      badge={<SwitchIndicator isOn={value} />}
      onPress={() => onValueChange(!value)}
    />
  );
}

/** Drawn here so that it follows the theme's direction, which changes without a restart. */
function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles(createStyles);
  const { isRtl } = useTheme();
  const onOffset = isRtl ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? onOffset : 0, { duration: TRANSITION_MS }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.control,
    },
    trackOn: { backgroundColor: colors.accentBright },
    thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill, backgroundColor: colors.switchThumb },
  });
}
