import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TruncationNotice } from '../../../components/ai/TruncationNotice';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import type { Run } from '../../../domain/workflows/run';
import { describeOutcome } from '../runTexts';
import { useOutput } from '../useOutput';
import { OutputActions } from './OutputActions';
import { OutputText } from './OutputText';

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
  const text = useOutput(run.id, stepIndex);
  const isSummary = run.steps[stepIndex].type === 'summarize';
  return (
    <BottomSheet
      title={t(isSummary ? 'workflowRuns.output.summary' : 'workflowRuns.output.extractedText')}
      subtitle={describeOutcome(run.log[stepIndex].outcome)}
      footer={text && <OutputActions text={text} />}
      onClose={onClose}
    >
      {isTruncated && <TruncationNotice />}
      <Card isPadded>
        <OutputText text={text} />
      </Card>
    </BottomSheet>
  );
}
