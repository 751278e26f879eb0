import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import WorkflowIcon from 'lucide-react-native/icons/workflow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet } from '../../../components/MenuSheet';
import { PromptDialog } from '../../../components/PromptDialog';
import { cleanWorkflowName, MAX_WORKFLOW_NAME_LENGTH, type Workflow } from '../../../domain/workflows/workflow';
import { useAppDispatch } from '../../../hooks/useStore';
import { deleteWorkflow } from '../../../redux/workflows/deleteWorkflow';
import { workflowEdited } from '../../../redux/workflows/workflowsSlice';

interface WorkflowMenuProps {
  workflow: Workflow;
  isRunning: boolean;
  onEdit(): void;
}

/** The options button of a workflow, with the menu and dialogs that it opens. */
export function WorkflowMenu({ workflow: { id, name, steps }, isRunning, onEdit }: WorkflowMenuProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete'>();
  const closeOverlay = () => setOverlay(undefined);

  function submitName(text: string) {
    closeOverlay();
    dispatch(workflowEdited({ id, name: cleanWorkflowName(text), steps }));
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('workflows.options', { name })}
        variant="plain"
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <MenuSheet
          title={name}
          items={[
            { icon: WorkflowIcon, label: t('workflows.edit'), onPress: onEdit },
            { icon: Pencil, label: t('general.rename'), onPress: () => setOverlay('rename') },
            { icon: Trash, label: t('general.delete'), isDestructive: true, onPress: () => setOverlay('delete') },
          ]}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'rename' && (
        <PromptDialog
          title={t('workflows.renameTitle')}
          label={t('workflows.editor.name')}
          initialValue={name}
          maxLength={MAX_WORKFLOW_NAME_LENGTH}
          submitLabel={t('general.save')}
          onSubmit={submitName}
          onCancel={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          icon={Trash}
          title={t('workflows.deletion.title', { name })}
          message={t(isRunning ? 'workflows.deletion.activeRun' : 'workflows.deletion.message')}
          confirmLabel={t('general.delete')}
          isDestructive
          onConfirm={() => dispatch(deleteWorkflow(id))}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
