import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Section } from '../../../components/Section';
import { MAX_LINK_COUNT } from '../../../domain/bookmarkHtml/bookmarkFile';
import { getRootLocation, listProfiles } from '../../../domain/library/profiles';
import { countBookmarks } from '../../../domain/library/tree';
import { useLibraryNames } from '../../../hooks/useLibraryNames';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLibrary } from '../../../redux/library/librarySelectors';

interface ScopeSectionProps {
  /** `undefined` stands for all profiles. */
  profileId: string | undefined;
  isDisabled: boolean;
  onChange(profileId: string | undefined): void;
}

export function ScopeSection({ profileId, isDisabled, onChange }: ScopeSectionProps) {
  const { t } = useTranslation();
  const library = useAppSelector(selectLibrary);
  const { getProfileLabel } = useLibraryNames();
  const profileScopes = listProfiles(library).map(({ id }) => ({
    id,
    label: getProfileLabel(id),
    count: countBookmarks(library, getRootLocation(id)),
  }));
  const libraryScope = {
    id: undefined,
    label: t('importExport.export.allProfiles'),
    count: profileScopes.reduce((sum, scope) => sum + scope.count, 0),
  };
  const scopes = [libraryScope, ...profileScopes];
  const needsParts = scopes.some(scope => scope.id === profileId && scope.count > MAX_LINK_COUNT);
  const singleFileHint = t(profileId === undefined ? 'importExport.export.allHint' : 'importExport.export.profileHint');

  return (
    <Section
      title={t('importExport.export.scope')}
      footnote={needsParts ? t('importExport.export.partsHint') : singleFileHint}
    >
      <View role="radiogroup" aria-label={t('importExport.export.scope')}>
        {scopes.map(({ id, label, count }) => (
          <ChoiceRow
            key={id ?? ''}
            title={label}
            subtitle={t('general.bookmarkCount', { count })}
            maxTitleLineCount={2}
            isSelected={id === profileId}
            isDisabled={isDisabled}
            onPress={() => onChange(id)}
          />
        ))}
      </View>
    </Section>
  );
}
