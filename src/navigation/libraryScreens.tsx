import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { Stack } from './Stack';

export const libraryScreens = (
  <>
    <Stack.Screen name="Library" component={LibraryScreen} />
  </>
);
