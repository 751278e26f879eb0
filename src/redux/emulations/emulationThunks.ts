import type { EmulationFields } from '../../domain/browser/emulation';
import { parseEmulationForm, type EmulationFieldName, type EmulationForm } from '../../domain/browser/emulationForm';
import type { Result } from '../../domain/result';
import { guardTypedText } from '../pages/guardTypedText';
import { selectPage } from '../pages/pageSelectors';
import { selectTabs, tabUpdated } from '../tabs/tabsSlice';
import type { AppThunk } from '../types';
import { emulationAdded, emulationRemoved, emulationUpdated, selectEmulation } from './emulationsSlice';

/** Adds or updates the custom emulation `id`. One that another phone has deleted is added again. */
export function saveEmulation(
  id: string,
  form: EmulationForm,
): AppThunk<Result<EmulationFields, EmulationFieldName[]>> {
  return (dispatch, getState) => {
    const fields = parseEmulationForm(form);
    if (fields.ok) {
      const emulation = { id, ...fields.value };
      dispatch(selectEmulation(getState(), id) ? emulationUpdated(emulation) : emulationAdded(emulation));
    }
    return fields;
  };
}

/** Also turns the emulation off in the tabs that use it. */
export function deleteEmulation(emulationId: string): AppThunk {
  return (dispatch, getState) => {
    const emulatingTabs = selectTabs(getState()).filter(tab => tab.emulationId === emulationId);
    for (const tab of emulatingTabs) {
      dispatch(tabUpdated({ tabId: tab.id, emulationId: null }));
    }
    dispatch(emulationRemoved(emulationId));
  };
}

/** A change to an emulation reloads the tabs that use it, so this asks first if one of them holds typed text. */
export function guardEmulatingTabs(emulationId: string, changeThunk: AppThunk): AppThunk {
  return (dispatch, getState) => {
    const editedTab = selectTabs(getState()).find(
      tab => tab.emulationId === emulationId && selectPage(getState(), tab.id).hasTypedText,
    );
    dispatch(editedTab ? guardTypedText(editedTab.id, changeThunk) : changeThunk);
  };
}
