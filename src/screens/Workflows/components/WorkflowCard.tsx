import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Play from 'lucide-react-native/icons/play';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WorkflowIcon from 'lucide-react-native/icons/workflow';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { RunStateChip } from '../../../components/workflows/RunState';
import { useStartRun } from '../../../components/workflows/useStartRun';
import { isActiveRun } from '../../../domain/workflows/run';
import type { Workflow } from '../../../domain/workflows/workflow';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useAppSelector } from '../../../hooks/useStore';
import { joinDetails } from '../../../i18n/bidi';
import { formatRelativeTime } from '../../../i18n/formatting';
import { selectWorkflowRuns } from '../../../redux/workflowRuns/workflowRunsSlice';
import { SPACING } from '../../../theme/tokens';
import { WorkflowMenu } from './WorkflowMenu';

export function WorkflowCard({ workflow }: { workflow: Workflow }) {
  const { id: workflowId, name } = workflow;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startRun = useStartRun();
  const isNarrow = useIsNarrowWindow();
  const lastRun = useAppSelector(state => selectWorkflowRuns(state, workflowId).at(0));
  const isRunning = lastRun !== undefined && isActiveRun(lastRun);
  const icon = workflow.origin === 'ai' ? Sparkles : WorkflowIcon;
  const details = [
    t('workflows.stepCount', { count: workflow.steps.length }),
    lastRun ? formatRelativeTime(lastRun.startedAt) : t('workflows.neverRun'),
  ];

  function openEditor() {
    navigation.navigate('WorkflowEditor', { workflowId });
  }

  return (
    <Card>
      <ListRow
        icon={isNarrow ? undefined : icon}
        title={name}
        subtitle={joinDetails(details)}
        badge={lastRun && <RunStateChip state={lastRun.state} />}
        accessibilityHint={lastRun && joinDetails([...details, t(`workflowRuns.states.${lastRun.state}`)])}
        onPress={openEditor}
      />
      <View style={styles.actions}>
        <Button
          label={t('workflows.history')}
          accessibilityLabel={t('workflows.historyNamed', { name })}
          icon={isNarrow ? undefined : Clock}
          variant="outline"
          style={styles.button}
          onPress={() => navigation.navigate('WorkflowHistory', { workflowId })}
        />
        <Button
          label={t(isRunning ? 'workflows.viewRun' : 'workflows.run')}
          accessibilityLabel={isRunning ? undefined : t('workflows.runNamed', { name })}
          icon={isRunning ? undefined : Play}
          variant="tonal"
          style={styles.button}
          onPress={() => startRun(workflow)}
        />
        <WorkflowMenu workflow={workflow} isRunning={isRunning} onEdit={openEditor} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.cardPadding - 4,
    paddingEnd: 4,
    paddingTop: 4,
    paddingBottom: SPACING.cardPadding,
  },
  button: { flex: 1, marginHorizontal: 4, paddingHorizontal: 6 },
});
