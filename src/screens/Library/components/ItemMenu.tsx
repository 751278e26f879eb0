import { useNavigation } from '@react-navigation/native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet';
import { getItemLocation } from '../../../domain/library/folderTree';
import { findItem } from '../../../domain/library/library';
import { isBookmark, type Bookmark, type Item } from '../../../domain/library/records';
import { listChildren } from '../../../domain/library/tree';
import { useLinkSharing } from '../../../hooks/useLinkSharing';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useAppSelector } from '../../../hooks/useStore';
import { isolateLeftToRight } from '../../../i18n/bidi';
import { getItemTitle } from '../../../i18n/libraryNames';
import { selectLibrary } from '../../../redux/library/librarySelectors';
import { describeItem } from '../itemSubtitles';
import type { ItemCommands } from '../useItemCommands';

interface ItemMenuProps {
  itemId: string;
  commands: ItemCommands;
  /** If given, the menu offers Show in folder. */
  onShowInFolder?: (item: Item) => void;
  onClose(): void;
}

export function ItemMenu({ itemId, commands, onShowInFolder, onClose }: ItemMenuProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const openUrl = useOpenUrl();
  const { copyLink, shareLink } = useLinkSharing();
  const library = useAppSelector(selectLibrary);
  const item = findItem(library, itemId);
  // Another phone can delete the item while its menu is open.
  useEffect(() => {
    if (!item) {
      onClose();
    }
  }, [item, onClose]);
  if (!item) {
    return null;
  }

  function listBookmarkActions({ id, url }: Bookmark): MenuItem[] {
    return [
      { icon: SquarePlus, label: t('library.actions.openInNewTab'), onPress: () => openUrl(url, 'newTab') },
      { icon: Pencil, label: t('library.actions.edit'), onPress: () => navigate('BookmarkEditor', { bookmarkId: id }) },
      { icon: Link, label: t('library.actions.copyLink'), onPress: () => copyLink(url) },
      { icon: Share2, label: t('library.actions.share'), onPress: () => shareLink(url) },
    ];
  }

  const { startRename, startTransfer, reorderItems, deleteItems } = commands;
  const siblings = listChildren(library, getItemLocation(library, item));
  const actions: MenuItem[] = [
    ...(onShowInFolder
      ? [{ icon: FolderOpen, label: t('library.actions.showInFolder'), onPress: () => onShowInFolder(item) }]
      : []),
    ...(isBookmark(item)
      ? listBookmarkActions(item)
      : [{ icon: Pencil, label: t('general.rename'), onPress: () => startRename(item) }]),
    { icon: FolderInput, label: t('library.actions.moveToFolder'), onPress: () => startTransfer('move', [itemId]) },
    { icon: Copy, label: t('library.actions.copyToFolder'), onPress: () => startTransfer('copy', [itemId]) },
    {
      icon: ArrowUpToLine,
      label: t('library.actions.moveToTop'),
      isDisabled: siblings[0] === item,
      onPress: () => reorderItems([itemId], 'top'),
    },
    {
      icon: ArrowDownToLine,
      label: t('library.actions.moveToBottom'),
      isDisabled: siblings.at(-1) === item,
      onPress: () => reorderItems([itemId], 'bottom'),
    },
    { icon: Trash, label: t('general.delete'), isDestructive: true, onPress: () => deleteItems([itemId]) },
  ];
  const subtitle = isBookmark(item) ? isolateLeftToRight(item.url) : describeItem(library, item);
  return <MenuSheet title={getItemTitle(item)} subtitle={subtitle} items={actions} onClose={onClose} />;
}
