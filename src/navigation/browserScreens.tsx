import { BrowserScreen } from '../screens/Browser/BrowserScreen';
import { TabsScreen } from '../screens/Tabs/TabsScreen';
import { Stack } from './Stack';

export const browserScreens = (
  <>
    <Stack.Screen name="Browser" component={BrowserScreen} />
    <Stack.Screen name="Tabs" component={TabsScreen} />
  </>
);
