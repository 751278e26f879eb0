import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components/MenuSheet';
import type { DeletedEntry } from '../../../domain/library/deletions';
import { useAppSelector } from '../../../hooks/useStore';
import { isolateLeftToRight } from '../../../i18n/bidi';
import { selectLibrary } from '../../../redux/library/librarySelectors';
import { describeEntry, getRecordTitle } from '../deletionTexts';
import type { EntryActions } from '../entryActions';

interface DeletedEntryMenuProps extends EntryActions {
  entry: DeletedEntry;
  onClose(): void;
}

export function DeletedEntryMenu({ entry, onRestore, onErase, onClose }: DeletedEntryMenuProps) {
  const { t } = useTranslation();
  const library = useAppSelector(selectLibrary);
  return (
    <MenuSheet
      title={getRecordTitle(library, entry.record)}
      subtitle={'url' in entry.record ? isolateLeftToRight(entry.record.url) : describeEntry(library, entry)}
      items={[
        { label: t('recentlyDeleted.restore'), icon: RotateCcw, onPress: () => onRestore([entry]) },
        { label: t('recentlyDeleted.erase.label'), icon: Trash, isDestructive: true, onPress: () => onErase([entry]) },
      ]}
      onClose={onClose}
    />
  );
}
