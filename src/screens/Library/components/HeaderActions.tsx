import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Globe from 'lucide-react-native/icons/globe';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { ProfilePickerSheet } from '../../../components/library/ProfilePickerSheet';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet';
import { UndoButton } from './UndoButton';

/** Undo and the Library's menu, which offers Select if `onSelect` is given. */
export function HeaderActions({ onSelect }: { onSelect?: () => void }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const menuItems: MenuItem[] = [
    ...(onSelect ? [{ icon: ListChecks, label: t('library.actions.select'), onPress: onSelect }] : []),
    // An empty library and a short window have no profile card.
    { icon: Globe, label: t('profiles.title'), onPress: () => setIsPickerOpen(true) },
    { icon: ArchiveRestore, label: t('settings.recentlyDeleted'), onPress: () => navigate('RecentlyDeleted') },
    { icon: Settings, label: t('settings.title'), onPress: () => navigate('Settings') },
  ];
  return (
    <>
      <UndoButton />
      <IconButton icon={EllipsisVertical} label={t('general.moreOptions')} onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && <MenuSheet title={t('library.title')} items={menuItems} onClose={() => setIsMenuOpen(false)} />}
      {isPickerOpen && <ProfilePickerSheet onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
