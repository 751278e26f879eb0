import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getDisplayHost } from '../../domain/url';
import { isolateLeftToRight } from '../../i18n/bidi';
import { useTheme } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';

/** Replaces the covered document until `url` responds. */
export function LoadingPage({ url }: { url: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.page}>
      <ActivityIndicator aria-hidden color={colors.accentBright} />
      <AppText variant="secondary" color="textMuted" isCentered numberOfLines={3}>
        {t('page.opening', { host: isolateLeftToRight(getDisplayHost(url)) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
});
