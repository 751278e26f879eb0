import { useNavigation } from '@react-navigation/native';
import type { Workflow } from '../../domain/workflows/workflow';
import { useAppDispatch } from '../../hooks/useStore';
import { startRun } from '../../redux/workflowRuns/startRun';

/** Returns a function that starts a run unless one is active, and shows it on the Run screen. */
export function useStartRun(): (workflow: Workflow) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return workflow => navigation.navigate('WorkflowRun', { runId: dispatch(startRun(workflow)) });
}
