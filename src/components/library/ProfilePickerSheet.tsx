import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy } from '../../domain/groupBy';
import { findSameNamedProfiles, type ProfileMerge } from '../../domain/library/planners/planMergeProfiles';
import { getRootLocation } from '../../domain/library/profiles';
import type { Source } from '../../domain/library/records';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectLibrary, selectProfiles, selectSources } from '../../redux/library/librarySelectors';
import { addProfile } from '../../redux/library/profileThunks';
import { selectCurrentLocation } from '../../redux/libraryLocation/libraryLocationSelectors';
import { openLocation } from '../../redux/libraryLocation/libraryLocationSlice';
import { Banner } from '../Banner';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { MergeProfilesDialog } from './MergeProfilesDialog';
import { MergeTargetSheet } from './MergeTargetSheet';
import { NameDialog } from './NameDialog';
import { SourcePickerSheet } from './SourcePickerSheet';
import { SourceSection } from './SourceSection';

/** Opens a profile in the Library, and manages the profiles and custom sources. */
export function ProfilePickerSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedProfileId = useAppSelector(selectCurrentLocation)?.profileId;
  const profiles = useAppSelector(selectProfiles);
  const profilesBySourceId = groupBy(profiles, profile => profile.sourceId);
  const sources = useAppSelector(selectSources).filter(source => source.isCustom || profilesBySourceId.has(source.id));
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [newProfileSource, setNewProfileSource] = useState<Source>();
  const suggestedMerge = findSameNamedProfiles(useAppSelector(selectLibrary));
  const [removedProfileId, setRemovedProfileId] = useState<string>();
  const [merge, setMerge] = useState<ProfileMerge>();

  function selectProfile(profileId: string) {
    onClose();
    dispatch(openLocation(getRootLocation(profileId)));
  }

  return (
    <>
      <BottomSheet
        title={t('profiles.title')}
        footer={
          <Button
            label={t('profiles.newProfile')}
            variant="tonal"
            icon={Plus}
            onPress={() => setIsChoosingSource(true)}
          />
        }
        onClose={onClose}
      >
        {suggestedMerge && (
          <Banner
            tone="accent"
            message={t('profiles.merge.suggestion')}
            actions={[{ label: t('profiles.merge.review'), onPress: () => setMerge(suggestedMerge) }]}
          />
        )}
        {sources.length === 0 && (
          <EmptyState icon={Globe} title={t('profiles.empty.title')} message={t('profiles.empty.message')} />
        )}
        {sources.map(source => (
          <SourceSection
            key={source.id}
            source={source}
            profiles={profilesBySourceId.get(source.id) ?? []}
            selectedProfileId={selectedProfileId}
            onSelectProfile={selectProfile}
            onMergeProfile={profiles.length > 1 ? setRemovedProfileId : undefined}
            onAddProfile={() => setNewProfileSource(source)}
          />
        ))}
      </BottomSheet>
      {removedProfileId && (
        <MergeTargetSheet
          removedProfileId={removedProfileId}
          onSelect={setMerge}
          onClose={() => setRemovedProfileId(undefined)}
        />
      )}
      {merge && <MergeProfilesDialog merge={merge} onClose={() => setMerge(undefined)} />}
      {isChoosingSource && (
        <SourcePickerSheet onSelect={setNewProfileSource} onClose={() => setIsChoosingSource(false)} />
      )}
      {newProfileSource && (
        <NameDialog
          title={t('profiles.newProfileIn', { name: newProfileSource.name })}
          label={t('profiles.profile.name')}
          duplicateNameError={t('profiles.profile.nameTaken')}
          saveName={name => dispatch(addProfile({ sourceId: newProfileSource.id, name }))}
          onSaved={change => selectProfile(change.records.profiles[0].id)}
          onClose={() => setNewProfileSource(undefined)}
        />
      )}
    </>
  );
}
