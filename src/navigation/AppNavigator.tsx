import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { accountScreens } from './accountScreens';
import { importExportScreens } from './importExportScreens';
import { libraryScreens } from './libraryScreens';
import { quickAccessScreens } from './quickAccessScreens';
import { Stack } from './Stack';

export function AppNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {libraryScreens}
      <Stack.Screen name="Settings" component={SettingsScreen} />
      {importExportScreens}
      {accountScreens}
      {quickAccessScreens}
    </Stack.Navigator>
  );
}
