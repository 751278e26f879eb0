import { render } from '@testing-library/react-native';
import { AppProviders } from '../../src/components/AppProviders';
import { libraryScreens } from '../../src/navigation/libraryScreens';
import { Stack } from '../../src/navigation/Stack';
import { createTestServices } from './createTestServices';
import { createTestStore } from './createTestStore';
import { seedProfile } from './libraryFixtures';

/** Renders the Library and its screens, with one profile for each tree literal in `treesByProfileName`. */
export function renderLibrary(treesByProfileName = {}) {
  const services = createTestServices();
  const store = createTestStore(services);
  Object.entries(treesByProfileName).forEach(([profileName, tree]) => seedProfile(store, tree, profileName));
  render(
    <AppProviders store={store} services={services}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>{libraryScreens}</Stack.Navigator>
    </AppProviders>,
  );
  return { store, services };
}
