import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { Deletion } from '../../../domain/library/deletions';
import { useChangeFeedback } from '../../../hooks/useChangeFeedback';
import { useAppDispatch } from '../../../hooks/useStore';
import { runWithBusyDialog } from '../../../redux/busy/busyThunks';
import { revertReplace } from '../../../redux/library/itemThunks';
import { styles } from '../RecentlyDeletedScreen.styles';

/** Offers to revert the Replace import that caused `deletion`. */
export function EarlierVersionBanner({ deletion }: { deletion: Deletion }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showResult } = useChangeFeedback();
  const [isConfirming, setIsConfirming] = useState(false);
  const revertLabel = t('recentlyDeleted.earlierVersion.revert');

  function revertProfile() {
    setIsConfirming(false);
    dispatch(runWithBusyDialog(deletion.bookmarkCount, () => showResult(dispatch(revertReplace(deletion.deletedAt)))));
  }

  return (
    <View style={styles.banner}>
      <Banner
        tone="accent"
        message={t('recentlyDeleted.earlierVersion.notice')}
        actions={[{ label: revertLabel, onPress: () => setIsConfirming(true) }]}
      />
      {isConfirming && (
        <ConfirmDialog
          icon={RotateCcw}
          title={t('recentlyDeleted.earlierVersion.question')}
          message={t('recentlyDeleted.earlierVersion.message')}
          confirmLabel={revertLabel}
          onConfirm={revertProfile}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
