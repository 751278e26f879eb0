import { planAddBookmark, planAddFolder } from '../../domain/library/planners/planAdd';
import { planDeleteItems } from '../../domain/library/planners/planDelete';
import { planEditBookmark, planRenameFolder } from '../../domain/library/planners/planEdit';
import { planReorder } from '../../domain/library/planners/planReorder';
import { planRestore } from '../../domain/library/planners/planRestore';
import { planCopy, planMove } from '../../domain/library/planners/planTransfer';
import { createLibraryThunk } from './changeThunks';

export const addBookmark = createLibraryThunk(planAddBookmark);
export const editBookmark = createLibraryThunk(planEditBookmark);
export const addFolder = createLibraryThunk(planAddFolder);
export const renameFolder = createLibraryThunk(planRenameFolder);
export const moveItems = createLibraryThunk(planMove);
export const copyItems = createLibraryThunk(planCopy);
export const reorderItems = createLibraryThunk(planReorder);
export const deleteItems = createLibraryThunk(planDeleteItems);
export const restoreRecords = createLibraryThunk(planRestore);
