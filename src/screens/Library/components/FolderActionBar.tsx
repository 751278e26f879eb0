import { useNavigation } from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Download from 'lucide-react-native/icons/download';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, type ActionBarItem } from '../../../components/ActionBar';
import { NameDialog } from '../../../components/library/NameDialog';
import type { FolderLocation } from '../../../domain/library/records';
import { useAppDispatch } from '../../../hooks/useStore';
import { addFolder } from '../../../redux/library/itemThunks';
import { revealItem } from '../../../redux/libraryLocation/libraryLocationThunks';

/** Select is disabled unless `onSelect` is given. */
export function FolderActionBar({ location, onSelect }: { location: FolderLocation; onSelect?: () => void }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const [isNamingFolder, setIsNamingFolder] = useState(false);
  const actions: ActionBarItem[] = [
    { icon: BookmarkPlus, label: t('library.actions.add'), onPress: () => navigate('BookmarkEditor', { location }) },
    { icon: FolderPlus, label: t('library.actions.newFolder'), onPress: () => setIsNamingFolder(true) },
    { icon: ListChecks, label: t('library.actions.select'), isDisabled: !onSelect, onPress: () => onSelect?.() },
    { icon: Download, label: t('library.actions.import'), onPress: () => navigate('Import') },
    { icon: Share, label: t('library.actions.export'), onPress: () => navigate('Export') },
  ];
  return (
    <>
      <ActionBar items={actions} />
      {isNamingFolder && (
        <NameDialog
          title={t('library.actions.newFolder')}
          label={t('library.folderName')}
          saveName={title => dispatch(addFolder({ destination: location, title }))}
          onSaved={change => dispatch(revealItem(change.records.folders[0]))}
          onClose={() => setIsNamingFolder(false)}
        />
      )}
    </>
  );
}
