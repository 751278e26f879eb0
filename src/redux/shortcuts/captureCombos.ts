import type { AppThunk } from '../types';

/** Sends `combos` to `onCombo` instead of the focused view. Returns the function that releases them. */
export function captureCombos(combos: readonly string[], onCombo: (combo: string) => void): AppThunk<() => void> {
  return (_dispatch, _getState, { keyboard }) => {
    keyboard.bindCombos(combos);
    const unwatchCombos = keyboard.watchCombos(onCombo);
    return () => {
      unwatchCombos();
      keyboard.bindCombos([]);
    };
  };
}
