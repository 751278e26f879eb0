import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ProgressBar } from '../../../components/ProgressBar';
import { formatStartTime } from '../../../components/workflows/runTimes';
import { isActiveRun, type Run } from '../../../domain/workflows/run';
import { isSensitiveStep } from '../../../domain/workflows/step';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { describeProgress } from '../runTexts';

export function ProgressCard({ run }: { run: Run }) {
  const { t } = useTranslation();
  const title = describeProgress(run);
  const version = run.workflowVersion;
  const isApproved = run.stepStartedAt !== null && run.steps.some(isSensitiveStep);
  // The running step counts as half done.
  const doneStepCount = run.log.length + (run.state === 'running' ? 0.5 : 0);
  useAnnouncement(title);
  return (
    <Card isPadded>
      <View style={styles.header}>
        <View>
          <AppText variant="bodyStrong">{title}</AppText>
          {!isActiveRun(run) && (
            <AppText variant="secondary" color="textMuted">
              {formatStartTime(run)}
            </AppText>
          )}
        </View>
        {isApproved ? (
          <Chip icon={ShieldCheck} label={t('workflowRuns.approvedVersion', { version })} />
        ) : (
          <Chip tone="neutral" label={t('workflowRuns.version', { version })} />
        )}
      </View>
      <ProgressBar label={title} progress={doneStepCount / run.steps.length} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
});
