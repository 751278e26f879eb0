import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { NoModelBanner } from '../../components/workflows/NoModelBanner';
import type { Run } from '../../domain/workflows/run';
import { findPreviousStepIndex } from '../../domain/workflows/stepOrder';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectRun } from '../../redux/workflowRuns/workflowRunsSlice';
import { OutputCard } from './components/OutputCard';
import { ProgressCard } from './components/ProgressCard';
import { RunActions } from './components/RunActions';
import { StepLogRow } from './components/StepLogRow';
import { describeStopReason } from './runTexts';

/** Shows an active run live, and an ended one from the history. */
export function WorkflowRunScreen({ route }: ScreenProps<'WorkflowRun'>) {
  const { t } = useTranslation();
  const run = useAppSelector(state => selectRun(state, route.params.runId));
  if (!run) {
    return (
      <Screen title={t('workflows.history')}>
        <EmptyState icon={Clock} title={t('workflowRuns.missing.title')} message={t('workflowRuns.missing.message')} />
      </Screen>
    );
  }
  const summaryIndex = findPreviousStepIndex(run.steps, run.log.length, 'summarize');
  return (
    <Screen key={run.id} title={run.workflowName} footer={<RunActions run={run} />}>
      <ProgressCard run={run} />
      <StopReasonBanner run={run} />
      <Card>
        {run.steps.map((step, index) => (
          <StepLogRow key={step.id} run={run} index={index} />
        ))}
      </Card>
      {summaryIndex !== -1 && (
        <View key={summaryIndex}>
          <SectionTitle title={t('workflowRuns.output.summary')} />
          <OutputCard run={run} stepIndex={summaryIndex} />
        </View>
      )}
    </Screen>
  );
}

function StopReasonBanner({ run: { state, stopReason } }: { run: Run }) {
  if (stopReason === 'deviceUnavailable') {
    return <NoModelBanner tone="error" />;
  }
  return (
    stopReason && <Banner tone={state === 'failed' ? 'error' : 'neutral'} message={describeStopReason(stopReason)} />
  );
}
