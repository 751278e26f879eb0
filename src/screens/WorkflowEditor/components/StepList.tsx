import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { MenuSheet } from '../../../components/MenuSheet';
import { SectionTitle } from '../../../components/SectionTitle';
import { SortableList } from '../../../components/SortableList';
import { STEP_ICONS } from '../../../components/workflows/stepIcons';
import { useStepDefaults } from '../../../components/workflows/useStepDefaults';
import { createStepInput, STEP_TYPES, type Step, type StepInput } from '../../../domain/workflows/step';
import { moveStep } from '../../../domain/workflows/stepOrder';
import { MAX_STEP_COUNT } from '../../../domain/workflows/workflow';
import { createId } from '../../../services/createId';
import { SPACING } from '../../../theme/tokens';
import { StepCard } from './StepCard';
import { StepSheet } from './StepSheet';

interface StepListProps {
  steps: Step[];
  /** The user has tried to save, so an empty list is an error. */
  isSubmitted: boolean;
  onChange(steps: Step[]): void;
}

export function StepList({ steps, isSubmitted, onChange }: StepListProps) {
  const { t } = useTranslation();
  const defaults = useStepDefaults();
  const [isChoosingType, setIsChoosingType] = useState(false);
  const [editedStep, setEditedStep] = useState<StepInput>();
  const isNewStep = !steps.some(({ id }) => id === editedStep?.id);

  function getStepLabel(step: Step): string {
    const number = steps.findIndex(({ id }) => id === step.id) + 1;
    return t('workflows.editor.stepName', { number, name: t(`workflows.steps.${step.type}.name`) });
  }

  function saveStep(savedStep: Step) {
    setEditedStep(undefined);
    onChange(isNewStep ? [...steps, savedStep] : steps.map(step => (step.id === savedStep.id ? savedStep : step)));
  }

  function removeEditedStep() {
    setEditedStep(undefined);
    onChange(steps.filter(({ id }) => id !== editedStep?.id));
  }

  return (
    <>
      <View>
        <SectionTitle title={t('workflows.editor.steps')} />
        {steps.length === 0 ? (
          <Banner
            tone={isSubmitted ? 'error' : 'neutral'}
            message={t(isSubmitted ? 'workflows.editor.noSteps' : 'workflows.editor.firstStepHint')}
          />
        ) : (
          <SortableList
            items={steps}
            rowGap={SPACING.gap}
            getItemName={getStepLabel}
            renderItem={(step, index, handle) => (
              <StepCard
                steps={steps}
                index={index}
                label={getStepLabel(step)}
                handle={handle}
                onPress={() => setEditedStep(step)}
              />
            )}
            onMove={(fromIndex, toIndex) => onChange(moveStep(steps, fromIndex, toIndex))}
          />
        )}
      </View>
      {steps.length < MAX_STEP_COUNT ? (
        <Button
          label={t('workflows.editor.addStep')}
          icon={Plus}
          variant="outline"
          onPress={() => setIsChoosingType(true)}
        />
      ) : (
        <Banner tone="neutral" message={t('workflows.editor.stepLimit', { limit: MAX_STEP_COUNT })} />
      )}
      {isChoosingType && (
        <MenuSheet
          title={t('workflows.editor.addStep')}
          items={STEP_TYPES.map(type => ({
            icon: STEP_ICONS[type],
            label: t(`workflows.steps.${type}.name`),
            subtitle: t(`workflows.steps.${type}.purpose`),
            onPress: () => setEditedStep(createStepInput(createId(), type, defaults)),
          }))}
          onClose={() => setIsChoosingType(false)}
        />
      )}
      {editedStep && (
        <StepSheet
          initialInput={editedStep}
          onSave={saveStep}
          onRemove={isNewStep ? undefined : removeEditedStep}
          onClose={() => setEditedStep(undefined)}
        />
      )}
    </>
  );
}
