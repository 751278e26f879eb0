import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { AppProviders } from '../../src/components/AppProviders';
import { createTestServices } from './createTestServices';
import { createTestStore } from './createTestStore';

const Stack = createNativeStackNavigator();

/** Renders `element` as the only screen of a navigator, inside the app's providers. */
export function renderWithProviders(
  element,
  { services = createTestServices(), store = createTestStore(services) } = {},
) {
  function Wrapper({ children }) {
    return (
      <AppProviders store={store} services={services}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test">{() => children}</Stack.Screen>
        </Stack.Navigator>
      </AppProviders>
    );
  }
  const { rerender, unmount } = render(element, { wrapper: Wrapper });
  return { store, services, rerender, unmount };
}
