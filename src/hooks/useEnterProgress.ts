import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { TRANSITION_MS } from '../theme/tokens';

/** Returns a value that eases from 0 to 1 after mount, or jumps there if the system reduces motion. */
export function useEnterProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  return progress;
}
