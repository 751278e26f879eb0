import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { CheckMark } from '../../../components/CheckMark';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { useLibraryNames } from '../../../hooks/useLibraryNames';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectPermittedProfileIds } from '../../../redux/agent/agentSelectors';
import { changeAgentSettings, selectAgentSettings } from '../../../redux/agent/agentSlice';
import { selectProfiles } from '../../../redux/library/librarySelectors';

export function PermittedProfilesSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const names = useLibraryNames();
  const profiles = useAppSelector(selectProfiles);
  const permittedIds = useAppSelector(selectPermittedProfileIds);
  const permitsAll = useAppSelector(state => selectAgentSettings(state).profileIds === null);

  function toggleProfile(profileId: string) {
    const otherIds = permittedIds.filter(id => id !== profileId);
    const profileIds = permittedIds.includes(profileId) ? otherIds : [...otherIds, profileId];
    dispatch(changeAgentSettings({ profileIds }));
  }

  return (
    <BottomSheet
      title={t('agent.profiles.title')}
      subtitle={t('agent.profiles.subtitle')}
      footer={<Button label={t('general.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Section footnote={profiles.length === 0 ? t('agent.profiles.empty') : undefined}>
        <SwitchRow
          title={t('agent.profiles.all')}
          subtitle={t('agent.profiles.allSubtitle')}
          value={permitsAll}
          onValueChange={value => dispatch(changeAgentSettings({ profileIds: value ? null : [] }))}
        />
        {profiles.map(({ id }) => (
          <ListRow
            key={id}
            role="checkbox"
            title={names.getProfileName(id)}
            subtitle={names.getProfileSourceName(id)}
            isChecked={permittedIds.includes(id)}
            leading={<CheckMark isChecked={permittedIds.includes(id)} />}
            onPress={() => toggleProfile(id)}
          />
        ))}
      </Section>
    </BottomSheet>
  );
}
