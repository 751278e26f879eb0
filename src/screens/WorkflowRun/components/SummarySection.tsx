import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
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
        {text ? (
          <>
            <AppText selectable>{text}</AppText>
            <OutputActions text={text} />
          </>
        ) : (
          <OutputText text={text} />
        )}
      </Card>
    </View>
  );
}
