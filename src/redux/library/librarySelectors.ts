import type { Library } from '../../domain/library/library';
import { listProfiles } from '../../domain/library/profiles';
import type { Profile, Source } from '../../domain/library/records';
import { listSources } from '../../domain/library/sources';
import type { UndoEntry } from '../../domain/library/undo';
import type { RootState } from '../rootReducer';

export function selectLibrary(state: RootState): Library {
  return state.library.replica.library;
}

export function selectProfiles(state: RootState): readonly Profile[] {
  return listProfiles(selectLibrary(state));
}

export function selectSources(state: RootState): readonly Source[] {
  return listSources(selectLibrary(state));
}

export function selectLastUndoEntry(state: RootState): UndoEntry | undefined {
  return state.library.undoStack.at(-1);
}
