import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { AGENT_SCOPES } from '../../../domain/agent/agentSettings';
import { useLibraryNames } from '../../../hooks/useLibraryNames';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { isolateText } from '../../../i18n/bidi';
import { selectPermittedProfileIds } from '../../../redux/agent/agentSelectors';
import { changeAgentSettings, selectAgentSettings } from '../../../redux/agent/agentSlice';
import { PermittedProfilesSheet } from './PermittedProfilesSheet';

export function PermissionSections() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { scopes, confirmsEveryChange } = useAppSelector(selectAgentSettings);
  return (
    <>
      <Section title={t('agent.scopes.title')}>
        {AGENT_SCOPES.map(scope => (
          <SwitchRow
            key={scope}
            title={t(`agent.scopes.${scope}.title`)}
            subtitle={t(`agent.scopes.${scope}.subtitle`)}
            value={scopes[scope]}
            onValueChange={value => dispatch(changeAgentSettings({ scopes: { ...scopes, [scope]: value } }))}
          />
        ))}
        {scopes.bookmarks && <ProfilesRow />}
      </Section>
      <Section title={t('agent.approvals.title')} footnote={t('agent.approvals.footnote')}>
        <SwitchRow
          title={t('agent.approvals.everyChange')}
          value={confirmsEveryChange}
          onValueChange={value => dispatch(changeAgentSettings({ confirmsEveryChange: value }))}
        />
      </Section>
    </>
  );
}

function ProfilesRow() {
  const { t } = useTranslation();
  const { getProfileName } = useLibraryNames();
  const { profileIds } = useAppSelector(selectAgentSettings);
  const permittedIds = useAppSelector(selectPermittedProfileIds);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function describeProfiles(): string {
    if (profileIds === null) {
      return t('agent.profiles.all');
    }
    const names = permittedIds.map(id => isolateText(getProfileName(id))).join(t('agent.listSeparator'));
    return names ? t('agent.profiles.only', { names }) : t('agent.profiles.none');
  }

  return (
    <>
      <ListRow
        title={t('agent.profiles.title')}
        subtitle={describeProfiles()}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PermittedProfilesSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
