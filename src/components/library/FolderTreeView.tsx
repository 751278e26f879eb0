import FolderSearch from 'lucide-react-native/icons/folder-search';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { FolderRow } from '../../domain/library/folderRows';
import { getLocationId, type FolderLocation } from '../../domain/library/records';
import { RADIUS, SPACING } from '../../theme/tokens';
import { EmptyState } from '../EmptyState';
import { getRowPosition } from '../rowPosition';
import { SearchField } from '../SearchField';
import { FolderTreeRow } from './FolderTreeRow';
import { getRowHeight } from './FolderTreeRow.styles';
import type { FolderTree } from './useFolderTree';

/** The half row shows that the list continues above. */
const ROW_COUNT_ABOVE_SELECTION = 1.5;
const RENDERED_VIEWPORT_COUNT = 7;

interface FolderTreeViewProps {
  tree: FolderTree;
  rowRole: 'button' | 'radio';
  selectedLocation: FolderLocation | undefined;
  onPressRow(location: FolderLocation): void;
}

/** On mount the tree scrolls to `selectedLocation`, and search results start at the top. */
export function FolderTreeView(props: FolderTreeViewProps) {
  const { t } = useTranslation();
  const { query, words, setQuery } = props.tree;
  return (
    <View style={styles.container}>
      <SearchField label={t('folderTree.search')} value={query} onChangeText={setQuery} />
      <FolderList key={words.join(' ')} {...props} />
    </View>
  );
}

function FolderList({ tree, rowRole, selectedLocation, onPressRow }: FolderTreeViewProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<FolderRow>>(null);
  const isScrollPendingRef = useRef(!tree.isSearching);
  const rowHeight = getRowHeight(useWindowDimensions().fontScale);
  const selectedId = selectedLocation && getLocationId(selectedLocation);

  // `initialScrollIndex` renders the rows above it only after a scroll event, which a list that fits never emits.
  function scrollToSelectionOnce() {
    if (isScrollPendingRef.current) {
      isScrollPendingRef.current = false;
      const topIndex = tree.rows.findIndex(row => row.id === selectedId) - ROW_COUNT_ABOVE_SELECTION;
      listRef.current?.scrollToOffset({ offset: topIndex < 1 ? 0 : topIndex * rowHeight, animated: false });
    }
  }

  return (
    <FlatList
      ref={listRef}
      data={tree.rows}
      renderItem={({ item: row, index }) => (
        <FolderTreeRow
          tree={tree}
          row={row}
          position={getRowPosition(index, tree.rows.length)}
          role={rowRole}
          isSelected={row.id === selectedId}
          onPress={() => onPressRow(row.location)}
        />
      )}
      getItemLayout={(_rows, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      windowSize={RENDERED_VIEWPORT_COUNT}
      onContentSizeChange={scrollToSelectionOnce}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListEmptyComponent={
        <EmptyState
          icon={FolderSearch}
          title={t('folderTree.noMatches.title')}
          message={t('folderTree.noMatches.message')}
        />
      }
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingBottom: 4 },
  list: { borderRadius: RADIUS.card },
});
