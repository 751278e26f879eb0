import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FolderTreeSheet } from '../../components/library/FolderTreeSheet';
import { NameDialog } from '../../components/library/NameDialog';
import type { PlanResult } from '../../domain/library/planResult';
import type { Folder, FolderLocation } from '../../domain/library/records';
import { resolveSelection, summarizeItems } from '../../domain/library/selection';
import { useChangeFeedback } from '../../hooks/useChangeFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { getChangeName } from '../../i18n/describeChange';
import { copyItems, deleteItems, moveItems, renameFolder, reorderItems } from '../../redux/library/itemThunks';
import { selectLibrary } from '../../redux/library/librarySelectors';
import type { AppThunk } from '../../redux/types';

const TRANSFER_THUNKS = { move: moveItems, copy: copyItems };

interface PendingTransfer {
  readonly operation: keyof typeof TRANSFER_THUNKS;
  readonly itemIds: readonly string[];
  readonly title: string;
}

export type ItemCommands = ReturnType<typeof useItemCommands>;

/** The operations of an item's menu and of multi-select. `onCompleted` follows a move, copy or deletion. */
export function useItemCommands(currentLocation: FolderLocation, onCompleted: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const library = useAppSelector(selectLibrary);
  const { showResult } = useChangeFeedback();
  const [transfer, setTransfer] = useState<PendingTransfer>();
  const [renamedFolder, setRenamedFolder] = useState<Folder>();

  function completeOperation(thunk: AppThunk<PlanResult>) {
    if (showResult(dispatch(thunk))) {
      onCompleted();
    }
  }

  function startTransfer(operation: PendingTransfer['operation'], itemIds: readonly string[]) {
    const title = getChangeName(summarizeItems(operation, resolveSelection(library, itemIds)));
    setTransfer({ operation, itemIds, title });
  }

  const destinationSheet = transfer && (
    <FolderTreeSheet
      title={transfer.title}
      currentLocation={currentLocation}
      confirmLabel={t(`library.destination.${transfer.operation}`)}
      movedItemIds={transfer.operation === 'move' ? transfer.itemIds : undefined}
      onSelect={destination =>
        completeOperation(TRANSFER_THUNKS[transfer.operation]({ itemIds: transfer.itemIds, destination }))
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
    deleteItems: (itemIds: readonly string[]) => completeOperation(deleteItems(itemIds)),
    reorderItems: (itemIds: readonly string[], position: 'top' | 'bottom') =>
      showResult(dispatch(reorderItems({ itemIds, position }))),
  };
}
