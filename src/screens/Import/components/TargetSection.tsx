import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/Section';
import { getRootLocation } from '../../../domain/library/profiles';
import { listSources } from '../../../domain/library/sources';
import { countBookmarks } from '../../../domain/library/tree';
import { listTargetProfiles } from '../../../domain/libraryImport/importTarget';
import { useLibraryNames } from '../../../hooks/useLibraryNames';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLibrary } from '../../../redux/library/librarySelectors';
import type { ImportTargetState } from '../useImportTarget';
import { RecordChoiceRow } from './RecordChoiceRow';

export function TargetSection({ target, chooseSource, chooseProfile }: ImportTargetState) {
  const { t } = useTranslation();
  const library = useAppSelector(selectLibrary);
  const { getProfileName } = useLibraryNames();
  const sourceOptions = listSources(library).map(({ id, name }) => ({ value: id, label: name }));
  const profileOptions = listTargetProfiles(library, target.source).map(({ id }) => ({
    value: id,
    label: getProfileName(id),
    subtitle: t('general.bookmarkCount', { count: countBookmarks(library, getRootLocation(id)) }),
  }));

  return (
    <Section title={t('importExport.import.target')}>
      <RecordChoiceRow
        title={t('importExport.import.browser')}
        createLabel={t('profiles.newSource')}
        nameLabel={t('profiles.source.name')}
        duplicateNameError={t('profiles.source.nameTaken')}
        existingOptions={sourceOptions}
        choice={target.source}
        onChange={chooseSource}
      />
      <RecordChoiceRow
        title={t('importExport.import.profile')}
        createLabel={t('profiles.newProfile')}
        nameLabel={t('profiles.profile.name')}
        duplicateNameError={t('profiles.profile.nameTaken')}
        existingOptions={profileOptions}
        choice={target.profile}
        onChange={chooseProfile}
      />
    </Section>
  );
}
