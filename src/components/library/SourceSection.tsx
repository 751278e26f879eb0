import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRootLocation } from '../../domain/library/profiles';
import type { Profile, Source } from '../../domain/library/records';
import { countBookmarks } from '../../domain/library/tree';
import { useLibraryNames } from '../../hooks/useLibraryNames';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectLibrary } from '../../redux/library/librarySelectors';
import { deleteProfile, deleteSource, renameProfile, renameSource } from '../../redux/library/profileThunks';
import { Card } from '../Card';
import { CheckMark } from '../CheckMark';
import { ListRow } from '../ListRow';
import { SectionTitle } from '../SectionTitle';
import { RecordMenu } from './RecordMenu';

interface SourceSectionProps {
  source: Source;
  profiles: readonly Profile[];
  selectedProfileId: string | undefined;
  onSelectProfile(profileId: string): void;
  /** If given, each profile's menu offers a merge. */
  onMergeProfile?: (profileId: string) => void;
  onAddProfile(): void;
}

export function SourceSection({
  source,
  profiles,
  selectedProfileId,
  onSelectProfile,
  onMergeProfile,
  onAddProfile,
}: SourceSectionProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const library = useAppSelector(selectLibrary);
  const { getProfileName } = useLibraryNames();
  return (
    <View>
      <View style={styles.header}>
        <View style={styles.title}>
          <SectionTitle title={source.name} />
        </View>
        {source.isCustom && (
          <RecordMenu
            subject="source"
            name={source.name}
            profiles={profiles}
            saveName={name => dispatch(renameSource({ sourceId: source.id, name }))}
            deleteRecord={() => dispatch(deleteSource(source.id))}
          />
        )}
      </View>
      <Card>
        {profiles.map(profile => (
          <ListRow
            key={profile.id}
            role="radio"
            icon={Globe}
            title={getProfileName(profile.id)}
            subtitle={t('general.bookmarkCount', { count: countBookmarks(library, getRootLocation(profile.id)) })}
            isSingleLine
            isChecked={profile.id === selectedProfileId}
            badge={profile.id === selectedProfileId && <CheckMark isChecked />}
            trailing={
              <RecordMenu
                subject="profile"
                name={getProfileName(profile.id)}
                profiles={[profile]}
                saveName={name => dispatch(renameProfile({ profileId: profile.id, name }))}
                deleteRecord={() => dispatch(deleteProfile(profile.id))}
                onMerge={onMergeProfile && (() => onMergeProfile(profile.id))}
              />
            }
            onPress={() => onSelectProfile(profile.id)}
          />
        ))}
        {profiles.length === 0 && (
          <ListRow
            icon={Plus}
            title={t('profiles.addFirstProfile')}
            accessibilityLabel={t('profiles.addFirstProfileTo', { name: source.name })}
            onPress={onAddProfile}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingEnd: 4 },
  title: { flex: 1, paddingTop: 4 },
});
