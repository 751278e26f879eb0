import type { Item } from '../../domain/library/records';
import { styles } from './LibraryScreen.styles';

/** The visible viewport, and two on each side of it. */
const RENDERED_VIEWPORT_COUNT = 5;

/** The props that the folder list and the search results share. */
export const ITEM_LIST_PROPS = {
  keyExtractor: (item: Item) => item.id,
  windowSize: RENDERED_VIEWPORT_COUNT,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  contentContainerStyle: styles.listContent,
} as const;
