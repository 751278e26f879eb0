import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { SectionTitle } from '../../../components/SectionTitle';
import { useOutput } from '../useOutput';
import { OutputActions } from './OutputActions';
import { OutputText } from './OutputText';

export function SummarySection({ runId, stepIndex }: { runId: string; stepIndex: number }) {
  const { t } = useTranslation();
  const text = useOutput(runId, stepIndex);
  return (
    <View>
      <SectionTitle title={t('workflowRuns.output.summary')} />
      <Card isPadded>
        <OutputText text={text} />
        {text ? <OutputActions text={text} /> : null}
      </Card>
    </View>
  );
}
