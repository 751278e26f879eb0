import { Keyboard } from 'react-native';
import { styles } from './LibraryScreen.styles';

/** The visible viewport, and one on each side of it. Multi-select and each search keystroke render every mounted row. */
const RENDERED_VIEWPORT_COUNT = 3;
const ROW_COUNT_PER_BATCH = 5;

/** The props that the folder list and the search results share. */
export const ITEM_LIST_PROPS = {
  windowSize: RENDERED_VIEWPORT_COUNT,
  maxToRenderPerBatch: ROW_COUNT_PER_BATCH,
  keyboardShouldPersistTaps: 'handled',
  // Only the user's drag may hide the keyboard, not the scroll to the top that follows a keystroke.
  onScrollBeginDrag: () => Keyboard.dismiss(),
  contentContainerStyle: styles.listContent,
} as const;
