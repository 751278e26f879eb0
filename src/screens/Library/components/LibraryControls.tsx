import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SEARCH_SCOPES, type LibrarySearch } from '../useLibrarySearch';
import { ProfileCard } from './ProfileCard';

/** In a shorter window, such as landscape, the list needs the space. */
const MIN_HEIGHT_FOR_PROFILE_CARD = 480;

/** The profile card and the search controls, as siblings that the parent spaces. */
export function LibraryControls({ profileId, search }: { profileId: string; search: LibrarySearch }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <>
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
    </>
  );
}
