import { BookmarkEditorScreen } from '../screens/BookmarkEditor/BookmarkEditorScreen';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { RecentlyDeletedScreen } from '../screens/RecentlyDeleted/RecentlyDeletedScreen';
import { Stack } from './Stack';

export const libraryScreens = (
  <>
    <Stack.Screen name="Library" component={LibraryScreen} />
    <Stack.Screen name="BookmarkEditor" component={BookmarkEditorScreen} />
    <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
  </>
);
