import { ExtensionsScreen } from '../screens/Extensions/ExtensionsScreen';
import { Stack } from './Stack';

export const extensionScreens = <Stack.Screen name="Extensions" component={ExtensionsScreen} />;
