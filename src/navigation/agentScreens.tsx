import { AgentSettingsScreen } from '../screens/AgentSettings/AgentSettingsScreen';
import { Stack } from './Stack';

export const agentScreens = <Stack.Screen name="AgentSettings" component={AgentSettingsScreen} />;
