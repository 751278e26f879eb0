import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, type FlatList } from 'react-native';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { getRowHeight } from '../../components/library/FolderTreeRow.styles';
import type { Item } from '../../domain/library/records';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectRevealedItemId } from '../../redux/libraryLocation/libraryLocationSelectors';
import { clearRevealedItem } from '../../redux/libraryLocation/libraryLocationSlice';

const HIGHLIGHT_DURATION_MS = 2_000;
/** The half row shows that the list continues above. */
const ROW_COUNT_ABOVE_REVEALED_ITEM = 1.5;

/**
 * Scrolls the list of `locationId` to the revealed item, or else to where the user left it.
 * On unmount it stores the list's offset in `offsetsByLocationId`.
 */
export function useFolderScroll(locationId: string, items: readonly Item[], offsetsByLocationId: Map<string, number>) {
  const dispatch = useAppDispatch();
  const listRef = useRef<FlatList<Item>>(null);
  const rowHeight = getRowHeight(useWindowDimensions().fontScale);
  const scrollOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  const revealedItemId = useAppSelector(selectRevealedItemId);
  const revealedIndex = revealedItemId ? items.findIndex(item => item.id === revealedItemId) : -1;
  // A list clamps an offset to the content that it has laid out.
  const [contentHeight, setContentHeight] = useState(0);
  const isLaidOut = contentHeight > 0;

  useEffect(() => {
    if (!isLaidOut) {
      return;
    }
    listRef.current?.scrollToOffset({ offset: offsetsByLocationId.get(locationId) ?? 0, animated: false });
    return () => {
      offsetsByLocationId.set(locationId, scrollOffset.get());
    };
  }, [isLaidOut, locationId, offsetsByLocationId, scrollOffset]);

  useEffect(() => {
    if (contentHeight === 0 || revealedIndex < 0) {
      return;
    }
    const offset = Math.max(0, revealedIndex - ROW_COUNT_ABOVE_REVEALED_ITEM) * rowHeight;
    listRef.current?.scrollToOffset({ offset, animated: false });
    const timer = setTimeout(() => dispatch(clearRevealedItem()), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [contentHeight, dispatch, revealedIndex, rowHeight]);

  const scrollProps = {
    ref: listRef,
    onScroll,
    onContentSizeChange: (_width: number, height: number) => setContentHeight(height),
    getItemLayout: (_items: unknown, index: number) => ({ index, length: rowHeight, offset: index * rowHeight }),
  };
  return { scrollProps, rowHeight, revealedItemId };
}
