import { getFolderPath, getItemLocation } from '../../domain/library/folderTree';
import type { Item } from '../../domain/library/records';
import { selectLibrary } from '../library/librarySelectors';
import type { AppThunk } from '../types';
import { selectCurrentLocation } from './libraryLocationSelectors';
import { openLocation } from './libraryLocationSlice';

/** Opens the folder that contains `item`, scrolled to its row. */
export function revealItem(item: Item): AppThunk {
  return (dispatch, getState) => {
    dispatch(openLocation({ ...getItemLocation(selectLibrary(getState()), item), revealedItemId: item.id }));
  };
}

export function openParentFolder(): AppThunk {
  return (dispatch, getState) => {
    const location = selectCurrentLocation(getState());
    if (location) {
      const parent = getFolderPath(selectLibrary(getState()), location.folderId).at(-2);
      dispatch(openLocation({ profileId: location.profileId, folderId: parent?.id ?? null }));
    }
  };
}
