import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RunStateTile } from '../../../components/workflows/RunState';
import { formatDuration } from '../../../components/workflows/runTimes';
import { STEP_ICONS } from '../../../components/workflows/stepIcons';
import { describeStep } from '../../../components/workflows/stepTexts';
import { getStepState, type Run } from '../../../domain/workflows/run';
import { isCloudStep } from '../../../domain/workflows/step';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLibrary } from '../../../redux/library/librarySelectors';
import { selectCurrentPrompt } from '../../../redux/prompts/promptsSlice';
import { describeOutcome } from '../runTexts';
import { OutputButton } from './OutputButton';

const CLOCK_INTERVAL_MS = 250;

interface StepLogRowProps {
  run: Run;
  index: number;
}

export function StepLogRow({ run, index }: StepLogRowProps) {
  const { t } = useTranslation();
  const library = useAppSelector(selectLibrary);
  const { type } = run.steps[index];
  const title = t(`workflows.steps.${type}.name`);
  const state = getStepState(run, index);
  switch (state) {
    case 'pending':
    case 'skipped':
      return (
        <ListRow
          leading={<IconTile icon={STEP_ICONS[type]} tone="neutral" />}
          title={title}
          subtitle={t(`workflowRuns.states.${state}`)}
        />
      );
    case 'running':
      return <RunningStepRow run={run} index={index} title={title} />;
    case 'succeeded': {
      const { outcome, durationMs } = run.log[index];
      const hasOutput = outcome.kind === 'textSaved';
      return (
        <ListRow
          leading={<RunStateTile state={state} />}
          title={title}
          subtitle={describeOutcome(outcome)}
          value={hasOutput ? undefined : formatDuration(durationMs)}
          trailing={hasOutput && <OutputButton run={run} stepIndex={index} isTruncated={outcome.isTruncated} />}
        />
      );
    }
    case 'failed':
    case 'cancelled':
      return (
        <ListRow
          leading={<RunStateTile state={state} />}
          title={title}
          subtitle={describeStep(run.steps, index, library)}
          value={t(`workflowRuns.states.${state}`)}
        />
      );
  }
}

function RunningStepRow({ run, index, title }: StepLogRowProps & { title: string }) {
  const { t } = useTranslation();
  const step = run.steps[index];
  const prompt = useAppSelector(selectCurrentPrompt)?.prompt;
  const isAwaitingAnswer =
    (prompt?.kind === 'cloudConsent' && isCloudStep(step)) ||
    (prompt?.kind === 'workflowRedirect' && prompt.run.id === run.id);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  const seconds = Math.floor((now - (run.stepStartedAt ?? now)) / 1_000);
  return (
    <ListRow
      leading={<RunStateTile state="running" />}
      title={title}
      subtitle={isAwaitingAnswer ? t('workflowRuns.awaitingAnswer') : t(`workflowRuns.activities.${step.type}`)}
      value={seconds > 0 && !isAwaitingAnswer ? formatDuration(seconds * 1_000) : undefined}
    />
  );
}
