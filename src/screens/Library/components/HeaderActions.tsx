import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet';
import { useChangeFeedback } from '../../../hooks/useChangeFeedback';
import { useAppSelector } from '../../../hooks/useStore';
import { getChangeName } from '../../../i18n/describeChange';
import { selectLastUndoEntry } from '../../../redux/library/librarySelectors';

/** Undo and the Library's menu, which offers Select if `onSelect` is given. */
export function HeaderActions({ onSelect }: { onSelect?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { undoChange } = useChangeFeedback();
  const undoEntry = useAppSelector(selectLastUndoEntry);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuItems: MenuItem[] = [
    ...(onSelect ? [{ icon: ListChecks, label: t('library.actions.select'), onPress: onSelect }] : []),
    {
      icon: ArchiveRestore,
      label: t('settings.recentlyDeleted'),
      onPress: () => navigation.navigate('RecentlyDeleted'),
    },
    { icon: Settings, label: t('settings.title'), onPress: () => navigation.navigate('Settings') },
  ];
  return (
    <>
      <IconButton
        icon={Undo2}
        label={
          undoEntry ? t('library.undoChange', { name: getChangeName(undoEntry.summary) }) : t('library.nothingToUndo')
        }
        isDisabled={!undoEntry}
        onPress={undoChange}
      />
      <IconButton icon={EllipsisVertical} label={t('general.moreOptions')} onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && <MenuSheet title={t('library.title')} items={menuItems} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
