import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme/ThemeContext';
import { SIZE } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ProgressBar } from '../ProgressBar';

interface StatusCardProps {
  title: string;
  message?: string;
  /** Without an icon, the card shows a spinner. */
  icon?: LucideIcon;
  tone?: Tone;
  progress?: number;
}

export function StatusCard({ title, message, icon, tone, progress }: StatusCardProps) {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <Card isPadded style={styles.card}>
      <View accessible role={tone === 'error' ? 'alert' : undefined} style={styles.row}>
        {icon ? (
          <IconTile icon={icon} tone={tone} />
        ) : (
          <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
        )}
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          {message ? (
            <AppText variant="secondary" color="textMuted">
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {progress !== undefined && <ProgressBar label={title} progress={progress} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A common height keeps the controls above from moving when the status changes.
  card: { minHeight: 120, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  spinner: { width: SIZE.tile, height: SIZE.tile },
  texts: { flex: 1, gap: 2 },
});
