import { EmulationEditorScreen } from '../screens/EmulationEditor/EmulationEditorScreen';
import { EmulationsScreen } from '../screens/Emulations/EmulationsScreen';
import { RoutingRuleEditorScreen } from '../screens/RoutingRuleEditor/RoutingRuleEditorScreen';
import { RoutingRulesScreen } from '../screens/RoutingRules/RoutingRulesScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { ShortcutsScreen } from '../screens/Shortcuts/ShortcutsScreen';
import { Stack } from './Stack';

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="RoutingRules" component={RoutingRulesScreen} />
    <Stack.Screen name="RoutingRuleEditor" component={RoutingRuleEditorScreen} />
    <Stack.Screen name="Emulations" component={EmulationsScreen} />
    <Stack.Screen name="EmulationEditor" component={EmulationEditorScreen} />
    <Stack.Screen name="Shortcuts" component={ShortcutsScreen} />
  </>
);
