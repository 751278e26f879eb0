import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FolderTreeSheet } from '../../components/library/FolderTreeSheet';
import { NameDialog } from '../../components/library/NameDialog';
import { getContentLocation, getItemLocation } from '../../domain/library/folderTree';
import type { Library } from '../../domain/library/library';
import type { PlanResult } from '../../domain/library/planResult';
import { isBookmark, type Folder, type FolderLocation } from '../../domain/library/records';
import { resolveSelection, summarizeItems } from '../../domain/library/selection';
import { countBookmarks } from '../../domain/library/tree';
import { useChangeFeedback } from '../../hooks/useChangeFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { getChangeName } from '../../i18n/describeChange';
import { runWithBusyDialog } from '../../redux/busy/busyThunks';
import { copyItems, deleteItems, moveItems, renameFolder, reorderItems } from '../../redux/library/itemThunks';
import { selectLibrary } from '../../redux/library/librarySelectors';
import type { AppThunk } from '../../redux/types';

const TRANSFER_THUNKS = { move: moveItems, copy: copyItems };

interface PendingTransfer {
  readonly operation: keyof typeof TRANSFER_THUNKS;
  readonly itemIds: readonly string[];
  readonly title: string;
  /** The folder of the first item. For a search result it is not the open folder. */
  readonly origin: FolderLocation | undefined;
}

function countSelectedBookmarks(library: Library, itemIds: readonly string[]): number {
  return resolveSelection(library, itemIds).reduce(
    (sum, item) => sum + (isBookmark(item) ? 1 : countBookmarks(library, getContentLocation(item))),
    0,
  );
}

export type ItemCommands = ReturnType<typeof useItemCommands>;

/** The operations of an item's menu and of multi-select. `onCompleted` follows a move, copy or deletion. */
export function useItemCommands(onCompleted: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const library = useAppSelector(selectLibrary);
  const { showResult } = useChangeFeedback();
  const [transfer, setTransfer] = useState<PendingTransfer>();
  const [renamedFolder, setRenamedFolder] = useState<Folder>();

  function completeOperation(itemIds: readonly string[], thunk: AppThunk<PlanResult>) {
    function applyChange() {
      if (showResult(dispatch(thunk))) {
        onCompleted();
      }
    }
    dispatch(runWithBusyDialog(countSelectedBookmarks(library, itemIds), applyChange));
  }

  function startTransfer(operation: PendingTransfer['operation'], itemIds: readonly string[]) {
    const items = resolveSelection(library, itemIds);
    const title = getChangeName(summarizeItems(operation, items));
    setTransfer({
      operation,
      itemIds,
      title,
      origin: items.length > 0 ? getItemLocation(library, items[0]) : undefined,
    });
  }

  const destinationSheet = transfer && (
    <FolderTreeSheet
      title={transfer.title}
      currentLocation={transfer.origin}
      confirmLabel={t(`library.destination.${transfer.operation}`)}
      movedItemIds={transfer.operation === 'move' ? transfer.itemIds : undefined}
      onSelect={destination =>
        completeOperation(
          transfer.itemIds,
          TRANSFER_THUNKS[transfer.operation]({ itemIds: transfer.itemIds, destination }),
        )
      }
      onClose={() => setTransfer(undefined)}
    />
  );

  const renameDialog = renamedFolder && (
    <NameDialog
      title={t('library.renameFolder')}
      label={t('library.folderName')}
      currentName={renamedFolder.title}
      saveName={title => dispatch(renameFolder({ folderId: renamedFolder.id, title }))}
      onClose={() => setRenamedFolder(undefined)}
    />
  );

  return {
    /** Render this anywhere in the screen. */
    overlay: destinationSheet ?? renameDialog,
    startRename: setRenamedFolder,
    startTransfer,
    deleteItems: (itemIds: readonly string[]) => completeOperation(itemIds, deleteItems(itemIds)),
    reorderItems: (itemIds: readonly string[], position: 'top' | 'bottom') =>
      showResult(dispatch(reorderItems({ itemIds, position }))),
  };
}
