import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsTopmost } from './useIsTopmost';

/** Calls `onBack` in place of Android's default Back behavior, while `isEnabled` and the caller is topmost. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  const isActive = useIsTopmost() && isEnabled;
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
