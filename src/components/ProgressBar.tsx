import { StyleSheet, View } from 'react-native';
import type { Theme } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import { useStyles } from '../theme/useStyles';

interface ProgressBarProps {
  /** Names the bar for screen readers. */
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const styles = useStyles(createStyles);
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    track: { alignSelf: 'stretch', borderRadius: RADIUS.pill, backgroundColor: colors.border },
    fill: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.accentBright },
  });
}
