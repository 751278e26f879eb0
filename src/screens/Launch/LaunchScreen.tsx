import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { useTheme } from '../../theme/ThemeContext';

/** Continues the native launch screen while the stored state loads. */
export function LaunchScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible aria-busy aria-label={t('general.launching')} style={styles.screen}>
      <Logo size={96} />
      <ActivityIndicator color={colors.accent} style={styles.spinner} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  spinner: { position: 'absolute', bottom: '30%' },
});
