import { checkDeviceModel } from '../ai/modelThunks';
import { selectActiveTab } from '../tabs/tabsSlice';
import type { AppThunk } from '../types';
import { briefOpened, deviceModelChecked } from './pageBriefSlice';

/** Opens the Page Brief sheet for the active tab. */
export function openPageBrief(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(briefOpened(selectActiveTab(getState())));
    dispatch(deviceModelChecked(await dispatch(checkDeviceModel())));
  };
}
