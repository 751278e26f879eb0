import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PEEKMARK_SOURCE_ID, type BuiltInSourceId } from '../../domain/library/builtInSources';
import { findProfile, getRootLocation } from '../../domain/library/profiles';
import { countBookmarks } from '../../domain/library/tree';
import type { ImportMode, ImportTarget, RecordChoice } from '../../domain/libraryImport/importPlan';
import { isTargetAvailable, listTargetProfiles } from '../../domain/libraryImport/importTarget';
import { useAppSelector } from '../../hooks/useStore';
import { selectLibrary } from '../../redux/library/librarySelectors';
import { selectCurrentLocation } from '../../redux/libraryLocation/libraryLocationSelectors';

const DEFAULT_SOURCE_ID: BuiltInSourceId = 'chrome';

export interface ImportTargetState {
  readonly target: ImportTarget;
  readonly mode: ImportMode;
  readonly canReplace: boolean;
  /** Also chooses the first profile of `source`, or a new one if it has none. */
  chooseSource(source: RecordChoice): void;
  chooseProfile(profile: RecordChoice): void;
  /** Also chooses the current target, so that a file picked afterwards cannot direct a Replace at another profile. */
  chooseMode(mode: ImportMode): void;
}

/**
 * Until the user chooses, the target is the open profile if that is empty or belongs to the file's browser. Without
 * `fileSourceId`, that browser is taken to be the open one, or Chrome in place of Peekmark.
 */
export function useImportTarget(fileSourceId: BuiltInSourceId | undefined): ImportTargetState {
  const { t } = useTranslation();
  const library = useAppSelector(selectLibrary);
  const location = useAppSelector(selectCurrentLocation);
  const [chosenTarget, setChosenTarget] = useState<ImportTarget>();
  const [chosenMode, setChosenMode] = useState<ImportMode>('add');

  function createTargetInSource(source: RecordChoice): ImportTarget {
    const profile = listTargetProfiles(library, source).at(0);
    return { source, profile: profile ? { id: profile.id } : { newName: t('importExport.import.defaultProfileName') } };
  }

  function createDefaultTarget(): ImportTarget {
    const profile = location && findProfile(library, location.profileId);
    const openSourceId = profile?.sourceId === PEEKMARK_SOURCE_ID ? undefined : profile?.sourceId;
    const sourceId = fileSourceId ?? openSourceId ?? DEFAULT_SOURCE_ID;
    return profile && (profile.sourceId === sourceId || countBookmarks(library, getRootLocation(profile.id)) === 0)
      ? { source: { id: profile.sourceId }, profile: { id: profile.id } }
      : createTargetInSource({ id: sourceId });
  }

  // Sync can delete the chosen profile, or take its name, while the screen is open.
  const target = chosenTarget && isTargetAvailable(library, chosenTarget) ? chosenTarget : createDefaultTarget();
  const canReplace = 'id' in target.profile;
  return {
    target,
    mode: canReplace && target === chosenTarget ? chosenMode : 'add',
    canReplace,
    chooseSource: source => setChosenTarget(createTargetInSource(source)),
    chooseProfile: profile => setChosenTarget({ ...target, profile }),
    chooseMode: mode => {
      setChosenTarget(target);
      setChosenMode(mode);
    },
  };
}
