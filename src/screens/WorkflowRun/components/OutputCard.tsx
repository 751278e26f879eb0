import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AnswerCard } from '../../../components/ai/AnswerCard';
import { LongText } from '../../../components/ai/LongText';
import { TextSharingButtons } from '../../../components/ai/TextSharingButtons';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import type { Run } from '../../../domain/workflows/run';
import { useAppDispatch } from '../../../hooks/useStore';
import { readOutput } from '../../../redux/workflowRuns/outputStorage';
import { useTheme } from '../../../theme/ThemeContext';

/** Loads and shows the text that a step extracted or wrote. */
export function OutputCard({ run, stepIndex }: { run: Run; stepIndex: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const [text, setText] = useState<string | null>();
  useEffect(() => {
    dispatch(readOutput(run.id, stepIndex)).then(setText);
  }, [dispatch, run.id, stepIndex]);

  if (text === undefined) {
    return <ActivityIndicator aria-label={t('workflowRuns.output.loading')} color={colors.accent} />;
  }
  if (text === null) {
    return <Banner tone="error" message={t('workflowRuns.output.missing')} />;
  }
  if (run.steps[stepIndex].type === 'summarize') {
    return <AnswerCard answer={text} />;
  }
  return (
    <Card isPadded>
      <TextSharingButtons text={text} />
      <LongText text={text} />
    </Card>
  );
}
