import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { sumBookmarkCounts, type DeletedEntry } from '../../../domain/library/deletions';
import { listRestorableIds } from '../../../domain/library/remainingEntries';
import { useChangeFeedback } from '../../../hooks/useChangeFeedback';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectIsSignedIn } from '../../../redux/account/accountSlice';
import { runWithBusyDialog } from '../../../redux/busy/busyThunks';
import { eraseRecords } from '../../../redux/library/itemThunks';
import { selectLibrary } from '../../../redux/library/librarySelectors';
import { describeErasure } from '../deletionTexts';

interface EraseDialogProps {
  title: string;
  entries: readonly DeletedEntry[];
  onClose(): void;
}

export function EraseDialog({ title, entries, onClose }: EraseDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const library = useAppSelector(selectLibrary);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { showResult } = useChangeFeedback();

  function eraseEntries() {
    const recordIds = listRestorableIds(library, entries);
    onClose();
    dispatch(runWithBusyDialog(sumBookmarkCounts(entries), () => showResult(dispatch(eraseRecords(recordIds)))));
  }

  return (
    <ConfirmDialog
      icon={Trash}
      title={title}
      message={describeErasure(library, entries)}
      confirmLabel={t('general.delete')}
      isDestructive
      onConfirm={eraseEntries}
      onCancel={onClose}
    >
      {isSignedIn && <Banner tone="warning" message={t('recentlyDeleted.erase.accountNotice')} />}
    </ConfirmDialog>
  );
}
