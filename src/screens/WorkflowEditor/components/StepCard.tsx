import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { NoModelBanner } from '../../../components/workflows/NoModelBanner';
import { STEP_ICONS } from '../../../components/workflows/stepIcons';
import { describeStep } from '../../../components/workflows/stepTexts';
import { useIsDeviceModelReady } from '../../../components/workflows/useIsDeviceModelReady';
import { isSensitiveStep, type Step } from '../../../domain/workflows/step';
import { findStepProblem, usesActiveTab } from '../../../domain/workflows/stepOrder';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useAppSelector } from '../../../hooks/useStore';
import { joinDetails } from '../../../i18n/bidi';
import { selectLibrary } from '../../../redux/library/librarySelectors';
import type { Theme } from '../../../theme/theme';
import { SIZE, SPACING } from '../../../theme/tokens';
import { useStyles } from '../../../theme/useStyles';

const CONNECTOR_WIDTH = 2;

interface StepCardProps {
  steps: readonly Step[];
  index: number;
  label: string;
  handle: ReactNode;
  onPress(): void;
}

export function StepCard({ steps, index, label, handle, onPress }: StepCardProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrowWindow();
  const library = useAppSelector(selectLibrary);
  const isDeviceModelReady = useIsDeviceModelReady();
  const step = steps[index];
  const description = describeStep(steps, index, library);
  const problem = findStepProblem(steps, index, library);
  const isBeforeFirstPage = usesActiveTab(steps, index) && steps.some(({ type }) => type === 'openUrl');
  const isModelMissing = step.type === 'summarize' && step.backend === 'device' && isDeviceModelReady === false;
  const asksFirst = t('workflows.editor.asksFirst');
  const badge = isNarrow ? <Icon icon={ShieldAlert} color="warning" /> : <Chip tone="warning" label={asksFirst} />;
  return (
    <View>
      <Card>
        <ListRow
          icon={STEP_ICONS[step.type]}
          title={t(`workflows.steps.${step.type}.name`)}
          subtitle={description}
          badge={isSensitiveStep(step) && badge}
          trailing={handle}
          accessibilityLabel={label}
          accessibilityHint={joinDetails([description, isSensitiveStep(step) ? asksFirst : ''])}
          onPress={onPress}
        />
        {(problem || isBeforeFirstPage) && (
          <View style={styles.notice}>
            <Banner
              tone={problem ? 'error' : 'warning'}
              message={t(`workflows.problems.${problem ?? 'beforeFirstPage'}`)}
            />
          </View>
        )}
        {isModelMissing && (
          <View style={styles.notice}>
            <NoModelBanner />
          </View>
        )}
      </Card>
      {index < steps.length - 1 && <View style={styles.connector} />}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    notice: { paddingHorizontal: 6, paddingBottom: 6 },
    // Fills the gap below the card, in line with the centers of the icon tiles.
    connector: {
      position: 'absolute',
      top: '100%',
      start: SPACING.cardPadding + (SIZE.tile - CONNECTOR_WIDTH) / 2,
      width: CONNECTOR_WIDTH,
      height: SPACING.gap,
      backgroundColor: colors.accentBright,
    },
  });
}
