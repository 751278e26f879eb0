import Clock from 'lucide-react-native/icons/clock';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { RunStateTile } from '../../components/workflows/RunState';
import { formatStartTime } from '../../components/workflows/runTimes';
import { useStartRun } from '../../components/workflows/useStartRun';
import { MAX_RUN_COUNT } from '../../domain/workflows/run';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useAppSelector } from '../../hooks/useStore';
import { joinDetails } from '../../i18n/bidi';
import type { ScreenProps } from '../../navigation/routes';
import { selectWorkflowRuns } from '../../redux/workflowRuns/workflowRunsSlice';
import { selectWorkflow } from '../../redux/workflows/workflowsSlice';

export function WorkflowHistoryScreen({ navigation, route }: ScreenProps<'WorkflowHistory'>) {
  const { workflowId } = route.params;
  const { t } = useTranslation();
  const startRun = useStartRun();
  const isNarrow = useIsNarrowWindow();
  const workflow = useAppSelector(state => selectWorkflow(state, workflowId));
  const runs = useAppSelector(state => selectWorkflowRuns(state, workflowId));
  return (
    <Screen title={t('workflows.history')}>
      {runs.length === 0 ? (
        <EmptyState
          icon={Clock}
          title={t('workflowRuns.history.emptyTitle')}
          message={t('workflowRuns.history.emptyMessage')}
        >
          {workflow && <Button label={t('workflows.run')} icon={Play} onPress={() => startRun(workflow)} />}
        </EmptyState>
      ) : (
        <Section title={workflow?.name} footnote={t('workflowRuns.history.footnote', { limit: MAX_RUN_COUNT })}>
          {runs.map(run => (
            <ListRow
              key={run.id}
              leading={<RunStateTile state={run.state} />}
              title={formatStartTime(run)}
              subtitle={joinDetails([
                t(`workflowRuns.states.${run.state}`),
                t('workflowRuns.version', { version: run.workflowVersion }),
              ])}
              hasChevron={!isNarrow}
              onPress={() => navigation.navigate('WorkflowRun', { runId: run.id })}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
