import { useEffect, useEffectEvent } from 'react';
import { selectIsPrivacyCoverShown } from '../redux/privacy/privacySlice';
import { useIsTopmost } from './useIsTopmost';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';

/**
 * Calls `onCombo` when one of `combos` is pressed on a hardware keyboard, unless a sheet, a dialog or the privacy cover
 * lies above the caller. The keyboard has one set of combos, so each layer can have only one caller.
 */
export function useKeyCombos(combos: readonly string[], onCombo: (combo: string) => void): void {
  const { keyboard } = useServices();
  const isPrivacyCoverShown = useAppSelector(selectIsPrivacyCoverShown);
  const isEnabled = useIsTopmost() && !isPrivacyCoverShown;
  const handleCombo = useEffectEvent(onCombo);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    keyboard.bindCombos(combos);
    const unwatchCombos = keyboard.watchCombos(combo => handleCombo(combo));
    return () => {
      unwatchCombos();
      keyboard.bindCombos([]);
    };
  }, [keyboard, combos, isEnabled]);
}
