import { useNavigation } from '@react-navigation/native';
import Bot from 'lucide-react-native/icons/bot';
import Workflow from 'lucide-react-native/icons/workflow';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useAppSelector } from '../../../hooks/useStore';
import { selectAgentStatus } from '../../../redux/agent/agentSelectors';

export function AutomationSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const status = useAppSelector(selectAgentStatus);
  return (
    <Section title={t('agent.automation')}>
      <ListRow icon={Workflow} title={t('workflows.title')} hasChevron onPress={() => navigate('Workflows')} />
      <ListRow
        icon={Bot}
        title={t('agent.title')}
        subtitle={t(`agent.statuses.${status}`)}
        hasChevron
        onPress={() => navigate('AgentSettings')}
      />
    </Section>
  );
}
