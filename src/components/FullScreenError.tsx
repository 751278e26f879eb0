import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACING } from '../theme/tokens';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface FullScreenErrorProps {
  reason: 'readFailed' | 'newerFormat' | 'renderFailed';
  onRetry(): void;
}

/** Replaces the whole app when it cannot run. Needs no navigator. */
export function FullScreenError({ reason, onRetry }: FullScreenErrorProps) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={t(`general.failures.${reason}.title`)}
          message={t(`general.failures.${reason}.message`)}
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
