import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanResult } from '../../domain/library/planResult';
import { countProfileContent } from '../../domain/library/profileContent';
import type { Profile } from '../../domain/library/records';
import { useChangeFeedback } from '../../hooks/useChangeFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { runWithBusyDialog } from '../../redux/busy/busyThunks';
import { selectLibrary } from '../../redux/library/librarySelectors';
import { IconButton } from '../IconButton';
import { MenuSheet } from '../MenuSheet';
import { DeleteWithContentDialog } from './DeleteWithContentDialog';
import { NameDialog } from './NameDialog';

interface RecordMenuProps {
  subject: 'profile' | 'source';
  name: string;
  /** The profiles that `deleteRecord` deletes. */
  profiles: readonly Profile[];
  saveName(name: string): PlanResult;
  deleteRecord(): PlanResult;
  onMerge?: () => void;
}

/** The options button of a profile or a custom source, with the menu and dialogs that it opens. */
export function RecordMenu({ subject, name, profiles, saveName, deleteRecord, onMerge }: RecordMenuProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const library = useAppSelector(selectLibrary);
  const { showResult } = useChangeFeedback();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete'>();

  function closeOverlay() {
    setOverlay(undefined);
  }

  function confirmDeletion() {
    closeOverlay();
    const { bookmarkCount } = countProfileContent(library, profiles);
    dispatch(runWithBusyDialog(bookmarkCount, () => showResult(deleteRecord())));
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t(`profiles.${subject}.options`, { name })}
        variant="plain"
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <MenuSheet
          title={name}
          items={[
            { icon: Pencil, label: t(`profiles.${subject}.rename`), onPress: () => setOverlay('rename') },
            ...(onMerge ? [{ icon: Merge, label: t('profiles.merge.start'), onPress: onMerge }] : []),
            {
              icon: Trash,
              label: t(`profiles.${subject}.delete`),
              isDestructive: true,
              onPress: () => setOverlay('delete'),
            },
          ]}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'rename' && (
        <NameDialog
          title={t(`profiles.${subject}.rename`)}
          label={t(`profiles.${subject}.name`)}
          currentName={name}
          duplicateNameError={t(`profiles.${subject}.nameTaken`)}
          saveName={saveName}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <DeleteWithContentDialog
          subject={subject}
          name={name}
          profiles={profiles}
          onConfirm={confirmDeletion}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
