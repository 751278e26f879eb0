import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { getRowPosition } from '../../../components/rowPosition';
import type { DeletedEntry } from '../../../domain/library/deletions';
import { getRemainingEntry, resolveEntryPath } from '../../../domain/library/remainingEntries';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLibrary } from '../../../redux/library/librarySelectors';
import { describeEntry, getRecordTitle } from '../deletionTexts';
import type { EntryActions } from '../entryActions';
import { styles } from '../RecentlyDeletedScreen.styles';
import { DeletedEntryMenu } from './DeletedEntryMenu';
import { DeletedEntryRow } from './DeletedEntryRow';

interface DeletedContentSheetProps extends EntryActions {
  /** The folder, profile or source as it was when the user opened it. */
  entry: DeletedEntry;
  /** Also called once nothing in `entry` is left to restore. */
  onClose(): void;
}

/** Browses the content of a deleted folder, profile or source, one level at a time. */
export function DeletedContentSheet({ entry, onRestore, onErase, onClose }: DeletedContentSheetProps) {
  const { t } = useTranslation();
  const library = useAppSelector(selectLibrary);
  const [openedIds, setOpenedIds] = useState<readonly string[]>([]);
  const [menuEntry, setMenuEntry] = useState<DeletedEntry>();
  const root = useMemo(() => getRemainingEntry(library, entry), [library, entry]);
  const hasContent = root !== undefined && root.children.length > 0;

  useEffect(() => {
    if (!hasContent) {
      onClose();
    }
  }, [hasContent, onClose]);

  if (!hasContent) {
    return null;
  }
  const path = resolveEntryPath(root, openedIds);
  const pathIds = path.slice(1).map(({ record }) => record.id);
  const current = path[path.length - 1];
  const parent = path.at(-2);
  return (
    <BottomSheet
      title={getRecordTitle(library, current.record)}
      subtitle={describeEntry(library, current)}
      headerAction={
        parent && (
          <IconButton
            icon={CornerLeftUp}
            label={t('recentlyDeleted.backTo', { name: getRecordTitle(library, parent.record) })}
            onPress={() => setOpenedIds(pathIds.slice(0, -1))}
          />
        )
      }
      footer={
        <>
          <Button label={t('recentlyDeleted.restoreAll')} icon={RotateCcw} onPress={() => onRestore([current])} />
          <Button
            label={t('recentlyDeleted.erase.label')}
            variant="text"
            color="error"
            onPress={() => onErase([current])}
          />
        </>
      }
      isScrollable={false}
      onClose={onClose}
    >
      <FlatList
        key={current.record.id}
        data={current.children}
        keyExtractor={child => child.record.id}
        renderItem={({ item: child, index }) => (
          <DeletedEntryRow
            entry={child}
            position={getRowPosition(index, current.children.length)}
            onOpen={() =>
              child.children.length > 0 ? setOpenedIds([...pathIds, child.record.id]) : setMenuEntry(child)
            }
            onRestore={() => onRestore([child])}
          />
        )}
        contentContainerStyle={styles.listContent}
      />
      {menuEntry && (
        <DeletedEntryMenu
          entry={menuEntry}
          onRestore={onRestore}
          onErase={onErase}
          onClose={() => setMenuEntry(undefined)}
        />
      )}
    </BottomSheet>
  );
}
