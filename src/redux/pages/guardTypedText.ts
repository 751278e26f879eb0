import { getTabTitle } from '../../i18n/tabNames';
import { requestPermission } from '../prompts/requestPermission';
import type { AppThunk } from '../types';
import { selectPage } from './pageSelectors';

/** Dispatches `unloadThunk` at once, or after the user agrees if the tab's page holds typed text. */
export function guardTypedText(tabId: string, unloadThunk: AppThunk): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const page = selectPage(getState(), tabId);
    if (
      !page.hasTypedText ||
      (await dispatch(requestPermission({ kind: 'typedText', pageTitle: getTabTitle(page) })))
    ) {
      dispatch(unloadThunk);
    }
  };
}
