import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { StorageBanner } from '../../../components/StorageBanner';
import { EmptyLibrarySyncStatus } from '../../../components/sync/EmptyLibrarySyncStatus';
import { SyncBanners } from '../../../components/sync/SyncBanners';
import { HeaderActions } from './HeaderActions';

/** The whole screen while the library has no profile. */
export function EmptyLibrary() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Screen title={t('library.title')} actions={<HeaderActions />}>
      <StorageBanner />
      <SyncBanners />
      <EmptyState icon={LibraryBig} title={t('library.empty.title')} message={t('library.empty.message')}>
        <Button label={t('library.empty.import')} icon={Download} onPress={() => navigate('Import')} />
        <Button label={t('library.empty.add')} variant="outline" onPress={() => navigate('BookmarkEditor', {})} />
        <EmptyLibrarySyncStatus />
      </EmptyState>
    </Screen>
  );
}
