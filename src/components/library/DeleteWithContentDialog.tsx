import Bookmark from 'lucide-react-native/icons/bookmark';
import Folder from 'lucide-react-native/icons/folder';
import Globe from 'lucide-react-native/icons/globe';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countProfileContent } from '../../domain/library/profileContent';
import type { Profile } from '../../domain/library/records';
import { useAppSelector } from '../../hooks/useStore';
import { selectLibrary } from '../../redux/library/librarySelectors';
import { Chip } from '../Chip';
import { ConfirmDialog } from '../ConfirmDialog';

interface DeleteWithContentDialogProps {
  subject: 'profile' | 'source';
  name: string;
  /** The profile itself, or the profiles of the source. */
  profiles: readonly Profile[];
  onConfirm(): void;
  onCancel(): void;
}

/** Confirms the deletion of a profile or source, and counts what is deleted with it. */
export function DeleteWithContentDialog({ subject, name, profiles, ...handlers }: DeleteWithContentDialogProps) {
  const { t } = useTranslation();
  const { folderCount, bookmarkCount } = countProfileContent(useAppSelector(selectLibrary), profiles);
  const allCounts = [
    { icon: Globe, textKey: 'profiles.profileCount', count: subject === 'source' ? profiles.length : 0 },
    { icon: Folder, textKey: 'general.folderCount', count: folderCount },
    { icon: Bookmark, textKey: 'general.bookmarkCount', count: bookmarkCount },
  ] as const;
  const counts = allCounts.filter(({ count }) => count > 0);
  return (
    <ConfirmDialog
      {...handlers}
      icon={Trash}
      title={t('profiles.deleteTitle', { name })}
      message={t(counts.length > 0 ? 'profiles.deleteMessage' : 'profiles.deleteEmptyMessage')}
      confirmLabel={t('general.delete')}
      isDestructive
    >
      {counts.length > 0 && (
        <View style={styles.counts}>
          {counts.map(({ icon, textKey, count }) => (
            <Chip key={textKey} icon={icon} label={t(textKey, { count })} tone="error" />
          ))}
        </View>
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
});
