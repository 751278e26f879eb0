import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { getRowPosition } from '../../../components/rowPosition';
import { getLocationId, type FolderLocation, type Item } from '../../../domain/library/records';
import { useChangeFeedback } from '../../../hooks/useChangeFeedback';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { reorderItems, reorderItemBy } from '../../../redux/library/itemThunks';
import { selectLibrary } from '../../../redux/library/librarySelectors';
import { describeItem } from '../itemSubtitles';
import { styles } from '../LibraryScreen.styles';
import { ITEM_LIST_PROPS } from '../listProps';
import { useFolderScroll } from '../useFolderScroll';
import { EmptyFolder } from './EmptyFolder';
import { ItemRow, type RowHandlers } from './ItemRow';

interface FolderListProps {
  location: FolderLocation;
  items: readonly Item[];
  isSelecting: boolean;
  handlers: RowHandlers;
  /** The last scroll offset of each location. It outlives this list, which is mounted once for each folder. */
  scrollOffsets: Map<string, number>;
}

function FolderListView({ location, items, isSelecting, handlers, scrollOffsets }: FolderListProps) {
  // Subtitles are translated, so the list must render again when the language changes.
  useTranslation();
  const dispatch = useAppDispatch();
  const library = useAppSelector(selectLibrary);
  const { showResult } = useChangeFeedback();
  const { scrollProps, rowHeight, revealedItemId } = useFolderScroll(getLocationId(location), items, scrollOffsets);
  const data = useMemo(() => items.slice(), [items]);
  // Outside multi-select, the drag gesture would compete with the swipe that goes back.
  const panGesture = useMemo(() => Gesture.Pan().enabled(isSelecting), [isSelecting]);
  const moveItemBy = useCallback(
    (item: Item, rowOffset: number) => showResult(dispatch(reorderItemBy(item, rowOffset))),
    [dispatch, showResult],
  );

  if (items.length === 0) {
    return <EmptyFolder location={location} />;
  }
  return (
    <ReorderableList
      {...ITEM_LIST_PROPS}
      {...scrollProps}
      data={data}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <ItemRow
          item={item}
          subtitle={describeItem(library, item)}
          position={getRowPosition(index, items.length)}
          height={rowHeight}
          isHighlighted={item.id === revealedItemId}
          handlers={handlers}
          onMoveBy={moveItemBy}
        />
      )}
      // @ts-expect-error The list needs this builder, but Gesture Handler 3 gave the name `PanGesture` to another type.
      panGesture={panGesture}
      onReorder={({ from, to }) => showResult(dispatch(reorderItems({ itemIds: [items[from].id], position: to })))}
      style={styles.list}
    />
  );
}

export const FolderList = memo(FolderListView);
