import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PEEKMARK_SOURCE_ID, type BuiltInSourceId } from '../../domain/library/builtInSources';
import { findProfile } from '../../domain/library/profiles';
import type { ImportTarget, RecordChoice } from '../../domain/libraryImport/importPlan';
import { isTargetAvailable, listTargetProfiles } from '../../domain/libraryImport/importTarget';
import { useAppSelector } from '../../hooks/useStore';
import { selectLibrary } from '../../redux/library/librarySelectors';
import { selectCurrentLocation } from '../../redux/libraryLocation/libraryLocationSelectors';

const DEFAULT_SOURCE_ID: BuiltInSourceId = 'chrome';

export interface ImportTargetState {
  readonly target: ImportTarget;
  /** Also chooses the first profile of `source`, or a new one if it has none. */
  chooseSource(source: RecordChoice): void;
  chooseProfile(profile: RecordChoice): void;
}

/**
 * Until the user chooses, the target is the open profile, unless that holds Peekmark's own bookmarks or `fileSourceId`
 * names another browser.
 */
export function useImportTarget(fileSourceId: BuiltInSourceId | undefined): ImportTargetState {
  const { t } = useTranslation();
  const library = useAppSelector(selectLibrary);
  const location = useAppSelector(selectCurrentLocation);
  const [chosenTarget, setChosenTarget] = useState<ImportTarget>();

  function createTargetInSource(source: RecordChoice): ImportTarget {
    const profile = listTargetProfiles(library, source).at(0);
    return { source, profile: profile ? { id: profile.id } : { newName: t('importExport.import.defaultProfileName') } };
  }

  function createDefaultTarget(): ImportTarget {
    const profile = location && findProfile(library, location.profileId);
    const openSourceId = profile?.sourceId === PEEKMARK_SOURCE_ID ? undefined : profile?.sourceId;
    const source = { id: fileSourceId ?? openSourceId ?? DEFAULT_SOURCE_ID };
    return profile?.sourceId === source.id ? { source, profile: { id: profile.id } } : createTargetInSource(source);
  }

  // Sync can delete the chosen profile, or take its name, while the screen is open.
  const target = chosenTarget && isTargetAvailable(library, chosenTarget) ? chosenTarget : createDefaultTarget();
  return {
    target,
    chooseSource: source => setChosenTarget(createTargetInSource(source)),
    chooseProfile: profile => setChosenTarget({ ...target, profile }),
  };
}
