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

/** The target starts as the open profile, unless that holds Peekmark's own bookmarks. */
export function useImportTarget(): ImportTargetState {
  const { t } = useTranslation();
  const library = useAppSelector(selectLibrary);
  const location = useAppSelector(selectCurrentLocation);
  const [chosenTarget, setChosenTarget] = useState(createInitialTarget);

  function createTargetInSource(source: RecordChoice): ImportTarget {
    const profile = listTargetProfiles(library, source).at(0);
    return { source, profile: profile ? { id: profile.id } : { newName: t('importExport.import.defaultProfileName') } };
  }

  function createInitialTarget(): ImportTarget {
    const profile = location && findProfile(library, location.profileId);
    return profile && profile.sourceId !== PEEKMARK_SOURCE_ID
      ? { source: { id: profile.sourceId }, profile: { id: profile.id } }
      : createTargetInSource({ id: DEFAULT_SOURCE_ID });
  }

  // Sync can delete the chosen profile, or take its name, while the screen is open.
  const target = isTargetAvailable(library, chosenTarget) ? chosenTarget : createInitialTarget();
  return {
    target,
    chooseSource: source => setChosenTarget(createTargetInSource(source)),
    chooseProfile: profile => setChosenTarget({ ...target, profile }),
  };
}
