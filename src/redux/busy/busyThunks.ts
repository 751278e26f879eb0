import type { AppThunk } from '../types';
import { busyChanged, selectIsBusy } from './busySlice';

/** For a smaller change the dialog would only flicker. */
export const MIN_BUSY_RECORD_COUNT = 5_000;
/** Lets the dialog render and fade in before the JavaScript thread blocks. */
const DIALOG_RENDER_DELAY_MS = 200;

/**
 * Calls `applyChange`, which writes about `recordCount` records in one synchronous step. A small change runs at once.
 * A large one runs behind the busy dialog, which also absorbs the taps made meanwhile.
 */
export function runWithBusyDialog(recordCount: number, applyChange: () => void): AppThunk {
  return (dispatch, getState) => {
    if (selectIsBusy(getState())) {
      // The second tap of a double tap can arrive before the dialog covers the button.
      return;
    }
    if (recordCount < MIN_BUSY_RECORD_COUNT) {
      applyChange();
      return;
    }
    dispatch(busyChanged(true));
    setTimeout(() => {
      try {
        applyChange();
      } finally {
        dispatch(busyChanged(false));
      }
    }, DIALOG_RENDER_DELAY_MS);
  };
}
