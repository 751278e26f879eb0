import { useEffect, useEffectEvent } from 'react';
import { selectIsPrivacyCoverShown } from '../redux/privacy/privacySlice';
import { captureCombos } from '../redux/shortcuts/captureCombos';
import { useIsTopmost } from './useIsTopmost';
import { useAppDispatch, useAppSelector } from './useStore';

/**
 * Calls `onCombo` when one of `combos` is pressed on a hardware keyboard, unless a sheet, a dialog or the privacy cover
 * lies above the caller. The keyboard has one set of combos, so each layer can have only one caller.
 */
export function useKeyCombos(combos: readonly string[], onCombo: (combo: string) => void): void {
  const dispatch = useAppDispatch();
  const isPrivacyCoverShown = useAppSelector(selectIsPrivacyCoverShown);
  const isEnabled = useIsTopmost() && !isPrivacyCoverShown;
  const handleCombo = useEffectEvent(onCombo);

  useEffect(() => {
    return isEnabled ? dispatch(captureCombos(combos, combo => handleCombo(combo))) : undefined;
  }, [dispatch, combos, isEnabled]);
}
