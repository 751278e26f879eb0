import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { StorageBanner } from '../../components/StorageBanner';
import { SyncBanners } from '../../components/sync/SyncBanners';
import { getContentLocation } from '../../domain/library/folderTree';
import { getLocationId, isBookmark, type FolderLocation, type Item } from '../../domain/library/records';
import { useOpenBookmark } from '../../hooks/useOpenBookmark';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectCurrentItems, selectCurrentLocation } from '../../redux/libraryLocation/libraryLocationSelectors';
import { openLocation } from '../../redux/libraryLocation/libraryLocationSlice';
import { revealItem } from '../../redux/libraryLocation/libraryLocationThunks';
import { Breadcrumbs } from './components/Breadcrumbs';
import { EmptyLibrary } from './components/EmptyLibrary';
import { FolderList } from './components/FolderList';
import { ItemMenu } from './components/ItemMenu';
import type { RowHandlers } from './components/ItemRow';
import { LibraryControls } from './components/LibraryControls';
import { LibraryLayout } from './components/LibraryLayout';
import { SearchResultList } from './components/SearchResultList';
import { styles } from './LibraryScreen.styles';
import { useItemCommands } from './useItemCommands';
import { useLibrarySearch } from './useLibrarySearch';
import { CheckedIdsContext, useSelection } from './useSelection';

export function LibraryScreen() {
  const location = useAppSelector(selectCurrentLocation);
  return location ? <LibraryContent location={location} /> : <EmptyLibrary />;
}

function LibraryContent({ location }: { location: FolderLocation }) {
  const dispatch = useAppDispatch();
  const openBookmark = useOpenBookmark();
  const search = useLibrarySearch(location.profileId);
  const folderItems = useAppSelector(selectCurrentItems);
  const items = search.isActive ? search.items : folderItems;
  const selection = useSelection(items);
  const commands = useItemCommands(selection.endSelection);
  const [menuItemId, setMenuItemId] = useState<string>();
  const [scrollOffsets] = useState(() => new Map<string, number>());
  const { setQuery } = search;
  const { checkedIds, endSelection, toggleItem } = selection;

  const showLocation = useCallback(
    (nextLocation: FolderLocation) => {
      endSelection();
      setQuery('');
      dispatch(openLocation(nextLocation));
    },
    [dispatch, endSelection, setQuery],
  );

  const rowHandlers = useMemo<RowHandlers>(
    () => ({
      onOpen: item => (isBookmark(item) ? openBookmark(item) : showLocation(getContentLocation(item))),
      onToggle: toggleItem,
      onShowMenu: item => setMenuItemId(item.id),
    }),
    [openBookmark, showLocation, toggleItem],
  );

  function showInFolder(item: Item) {
    setQuery('');
    dispatch(revealItem(item));
  }

  return (
    <LibraryLayout
      location={location}
      hasItems={items.length > 0}
      search={search}
      selection={selection}
      commands={commands}
    >
      <View style={styles.content}>
        <View style={styles.controls}>
          <StorageBanner />
          <SyncBanners />
          {!selection.isActive && <LibraryControls profileId={location.profileId} search={search} />}
        </View>
        <CheckedIdsContext value={checkedIds}>
          {search.isActive ? (
            <SearchResultList
              results={search.results}
              words={search.words}
              scope={search.scope}
              isPreparing={search.isPreparing}
              setScope={search.setScope}
              handlers={rowHandlers}
            />
          ) : (
            <>
              <Breadcrumbs location={location} onSelect={showLocation} />
              <FolderList
                key={getLocationId(location)}
                location={location}
                items={items}
                isSelecting={selection.isActive}
                handlers={rowHandlers}
                scrollOffsets={scrollOffsets}
              />
            </>
          )}
        </CheckedIdsContext>
      </View>
      {menuItemId && (
        <ItemMenu
          itemId={menuItemId}
          commands={commands}
          onShowInFolder={search.isActive ? showInFolder : undefined}
          onClose={() => setMenuItemId(undefined)}
        />
      )}
      {commands.overlay}
    </LibraryLayout>
  );
}
