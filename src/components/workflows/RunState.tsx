import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Run } from '../../domain/workflows/run';
import { useTheme } from '../../theme/ThemeContext';
import { RADIUS, SIZE } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';
import { Chip } from '../Chip';
import { IconTile } from '../IconTile';

const APPEARANCES: Record<Run['state'], { icon: LucideIcon; tone: Tone }> = {
  pending: { icon: Hourglass, tone: 'warning' },
  running: { icon: Play, tone: 'warning' },
  succeeded: { icon: Check, tone: 'accent' },
  failed: { icon: X, tone: 'error' },
  cancelled: { icon: Ban, tone: 'neutral' },
};

export function RunStateChip({ state }: Pick<Run, 'state'>) {
  const { t } = useTranslation();
  return <Chip label={t(`workflowRuns.states.${state}`)} {...APPEARANCES[state]} />;
}

export function RunStateTile({ state }: Pick<Run, 'state'>) {
  const { colors } = useTheme();
  if (state !== 'running') {
    return <IconTile {...APPEARANCES[state]} />;
  }
  const style = [styles.spinner, { backgroundColor: colors.warningContainer }];
  return <ActivityIndicator aria-hidden color={colors.warning} style={style} />;
}

const styles = StyleSheet.create({
  spinner: { width: SIZE.tile, height: SIZE.tile, borderRadius: RADIUS.tile },
});
