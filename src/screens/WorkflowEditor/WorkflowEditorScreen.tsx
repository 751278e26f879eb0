import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { findStepProblem } from '../../domain/workflows/stepOrder';
import {
  cleanWorkflowName,
  hasSameContent,
  MAX_WORKFLOW_NAME_LENGTH,
  type WorkflowContent,
} from '../../domain/workflows/workflow';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { describeLibraryFailure } from '../../i18n/describeChange';
import type { ScreenProps } from '../../navigation/routes';
import { selectLibrary } from '../../redux/library/librarySelectors';
import { showToast } from '../../redux/toast/toastSlice';
import { selectWorkflow, workflowCreated, workflowEdited } from '../../redux/workflows/workflowsSlice';
import { createId } from '../../services/createId';
import { StepList } from './components/StepList';

const EMPTY_CONTENT: WorkflowContent = { name: '', steps: [] };

/** Edits a workflow, creates one, or reviews a draft. A draft reaches the store only when the user accepts it. */
export function WorkflowEditorScreen({ navigation, route }: ScreenProps<'WorkflowEditor'>) {
  const { workflowId, draft } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const library = useAppSelector(selectLibrary);
  const workflow = useAppSelector(state => (workflowId ? selectWorkflow(state, workflowId) : undefined));
  const initialContent = workflow ?? draft ?? EMPTY_CONTENT;
  const [nameText, setNameText] = useState(initialContent.name);
  const [steps, setSteps] = useState(initialContent.steps);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [newWorkflowId] = useState(createId);
  const nameRef = useRef<TextInput>(null);
  const name = cleanWorkflowName(nameText);
  const discardGuard = useDiscardGuard(!hasSameContent({ name, steps }, workflow ?? EMPTY_CONTENT));
  const editorTitle = t(workflow ? 'workflows.editor.editTitle' : 'workflows.editor.createTitle');

  function saveWorkflow() {
    dispatch(
      workflow
        ? workflowEdited({ id: workflow.id, name, steps })
        : workflowCreated({ id: newWorkflowId, name, steps, origin: draft ? 'ai' : 'manual' }),
    );
    dispatch(showToast({ message: t('workflows.editor.saved', { name }) }));
    discardGuard.allowLeaving();
    navigation.goBack();
  }

  function submitForm() {
    setIsSubmitted(true);
    const problemIndex = steps.findIndex((_, index) => findStepProblem(steps, index, library));
    if (name === '') {
      nameRef.current?.focus();
    } else if (problemIndex !== -1) {
      dispatch(showToast({ message: t('workflows.editor.fixStep', { number: problemIndex + 1 }) }));
    } else if (steps.length > 0) {
      saveWorkflow();
    }
  }

  return (
    <Screen
      title={draft ? t('workflows.editor.reviewTitle') : editorTitle}
      footer={
        <ButtonRow>
          {draft && <Button label={t('general.discard')} variant="outline" onPress={navigation.goBack} />}
          <Button label={t(draft ? 'workflows.editor.accept' : 'general.save')} onPress={submitForm} />
        </ButtonRow>
      }
    >
      {draft && <Banner tone="warning" icon={Sparkles} message={t('workflows.editor.reviewNotice')} />}
      <TextField
        ref={nameRef}
        label={t('workflows.editor.name')}
        value={nameText}
        placeholder={t('workflows.editor.namePlaceholder')}
        error={isSubmitted && name === '' ? describeLibraryFailure('emptyName') : undefined}
        maxLength={MAX_WORKFLOW_NAME_LENGTH}
        enterKeyHint="done"
        onChangeText={setNameText}
      />
      <StepList steps={steps} isSubmitted={isSubmitted} onChange={setSteps} />
      {discardGuard.dialog}
    </Screen>
  );
}
