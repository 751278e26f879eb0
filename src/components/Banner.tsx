import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../theme/ThemeContext';
import { RADIUS, SIZE } from '../theme/tokens';
import { TONE_COLOR_NAMES, type Tone } from '../theme/tones';
import type { Action } from './action';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const DEFAULT_ICONS: Record<Tone, LucideIcon> = {
  accent: Info,
  neutral: Info,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface BannerProps {
  tone: Tone;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  /** A single control sits beside the text. With more, the actions get a line of their own. */
  actions?: readonly Action[];
  onDismiss?: () => void;
}

export function Banner({ tone, icon = DEFAULT_ICONS[tone], title, message, actions = [], onDismiss }: BannerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLOR_NAMES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? title ?? message : null);
  const hasActionLine = actions.length > (onDismiss ? 0 : 1);
  const buttons = actions.map(action => <Button key={action.label} {...action} variant="text" color={foreground} />);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View style={styles.content}>
        <Icon icon={icon} color={foreground} />
        <View accessible role={isError ? 'alert' : undefined} style={styles.texts}>
          {title ? (
            <AppText variant="bodyStrong" color={foreground} style={styles.text}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText color={foreground} style={styles.text}>
              {message}
            </AppText>
          ) : null}
        </View>
        {!hasActionLine && buttons}
        {onDismiss && (
          <IconButton icon={X} label={t('general.dismiss')} variant="plain" color={foreground} onPress={onDismiss} />
        )}
      </View>
      {hasActionLine && <View style={styles.actionLine}>{buttons}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingStart: 14, paddingEnd: 4, borderRadius: RADIUS.banner },
  content: { flexDirection: 'row', alignItems: 'center', minHeight: SIZE.touchTarget },
  texts: { flex: 1, paddingVertical: 11, paddingHorizontal: 10 },
  text: { fontSize: 14, lineHeight: 20 },
  actionLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', marginTop: -10 },
});
