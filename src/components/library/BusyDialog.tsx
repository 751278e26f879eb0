import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsBusy } from '../../redux/busy/busySlice';
import { useTheme } from '../../theme/ThemeContext';
import { Dialog } from '../Dialog';

/** Covers the app during a large library change, which is atomic and so cannot be cancelled. */
export function BusyDialog() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isBusy = useAppSelector(selectIsBusy);
  return (
    isBusy && (
      <Dialog
        title={t('library.updating')}
        actions={<ActivityIndicator aria-hidden size="large" color={colors.accent} style={styles.spinner} />}
        onClose={() => {}}
      />
    )
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
