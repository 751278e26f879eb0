import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { ActionBarItem } from '../../../components/ActionBar';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import type { FolderLocation } from '../../../domain/library/records';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { useAppDispatch } from '../../../hooks/useStore';
import { openParentFolder } from '../../../redux/libraryLocation/libraryLocationThunks';
import type { ItemCommands } from '../useItemCommands';
import type { LibrarySearch } from '../useLibrarySearch';
import type { Selection } from '../useSelection';
import { FolderActionBar } from './FolderActionBar';
import { HeaderActions } from './HeaderActions';
import { SelectAllButton } from './SelectAllButton';
import { SelectionActionBar } from './SelectionActionBar';

interface LibraryLayoutProps {
  location: FolderLocation;
  hasItems: boolean;
  search: LibrarySearch;
  selection: Selection;
  commands: ItemCommands;
  children: ReactNode;
}

/** The header, action bar and Back behavior of the Library's three modes: multi-select, search and folder. */
export function LibraryLayout({ location, hasItems, search, selection, commands, children }: LibraryLayoutProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const backAction = getBackAction();
  useHardwareBack(() => backAction?.onPress(), backAction !== undefined);

  function endSearch() {
    Keyboard.dismiss();
    search.setQuery('');
  }

  function getBackAction(): ActionBarItem | undefined {
    if (selection.isActive) {
      return { icon: X, label: t('library.selection.end'), onPress: selection.endSelection };
    }
    if (search.isActive) {
      return { icon: ChevronLeft, label: t('library.search.end'), onPress: endSearch };
    }
    if (location.folderId !== null) {
      return { icon: ChevronLeft, label: t('library.parentFolder'), onPress: () => dispatch(openParentFolder()) };
    }
    return undefined;
  }

  const onSelect = hasItems ? selection.startEmptySelection : undefined;
  const modeProps = selection.isActive
    ? {
        title: t('library.selection.title', { total: selection.itemIds.length }),
        actions: <SelectAllButton selection={selection} />,
        footer: <SelectionActionBar itemIds={selection.itemIds} commands={commands} />,
      }
    : {
        title: t('library.title'),
        actions: <HeaderActions onSelect={onSelect} />,
        footer: !search.isActive && <FolderActionBar location={location} onSelect={onSelect} />,
      };

  return (
    <Screen {...modeProps} leading={backAction && <IconButton {...backAction} />} isScrollable={false}>
      {children}
    </Screen>
  );
}
