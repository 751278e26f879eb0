import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { AgentSettingsScreen } from '../screens/AgentSettings/AgentSettingsScreen';
import { BookmarkEditorScreen } from '../screens/BookmarkEditor/BookmarkEditorScreen';
import { BrowserScreen } from '../screens/Browser/BrowserScreen';
import { CreateAccountScreen } from '../screens/CreateAccount/CreateAccountScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { DisplaysScreen } from '../screens/Displays/DisplaysScreen';
import { EmulationEditorScreen } from '../screens/EmulationEditor/EmulationEditorScreen';
import { EmulationsScreen } from '../screens/Emulations/EmulationsScreen';
import { ExportScreen } from '../screens/Export/ExportScreen';
import { ExtensionsScreen } from '../screens/Extensions/ExtensionsScreen';
import { ImportPreviewScreen } from '../screens/ImportPreview/ImportPreviewScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { RecentlyDeletedScreen } from '../screens/RecentlyDeleted/RecentlyDeletedScreen';
import { ResetPasswordScreen } from '../screens/ResetPassword/ResetPasswordScreen';
import { RoutingRuleEditorScreen } from '../screens/RoutingRuleEditor/RoutingRuleEditorScreen';
import { RoutingRulesScreen } from '../screens/RoutingRules/RoutingRulesScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { ShortcutsScreen } from '../screens/Shortcuts/ShortcutsScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { TabsScreen } from '../screens/Tabs/TabsScreen';
import { WorkflowEditorScreen } from '../screens/WorkflowEditor/WorkflowEditorScreen';
import { WorkflowHistoryScreen } from '../screens/WorkflowHistory/WorkflowHistoryScreen';
import { WorkflowRunScreen } from '../screens/WorkflowRun/WorkflowRunScreen';
import { WorkflowsScreen } from '../screens/Workflows/WorkflowsScreen';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

export function AppNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Browser" component={BrowserScreen} />
      <Stack.Screen name="Tabs" component={TabsScreen} />
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="BookmarkEditor" component={BookmarkEditorScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Workflows" component={WorkflowsScreen} />
      <Stack.Screen name="WorkflowEditor" component={WorkflowEditorScreen} />
      <Stack.Screen name="WorkflowRun" component={WorkflowRunScreen} />
      <Stack.Screen name="WorkflowHistory" component={WorkflowHistoryScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="RoutingRules" component={RoutingRulesScreen} />
      <Stack.Screen name="RoutingRuleEditor" component={RoutingRuleEditorScreen} />
      <Stack.Screen name="Emulations" component={EmulationsScreen} />
      <Stack.Screen name="EmulationEditor" component={EmulationEditorScreen} />
      <Stack.Screen name="Extensions" component={ExtensionsScreen} />
      <Stack.Screen name="Shortcuts" component={ShortcutsScreen} />
      <Stack.Screen name="Displays" component={DisplaysScreen} />
      <Stack.Screen name="AgentSettings" component={AgentSettingsScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
