import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { findProfile, getRootLocation, hasLocation, listProfiles } from '../../domain/library/profiles';
import type { FolderLocation } from '../../domain/library/records';
import { listChildren } from '../../domain/library/tree';
import { selectLibrary } from '../library/librarySelectors';
import type { RootState } from '../rootReducer';

/** The opened folder; if it is gone, its profile's root, then the first profile's. `undefined` with no profile. */
export const selectCurrentLocation = createSelector(
  [selectLibrary, (state: RootState) => state.libraryLocation],
  (library, location): FolderLocation | undefined => {
    if (location && hasLocation(library, location)) {
      return { profileId: location.profileId, folderId: location.folderId };
    }
    const profile = (location && findProfile(library, location.profileId)) ?? listProfiles(library).at(0);
    return profile && getRootLocation(profile.id);
  },
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectCurrentItems = createSelector([selectLibrary, selectCurrentLocation], (library, location) =>
  location ? listChildren(library, location) : [],
);

export function selectRevealedItemId(state: RootState): string | undefined {
  return state.libraryLocation?.revealedItemId;
}
