import { getItemLocation } from '../../domain/library/folderTree';
import { planAddBookmark, planAddFolder } from '../../domain/library/planners/planAdd';
import { planDeleteItems } from '../../domain/library/planners/planDelete';
import { planEditBookmark, planRenameFolder } from '../../domain/library/planners/planEdit';
import { planErase } from '../../domain/library/planners/planErase';
import { planReorder } from '../../domain/library/planners/planReorder';
import { planRestore } from '../../domain/library/planners/planRestore';
import { planRevertReplace } from '../../domain/library/planners/planRevertReplace';
import { planCopy, planMove } from '../../domain/library/planners/planTransfer';
import type { PlanResult } from '../../domain/library/planResult';
import type { Item } from '../../domain/library/records';
import { listChildren } from '../../domain/library/tree';
import type { AppThunk } from '../types';
import { createLibraryThunk } from './changeThunks';
import { selectLibrary } from './librarySelectors';

export const addBookmark = createLibraryThunk(planAddBookmark);
export const editBookmark = createLibraryThunk(planEditBookmark);
export const addFolder = createLibraryThunk(planAddFolder);
export const renameFolder = createLibraryThunk(planRenameFolder);
export const moveItems = createLibraryThunk(planMove);
export const copyItems = createLibraryThunk(planCopy);
export const reorderItems = createLibraryThunk(planReorder);
export const deleteItems = createLibraryThunk(planDeleteItems);
export const restoreRecords = createLibraryThunk(planRestore);
export const eraseRecords = createLibraryThunk(planErase);
export const revertReplace = createLibraryThunk(planRevertReplace);

/** Moves `item` by `indexOffset` positions within its folder. A negative offset moves it up. */
export function reorderItemBy(item: Item, indexOffset: number): AppThunk<PlanResult> {
  return (dispatch, getState) => {
    const library = selectLibrary(getState());
    const index = listChildren(library, getItemLocation(library, item)).findIndex(({ id }) => id === item.id);
    return dispatch(reorderItems({ itemIds: [item.id], position: index + indexOffset }));
  };
}
