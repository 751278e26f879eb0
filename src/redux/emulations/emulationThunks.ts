import { parseEmulationForm, type EmulationFieldName, type EmulationForm } from '../../domain/browser/emulationForm';
import { createSuccess, type Result } from '../../domain/result';
import { createId } from '../../services/createId';
import { selectTabs, tabUpdated } from '../tabs/tabsSlice';
import type { AppThunk } from '../types';
import { emulationAdded, emulationRemoved, emulationUpdated, selectEmulation } from './emulationsSlice';

/** Adds or updates the custom emulation `id`, and returns `id`. One that another phone has deleted is added again. */
export function saveEmulation(form: EmulationForm, id = createId()): AppThunk<Result<string, EmulationFieldName[]>> {
  return (dispatch, getState) => {
    const fields = parseEmulationForm(form);
    if (!fields.ok) {
      return fields;
    }
    const emulation = { id, ...fields.value };
    dispatch(selectEmulation(getState(), id) ? emulationUpdated(emulation) : emulationAdded(emulation));
    return createSuccess(id);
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
