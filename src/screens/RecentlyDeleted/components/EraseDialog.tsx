import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { DeletedSelection } from '../../../domain/library/deletionSelection';
import { useChangeFeedback } from '../../../hooks/useChangeFeedback';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { runWithBusyDialog } from '../../../redux/busy/busyThunks';
import { eraseRecords } from '../../../redux/library/itemThunks';
import { selectLibrary } from '../../../redux/library/librarySelectors';
import { selectHasEverSynced } from '../../../redux/sync/syncSelectors';
import { describeErasure } from '../deletionTexts';

interface EraseDialogProps {
  title: string;
  selection: DeletedSelection;
  onClose(): void;
}

export function EraseDialog({ title, selection, onClose }: EraseDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const library = useAppSelector(selectLibrary);
  const hasEverSynced = useAppSelector(selectHasEverSynced);
  const { showResult } = useChangeFeedback();

  function eraseSelection() {
    const recordIds = selection.records.map(record => record.id);
    onClose();
    dispatch(runWithBusyDialog(recordIds.length, () => showResult(dispatch(eraseRecords(recordIds)))));
  }

  return (
    <ConfirmDialog
      icon={Trash}
      title={title}
      message={describeErasure(library, selection)}
      confirmLabel={t('general.delete')}
      isDestructive
      onConfirm={eraseSelection}
      onCancel={onClose}
    >
      {hasEverSynced && <Banner tone="warning" message={t('recentlyDeleted.erase.accountNotice')} />}
    </ConfirmDialog>
  );
}
