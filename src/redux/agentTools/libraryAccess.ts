// Bookmark tools find records only through these functions, which treat a forbidden id as a missing one.
import type { ToolFailure } from '../../domain/agent/toolResult';
import { getContentLocation } from '../../domain/library/folderTree';
import { findItem } from '../../domain/library/library';
import type { AddDestination } from '../../domain/library/planners/planAdd';
import { getRootLocation } from '../../domain/library/profiles';
import { isFolder, type FolderLocation, type Item } from '../../domain/library/records';
import { resolveSelection } from '../../domain/library/selection';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { i18n } from '../../i18n/i18n';
import { selectPermittedProfileIds } from '../agent/agentSelectors';
import { selectAgentSettings } from '../agent/agentSlice';
import { selectLibrary, selectProfiles } from '../library/librarySelectors';
import type { RootState } from '../rootReducer';
import { idSchema } from './agentTool';

export const locationFields = {
  folderId: idSchema.nullish().describe('The id of a folder. Omit it for the top level of the profile.'),
  profileId: idSchema.optional().describe('An id from list_profiles. Optional with a folderId or a single profile.'),
};

interface LocationInput {
  readonly folderId?: string | null;
  readonly profileId?: string;
}

/** Returns the ids of the permitted profiles. A `profileId` narrows them to that one. */
export function listPermittedProfileIds(state: RootState, profileId?: string): string[] {
  return selectPermittedProfileIds(state).filter(id => profileId === undefined || id === profileId);
}

export function findPermittedItem(state: RootState, id: string): Item | undefined {
  const item = findItem(selectLibrary(state), id);
  return item && selectPermittedProfileIds(state).includes(item.profileId) ? item : undefined;
}

/** Like `resolveSelection`, but returns `undefined` unless all `ids` are permitted. */
export function findPermittedSelection(state: RootState, ids: readonly string[]): Item[] | undefined {
  return ids.every(id => findPermittedItem(state, id)) ? resolveSelection(selectLibrary(state), ids) : undefined;
}

export function resolveLocation(
  state: RootState,
  { folderId, profileId }: LocationInput,
): Result<FolderLocation, ToolFailure> {
  const profileIds = listPermittedProfileIds(state, profileId);
  if (typeof folderId === 'string') {
    const item = findPermittedItem(state, folderId);
    return item && isFolder(item) && profileIds.includes(item.profileId)
      ? createSuccess(getContentLocation(item))
      : createFailure('folderNotFound');
  }
  if (profileIds.length === 1) {
    return createSuccess(getRootLocation(profileIds[0]));
  }
  return createFailure(profileId === undefined ? 'locationRequired' : 'profileNotFound');
}

/** In an empty library the destination is a new profile, provided that future profiles are permitted. */
export function resolveAddDestination(state: RootState, input: LocationInput): Result<AddDestination, ToolFailure> {
  const location = resolveLocation(state, input);
  const canCreateProfile = selectProfiles(state).length === 0 && selectAgentSettings(state).profileIds === null;
  return !location.ok && location.error === 'locationRequired' && canCreateProfile
    ? createSuccess({ newProfileName: i18n.t('library.firstProfileName') })
    : location;
}
