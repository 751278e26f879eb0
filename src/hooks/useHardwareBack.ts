import { useEffect, useLayoutEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsTopmost } from './useIsTopmost';

/** Calls `onBack` in place of Android's default Back behavior, while `isEnabled` and the caller is topmost. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  const isActive = useIsTopmost() && isEnabled;
  const onBackRef = useRef(onBack);
  useLayoutEffect(() => {
    onBackRef.current = onBack;
  });

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackRef.current();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
