import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import LibraryBig from 'lucide-react-native/icons/library-big';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { StorageBanner } from '../../../components/StorageBanner';
import { EmptyLibrarySyncStatus } from '../../../components/sync/EmptyLibrarySyncStatus';
import { SyncBanners } from '../../../components/sync/SyncBanners';
import { useAppSelector } from '../../../hooks/useStore';
import { selectSyncStatus } from '../../../redux/sync/syncSelectors';
import { HeaderActions } from './HeaderActions';

/** The whole screen while the library has no profile. */
export function EmptyLibrary() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const status = useAppSelector(selectSyncStatus);
  // An import during the download would duplicate the bookmarks that the account already has.
  const downloadProgress = status.kind === 'syncing' && status.waitingCount === 0 ? status.progress : null;
  return (
    <Screen title={t('library.title')} actions={<HeaderActions />}>
      <StorageBanner />
      <SyncBanners />
      {downloadProgress === null ? (
        <EmptyState icon={LibraryBig} title={t('library.empty.title')} message={t('library.empty.message')}>
          <Button label={t('library.empty.import')} icon={Download} onPress={() => navigate('Import')} />
          <Button label={t('library.empty.add')} variant="outline" onPress={() => navigate('BookmarkEditor', {})} />
          <EmptyLibrarySyncStatus />
        </EmptyState>
      ) : (
        <EmptyState
          icon={RefreshCw}
          title={t('library.empty.downloadTitle')}
          message={t('library.empty.downloadMessage')}
        >
          <ProgressBar label={t('library.empty.downloadTitle')} progress={downloadProgress} />
        </EmptyState>
      )}
    </Screen>
  );
}
