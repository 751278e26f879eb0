import { WorkflowEditorScreen } from '../screens/WorkflowEditor/WorkflowEditorScreen';
import { WorkflowHistoryScreen } from '../screens/WorkflowHistory/WorkflowHistoryScreen';
import { WorkflowRunScreen } from '../screens/WorkflowRun/WorkflowRunScreen';
import { WorkflowsScreen } from '../screens/Workflows/WorkflowsScreen';
import { Stack } from './Stack';

export const workflowScreens = (
  <>
    <Stack.Screen name="Workflows" component={WorkflowsScreen} />
    <Stack.Screen name="WorkflowEditor" component={WorkflowEditorScreen} />
    <Stack.Screen name="WorkflowRun" component={WorkflowRunScreen} />
    <Stack.Screen name="WorkflowHistory" component={WorkflowHistoryScreen} />
  </>
);
