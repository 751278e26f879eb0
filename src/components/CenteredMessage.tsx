import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/tones';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

export interface CenteredMessageProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

/** The tile, title and explanation at the top of a dialog or an empty state. */
export function CenteredMessage({ title, message, icon, tone }: CenteredMessageProps) {
  return (
    <View style={styles.container}>
      {icon && (
        <View style={styles.tile}>
          <IconTile icon={icon} tone={tone} size="large" />
        </View>
      )}
      <AppText role="heading" variant="sheetTitle" isCentered numberOfLines={4}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  tile: { alignItems: 'center', paddingBottom: 2 },
});
