import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { getRowPosition } from '../../components/rowPosition';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { MAX_LOGGED_REQUEST_COUNT } from '../../domain/agent/requestLog';
import { useAppSelector } from '../../hooks/useStore';
import { selectAgentLog } from '../../redux/agent/agentLogSlice';
import { SPACING } from '../../theme/tokens';
import { PermissionSections } from './components/PermissionSections';
import { RequestRow } from './components/RequestRow';
import { ServerSection } from './components/ServerSection';

export function AgentSettingsScreen() {
  const { t } = useTranslation();
  const requests = useAppSelector(selectAgentLog);
  return (
    <Screen title={t('agent.title')} isScrollable={false}>
      <FlatList
        data={requests}
        keyExtractor={request => String(request.id)}
        renderItem={({ item, index }) => (
          <RequestRow request={item} position={getRowPosition(index, requests.length)} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <ServerSection />
            <PermissionSections />
            <SectionTitle title={t('agent.log.title')} />
          </View>
        }
        ListEmptyComponent={
          <Card>
            <ListRow
              title={t('agent.log.emptyTitle')}
              subtitle={t('agent.log.emptyMessage', { count: MAX_LOGGED_REQUEST_COUNT })}
            />
          </Card>
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
  header: { gap: SPACING.gap },
});
