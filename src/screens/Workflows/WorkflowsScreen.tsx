import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectWorkflows } from '../../redux/workflows/workflowsSlice';
import { DraftButton } from './components/DraftButton';
import { EmptyWorkflows } from './components/EmptyWorkflows';
import { WorkflowCard } from './components/WorkflowCard';

export function WorkflowsScreen({ navigation }: ScreenProps<'Workflows'>) {
  const { t } = useTranslation();
  const workflows = useAppSelector(selectWorkflows);
  return (
    <Screen
      title={t('workflows.title')}
      footer={
        <ButtonRow>
          {/* The key clears the last description once its draft is accepted. */}
          <DraftButton key={workflows.length} />
          <Button label={t('workflows.new')} icon={Plus} onPress={() => navigation.navigate('WorkflowEditor', {})} />
        </ButtonRow>
      }
    >
      {workflows.length === 0 && <EmptyWorkflows />}
      {workflows.map(workflow => (
        <WorkflowCard key={workflow.id} workflow={workflow} />
      ))}
    </Screen>
  );
}
