import { DisplaysScreen } from '../screens/Displays/DisplaysScreen';
import { Stack } from './Stack';

export const quickAccessScreens = <Stack.Screen name="Displays" component={DisplaysScreen} />;
