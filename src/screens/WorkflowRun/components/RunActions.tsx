import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { CancelButton } from '../../../components/ai/CancelButton';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useIsInputDelayed } from '../../../components/prompts/useIsInputDelayed';
import { useStartRun } from '../../../components/workflows/useStartRun';
import { isActiveRun, type Run } from '../../../domain/workflows/run';
import type { Workflow } from '../../../domain/workflows/workflow';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { cancelRun } from '../../../redux/workflowRuns/endRun';
import { selectWorkflow } from '../../../redux/workflows/workflowsSlice';

/** Cancel and Run again replace each other, so each ignores a tap that was meant for the other. */
export function RunActions({ run }: { run: Run }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const workflow = useAppSelector(state => selectWorkflow(state, run.workflowId));
  if (isActiveRun(run)) {
    return <CancelButton label={t('workflowRuns.cancel')} onPress={() => dispatch(cancelRun(run.id))} />;
  }
  return workflow && <EndedRunActions workflow={workflow} />;
}

function EndedRunActions({ workflow }: { workflow: Workflow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startRun = useStartRun();
  const isInputDelayed = useIsInputDelayed();
  return (
    <ButtonRow>
      <Button
        label={t('workflows.edit')}
        variant="outline"
        onPress={() => navigation.navigate('WorkflowEditor', { workflowId: workflow.id })}
      />
      <Button
        label={t('workflowRuns.runAgain')}
        icon={Play}
        isDisabled={isInputDelayed}
        onPress={() => startRun(workflow)}
      />
    </ButtonRow>
  );
}
