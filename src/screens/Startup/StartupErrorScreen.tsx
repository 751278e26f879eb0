import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SPACING } from '../../theme/tokens';

interface StartupErrorScreenProps {
  /** Whether a newer version of the app wrote the stored data. */
  needsUpdate: boolean;
  onRetry(): void;
}

export function StartupErrorScreen({ needsUpdate, onRetry }: StartupErrorScreenProps) {
  const { t } = useTranslation();
  const reason = needsUpdate ? 'newerVersion' : 'failed';
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={t(`general.startup.${reason}Title`)}
          message={t(`general.startup.${reason}Message`)}
        >
          <Button label={t('general.retry')} onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
});
