import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StorageBanner } from '../../../components/StorageBanner';
import { SyncBanners } from '../../../components/sync/SyncBanners';
import { styles } from '../LibraryScreen.styles';
import { SEARCH_SCOPES, type LibrarySearch } from '../useLibrarySearch';
import { ProfileCard } from './ProfileCard';

/** In a shorter window, such as landscape, the list needs the space. The folder tree also switches profiles. */
const MIN_HEIGHT_FOR_PROFILE_CARD = 480;

/** The banners, profile card and search controls above the list. */
export function LibraryControls({ profileId, search }: { profileId: string; search: LibrarySearch }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.controls}>
      <StorageBanner />
      <SyncBanners />
      {!search.isActive && height >= MIN_HEIGHT_FOR_PROFILE_CARD && <ProfileCard profileId={profileId} />}
      <SearchField label={t('library.search.label')} value={search.query} onChangeText={search.setQuery} />
      {search.isActive && (
        <SegmentedControl
          label={t('library.search.scope')}
          options={SEARCH_SCOPES.map(value => ({ value, label: t(`library.search.${value}`) }))}
          value={search.scope}
          onChange={search.setScope}
        />
      )}
    </View>
  );
}
