import { planDeleteProfile, planDeleteSource } from '../../domain/library/planners/planDelete';
import { planMergeProfiles } from '../../domain/library/planners/planMergeProfiles';
import { planAddProfile, planRenameProfile } from '../../domain/library/planners/planProfiles';
import { planAddSource, planRenameSource } from '../../domain/library/planners/planSources';
import { createLibraryThunk } from './changeThunks';

export const addProfile = createLibraryThunk(planAddProfile);
export const renameProfile = createLibraryThunk(planRenameProfile);
export const deleteProfile = createLibraryThunk(planDeleteProfile);
export const mergeProfiles = createLibraryThunk(planMergeProfiles);
export const addSource = createLibraryThunk(planAddSource);
export const renameSource = createLibraryThunk(planRenameSource);
export const deleteSource = createLibraryThunk(planDeleteSource);
