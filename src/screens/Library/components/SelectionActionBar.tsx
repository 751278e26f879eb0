import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActionBar, type ActionBarItem } from '../../../components/ActionBar';
import type { ItemCommands } from '../useItemCommands';

export function SelectionActionBar({ itemIds, commands }: { itemIds: readonly string[]; commands: ItemCommands }) {
  const { t } = useTranslation();
  const { startTransfer, reorderItems, deleteItems } = commands;
  const actions: ActionBarItem[] = [
    { icon: FolderInput, label: t('library.actions.move'), onPress: () => startTransfer('move', itemIds) },
    { icon: Copy, label: t('library.actions.copy'), onPress: () => startTransfer('copy', itemIds) },
    { icon: ArrowUpToLine, label: t('library.actions.top'), onPress: () => reorderItems(itemIds, 'top') },
    { icon: ArrowDownToLine, label: t('library.actions.bottom'), onPress: () => reorderItems(itemIds, 'bottom') },
    { icon: Trash, label: t('general.delete'), isDestructive: true, onPress: () => deleteItems(itemIds) },
  ];
  return <ActionBar items={actions.map(action => ({ ...action, isDisabled: itemIds.length === 0 }))} />;
}
