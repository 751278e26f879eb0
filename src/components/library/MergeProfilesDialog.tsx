import Merge from 'lucide-react-native/icons/merge';
import { useTranslation } from 'react-i18next';
import type { ProfileMerge } from '../../domain/library/planners/planMergeProfiles';
import { getRootLocation } from '../../domain/library/profiles';
import { countBookmarks } from '../../domain/library/tree';
import { useChangeFeedback } from '../../hooks/useChangeFeedback';
import { useLibraryNames } from '../../hooks/useLibraryNames';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { runWithBusyDialog } from '../../redux/busy/busyThunks';
import { selectLibrary } from '../../redux/library/librarySelectors';
import { mergeProfiles } from '../../redux/library/profileThunks';
import { openLocation } from '../../redux/libraryLocation/libraryLocationSlice';
import { ConfirmDialog } from '../ConfirmDialog';

/** Confirms `merge`, applies it and opens the kept profile. */
export function MergeProfilesDialog({ merge, onClose }: { merge: ProfileMerge; onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const library = useAppSelector(selectLibrary);
  const { getProfileLabel } = useLibraryNames();
  const { showResult } = useChangeFeedback();
  const keptRoot = getRootLocation(merge.keptProfileId);
  const removedRoot = getRootLocation(merge.removedProfileId);

  function applyMerge() {
    if (showResult(dispatch(mergeProfiles(merge)))) {
      dispatch(openLocation(keptRoot));
    }
  }

  function confirmMerge() {
    onClose();
    dispatch(runWithBusyDialog(countBookmarks(library, keptRoot) + countBookmarks(library, removedRoot), applyMerge));
  }

  return (
    <ConfirmDialog
      icon={Merge}
      title={t('profiles.merge.question')}
      message={t('profiles.merge.message', {
        kept: getProfileLabel(merge.keptProfileId),
        removed: getProfileLabel(merge.removedProfileId),
      })}
      confirmLabel={t('profiles.merge.confirm')}
      onConfirm={confirmMerge}
      onCancel={onClose}
    />
  );
}
