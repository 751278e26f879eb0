import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { AppProviders } from '../../src/components/AppProviders';
import { BookmarkEditorScreen } from '../../src/screens/BookmarkEditor/BookmarkEditorScreen';
import { LibraryScreen } from '../../src/screens/Library/LibraryScreen';
import { RecentlyDeletedScreen } from '../../src/screens/RecentlyDeleted/RecentlyDeletedScreen';
import { createTestServices } from './createTestServices';
import { createTestStore } from './createTestStore';
import { seedProfile } from './libraryFixtures';

const Stack = createNativeStackNavigator();

/** Renders the Library and its screens, with one profile for each tree literal in `treesByProfileName`. */
export function renderLibrary(treesByProfileName = {}) {
  const services = createTestServices();
  const store = createTestStore(services);
  Object.entries(treesByProfileName).forEach(([profileName, tree]) => seedProfile(store, tree, profileName));
  render(
    <AppProviders store={store} services={services}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="BookmarkEditor" component={BookmarkEditorScreen} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      </Stack.Navigator>
    </AppProviders>,
  );
  return { store, services };
}
