import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { FormSheet } from '../../../components/workflows/FormSheet';
import { STEP_ICONS } from '../../../components/workflows/stepIcons';
import { parseStep, type Step, type StepFailure, type StepInput } from '../../../domain/workflows/step';
import { StepFields } from './StepFields';

interface StepSheetProps {
  initialInput: StepInput;
  onSave(step: Step): void;
  /** Omit it for a new step. */
  onRemove?: () => void;
  onClose(): void;
}

export function StepSheet({ initialInput, onSave, onRemove, onClose }: StepSheetProps) {
  const { t } = useTranslation();
  const [input, setInput] = useState(initialInput);
  const [failure, setFailure] = useState<StepFailure>();

  function changeInput(nextInput: StepInput) {
    setInput(nextInput);
    setFailure(undefined);
  }

  function submitInput() {
    const step = parseStep(input);
    if (step.ok) {
      onSave(step.value);
    } else {
      setFailure(step.error);
    }
  }

  return (
    <FormSheet
      title={t(`workflows.steps.${input.type}.name`)}
      subtitle={t(`workflows.steps.${input.type}.purpose`)}
      headerLeading={<IconTile icon={STEP_ICONS[input.type]} />}
      headerAction={
        onRemove && (
          <IconButton icon={Trash} label={t('workflows.editor.removeStep')} color="error" onPress={onRemove} />
        )
      }
      footer={<Button label={t(onRemove ? 'general.done' : 'workflows.editor.add')} onPress={submitInput} />}
      hasUnsavedEdits={!shallowEqual(input, initialInput)}
      onClose={onClose}
    >
      <StepFields input={input} failure={failure} onChange={changeInput} onSubmit={submitInput} />
    </FormSheet>
  );
}
