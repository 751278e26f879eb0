import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { CancelButton } from '../../../components/ai/CancelButton';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { TextField } from '../../../components/TextField';
import { BackendField } from '../../../components/workflows/BackendField';
import { FormSheet } from '../../../components/workflows/FormSheet';
import { useIsDeviceModelReady } from '../../../components/workflows/useIsDeviceModelReady';
import { useStepDefaults } from '../../../components/workflows/useStepDefaults';
import type { ModelBackend } from '../../../domain/ai/modelInput';
import type { WorkflowContent } from '../../../domain/workflows/workflow';
import { useDraftRequest } from '../useDraftRequest';

interface DraftSheetProps {
  initialDescription: string;
  onDraft(draft: WorkflowContent, description: string): void;
  onClose(): void;
}

export function DraftSheet({ initialDescription, onDraft, onClose }: DraftSheetProps) {
  const { t } = useTranslation();
  const defaults = useStepDefaults();
  const isDeviceModelReady = useIsDeviceModelReady();
  const [description, setDescription] = useState(initialDescription);
  const [chosenBackend, setChosenBackend] = useState<ModelBackend>();
  const backend = chosenBackend ?? defaults.backend;
  const { isPending, failureMessage, requestDraft, cancelRequest } = useDraftRequest({ ...defaults, backend });
  const isBlank = description.trim() === '';

  async function submitDescription() {
    Keyboard.dismiss();
    const draft = await requestDraft(description);
    if (draft) {
      onDraft(draft, description);
    }
  }

  return (
    <FormSheet
      title={t('workflows.draft.title')}
      subtitle={t('workflows.draft.subtitle')}
      hasUnsavedEdits={!isBlank && description !== initialDescription}
      onClose={onClose}
      footer={
        <ButtonRow>
          {isPending && <CancelButton label={t('general.cancel')} onPress={cancelRequest} />}
          <Button
            label={t(isPending ? 'workflows.draft.writing' : 'workflows.draft.submit')}
            icon={Sparkles}
            isBusy={isPending}
            isDisabled={isBlank || (backend === 'device' && !isDeviceModelReady)}
            onPress={submitDescription}
          />
        </ButtonRow>
      }
    >
      {failureMessage && <Banner tone="error" message={failureMessage} />}
      <TextField
        label={t('workflows.draft.description')}
        value={description}
        placeholder={t('workflows.draft.placeholder')}
        multiline
        autoFocus
        readOnly={isPending}
        style={styles.description}
        onChangeText={setDescription}
      />
      {!isPending && <BackendField backend={backend} onChange={setChosenBackend} />}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  description: { height: 112, textAlignVertical: 'top' },
});
