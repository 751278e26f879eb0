import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TruncationNotice } from '../../../components/ai/TruncationNotice';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import type { Run } from '../../../domain/workflows/run';
import { describeOutcome } from '../runTexts';
import { OutputCard } from './OutputCard';

interface OutputButtonProps {
  run: Run;
  stepIndex: number;
  isTruncated: boolean;
}

export function OutputButton(props: OutputButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('workflowRuns.output.view')}
        accessibilityLabel={t('workflowRuns.output.viewNamed', { number: props.stepIndex + 1 })}
        variant="text"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OutputSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function OutputSheet({ run, stepIndex, isTruncated, onClose }: OutputButtonProps & { onClose(): void }) {
  const { t } = useTranslation();
  const isSummary = run.steps[stepIndex].type === 'summarize';
  return (
    <BottomSheet
      title={t(isSummary ? 'workflowRuns.output.summary' : 'workflowRuns.output.extractedText')}
      subtitle={describeOutcome(run.log[stepIndex].outcome)}
      onClose={onClose}
    >
      {isTruncated && <TruncationNotice />}
      <OutputCard run={run} stepIndex={stepIndex} />
    </BottomSheet>
  );
}
