import { accountScreens } from './accountScreens';
import { agentScreens } from './agentScreens';
import { browserScreens } from './browserScreens';
import { extensionScreens } from './extensionScreens';
import { importExportScreens } from './importExportScreens';
import { libraryScreens } from './libraryScreens';
import { quickAccessScreens } from './quickAccessScreens';
import { settingsScreens } from './settingsScreens';
import { Stack } from './Stack';
import { workflowScreens } from './workflowScreens';

export function AppNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {browserScreens}
      {libraryScreens}
      {importExportScreens}
      {accountScreens}
      {quickAccessScreens}
      {settingsScreens}
      {extensionScreens}
      {workflowScreens}
      {agentScreens}
    </Stack.Navigator>
  );
}
